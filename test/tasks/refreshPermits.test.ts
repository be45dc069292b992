import { rankWeek } from '@/lib/ranking/rankWeek';
import { addDays, listWeekDates } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { createSocrataPermitFetcher } from '@/services/permits/socrataPermitFetcher';
import { createPermitStorage } from '@/storage/permitStorage';
import { refreshPermits } from '@/tasks/refreshPermits';

import { generateWeek } from '../../benchmarks/generateWeek';
import { buildPortalRow } from '../fakes/buildPortalRow';
import { installFakePortal, PORTAL_FAULTS } from '../fakes/fakePortal';
import { createMemoryStore } from '../fakes/memoryStore';

const TODAY = '2027-06-13';
const TOMORROW = '2027-06-14';
const OLD_ROWS = generateWeek(TODAY, 200, 1);
const NEW_ROWS = generateWeek(TODAY, 200, 2);

const getMorningMs = (date) => getEpochMs(date, 6 * 60);
const rankDays = async (rows) => (await rankWeek(rows, getMorningMs(TODAY))).days;

function refreshWithFetcher(store, permitFetcher, date = TODAY) {
  const clock = { getNowMs: () => getMorningMs(date), is24Hour: () => true };
  return refreshPermits({
    services: { permitFetcher, clock },
    storage: { permits: createPermitStorage(store) },
  });
}

const refreshWithRows = (store, rows, date = TODAY) =>
  refreshWithFetcher(store, { fetchRows: async () => rows }, date);

async function createRefreshedStore(rows) {
  const store = createMemoryStore();
  await refreshWithRows(store, rows);
  return store;
}

/** Reads the week as the app does after a restart. */
function readWeek(store) {
  const storage = createPermitStorage(store);
  return listWeekDates(TODAY).map((date) => ({
    date,
    listed: storage.readListed(date),
    routine: storage.readRoutine(date),
  }));
}

const readEntries = (store) => store.getAllKeys().map((key) => [key, store.getString(key)]);

afterEach(() => jest.useRealTimers());

test('stores the same week as the rank command prints', async () => {
  const rows = generateWeek(TODAY, 2_000);
  expect(readWeek(await createRefreshedStore(rows))).toEqual(await rankDays(rows));
});

test('skips and counts malformed rows', async () => {
  const store = await createRefreshedStore([null, buildPortalRow(), { event_id: '2' }]);
  expect(createPermitStorage(store).manifest.read()).toMatchObject({
    fetchedAtMs: getMorningMs(TODAY),
    skippedRowCount: 2,
    days: { [TODAY]: { listedCount: 1 } },
  });
});

test('rejects when every row is malformed', async () => {
  await expect(createRefreshedStore([{}, {}])).rejects.toThrow('None of the 2 portal rows');
});

test('a refresh of an unchanged portal changes no assignment', async () => {
  const store = await createRefreshedStore(OLD_ROWS);
  const firstWeek = readWeek(store);
  await refreshWithRows(store, OLD_ROWS);
  expect(readWeek(store)).toEqual(firstWeek);
});

test("ids and scores are the same after the next day's refresh", async () => {
  const store = await createRefreshedStore(OLD_ROWS);
  const firstWeek = readWeek(store);
  await refreshWithRows(
    store,
    OLD_ROWS.filter((row) => row.start_date_time >= TOMORROW),
    TOMORROW,
  );
  expect(readWeek(store).slice(1)).toEqual(firstWeek.slice(1));
});

test.each(Object.entries(PORTAL_FAULTS))('%s from the portal keeps the cache', async (_, fault) => {
  const store = await createRefreshedStore(OLD_ROWS);
  const entries = readEntries(store);
  installFakePortal(NEW_ROWS, () => fault);
  jest.useFakeTimers();

  const refresh = refreshWithFetcher(
    store,
    createSocrataPermitFetcher({ baseUrl: 'https://portal.test' }),
  );
  await Promise.all([expect(refresh).rejects.toThrow(), jest.runAllTimersAsync()]);

  expect(readEntries(store)).toEqual(entries);
});

describe('a refresh that is interrupted', () => {
  /** The name history, 14 lists, the manifest, and the removal of 14 lists. */
  const WRITE_COUNT = 30;
  const MANIFEST_WRITE_INDEX = 15;
  const WRITE_INDEXES = Array.from({ length: WRITE_COUNT }, (_, index) => index);

  async function interruptRefresh(failingIndex) {
    const store = await createRefreshedStore(OLD_ROWS);
    let writeIndex = 0;
    const wrapWrite =
      (write) =>
      (...values) => {
        if (writeIndex++ >= failingIndex) throw new Error('Interrupted');
        write(...values);
      };
    const failingStore = { ...store, set: wrapWrite(store.set), remove: wrapWrite(store.remove) };
    await expect(refreshWithRows(failingStore, NEW_ROWS)).rejects.toThrow('Interrupted');
    return store;
  }

  test.each(WRITE_INDEXES)('at write %i leaves one whole week', async (writeIndex) => {
    const expectedRows = writeIndex > MANIFEST_WRITE_INDEX ? NEW_ROWS : OLD_ROWS;
    const store = await interruptRefresh(writeIndex);
    expect(readWeek(store)).toEqual(await rankDays(expectedRows));
  });

  test.each([7, MANIFEST_WRITE_INDEX, 20])(
    'at write %i is repaired by the next',
    async (writeIndex) => {
      const store = await interruptRefresh(writeIndex);
      await refreshWithRows(store, NEW_ROWS);
      expect(readWeek(store)).toEqual(await rankDays(NEW_ROWS));
      expect(store.getAllKeys()).toHaveLength(16);
    },
  );
});

test('storage stops growing within 400 days of refreshes with new names', async () => {
  const store = createMemoryStore();
  const storedLengths = [];
  for (let day = 0; day < 400; day += 1) {
    const date = addDays(TODAY, day);
    const rows = listWeekDates(date).map((startDate) =>
      buildPortalRow({ date: startDate, event_name: `Parade of ${startDate}` }),
    );
    await refreshWithRows(store, rows, date);
    storedLengths.push(readEntries(store).join().length);
  }
  expect(storedLengths[399]).toBe(storedLengths[310]);
});
