export function KitScreen(): null {
  return null;
}
