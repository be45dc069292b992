import { describeDaylight } from '@/lib/light/describeDaylight';
import { computeLightTimes } from '@/lib/light/lightTimes';

// On this date the golden hours are 07:20 to 08:02 and 16:05 to 16:48.
test.each([
  ['2027-01-10T06:50', 'Golden hour in 30 min'],
  ['2027-01-10T07:30', 'Golden hour now, 32 min left'],
  ['2027-01-10T12:00', 'Golden hour in 4 h 5 min'],
  ['2027-01-10T16:48', 'The sun has set'],
  ['2027-01-09T12:00', '9 h 28 min of daylight'],
])('at %s the line for 10 January is "%s"', (now, expected) => {
  expect(describeDaylight(computeLightTimes('2027-01-10'), Date.parse(`${now}-05:00`))).toBe(
    expected,
  );
});
