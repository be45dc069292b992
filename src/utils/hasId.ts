/** Whether `id` is the item's id, or the id of an item that was merged into it. */
export function hasId(item: { id: string; aliasIds: string[] }, id: string): boolean {
  return item.id === id || item.aliasIds.includes(id);
}
