import * as z from 'zod/mini';

import type { Entitlement } from '@/lib/entitlement/entitlement';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import type { WritableObservable } from '@/utils/observable';

import { STORAGE_KEYS } from './storageKeys';
import { createStoredValue } from './storedValue';

const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.nullable(z.string()),
  expiresAtMs: z.nullable(z.number()),
  checkedAtMs: z.nullable(z.number()),
  receipt: z.optional(z.string()),
  unverifiedReceipt: z.optional(z.string()),
});

export function createEntitlementStorage(
  store: KeyValueStore,
): WritableObservable<Entitlement | null> {
  return createStoredValue(store, {
    key: STORAGE_KEYS.entitlement,
    schema: z.nullable(entitlementSchema),
    defaultValue: null,
  });
}
