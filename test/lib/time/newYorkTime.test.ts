import { DateTime } from 'luxon';

import { getEpochMs, getIsoDate, getMinuteOfDay, NEW_YORK_ZONE } from '@/lib/time/newYorkTime';

test.each(['2027-01-10', '2027-03-13', '2027-03-14', '2027-06-21', '2027-11-08'])(
  'every half hour of %s is the instant that luxon gives',
  (date) => {
    for (let minuteOfDay = 0; minuteOfDay < 1440; minuteOfDay += 30) {
      const time = DateTime.fromMillis(minuteOfDay * 60_000, { zone: 'utc' }).toFormat('HH:mm');
      const expected = DateTime.fromISO(`${date}T${time}`, { zone: NEW_YORK_ZONE });
      expect(getEpochMs(date, minuteOfDay)).toBe(expected.toMillis());
    }
  },
);

test('a time that DST repeats resolves to its first occurrence', () => {
  expect(getEpochMs('2027-11-07', 90)).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

test('the first time after the repeated hour uses standard time', () => {
  expect(getEpochMs('2027-11-07', 120)).toBe(Date.parse('2027-11-07T02:00-05:00'));
});

test('the date changes at midnight in New York', () => {
  expect(getIsoDate(Date.parse('2027-06-14T03:59Z'))).toBe('2027-06-13');
  expect(getIsoDate(Date.parse('2027-06-14T04:00Z'))).toBe('2027-06-14');
});

test('the minute of the day follows the wall clock on the day that DST starts', () => {
  expect(getMinuteOfDay(Date.parse('2027-03-14T07:00Z'))).toBe(180);
});
