import { formatShortDate } from '@/lib/time/formatDate';
import { formatTime } from '@/lib/time/formatTime';
import { addDays, type IsoDate } from '@/lib/time/isoDate';
import { getEpochMs, getIsoDate } from '@/lib/time/newYorkTime';

import type { Assignment, EventTimes } from './assignment';

/** `started` is for an event with an unknown end, which may or may not still be running. */
export type EventPhase = 'upcoming' | 'running' | 'started' | 'ended';

/** A time before 05:00 still belongs to the previous date's night. */
export const NIGHT_END_MINUTE = 5 * 60;

export function getEventPhase(
  { date, startMs, endMs }: Pick<Assignment, 'date' | 'startMs' | 'endMs'>,
  nowMs: number,
): EventPhase {
  // A later date of a multi-day event has not begun, although the event has.
  if (nowMs < Math.max(startMs, getEpochMs(date, 0))) return 'upcoming';
  if (endMs === null) return 'started';
  return nowMs < endMs ? 'running' : 'ended';
}

/**
 * An event from the night before is on its last date's list only until it ends. Returns
 * `assignments` itself when none has ended.
 */
export function omitEndedOvernightEvents(assignments: Assignment[], nowMs: number): Assignment[] {
  const currentAssignments = assignments.filter(
    ({ date, startMs, endMs }) =>
      endMs === null ||
      endMs > nowMs ||
      startMs >= getEpochMs(date, 0) ||
      endMs >= getEpochMs(date, NIGHT_END_MINUTE),
  );
  return currentAssignments.length < assignments.length ? currentAssignments : assignments;
}

/** Whether a bare clock time is enough to identify the instant in a list of `date`. */
export function isWithinDay(epochMs: number, date: IsoDate): boolean {
  return epochMs >= getEpochMs(date, 0) && epochMs < getEpochMs(addDays(date, 1), NIGHT_END_MINUTE);
}

/** "12:00 PM – 8:30 PM", "from 12:00 PM", or "Jun 27, 9:00 AM – Jun 28, 6:00 PM". */
export function formatEventTimes(
  { startMs, endMs }: EventTimes,
  date: IsoDate,
  is24Hour: boolean,
): string {
  // Beside a dated start, a bare end time would read as that same date.
  const isStartDated = !isWithinDay(startMs, date);

  function formatInstant(epochMs: number): string {
    const time = formatTime(epochMs, is24Hour);
    const isDated = isStartDated || !isWithinDay(epochMs, date);
    return isDated ? `${formatShortDate(getIsoDate(epochMs))}, ${time}` : time;
  }

  return endMs === null
    ? `from ${formatInstant(startMs)}`
    : `${formatInstant(startMs)} – ${formatInstant(endMs)}`;
}
