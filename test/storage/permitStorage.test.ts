import { rankWeek } from '@/lib/ranking/rankWeek';
import { EMPTY_NAME_HISTORY } from '@/lib/scoring/nameHistory';
import { listWeekDates } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { createPermitStorage } from '@/storage/permitStorage';

import fixtureRows from '../../dev/fixtures/permits.json';
import { createMemoryStore } from '../fakes/memoryStore';

const TODAY = '2027-06-13';
const DATES = listWeekDates(TODAY);
const TODAY_KEY = `permitDay:1:${TODAY}:listed`;

async function rankFixture() {
  return (await rankWeek(fixtureRows, getEpochMs(TODAY, 6 * 60))).days;
}

async function writeWeek(storage) {
  await storage.writeWeek(await rankFixture(), { fetchedAtMs: 1, skippedRowCount: 0 });
}

async function createFilledStore() {
  const store = createMemoryStore();
  await writeWeek(createPermitStorage(store));
  return store;
}

test('is empty before the first refresh', () => {
  const storage = createPermitStorage(createMemoryStore());
  expect([storage.manifest.read(), storage.readListed(TODAY)]).toEqual([null, []]);
});

test('reads back every assignment after a restart', async () => {
  const storage = createPermitStorage(await createFilledStore());
  const days = DATES.map((date) => ({
    date,
    listed: storage.readListed(date),
    routine: storage.readRoutine(date),
  }));
  expect(days).toEqual(await rankFixture());
});

test('summarizes each day in the manifest', async () => {
  const manifest = createPermitStorage(await createFilledStore()).manifest.read();
  expect(manifest?.days[TODAY]).toEqual({ listedCount: 12, routineCount: 5, topScore: 96 });
});

test("a day's list reads only the manifest and one more key", async () => {
  const store = await createFilledStore();
  const getString = jest.spyOn(store, 'getString');
  createPermitStorage(store).readListed(TODAY);
  expect(getString.mock.calls).toEqual([['permitManifest'], [TODAY_KEY]]);
});

test('returns the same array until the next write', async () => {
  const storage = createPermitStorage(await createFilledStore());
  const listed = storage.readListed(TODAY);
  expect(storage.readListed(TODAY)).toBe(listed);
  await writeWeek(storage);
  expect(storage.readListed(TODAY)).not.toBe(listed);
});

test('a write notifies subscribers once', async () => {
  const storage = createPermitStorage(createMemoryStore());
  const listener = jest.fn();
  storage.manifest.subscribe(listener);
  await writeWeek(storage);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a write removes the previous generation and no other key', async () => {
  const store = await createFilledStore();
  store.set('planItem:1', '{}');
  await writeWeek(createPermitStorage(store));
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
  async function openCorruptStorage() {
    const store = await createFilledStore();
    corruptStore(store);
    return createPermitStorage(store);
  }

  test('reads as empty and leaves the other days', async () => {
    const storage = await openCorruptStorage();
    const [, tomorrow] = await rankFixture();
    expect([storage.readListed(TODAY), storage.readListed(DATES[1])]).toEqual([
      [],
      tomorrow.listed,
    ]);
  });

  test('marks the manifest until the next write', async () => {
    const storage = await openCorruptStorage();
    storage.readListed(TODAY);
    await new Promise<void>((resolve) => storage.manifest.subscribe(resolve));
    expect(storage.manifest.read()?.hasCorruptList).toBe(true);
    await writeWeek(storage);
    expect(storage.manifest.read()?.hasCorruptList).toBeUndefined();
  });
});

test('a corrupt manifest reads as no cache', async () => {
  const store = await createFilledStore();
  store.set('permitManifest', '{"days":');
  expect(createPermitStorage(store).manifest.read()).toBeNull();
});

test('a corrupt name history reads as empty', () => {
  const storage = createPermitStorage(createMemoryStore({ nameHistory: '{"pastRuns":3}' }));
  expect(storage.nameHistory.read()).toEqual(EMPTY_NAME_HISTORY);
});
