import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
export type ScheduledAlertStorage = object;
export function createScheduledAlertStorage(_store: KeyValueStore): ScheduledAlertStorage {
  return {};
}
