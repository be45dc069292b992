export function KitItemScreen(): null {
  return null;
}
