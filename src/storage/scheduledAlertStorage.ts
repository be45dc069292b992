import * as z from 'zod/mini';

import type { ScheduledAlert } from '@/lib/alerts/alert';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import type { WritableObservable } from '@/utils/observable';

import { STORAGE_KEYS } from './storageKeys';
import { createStoredValue } from './storedValue';

/** The alerts that are pending or were recently delivered. */
export type ScheduledAlertStorage = WritableObservable<ScheduledAlert[]>;

export function createScheduledAlertStorage(store: KeyValueStore): ScheduledAlertStorage {
  return createStoredValue(store, {
    key: STORAGE_KEYS.scheduledAlerts,
    schema: z.array(z.object({ id: z.string(), fireAtMs: z.number(), fingerprint: z.string() })),
    defaultValue: [],
  });
}
