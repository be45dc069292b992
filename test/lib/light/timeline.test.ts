import { computeLightTimes } from '@/lib/light/lightTimes';
import { getDefaultSliderMs, getSliderSpan } from '@/lib/light/sliderSpan';
import { describeGoldenOverlap, getTimelineAxis, projectEvent } from '@/lib/light/timeline';
import { getEpochMs } from '@/lib/time/newYorkTime';

// Golden hour is 06:46 to 07:23 and 18:40 to 19:16.
const DATE = '2027-03-28';
const LIGHT = computeLightTimes(DATE);

/** `hour` counts from midnight of `DATE`, and can be negative or above 24. */
function getHourMs(hour: number) {
  return getEpochMs(DATE, Math.round(hour * 60));
}

function buildEvent(startHour: number, endHour: number | null) {
  return { startMs: getHourMs(startHour), endMs: endHour === null ? null : getHourMs(endHour) };
}

test.each([
  ['within the axis', 16, 19, { start: 11 / 17, end: 14 / 17, startsEarlier: false }],
  ['from before 05:00', 3, 8, { start: 0, end: 3 / 17, startsEarlier: true }],
  ['past midnight', 20, 26, { start: 15 / 17, end: 1, endsLater: true }],
  ['of several days', -30, 60, { start: 0, end: 1, startsEarlier: true, endsLater: true }],
  ['wholly before the axis', 1, 4, { start: 0, end: 0, startsEarlier: true, endsLater: false }],
  ['wholly after the axis', 23, 25, { start: 1, end: 1, startsEarlier: false, endsLater: true }],
  ['with no known end', 12, null, { start: 7 / 17, end: 7 / 17, isEndUnknown: true }],
])('an event %s is projected', (_, startHour, endHour, expected) => {
  const event = buildEvent(startHour, endHour);

  expect(projectEvent(event, getTimelineAxis(DATE))).toMatchObject(expected);
});

test.each(['2027-03-14', '2027-11-07'])('the axis is 17 h long when DST changes on %s', (date) => {
  const { startMs, endMs } = getTimelineAxis(date);

  expect(endMs - startMs).toBe(17 * 3_600_000);
});

test.each([
  [16, 19, 'The event is in golden hour 18:40 – 19:00.'],
  [-30, 60, 'The event is in golden hour 06:46 – 07:23 and 18:40 – 19:16.'],
  [12, 17, 'The event misses golden hour. It ends 1 h 40 min before the evening one.'],
  [12, 18 + 40 / 60, 'The event misses golden hour. It ends just before the evening one.'],
  [8, 10, 'The event misses golden hour. It starts 37 min after the morning one.'],
  [1, 4, 'The event misses golden hour. It ends before sunrise.'],
  [20, 26, 'The event misses golden hour. It starts after sunset.'],
  [12, null, 'The permit gives no end time. The next golden hour starts at 18:40.'],
  [19, null, 'The permit gives no end time. It starts in golden hour, which ends at 19:16.'],
  [21, null, 'The permit gives no end time. It starts after sunset.'],
])('hours %d to %s are put in words', (startHour, endHour, expectedText) => {
  expect(describeGoldenOverlap(buildEvent(startHour, endHour), LIGHT, true)).toBe(expectedText);
});

test.each([
  ['the event', [12, 15], [12, 15]],
  ['the night after midnight', [20, 26], [20, 26]],
  ['one date of a multi-day event', [-30, 60], [0, 24]],
  ['until sunset with no known end', [12, null], [12, 19 + 16 / 60]],
  ['an hour of a night event with no known end', [21, null], [21, 22]],
] as const)('the slider covers %s', (_, [startHour, endHour], [expectedStart, expectedEnd]) => {
  expect(getSliderSpan(buildEvent(startHour, endHour), LIGHT)).toEqual(
    buildEvent(expectedStart, expectedEnd),
  );
});

test.each([
  ['now during the event', [12, 15], 14, 14],
  ['the middle of the golden-hour overlap', [16, 19], 7, 18 + 50 / 60],
  ['the middle of a daytime event', [12, 15], 7, 13.5],
  ['the start of a night event', [21, 23], 7, 21],
  ['the start of an event with no known end', [12, null], 7, 12],
] as const)('the slider starts at %s', (_, [startHour, endHour], nowHour, expectedHour) => {
  const event = buildEvent(startHour, endHour);

  expect(getDefaultSliderMs(event, LIGHT, getHourMs(nowHour))).toBe(getHourMs(expectedHour));
});
