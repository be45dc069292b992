import { rankWeek } from '@/lib/ranking/rankWeek';
import { getEpochMs } from '@/lib/time/newYorkTime';

import { buildPortalRow } from '../../fakes/buildPortalRow';

const TODAY = '2027-06-13';

async function rankRows(rowFields, nowMs = getEpochMs(TODAY, 6 * 60)) {
  const rows = rowFields.map((fields, index) =>
    buildPortalRow({ event_id: String(index + 1), ...fields }),
  );
  return (await rankWeek(rows, nowMs)).days;
}

const rankToday = async (...rowFields) => (await rankRows(rowFields))[0].listed;
const listIds = (days) => days.flatMap((day) => day.listed).map(({ id }) => id);

describe('score', () => {
  test('a new full-closure parade of 3 hours scores 93', async () => {
    expect((await rankToday({}))[0]).toMatchObject({
      score: 93,
      scoreParts: { base: 60, closure: 15, duration: 3, rarity: 15 },
    });
  });

  test.each([
    ['Sidewalk and Street Closure', 15],
    ['Full Sidewalk Closure', 8],
    ['Pedestrian Plaza', 8],
    ['N/A', 0],
  ])('the closure "%s" adds %i', async (closureType, expectedPoints) => {
    expect((await rankToday({ street_closure_type: closureType }))[0].scoreParts.closure).toBe(
      expectedPoints,
    );
  });

  test.each([
    ['12:00', 0],
    ['12:01', 1],
    ['13:00', 1],
    ['13:01', 2],
    ['23:30', 10],
  ])('a duration from 12:00 to %s adds %i', async (end, expectedPoints) => {
    expect((await rankToday({ end }))[0].scoreParts.duration).toBe(expectedPoints);
  });

  test('only the first start of a name in the week is rare', async () => {
    const days = await rankRows([{ date: '2027-06-14', event_name: ' HARBOR day  parade' }, {}]);
    expect(days.flatMap((day) => day.listed).map(({ score }) => score)).toEqual([93, 78]);
  });
});

describe('order', () => {
  const listOrder = async (...rowFields) =>
    (
      await rankToday(
        ...rowFields.map((fields, index) => ({ event_name: `Group ${index}`, ...fields })),
      )
    ).map(({ sourceId }) => sourceId);

  test('a higher score comes first', async () => {
    expect(await listOrder({}, { end: '16:00' })).toEqual(['2', '1']);
  });

  test('more golden minutes break a tie', async () => {
    expect(await listOrder({}, { start: '18:00', end: '21:00' })).toEqual(['2', '1']);
  });

  test('an earlier start breaks the next tie', async () => {
    expect(await listOrder({}, { start: '11:00', end: '14:00' })).toEqual(['2', '1']);
  });

  test('the id breaks the last tie', async () => {
    expect(await listOrder({ event_id: '8' }, { event_id: '3' })).toEqual(['3', '8']);
  });

  test('a routine permit keeps its score in a list of its own', async () => {
    const [day] = await rankRows([{ event_type: 'Sport - Youth' }]);
    expect(day).toMatchObject({ listed: [], routine: [{ score: 63, isRoutine: true }] });
  });
});

describe('dates', () => {
  test('a multi-day row is listed on each date that it covers', async () => {
    const days = await rankRows([{ date: '2027-06-11', endDate: '2027-06-14' }]);
    expect(listIds(days)).toEqual(['1_2027-06-13', '1_2027-06-14']);
  });

  test('a row that ends before 05:00 is not listed on its last date in advance', async () => {
    const days = await rankRows([{ endDate: '2027-06-14', end: '02:00' }]);
    expect(listIds(days)).toEqual(['1_2027-06-13']);
  });

  test.each([
    [60, ['1_2027-06-13']],
    [180, []],
  ])('at minute %i, a row that ends at 02:00 today gives %p', async (minuteOfDay, expectedIds) => {
    const row = { date: '2027-06-12', endDate: TODAY, end: '02:00' };
    expect(listIds(await rankRows([row], getEpochMs(TODAY, minuteOfDay)))).toEqual(expectedIds);
  });

  test("a permit's row for the date replaces its row from the day before", async () => {
    const listed = await rankToday(
      { event_id: '1' },
      { event_id: '1', date: '2027-06-12', endDate: TODAY },
    );
    expect(listed).toMatchObject([{ startMs: getEpochMs(TODAY, 12 * 60), aliasIds: [] }]);
  });

  test('a row after the seventh day is left out', async () => {
    expect(listIds(await rankRows([{ date: '2027-06-20' }]))).toEqual([]);
  });
});

describe('duplicates', () => {
  const ELSEWHERE = { event_location: 'Elm Park: Lawn' };

  test('the same name, location and start merge and keep both ids', async () => {
    expect(await rankToday({}, { event_name: 'HARBOR DAY PARADE' })).toMatchObject([
      { id: '1_2027-06-13', aliasIds: ['2_2027-06-13'], relatedPermits: [] },
    ]);
  });

  test('further permits of an event fold under the highest-scoring one', async () => {
    expect(await rankToday({ ...ELSEWHERE, street_closure_type: 'N/A' }, {})).toMatchObject([
      {
        sourceId: '2',
        aliasIds: ['1_2027-06-13'],
        relatedPermits: [{ sourceId: '1', locationLabel: 'Elm Park, Lawn' }],
      },
    ]);
  });

  test('the same name in another borough does not fold', async () => {
    expect(await rankToday({}, { ...ELSEWHERE, event_borough: 'Queens' })).toHaveLength(2);
  });

  test('a generic name does not fold', async () => {
    const blockParty = { event_type: 'Block Party', event_name: '2027 Annual Block Party' };
    expect(await rankToday(blockParty, { ...blockParty, ...ELSEWHERE })).toHaveLength(2);
  });

  test('a routine duplicate does not hide a listed assignment', async () => {
    const listed = await rankToday(
      { event_type: 'Sport - Youth', event_name: 'Lumina' },
      { event_type: 'Block Party', event_name: 'Lumina' },
    );
    expect(listed).toMatchObject([{ sourceId: '2' }]);
  });
});
