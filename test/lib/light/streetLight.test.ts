import { getStreetSideName } from '@/lib/geo/compass';
import { describeAlignments, describeStreetLight } from '@/lib/light/describeStreetLight';
import { computeLightTimes, getDaylight } from '@/lib/light/lightTimes';
import { computeStreetLight, findAlignments } from '@/lib/light/streetLight';
import { formatTime } from '@/lib/time/formatTime';
import { getEpochMs } from '@/lib/time/newYorkTime';

const MIDTOWN = { lat: 40.7484, lon: -73.9857 };
const AVENUE_DEG = 29.1;
const CROSS_STREET_DEG = 299.1;
const EQUINOX = '2027-03-20';

function buildSite(date: string, bearingDeg: number | null) {
  return { point: MIDTOWN, bearingDeg, light: computeLightTimes(date, MIDTOWN) };
}

function describeAt(date: string, minuteOfDay: number, bearingDeg: number | null) {
  const site = buildSite(date, bearingDeg);
  const epochMs = getEpochMs(date, minuteOfDay);
  return describeStreetLight(computeStreetLight(site, epochMs), epochMs, site.light, true);
}

function listAlignmentTimes(date: string, bearingDeg: number | null) {
  return findAlignments(buildSite(date, bearingDeg)).map((epochMs) => formatTime(epochMs, true));
}

// At the equinox the declination is 0 and solar noon is at 13:03. For an hour angle H at latitude L,
// sin(altitude) = cos L cos H, and the azimuth from south is atan(tan H / sin L).
test.each([
  ['H = -75°', 8 * 60 + 3, 99.9, 11.3],
  ['H = -45°', 10 * 60 + 3, 123.1, 32.4],
  ['H = 0°', 13 * 60 + 3, 180, 49.3],
  ['H = 60°', 17 * 60 + 3, 249.3, 22.3],
])('the equinox sun at %s matches the closed formula', (_, minute, azimuthDeg, altitudeDeg) => {
  const { sun } = computeStreetLight(buildSite(EQUINOX, null), getEpochMs(EQUINOX, minute));

  expect(sun.azimuthDeg).toBeCloseTo(azimuthDeg, 0);
  expect(sun.altitudeDeg).toBeCloseTo(altitudeDeg, 0);
});

describe.each([0, 180])('with the bearing rotated by %d°', (rotationDeg) => {
  test.each([
    ['an avenue in the morning', AVENUE_DEG, 8, 'west'],
    ['an avenue in the evening', AVENUE_DEG, 17, 'east'],
    // At 100°, the sun is still north of the street's axis of 119.1°.
    ['a cross street in the early morning', CROSS_STREET_DEG, 8, 'south'],
    ['a cross street in the evening', CROSS_STREET_DEG, 17, 'north'],
    ['a diagonal street in the morning', 45, 8, 'northwest'],
  ])('%s has the sidewalk opposite the sun facing it', (_, bearingDeg, hour, side) => {
    expect(describeAt(EQUINOX, hour * 60, (bearingDeg + rotationDeg) % 360).title).toBe(
      `The ${side} sidewalk faces the sun`,
    );
  });
});

test('the sentence gives the height, the direction and the side to stand on', () => {
  expect(describeAt(EQUINOX, 17 * 60 + 3, AVENUE_DEG).sentence).toBe(
    'At 17:03 the sun is 22° up in the west. Stand on the west side to shoot away from it.',
  );
});

test.each([
  ['2026-05-29', 20 * 60 + 13],
  ['2026-07-11', 20 * 60 + 20],
])('Manhattanhenge on %s is within a minute of the published time', (date, minuteOfDay) => {
  const eveningMs = findAlignments(buildSite(date, CROSS_STREET_DEG)).at(-1)!;

  expect(Math.abs(eveningMs - getEpochMs(date, minuteOfDay))).toBeLessThanOrEqual(60_000);
});

test('at Manhattanhenge the sun is in line with the street', () => {
  expect(describeAt('2026-05-29', 20 * 60 + 13, CROSS_STREET_DEG).title).toBe(
    'The sun is in line with the street',
  );
});

test('a north-south street lines up at solar noon', () => {
  expect(listAlignmentTimes(EQUINOX, 0)).toEqual(['13:03']);
});

test('a cross street has no evening alignment when the sun sets south of it', () => {
  expect(listAlignmentTimes(EQUINOX, CROSS_STREET_DEG)).toEqual(['09:45']);
});

test('an east-west street never lines up in December', () => {
  expect(listAlignmentTimes('2027-12-21', 90)).toEqual([]);
});

test.each([
  [4 * 60, 'At 04:00 the sun is below the horizon. Sunrise is at 07:00.'],
  [22 * 60, 'At 22:00 the sun is below the horizon. Sunset was at 19:08.'],
  [25 * 60, 'At 01:00 the sun is below the horizon. Sunset was at 19:08.'],
])('minute %d is night, with no sidewalk named', (minuteOfDay, sentence) => {
  expect(describeAt(EQUINOX, minuteOfDay, AVENUE_DEG)).toEqual({
    title: 'The sun is down',
    sentence,
  });
});

test('without a bearing only the sun is described', () => {
  expect(describeAt(EQUINOX, 13 * 60 + 3, null)).toEqual({
    title: 'Sun in the south',
    sentence: 'At 13:03 the sun is 49° up in the south. Face north to have it behind you.',
  });
});

test.each([
  [29, 'north'],
  [119, 'east'],
  [299, 'west'],
  [359, 'north'],
  [130, 'southeast'],
])('the side at %d° is called %s', (azimuthDeg, expectedName) => {
  expect(getStreetSideName(azimuthDeg)).toBe(expectedName);
});

test('an alignment is marked when it is outside the event', () => {
  const site = buildSite(EQUINOX, 0);
  const describeWithin = (span = getDaylight(site.light)) =>
    describeAlignments(findAlignments(site), span, 'Main St', true);

  expect(describeWithin()).toBe('The sun lines up with Main St at 13:03.');
  expect(describeWithin(site.light.eveningGolden)).toBe(
    'The sun lines up with Main St at 13:03, outside the event.',
  );
});
