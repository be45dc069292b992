import { type Geocode, type GeocodeQuery, getLocationId } from '@/lib/geo/geocode';
import { DAY_MS } from '@/lib/time/duration';
import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import type { Services } from '@/services/services';
import type { AppStorage } from '@/storage/appStorage';
import { GEOCODE_BUCKET_COUNT, sortByBucket } from '@/storage/geocodeStorage';
import { createTimeSlicer, type TimeSlicer } from '@/utils/timeSlicer';

type GeocodeContext = {
  services: Pick<Services, 'clock' | 'geocoder'>;
  storage: AppStorage;
};

/** Small enough that parsing and saving one response does not block the JavaScript thread. */
export const BATCH_QUERY_COUNT = 100;
const FAILURE_RETRY_MS = 7 * DAY_MS;
/** A result that nothing uses is kept until it is this old, as many events return monthly. */
const RETENTION_MS = 45 * DAY_MS;

type Run = GeocodeContext & { nowMs: number; slicer: TimeSlicer; usedLocationIds: Set<string> };

function isGeocodeDue(geocode: Geocode, nowMs: number): boolean {
  if (geocode.status === 'failed') return nowMs - geocode.failedAtMs >= FAILURE_RETRY_MS;
  return geocode.status === 'pending';
}

/** Geocodes the due locations among `queries` that this run has not met yet. */
async function geocodeQueries(run: Run, queries: GeocodeQuery[]): Promise<void> {
  const { services, storage, nowMs, slicer, usedLocationIds } = run;
  const dueQueries: GeocodeQuery[] = [];
  await slicer.forEachItem(queries, (query) => {
    const locationId = getLocationId(query);
    if (usedLocationIds.has(locationId)) return;
    usedLocationIds.add(locationId);
    if (isGeocodeDue(storage.geocodes.read(query), nowMs)) dueQueries.push(query);
  });

  // The top of the list goes first; the order of the rest is free.
  const orderedQueries = [
    ...dueQueries.slice(0, BATCH_QUERY_COUNT),
    ...sortByBucket(dueQueries.slice(BATCH_QUERY_COUNT)),
  ];
  for (let offset = 0; offset < orderedQueries.length; offset += BATCH_QUERY_COUNT) {
    const batch = orderedQueries.slice(offset, offset + BATCH_QUERY_COUNT);
    const results = await services.geocoder.geocodeLocations(batch);
    await slicer.yieldIfDue();
    const answers = batch.map((location, index) => ({ location, result: results[index] ?? null }));
    storage.geocodes.save(answers, nowMs);
  }
  await slicer.yieldIfDue();
}

async function pruneGeocodes({ storage, nowMs, slicer, usedLocationIds }: Run): Promise<void> {
  for (const { assignment } of storage.plan.read()) usedLocationIds.add(getLocationId(assignment));

  const bucketIndexes = Array.from({ length: GEOCODE_BUCKET_COUNT }, (_, index) => index);
  await slicer.forEachItem(bucketIndexes, (bucketIndex) =>
    storage.geocodes.pruneBucket(bucketIndex, usedLocationIds, nowMs - RETENTION_MS),
  );
}

/**
 * Geocodes the listed assignments from today onwards, then the routine permits. The plan is no
 * input, as a request for a location outside the cached week would disclose it to the server.
 * It rejects when the geocoder does; saved batches stay and the other locations remain pending.
 */
export async function geocodeAssignments(context: GeocodeContext): Promise<void> {
  const { permits, geocodes } = context.storage;
  const nowMs = context.services.clock.getNowMs();
  const dates = listWeekDates(getIsoDate(nowMs));
  const manifest = permits.manifest.read();
  const run: Run = { ...context, nowMs, slicer: createTimeSlicer(), usedLocationIds: new Set() };

  // Routine permits are most of a week, so they are decoded once a refresh, not at each launch.
  const isNewRefresh =
    manifest !== null && manifest.fetchedAtMs !== geocodes.completedFetchMs.read();
  const listReaders = [
    ...dates.map((date) => () => permits.readListed(date)),
    ...(isNewRefresh ? dates : []).map((date) => () => permits.readRoutine(date)),
  ];

  for (const readList of listReaders) {
    await geocodeQueries(run, readList());
    // A refresh queues its own run, which starts again from today.
    if (permits.manifest.read() !== manifest) return;
  }

  if (!isNewRefresh) return;
  await pruneGeocodes(run);
  geocodes.completedFetchMs.write(manifest.fetchedAtMs);
}
