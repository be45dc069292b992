import * as z from 'zod/mini';

import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';

import { STORAGE_KEYS } from './storageKeys';
import { readJson } from './storedValue';

/** A migration runs again if the app stops before it ends, so it must be idempotent. */
export type Migration = (store: KeyValueStore) => void;

/** The migration at index N converts format version N + 1 to N + 2. Version 1 needs none. */
const MIGRATIONS: Migration[] = [];

export function migrateStore(store: KeyValueStore, migrations = MIGRATIONS): void {
  const storedVersion = readJson(store, STORAGE_KEYS.formatVersion, z.int().check(z.positive()));
  if (storedVersion === undefined) store.set(STORAGE_KEYS.formatVersion, '1');

  let version = storedVersion ?? 1;
  for (const migrate of migrations.slice(version - 1)) {
    migrate(store);
    version += 1;
    store.set(STORAGE_KEYS.formatVersion, String(version));
  }
}
