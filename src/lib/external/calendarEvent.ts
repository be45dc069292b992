import type { LightTimes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';
import { BOROUGH_LABELS } from '@/lib/permits/borough';
import { CATEGORY_LABELS } from '@/lib/permits/category';
import { formatEventTimes } from '@/lib/permits/eventTiming';
import { listLocationEntries } from '@/lib/text/locationEntries';
import { DAY_MS, HOUR_MS } from '@/lib/time/duration';
import { addDays } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { intersectSpans, type TimeSpan } from '@/lib/time/timeSpan';

export type CalendarEvent = TimeSpan & { title: string; location: string; notes: string };

type CalendarEventOptions = { note: string; light: LightTimes; is24Hour: boolean };

/** An unknown end becomes 1 h, and a permit longer than 24 h is cut to the assignment's date. */
function getCalendarSpan({ date, startMs, endMs }: Assignment): TimeSpan {
  const span = { startMs, endMs: endMs ?? startMs + HOUR_MS };
  if (span.endMs - startMs <= DAY_MS) return span;
  const dateSpan = { startMs: getEpochMs(date, 0), endMs: getEpochMs(addDays(date, 1), 0) };
  return intersectSpans(span, dateSpan) ?? span;
}

export function buildCalendarEvent(
  assignment: Assignment,
  { note, light, is24Hour }: CalendarEventOptions,
): CalendarEvent {
  const { name, date, category, score, locationLabel, locationText, borough } = assignment;
  const goldenHours = [light.morningGolden, light.eveningGolden].map((span) =>
    formatEventTimes(span, date, is24Hour),
  );
  const facts = [
    `${CATEGORY_LABELS[category]}, score ${score}`,
    `Permit (New York time): ${formatEventTimes(assignment, date, is24Hour)}`,
    `Golden hour: ${goldenHours.join(' and ')}`,
  ];
  const paragraphs = [note.trim(), facts.join('\n'), listLocationEntries(locationText).join('\n')];

  return {
    ...getCalendarSpan(assignment),
    title: name,
    location: `${locationLabel}, ${BOROUGH_LABELS[borough]}, NY`,
    notes: paragraphs.filter(Boolean).join('\n\n'),
  };
}
