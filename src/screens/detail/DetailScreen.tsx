export function DetailScreen(): null {
  return null;
}
