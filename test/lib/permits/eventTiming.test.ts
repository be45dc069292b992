import {
  formatEventTimes,
  getEventPhase,
  omitEndedOvernightEvents,
} from '@/lib/permits/eventTiming';

import { buildAssignment } from '../../fakes/buildAssignment';

function buildTimes(start: string, end: string | null) {
  const parseTime = (time: string) => Date.parse(`2027-06-${time}-04:00`);
  return { startMs: parseTime(start), endMs: end === null ? null : parseTime(end) };
}

test.each([
  ['13T12:00', '13T20:30', '12:00 – 20:30'],
  ['13T12:00', null, 'from 12:00'],
  ['13T22:00', '14T02:00', '22:00 – 02:00'],
  ['10T18:00', '13T23:00', 'Jun 10, 18:00 – Jun 13, 23:00'],
  ['12T09:00', '15T18:00', 'Jun 12, 09:00 – Jun 15, 18:00'],
])('%s to %s reads "%s" on the 13th', (start, end, expected) => {
  expect(formatEventTimes(buildTimes(start, end), '2027-06-13', true)).toBe(expected);
});

test.each([
  ['13T13:00', '13T14:00', 'upcoming'],
  ['13T12:00', '13T14:00', 'running'],
  ['13T10:00', '13T12:00', 'ended'],
  ['13T10:00', null, 'started'],
])('%s to %s is %s at noon', (start, end, expected) => {
  expect(
    getEventPhase(
      { date: '2027-06-13', ...buildTimes(start, end) },
      Date.parse('2027-06-13T12:00-04:00'),
    ),
  ).toBe(expected);
});

test('a later date of a running multi-day event is upcoming', () => {
  const assignment = { date: '2027-06-15', ...buildTimes('12T09:00', '15T18:00') };

  expect(getEventPhase(assignment, Date.parse('2027-06-13T12:00-04:00'))).toBe('upcoming');
});

test.each([
  ['12T22:00', '13T02:00', '13T01:59', 1],
  ['12T22:00', '13T02:00', '13T02:00', 0],
  ['12T22:00', '13T05:00', '13T06:00', 1],
  ['13T00:00', '13T02:00', '13T06:00', 1],
])('an event from %s to %s, at %s, leaves %i on the 13th', (start, end, now, expectedCount) => {
  const assignments = [buildAssignment(buildTimes(start, end))];
  expect(omitEndedOvernightEvents(assignments, buildTimes(now, null).startMs)).toHaveLength(
    expectedCount,
  );
});
