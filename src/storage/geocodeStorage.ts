import * as z from 'zod/mini';

import {
  type Geocode,
  type GeocodeResult,
  geocodeResultSchema,
  getLocationId,
  type LocationKey,
} from '@/lib/geo/geocode';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { memoize } from '@/utils/memoize';
import { createObservable, type Observable, type WritableObservable } from '@/utils/observable';

import { STORAGE_KEYS } from './storageKeys';
import { createStoredValue, readJson } from './storedValue';

/** `result` is null when the location was not found. */
export type GeocodeAnswer = { location: LocationKey; result: GeocodeResult | null };

export type GeocodeStorage = {
  /** Increases whenever results arrive. */
  revision: Observable<number>;
  /** The same object until the location's result changes. */
  read: (location: LocationKey) => Geocode;
  save: (answers: GeocodeAnswer[], nowMs: number) => void;
  /** Removes one bucket's results that predate `cutoffMs`, except those of `usedLocationIds`. */
  pruneBucket: (bucketIndex: number, usedLocationIds: Set<string>, cutoffMs: number) => void;
  /** The `fetchedAtMs` of the last permit refresh whose locations were all geocoded. */
  completedFetchMs: WritableObservable<number | null>;
};

/**
 * Results are hashed into a fixed number of keys. A read decodes only its own bucket, and the
 * store's key list, which is scanned at launch, does not grow with the number of results.
 */
export const GEOCODE_BUCKET_COUNT = 256;

const entrySchema = z.object({
  locationId: z.string(),
  savedAtMs: z.number(),
  result: z.nullable(geocodeResultSchema),
});
const bucketSchema = z.array(entrySchema);

type Entry = z.infer<typeof entrySchema>;
type Bucket = Map<string, { entry: Entry; geocode: Geocode }>;

const PENDING: Geocode = { status: 'pending' };

/** Part of the stored format: a change needs a migration. */
function getBucketIndex(locationId: string): number {
  let hash = 0;
  for (let index = 0; index < locationId.length; index += 1) {
    hash = (hash * 31 + locationId.charCodeAt(index)) % 65_521;
  }
  return hash % GEOCODE_BUCKET_COUNT;
}

/** Saving rewrites each bucket that it touches, so batches in this order rewrite the fewest. */
export function sortByBucket<Location extends LocationKey>(locations: Location[]): Location[] {
  return locations
    .map((location) => ({ location, bucketIndex: getBucketIndex(getLocationId(location)) }))
    .sort((first, second) => first.bucketIndex - second.bucketIndex)
    .map(({ location }) => location);
}

function addEntry(bucket: Bucket, entry: Entry): Bucket {
  const { locationId, savedAtMs, result } = entry;
  const geocode: Geocode = result
    ? { status: 'ok', result }
    : { status: 'failed', failedAtMs: savedAtMs };
  return bucket.set(locationId, { entry, geocode });
}

/** A corrupt bucket reads as empty, so its locations are pending and are geocoded again. */
export function createGeocodeStorage(store: KeyValueStore): GeocodeStorage {
  const revision = createObservable(() => 0);
  const readBucket = memoize((bucketIndex: number): Bucket => {
    const entries = readJson(store, STORAGE_KEYS.geocodeResult + bucketIndex, bucketSchema) ?? [];
    return entries.reduce(addEntry, new Map());
  });

  function writeBucket(bucketIndex: number): void {
    const entries = Array.from(readBucket(bucketIndex).values(), ({ entry }) => entry);
    store.set(STORAGE_KEYS.geocodeResult + bucketIndex, JSON.stringify(entries));
  }

  return {
    revision,
    read(location) {
      const locationId = getLocationId(location);
      return readBucket(getBucketIndex(locationId)).get(locationId)?.geocode ?? PENDING;
    },
    save(answers, nowMs) {
      const changedIndexes = new Set<number>();
      for (const { location, result } of answers) {
        const locationId = getLocationId(location);
        const bucketIndex = getBucketIndex(locationId);
        addEntry(readBucket(bucketIndex), { locationId, savedAtMs: nowMs, result });
        changedIndexes.add(bucketIndex);
      }
      revision.write(revision.read() + 1);
      changedIndexes.forEach(writeBucket);
    },
    pruneBucket(bucketIndex, usedLocationIds, cutoffMs) {
      const bucket = readBucket(bucketIndex);
      const previousSize = bucket.size;
      for (const [locationId, { entry }] of bucket) {
        if (entry.savedAtMs < cutoffMs && !usedLocationIds.has(locationId)) {
          bucket.delete(locationId);
        }
      }
      if (bucket.size < previousSize) writeBucket(bucketIndex);
    },
    completedFetchMs: createStoredValue(store, {
      key: STORAGE_KEYS.geocodeCompletedFetch,
      schema: z.nullable(z.number()),
      defaultValue: null,
    }),
  };
}
