import { formatShortDate } from '@/lib/time/formatDate';
import { formatMinuteOfDay } from '@/lib/time/formatTime';
import { getIsoDate, getMinuteOfDay } from '@/lib/time/newYorkTime';

import type { Assignment } from './assignment';
import { isWithinDay } from './eventTiming';

/** A row's start or end: words, a clock time, or words before a clock time. */
export type RowTime = { words?: string; minuteOfDay?: number };

/** The start and, if known, the end. One that falls on another date is that date, not a time. */
export function listRowTimes({ date, startMs, endMs }: Assignment): RowTime[] {
  function describeInstant(epochMs: number, datePrefix: string, words?: string): RowTime {
    return isWithinDay(epochMs, date)
      ? { words, minuteOfDay: getMinuteOfDay(epochMs) }
      : { words: `${datePrefix} ${formatShortDate(getIsoDate(epochMs))}` };
  }

  return endMs === null
    ? [describeInstant(startMs, 'since', 'from')]
    : [describeInstant(startMs, 'since'), describeInstant(endMs, 'to')];
}

export function formatRowTime({ words, minuteOfDay }: RowTime, is24Hour: boolean): string {
  const time = minuteOfDay !== undefined && formatMinuteOfDay(minuteOfDay, is24Hour);
  return [words, time].filter(Boolean).join(' ');
}
