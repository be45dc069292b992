import type { Assignment } from '@/lib/permits/assignment';
import { DAY_MS } from '@/lib/time/duration';
import { addDays } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import { openAppStorage } from '@/storage/appStorage';
import { GEOCODE_BUCKET_COUNT } from '@/storage/geocodeStorage';
import { STORAGE_KEYS } from '@/storage/storageKeys';
import { BATCH_QUERY_COUNT, geocodeAssignments } from '@/tasks/geocodeAssignments';

import { buildAssignment } from '../fakes/buildAssignment';
import { createFakeGeocoder } from '../fakes/fakeGeocoder';
import { createMemoryStore } from '../fakes/memoryStore';

type DayTexts = { listed?: string[]; routine?: string[] };

function buildLocation(locationText: string): Assignment {
  return buildAssignment({ locationText });
}

function listTexts(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}

/** The task on a memory store, with a geocoder that finds everything except "Nowhere". */
function createHarness() {
  let nowMs = Date.parse('2027-06-13T07:00-04:00');
  const store = createMemoryStore();
  let storage = openAppStorage(store);
  const geocodeLocations = jest.fn(createFakeGeocoder({ Nowhere: null }).geocodeLocations);
  const services = {
    clock: { getNowMs: () => nowMs, is24Hour: () => true },
    geocoder: { ...createFakeGeocoder(), geocodeLocations },
  };

  return {
    store,
    geocodeLocations,
    getStorage: () => storage,
    runTask: () => geocodeAssignments({ services, storage }),
    relaunch: () => (storage = openAppStorage(store)),
    advanceDays: (dayCount: number) => (nowMs += dayCount * DAY_MS),
    readGeocode: (text: string) => storage.geocodes.read(buildLocation(text)),
    listRequestedTexts: () =>
      geocodeLocations.mock.calls.flatMap(([queries]) =>
        queries.map((query) => query.locationText),
      ),
    /** Replaces the cached week with `days`, which start today. */
    async cacheWeek(...days: DayTexts[]) {
      const rankedDays = days.map(({ listed = [], routine = [] }, index) => ({
        date: addDays(getIsoDate(nowMs), index),
        listed: listed.map(buildLocation),
        routine: routine.map(buildLocation),
      }));
      await storage.permits.writeWeek(rankedDays, { fetchedAtMs: nowMs, skippedRowCount: 0 });
    },
  };
}

test('listed assignments go first, nearest day first, and each location is sent once', async () => {
  const harness = createHarness();
  await harness.cacheWeek(
    { listed: ['A', 'A'], routine: ['C', 'B'] },
    { listed: ['B', 'A'], routine: ['D'] },
  );
  await harness.runTask();

  expect(harness.listRequestedTexts()).toEqual(['A', 'B', 'C', 'D']);
});

test('a run that a refresh overtakes stops, so that the next run starts from today', async () => {
  const harness = createHarness();
  const overtakenRun = harness.runTask();
  await harness.cacheWeek({ listed: ['Today'] }, { listed: ['Tomorrow'] });
  await overtakenRun;
  await harness.runTask();

  expect(harness.listRequestedTexts()).toEqual(['Today', 'Tomorrow']);
});

test('a long day is sent in batches', async () => {
  const harness = createHarness();
  await harness.cacheWeek({ listed: listTexts('Park', BATCH_QUERY_COUNT + 1) });
  await harness.runTask();

  expect(harness.geocodeLocations.mock.calls.map(([queries]) => queries.length)).toEqual([
    BATCH_QUERY_COUNT,
    1,
  ]);
});

test('a later refresh sends only unseen locations', async () => {
  const harness = createHarness();
  await harness.cacheWeek({ listed: ['A'] });
  await harness.runTask();
  harness.advanceDays(1);
  harness.relaunch();
  await harness.cacheWeek({ listed: ['A'], routine: ['B'] });
  await harness.runTask();

  expect(harness.listRequestedTexts()).toEqual(['A', 'B']);
});

test('a relaunch after a complete run does not decode the routine permits', async () => {
  const harness = createHarness();
  await harness.cacheWeek({ routine: ['A'] });
  await harness.runTask();
  const readRoutine = jest.spyOn(harness.relaunch().permits, 'readRoutine');
  await harness.runTask();

  expect(readRoutine).not.toHaveBeenCalled();
});

test.each([
  [6, 1],
  [7, 2],
])(
  'after %i days, a location that was not found has been sent %i time(s)',
  async (dayCount, requestCount) => {
    const harness = createHarness();
    await harness.cacheWeek({ listed: ['Nowhere'] });
    await harness.runTask();
    harness.advanceDays(dayCount);
    await harness.cacheWeek({ listed: ['Nowhere'] });
    await harness.runTask();

    expect(harness.readGeocode('Nowhere').status).toBe('failed');
    expect(harness.geocodeLocations).toHaveBeenCalledTimes(requestCount);
  },
);

