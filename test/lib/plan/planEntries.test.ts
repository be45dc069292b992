import type { Assignment } from '@/lib/permits/assignment';
import { buildPlanEntries } from '@/lib/plan/planEntries';
import { listPlanFlags } from '@/lib/plan/planFlags';
import { getEpochMs } from '@/lib/time/newYorkTime';

import { buildAssignment } from '../../fakes/buildAssignment';
import { buildPlanItem } from '../../fakes/buildPlanItem';

const DATE = '2027-06-13';
const NEXT_DATE = '2027-06-14';

function getHourMs(hour: number, date = DATE) {
  return getEpochMs(date, hour * 60);
}

function buildEvent(name: string, startHour: number, endHour: number | null, date = DATE) {
  const endMs = endHour === null ? null : getHourMs(endHour, date);
  return buildAssignment({
    sourceId: name,
    name,
    date,
    startMs: getHourMs(startHour, date),
    endMs,
  });
}

function buildEntries(
  starred: Assignment[],
  { cached = starred, cachedDates = [DATE, NEXT_DATE], nowMs = getHourMs(7) } = {},
) {
  const permits = { readListed: () => cached, readRoutine: () => [] };
  return buildPlanEntries(
    starred.map((assignment) => buildPlanItem(assignment)),
    { permits, cachedDates, nowMs },
  );
}

function listFlagTexts(...parameters: Parameters<typeof buildEntries>) {
  return buildEntries(...parameters).map((entry) =>
    listPlanFlags(entry, false).map((flag) => flag.text),
  );
}

const parade = buildEvent('Parade', 12, 15);

test('entries are ordered by date and start', () => {
  const entries = buildEntries([
    buildEvent('Run', 6, 8, NEXT_DATE),
    parade,
    buildEvent('Market', 8, 11),
  ]);

  expect(entries.map((entry) => entry.assignment.name)).toEqual(['Market', 'Parade', 'Run']);
});

describe('overlaps', () => {
  test('events that share time name each other', () => {
    expect(listFlagTexts([parade, buildEvent('Fair', 14, 18)])).toEqual([
      ['Overlaps Fair'],
      ['Overlaps Parade'],
    ]);
  });

  test('further overlaps are counted', () => {
    const [flags] = listFlagTexts([parade, buildEvent('Fair', 13, 14), buildEvent('Gig', 14, 18)]);

    expect(flags).toEqual(['Overlaps Fair and 1 more']);
  });

  test('consecutive events do not overlap', () => {
    expect(listFlagTexts([parade, buildEvent('Fair', 15, 18)])).toEqual([[], []]);
  });

  test.each([
    [13, [['Overlaps Vigil'], ['Overlaps Parade']]],
    [11, [[], []]],
  ])('an event from %i:00 with an unknown end overlaps by its start alone', (hour, expected) => {
    expect(listFlagTexts([parade, buildEvent('Vigil', hour, null)])).toEqual(expected);
  });

  test('an event of more than a day overlaps nothing', () => {
    expect(listFlagTexts([parade, buildEvent('Feast', 10, 72)])).toEqual([[], []]);
  });

  test('an unlisted event overlaps nothing', () => {
    expect(listFlagTexts([parade, buildEvent('Fair', 14, 18)], { cached: [parade] })).toEqual([
      [],
      ['No longer listed'],
    ]);
  });
});

describe('time changes', () => {
  test('a new start names the starred start', () => {
    expect(listFlagTexts([parade], { cached: [buildEvent('Parade', 13, 15)] })).toEqual([
      ['Time changed, was 12:00 PM'],
    ]);
  });

  test('a new end names both starred times', () => {
    expect(listFlagTexts([parade], { cached: [buildEvent('Parade', 12, 16)] })).toEqual([
      ['Time changed, was 12:00 PM – 3:00 PM'],
    ]);
  });

  test('a permit folded under another with its times intact has not changed', () => {
    const primary = {
      ...buildEvent('Main', 10, 18),
      aliasIds: [parade.id],
      relatedPermits: [parade],
    };

    expect(listFlagTexts([parade], { cached: [primary] })).toEqual([[]]);
  });
});

describe('an item that the cache lacks', () => {
  test('is not flagged when the cache does not cover its date', () => {
    expect(listFlagTexts([parade], { cached: [], cachedDates: [] })).toEqual([[]]);
  });

  test('is not flagged when it has ended', () => {
    expect(listFlagTexts([parade], { cached: [], nowMs: getHourMs(16) })).toEqual([[]]);
  });
});

test.each([
  [1, 'active'],
  [3, 'past'],
])('at %i:00 an event that runs until 02:00 is %s', (hour, expected) => {
  const party = { ...buildEvent('Party', 21, null), endMs: getHourMs(2, NEXT_DATE) };

  expect(buildEntries([party], { nowMs: getHourMs(hour, NEXT_DATE) })[0]?.status).toBe(expected);
});
