import { BOROUGHS } from '@/lib/permits/borough';
import { CATEGORIES } from '@/lib/permits/category';
import { rankWeek } from '@/lib/ranking/rankWeek';
import { getImpactBand } from '@/lib/scoring/impactBand';

import { createFixturePermitFetcher } from '../../dev/fixturePermitFetcher';

// 22:00 on November 2 in New York, in a week with a change from daylight saving time.
const NOW_MS = Date.parse('2027-11-03T02:00:00Z');
const clock = { getNowMs: () => NOW_MS, is24Hour: () => true };

async function rankFixture() {
  const rows = await createFixturePermitFetcher(clock).fetchRows('2027-11-02');
  return (await rankWeek(rows, NOW_MS)).days.map((day) => day.listed);
}

test("the fixture starts on New York's today", async () => {
  const [today] = await rankFixture();
  expect(today[0].date).toBe('2027-11-02');
});

test('each day has the top scores that the end-to-end tests rely on', async () => {
  const topScores = (await rankFixture()).map((day) => day.slice(0, 3).map(({ score }) => score));
  expect(topScores.slice(0, 4)).toEqual([
    [96, 93, 83],
    [90, 88, 75],
    [80, 77, 75],
    [63, 62, 58],
  ]);
});

test('the week has every category, borough and band', async () => {
  const listed = (await rankFixture()).flat();
  expect(new Set(listed.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(new Set(listed.map(({ borough }) => borough))).toEqual(new Set(BOROUGHS));
  expect(new Set(listed.map(({ score }) => getImpactBand(score))).size).toBe(4);
});

test('given rows replace the fixture, unshifted', async () => {
  const rows = [{ start_date_time: '2020-01-01T12:00:00.000' }];
  expect(await createFixturePermitFetcher(clock, rows).fetchRows('2027-11-02')).toEqual(rows);
});
