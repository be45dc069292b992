import type { EventTimes } from '@/lib/permits/assignment';
import { isWithinDay } from '@/lib/permits/eventTiming';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/duration';
import { addDays } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { containsInstant, countMinutes, intersectSpans, type TimeSpan } from '@/lib/time/timeSpan';

import { findGoldenOverlaps, getDaylight, type LightTimes } from './lightTimes';

/** The event's part on the date of `light`. An unknown end becomes sunset, or at least 1 h. */
export function getSliderSpan(event: EventTimes, light: LightTimes): TimeSpan {
  const { date, sunsetMs } = light;
  const startMs = Math.max(event.startMs, getEpochMs(date, 0));
  if (event.endMs === null) return { startMs, endMs: Math.max(sunsetMs, startMs + HOUR_MS) };
  const endMs = isWithinDay(event.endMs, date) ? event.endMs : getEpochMs(addDays(date, 1), 0);
  return { startMs, endMs };
}

function getMiddleMinuteMs(span: TimeSpan): number {
  return span.startMs + Math.floor(countMinutes(span) / 2) * MINUTE_MS;
}

/** Now during the event; else the middle of its last golden hour or its daylight; else its start. */
export function getDefaultSliderMs(event: EventTimes, light: LightTimes, nowMs: number): number {
  const span = getSliderSpan(event, light);
  if (containsInstant(span, nowMs)) return Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  if (event.endMs === null) return span.startMs;
  const bestSpan =
    findGoldenOverlaps(event, light).at(-1) ?? intersectSpans(span, getDaylight(light));
  return bestSpan ? getMiddleMinuteMs(bestSpan) : span.startMs;
}
