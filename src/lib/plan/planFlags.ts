import type { Assignment, EventTimes } from '@/lib/permits/assignment';
import { formatEventTimes, isWithinDay } from '@/lib/permits/eventTiming';
import { formatTime } from '@/lib/time/formatTime';

import type { PlanEntry } from './planEntries';

export type PlanFlag = { kind: 'unlisted' | 'timeChanged' | 'overlap'; text: string };

/** The start alone, unless that would not show what changed. */
function formatPreviousTimes(
  times: EventTimes,
  { startMs, date }: Assignment,
  is24Hour: boolean,
): string {
  return times.startMs !== startMs && isWithinDay(times.startMs, date)
    ? formatTime(times.startMs, is24Hour)
    : formatEventTimes(times, date, is24Hour);
}

export function listPlanFlags(entry: PlanEntry, is24Hour: boolean): PlanFlag[] {
  const { assignment, status, previousTimes, overlappingNames } = entry;
  const [firstName, ...otherNames] = overlappingNames;
  const flags: PlanFlag[] = [];

  if (status === 'unlisted') flags.push({ kind: 'unlisted', text: 'No longer listed' });
  if (previousTimes) {
    const times = formatPreviousTimes(previousTimes, assignment, is24Hour);
    flags.push({ kind: 'timeChanged', text: `Time changed, was ${times}` });
  }
  if (firstName !== undefined) {
    const suffix = otherNames.length > 0 ? ` and ${otherNames.length} more` : '';
    flags.push({ kind: 'overlap', text: `Overlaps ${firstName}${suffix}` });
  }
  return flags;
}
