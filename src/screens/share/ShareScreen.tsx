export function ShareScreen(): null {
  return null;
}