test('an unreachable server leaves locations pending', async () => {
  const harness = createHarness();
  await harness.cacheWeek({ listed: ['A'] });
  harness.geocodeLocations.mockRejectedValue(new Error('status 503'));

  await expect(harness.runTask()).rejects.toThrow('status 503');
  expect(harness.readGeocode('A').status).toBe('pending');
});

test('a plan item stays geocoded long after its permit has left the cache', async () => {
  const harness = createHarness();
  const assignment = buildLocation('Planned');
  harness.getStorage().plan.save({ id: '1', assignment, note: '', createdAtMs: 0 });
  await harness.cacheWeek({ listed: ['Planned', 'Unplanned'] });
  await harness.runTask();
  harness.advanceDays(100);
  await harness.cacheWeek({ listed: ['Later'] });
  await harness.runTask();
  harness.relaunch();

  expect(harness.readGeocode('Planned').status).toBe('ok');
  expect(harness.readGeocode('Unplanned').status).toBe('pending');
});

test('the plan changes neither the requested locations nor their order', async () => {
  const harness = createHarness();
  for (const text of ['Uncached', 'Field B']) {
    const assignment = buildLocation(text);
    harness.getStorage().plan.save({ id: text, assignment, note: '', createdAtMs: 0 });
  }
  await harness.cacheWeek({ listed: ['Street'], routine: ['Field A', 'Field B'] });
  await harness.runTask();

  expect(harness.listRequestedTexts()).toEqual(['Street', 'Field A', 'Field B']);
});

test('storage stops growing over 400 days of new locations', async () => {
  const harness = createHarness();
  const storedLengths: number[] = [];
  for (let day = 100; day < 500; day += 1) {
    await harness.cacheWeek({
      listed: listTexts(`Street ${day}`, 10),
      routine: listTexts('Field', 10),
    });
    await harness.runTask();
    harness.advanceDays(1);
    const keys = harness.store
      .getAllKeys()
      .filter((key) => key.startsWith(STORAGE_KEYS.geocodeResult));
    storedLengths.push(keys.map(harness.store.getString).join('').length);
  }

  expect(storedLengths.at(-1)).toBeLessThan(storedLengths[99]! * 1.02);
});

describe('an interrupted run', () => {
  const texts = ['Kept', 'A', 'Nowhere', 'B', 'C'];

  /** A cache with one result to keep, one to prune and four locations to geocode. */
  async function prepareHarness() {
    const harness = createHarness();
    await harness.cacheWeek({ listed: ['Kept', 'Expired'] });
    await harness.runTask();
    harness.advanceDays(100);
    await harness.cacheWeek(
      { listed: ['Kept', 'A', 'Nowhere'], routine: ['C'] },
      { listed: ['B'] },
    );
    return harness;
  }

  /** Makes the run's request or write number `stepIndex` throw; returns whether it had one. */
  async function interruptRun(harness: ReturnType<typeof createHarness>, stepIndex: number) {
    let stepCount = 0;
    const guardStep =
      <Args extends unknown[], Result>(step: (...args: Args) => Result) =>
      (...args: Args): Result => {
        if (stepCount++ === stepIndex) throw new Error('The process was killed');
        return step(...args);
      };
    harness.store.set = guardStep(harness.store.set);
    harness.geocodeLocations.mockImplementation(
      guardStep(harness.geocodeLocations.getMockImplementation()!),
    );
    const [outcome] = await Promise.allSettled([harness.runTask()]);
    harness.relaunch();
    return outcome.status === 'rejected';
  }

  test('leaves each location pending or final at every step, and the next run completes it', async () => {
    const reference = await prepareHarness();
    await reference.runTask();
    const expected = texts.map(reference.readGeocode);

    let stepIndex = 0;
    for (; ; stepIndex += 1) {
      const harness = await prepareHarness();
      if (!(await interruptRun(harness, stepIndex))) break;

      expect(harness.readGeocode('Kept').status).toBe('ok');
      texts.forEach((text, index) => {
        expect([{ status: 'pending' }, expected[index]]).toContainEqual(harness.readGeocode(text));
      });
      await harness.runTask();
      expect(texts.map(harness.readGeocode)).toEqual(expected);
      expect(harness.readGeocode('Expired').status).toBe('pending');
    }
    // Three requests, four saved buckets, one pruned bucket and the completion mark.
    expect(stepIndex).toBe(9);
  });
});

test('a long list rewrites each bucket about once, not once a batch', async () => {
  const harness = createHarness();
  await harness.cacheWeek({ routine: listTexts('Field', 30 * BATCH_QUERY_COUNT) });
  const setValue = jest.spyOn(harness.store, 'set');
  await harness.runTask();

  expect(setValue.mock.calls.length).toBeLessThan(2 * GEOCODE_BUCKET_COUNT);
});
