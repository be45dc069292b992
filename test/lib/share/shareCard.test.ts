import { computeLightTimes } from '@/lib/light/lightTimes';
import { buildShareCardText } from '@/lib/share/shareCard';
import { getEpochMs } from '@/lib/time/newYorkTime';

import { buildAssignment } from '../../fakes/buildAssignment';

const DATE = '2027-06-21';
const MORNING_LINE = 'Golden hour 05:25 – 06:06';
const EVENING_LINE = 'Golden hour 19:49 – 20:31';

function buildText(startHour: number, endHour: number | null, caption = '') {
  const assignment = buildAssignment({
    date: DATE,
    startMs: getEpochMs(DATE, startHour * 60),
    endMs: endHour === null ? null : getEpochMs(DATE, endHour * 60),
  });
  return buildShareCardText(assignment, computeLightTimes(DATE), caption, true);
}

test('the time line has the times and the borough', () => {
  expect(buildText(12, 15).timeLine).toBe('12:00 – 15:00 · Manhattan');
});

test.each([
  [5, 18, MORNING_LINE],
  [8, 10, MORNING_LINE],
  [12, 15, EVENING_LINE],
  [5, 22, EVENING_LINE],
  [7, null, MORNING_LINE],
])('an event from hour %s to hour %s has "%s"', (startHour, endHour, expected) => {
  expect(buildText(startHour, endHour).goldenLine).toBe(expected);
});

test('a caption keeps its symbols and has its line breaks as spaces', () => {
  expect(buildText(12, 15, ' A & B\n\n#nyc 100% "gold" 📷 ').caption).toBe(
    'A & B #nyc 100% "gold" 📷',
  );
});
