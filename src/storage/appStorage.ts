import type { Entitlement } from '@/lib/entitlement/entitlement';
import type { Settings } from '@/lib/settings/settings';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import type { WritableObservable } from '@/utils/observable';

import { createEntitlementStorage } from './entitlementStorage';
import { createGeocodeStorage, type GeocodeStorage } from './geocodeStorage';
import { migrateStore } from './migrations';
import { createPermitStorage, type PermitStorage } from './permitStorage';
import { createPlanStorage, type PlanStorage } from './planStorage';
import { createScheduledAlertStorage, type ScheduledAlertStorage } from './scheduledAlertStorage';
import { createSettingsStorage } from './settingsStorage';

export type AppStorage = {
  entitlement: WritableObservable<Entitlement | null>;
  geocodes: GeocodeStorage;
  permits: PermitStorage;
  plan: PlanStorage;
  scheduledAlerts: ScheduledAlertStorage;
  settings: WritableObservable<Settings>;
};

/** Migrates the store to the current format. Each value is decoded at its first read. */
export function openAppStorage(store: KeyValueStore): AppStorage {
  migrateStore(store);
  return {
    entitlement: createEntitlementStorage(store),
    geocodes: createGeocodeStorage(store),
    permits: createPermitStorage(store),
    plan: createPlanStorage(store),
    scheduledAlerts: createScheduledAlertStorage(store),
    settings: createSettingsStorage(store),
  };
}
