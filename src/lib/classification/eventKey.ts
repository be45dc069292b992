/** What the permits of one event share in their names, or null when the name is not distinctive. */
export function buildEventKey(nameKey: string): string | null {
  return nameKey.includes(' ') ? nameKey : null;
}
