import { formatDistance } from '@/lib/geo/distance';
import type { Assignment } from '@/lib/permits/assignment';
import { BOROUGH_LABELS } from '@/lib/permits/borough';
import { formatEventTimes, isWithinDay } from '@/lib/permits/eventTiming';
import { CLEAR_SCHEDULE_MIN_SCORE } from '@/lib/scoring/impactBand';
import { formatTime } from '@/lib/time/formatTime';
import { formatCount } from '@/utils/formatCount';

import type { Alert } from './alert';

type AlertText = Pick<Alert, 'title' | 'body'>;

const BRIEF_ASSIGNMENT_COUNT = 3;

function describeTimeAndLocation(assignment: Assignment, is24Hour: boolean): string {
  const { date, locationLabel, borough } = assignment;
  const location = [locationLabel, BOROUGH_LABELS[borough]].filter(Boolean).join(', ');
  return `${formatEventTimes(assignment, date, is24Hour)} · ${location}`;
}

/** `assignments` is one day's list in display order. */
export function buildBriefText(assignments: Assignment[], is24Hour: boolean): AlertText {
  const summary = `${formatCount(assignments.length, 'assignment')} today`;
  const isRareDay = assignments.some(({ score }) => score >= CLEAR_SCHEDULE_MIN_SCORE);
  const lines = assignments.slice(0, BRIEF_ASSIGNMENT_COUNT).map((assignment) => {
    const { score, name, startMs, date } = assignment;
    const start = isWithinDay(startMs, date) ? formatTime(startMs, is24Hour) : 'ongoing';
    return `${score} · ${name} · ${start}`;
  });
  return { title: isRareDay ? `Clear your schedule: ${summary}` : summary, body: lines.join('\n') };
}

export function buildReminderText(
  assignment: Assignment,
  { note, isUnlisted, is24Hour }: { note: string; isUnlisted: boolean; is24Hour: boolean },
): AlertText {
  const lines = [
    isUnlisted && 'No longer listed by the city.',
    describeTimeAndLocation(assignment, is24Hour),
    note,
  ];
  return { title: `Tomorrow: ${assignment.name}`, body: lines.filter(Boolean).join('\n') };
}

/** States the start as a clock time, which stays true when the OS delivers the alert late. */
export function buildHighAlertText(
  assignment: Assignment,
  { distanceKm, is24Hour }: { distanceKm: number | null; is24Hour: boolean },
): AlertText {
  const distance = distanceKm === null ? '' : ` · ${formatDistance(distanceKm)} from home`;
  return {
    title: `Top tier at ${formatTime(assignment.startMs, is24Hour)}: ${assignment.name}`,
    body: `${describeTimeAndLocation(assignment, is24Hour)}\nScore ${assignment.score}${distance}`,
  };
}
