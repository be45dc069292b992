import { createRowParser } from '@/lib/permits/rowParser';
import { buildRarityIndex, EMPTY_NAME_HISTORY } from '@/lib/scoring/nameHistory';
import { addDays } from '@/lib/time/isoDate';

import { buildPortalRow } from '../../fakes/buildPortalRow';

const getDate = (dayOffset) => addDays('2027-01-01', dayOffset);

/** Each refresh is its day and the days on which the name starts. Reports on the last refresh. */
function listRarities(...refreshes) {
  let history = EMPTY_NAME_HISTORY;
  let rarities = [];
  for (const [refreshDay, startDays] of refreshes) {
    const permits = startDays.map((day) =>
      createRowParser()(buildPortalRow({ date: getDate(day) })),
    );
    const index = buildRarityIndex(history, permits, getDate(refreshDay));
    history = index.nextHistory;
    rarities = permits.map(index.isRare);
  }
  return rarities;
}

test('seeing the same row in a later refresh is not an appearance', () => {
  expect(listRarities([0, [3]], [1, [3]], [3, [3]])).toEqual([true]);
});

test('a row in progress keeps its rarity when the name starts again', () => {
  expect(listRarities([0, [0, 1, 2]], [3, [0]])).toEqual([true]);
});

test('a start stays an appearance after it leaves the portal', () => {
  expect(listRarities([0, [0, 2]], [1, [2]], [2, [2]])).toEqual([false]);
});

test('a cached start counts although no refresh ran on its day', () => {
  expect(listRarities([0, [4]], [20, [21]])).toEqual([false]);
});

test('a start that the city withdrew before its day is not an appearance', () => {
  expect(listRarities([0, [4]], [1, []], [20, [21]])).toEqual([true]);
});

test.each([
  [300, false],
  [301, true],
])('a start %i days after the last one has isRare %p', (day, isRare) => {
  expect(listRarities([0, [0]], [day - 2, []], [day, [day]])).toEqual([isRare]);
});

test('each start extends the window', () => {
  expect(listRarities([0, [0]], [200, [200]], [400, [400]])).toEqual([false]);
});
