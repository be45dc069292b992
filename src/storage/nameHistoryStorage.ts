import * as z from 'zod/mini';

import { EMPTY_NAME_HISTORY, type NameHistory } from '@/lib/scoring/nameHistory';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';

import { STORAGE_KEYS } from './storageKeys';
import { readJson } from './storedValue';

/** Only a refresh uses the history, so it is not kept in memory. */
export type NameHistoryStorage = {
  read: () => NameHistory;
  write: (history: NameHistory) => void;
};

const nameHistorySchema = z.object({
  pastRuns: z.array(z.tuple([z.string(), z.number(), z.number()])),
  upcomingStarts: z.array(z.tuple([z.string(), z.number()])),
});

export function createNameHistoryStorage(store: KeyValueStore): NameHistoryStorage {
  return {
    read: () => readJson(store, STORAGE_KEYS.nameHistory, nameHistorySchema) ?? EMPTY_NAME_HISTORY,
    write: (history) => store.set(STORAGE_KEYS.nameHistory, JSON.stringify(history)),
  };
}
