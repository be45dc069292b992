import { computeLightTimes, countGoldenMinutes } from '@/lib/light/lightTimes';
import { formatTime } from '@/lib/time/formatTime';
import { getEpochMs } from '@/lib/time/newYorkTime';

// NREL's Solar Position Algorithm at the city centre: sunrise, 6° up, 6° down, sunset.
test.each([
  ['2027-01-10', '-05:00', ['07:19:35', '08:02:14', '16:05:04', '16:47:44']],
  ['2027-03-13', '-05:00', ['06:11:13', '06:47:27', '17:24:08', '18:00:26']],
  ['2027-03-14', '-04:00', ['07:09:35', '07:45:48', '18:25:15', '19:01:31']],
  ['2027-06-21', '-04:00', ['05:24:59', '06:06:18', '19:49:22', '20:30:41']],
  ['2027-09-23', '-04:00', ['06:44:21', '07:20:29', '18:15:40', '18:51:45']],
  ['2027-11-06', '-04:00', ['07:32:02', '08:11:30', '17:07:19', '17:46:47']],
  ['2027-11-07', '-05:00', ['06:33:13', '07:12:49', '16:06:07', '16:45:42']],
  ['2027-12-21', '-05:00', ['07:16:26', '08:00:13', '15:47:54', '16:31:40']],
])(
  'the light times of %s are the reference values, to the nearest minute',
  (date, offset, times) => {
    const light = computeLightTimes(date);
    const actual = [
      light.sunriseMs,
      light.morningGolden.endMs,
      light.eveningGolden.startMs,
      light.sunsetMs,
    ];

    times.forEach((time, index) => {
      // 30 s of rounding and 5 s for the algorithm.
      expect(Math.abs(actual[index]! - Date.parse(`${date}T${time}${offset}`))).toBeLessThan(
        35_000,
      );
    });
  },
);

test('the sun sets earlier in eastern Queens than on Staten Island', () => {
  const queens = computeLightTimes('2027-09-23', { lat: 40.74, lon: -73.71 });
  const statenIsland = computeLightTimes('2027-09-23', { lat: 40.5, lon: -74.25 });

  expect([formatTime(queens.sunsetMs, true), formatTime(statenIsland.sunsetMs, true)]).toEqual([
    '18:51',
    '18:53',
  ]);
});

test.each([
  ['ends in the evening golden hour', 16, 19, 20],
  ['covers both golden hours', 5, 22, 37 + 36],
  ['lies between the golden hours', 10, 15, 0],
  ['has no known end', 18, null, 0],
])('golden minutes of an event that %s', (_, startHour, endHour, expected) => {
  const date = '2027-03-28';
  const event = {
    startMs: getEpochMs(date, startHour * 60),
    endMs: endHour && getEpochMs(date, endHour * 60),
  };

  expect(countGoldenMinutes(event, computeLightTimes(date))).toBe(expected);
});
