import * as z from 'zod/mini';

import { BOROUGHS } from '@/lib/permits/borough';
import { CATEGORIES } from '@/lib/permits/category';
import type { PlanItem } from '@/lib/plan/planItem';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { createObservable, type Observable } from '@/utils/observable';

import { STORAGE_KEYS } from './storageKeys';
import { readJson } from './storedValue';

export type PlanStorage = Observable<PlanItem[]> & {
  /** Adds the item, or replaces the one with its id. */
  save: (item: PlanItem) => void;
  remove: (id: string) => void;
};

const eventTimesShape = { startMs: z.number(), endMs: z.nullable(z.number()) };

const planItemSchema = z.object({
  id: z.string(),
  note: z.string(),
  createdAtMs: z.number(),
  starredPermit: z.optional(z.object({ ...eventTimesShape, id: z.string() })),
  assignment: z.object({
    ...eventTimesShape,
    id: z.string(),
    sourceId: z.string(),
    aliasIds: z.array(z.string()),
    date: z.iso.date(),
    name: z.string(),
    category: z.enum(CATEGORIES),
    score: z.number(),
    scoreParts: z.record(z.enum(['base', 'closure', 'duration', 'rarity']), z.number()),
    isRoutine: z.boolean(),
    eventType: z.string(),
    agency: z.string(),
    borough: z.enum(BOROUGHS),
    locationText: z.string(),
    locationLabel: z.string(),
    facilityIds: z.array(z.string()),
    closureType: z.nullable(z.string()),
    relatedPermits: z.array(
      z.object({ ...eventTimesShape, sourceId: z.string(), locationLabel: z.string() }),
    ),
  }),
});

/** Each item has its own key, so a corrupt or interrupted write cannot affect another. */
export function createPlanStorage(store: KeyValueStore): PlanStorage {
  const items = createObservable<PlanItem[]>(() =>
    store
      .getAllKeys()
      .filter((key) => key.startsWith(STORAGE_KEYS.planItem))
      .flatMap((key) => readJson(store, key, planItemSchema) ?? []),
  );

  function listItemsExcept(id: string): PlanItem[] {
    return items.read().filter((item) => item.id !== id);
  }

  return {
    read: items.read,
    subscribe: items.subscribe,
    save(item) {
      store.set(STORAGE_KEYS.planItem + item.id, JSON.stringify(item));
      items.write([...listItemsExcept(item.id), item]);
    },
    remove(id) {
      store.remove(STORAGE_KEYS.planItem + id);
      items.write(listItemsExcept(id));
    },
  };
}
