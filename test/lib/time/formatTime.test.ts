import { formatDuration, formatLastUpdated, formatMinuteOfDay } from '@/lib/time/formatTime';

test.each([
  [0, false, '12:00 AM'],
  [725, false, '12:05 PM'],
  [975, false, '4:15 PM'],
  [5, true, '00:05'],
  [975, true, '16:15'],
])('minute %i with is24Hour %s is %s', (minuteOfDay, is24Hour, expected) => {
  expect(formatMinuteOfDay(minuteOfDay, is24Hour)).toBe(expected);
});

test.each([
  [40, '40 min'],
  [120, '2 h'],
  [768, '12 h 48 min'],
])('%i minutes are %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test.each([
  ['2027-06-13T20:00-04:00', 'Last updated 18:05'],
  ['2027-06-14T00:10-04:00', 'Last updated 18:05 on Jun 13'],
])('at %s the banner says "%s"', (now, expected) => {
  expect(formatLastUpdated(Date.parse('2027-06-13T18:05-04:00'), Date.parse(now))).toBe(expected);
});
