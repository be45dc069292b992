import { buildCalendarEvent } from '@/lib/external/calendarEvent';
import { computeLightTimes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';

import { buildAssignment } from '../../fakes/buildAssignment';

const DATE = '2027-03-28';

function buildEvent(overrides: Partial<Assignment> = {}, note = '') {
  const assignment = buildAssignment({ date: DATE, ...overrides });
  return buildCalendarEvent(assignment, { note, light: computeLightTimes(DATE), is24Hour: true });
}

test('an event has the name, times, location and golden hours', () => {
  expect(buildEvent()).toEqual({
    title: 'Harbor Day Parade',
    startMs: Date.parse('2027-03-28T12:00-04:00'),
    endMs: Date.parse('2027-03-28T15:00-04:00'),
    location: '5th Ave, E 44th St to E 79th St, Manhattan, NY',
    notes: [
      'Parade, score 93',
      'Permit (New York time): 12:00 – 15:00',
      'Golden hour: 06:46 – 07:23 and 18:40 – 19:16',
      '',
      '5th Ave between E 44th St and E 79th St',
    ].join('\n'),
  });
});

test('reserved characters and line breaks in a name and a note stay as typed', () => {
  const text = 'R&B #1, 100% "live";\n<b>it’s</b> on';
  const { title, notes } = buildEvent({ name: text }, text);

  expect(title).toBe(text);
  expect(notes.split('\n\n')[0]).toBe(text);
});

test('an unknown end becomes one hour', () => {
  expect(buildEvent({ endMs: null }).endMs).toBe(Date.parse('2027-03-28T13:00-04:00'));
});

test('an overnight event keeps its end', () => {
  const endMs = Date.parse('2027-03-29T09:00-04:00');

  expect(buildEvent({ endMs }).endMs).toBe(endMs);
});

test('a multi-day permit is cut to the assignment date', () => {
  const event = buildEvent({
    startMs: Date.parse('2027-03-01T09:00-05:00'),
    endMs: Date.parse('2027-06-01T18:00-04:00'),
  });

  expect(event).toMatchObject({
    startMs: Date.parse('2027-03-28T00:00-04:00'),
    endMs: Date.parse('2027-03-29T00:00-04:00'),
  });
});
