import { rankWeek } from '@/lib/ranking/rankWeek';
import { EMPTY_NAME_HISTORY } from '@/lib/scoring/nameHistory';
import { listWeekDates } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { createPermitStorage } from '@/storage/permitStorage';

import fixtureRows from '../../dev/fixtures/permits.json';
import { createMemoryStore } from '../fakes/memoryStore';

const TODAY = '2027-06-13';
const DATES = listWeekDates(TODAY);
const DAYS = rankWeek(fixtureRows, getEpochMs(TODAY, 6 * 60));
const TODAY_KEY = `permitDay:1:${TODAY}:listed`;

function writeWeek(storage) {
  const writer = storage.beginWeek();
  DATES.forEach((date, index) => writer.writeDay(date, DAYS[index]));
  writer.commit({ fetchedAtMs: 1, skippedRowCount: 0 });
}

function createFilledStore() {
  const store = createMemoryStore();
  writeWeek(createPermitStorage(store));
  return store;
}

test('is empty before the first refresh', () => {
  const storage = createPermitStorage(createMemoryStore());
  expect([storage.manifest.read(), storage.readListed(TODAY)]).toEqual([null, []]);
});

test('reads back every assignment after a restart', () => {
  const storage = createPermitStorage(createFilledStore());
  const days = DATES.map((date) => ({
    listed: storage.readListed(date),
    routine: storage.readRoutine(date),
  }));
  expect(days).toEqual(DAYS);
});

test('summarizes each day in the manifest', () => {
  const manifest = createPermitStorage(createFilledStore()).manifest.read();
  expect(manifest?.days[TODAY]).toEqual({ listedCount: 12, routineCount: 5, topScore: 96 });
});

test("a day's list reads only the manifest and one more key", () => {
  const store = createFilledStore();
  const getString = jest.spyOn(store, 'getString');
  createPermitStorage(store).readListed(TODAY);
  expect(getString.mock.calls).toEqual([['permitManifest'], [TODAY_KEY]]);
});

test('returns the same array until the next commit', () => {
  const storage = createPermitStorage(createFilledStore());
  const listed = storage.readListed(TODAY);
  expect(storage.readListed(TODAY)).toBe(listed);
  writeWeek(storage);
  expect(storage.readListed(TODAY)).not.toBe(listed);
});

test('a commit notifies subscribers once', () => {
  const storage = createPermitStorage(createMemoryStore());
  const listener = jest.fn();
  storage.manifest.subscribe(listener);
  writeWeek(storage);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a commit removes the previous generation and no other key', () => {
  const store = createFilledStore();
  store.set('planItem:1', '{}');
  writeWeek(createPermitStorage(store));
  const otherKeys = store.getAllKeys().filter((key) => !key.startsWith('permitDay:2:'));
  expect(otherKeys).toEqual(['permitManifest', 'planItem:1']);
});

describe.each([
  ['truncated', (store) => store.set(TODAY_KEY, store.getString(TODAY_KEY).slice(0, 50))],
  ['of another shape', (store) => store.set(TODAY_KEY, '[1]')],
  ['absent', (store) => store.remove(TODAY_KEY)],
  [
    'inconsistent',
    (store) =>
      store.set(
        TODAY_KEY,
        JSON.stringify({ ...JSON.parse(store.getString(TODAY_KEY)), events: [] }),
      ),
  ],
])('a list that is %s', (_, corruptStore) => {
  function openCorruptStorage() {
    const store = createFilledStore();
    corruptStore(store);
    return createPermitStorage(store);
  }

  test('reads as empty and leaves the other days', () => {
    const storage = openCorruptStorage();
    expect([storage.readListed(TODAY), storage.readListed(DATES[1])]).toEqual([[], DAYS[1].listed]);
  });

  test('marks the manifest until the next commit', async () => {
    const storage = openCorruptStorage();
    storage.readListed(TODAY);
    await new Promise<void>((resolve) => storage.manifest.subscribe(resolve));
    expect(storage.manifest.read()?.hasCorruptList).toBe(true);
    writeWeek(storage);
    expect(storage.manifest.read()?.hasCorruptList).toBeUndefined();
  });
});

test('a corrupt manifest reads as no cache', () => {
  const store = createFilledStore();
  store.set('permitManifest', '{"days":');
  expect(createPermitStorage(store).manifest.read()).toBeNull();
});

test('a corrupt name history reads as empty', () => {
  const storage = createPermitStorage(createMemoryStore({ nameHistory: '{"pastRuns":3}' }));
  expect(storage.nameHistory.read()).toEqual(EMPTY_NAME_HISTORY);
});
