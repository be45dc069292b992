import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';

export function createMemoryStore(initialEntries: Record<string, string> = {}): KeyValueStore {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => entries.set(key, value),
    remove: (key) => entries.delete(key),
    getAllKeys: () => [...entries.keys()],
  };
}
