import type { EventTimes } from '@/lib/permits/assignment';
import { formatEventTimes } from '@/lib/permits/eventTiming';
import { formatDuration, formatTime } from '@/lib/time/formatTime';
import type { IsoDate } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { countMinutes, type TimeSpan } from '@/lib/time/timeSpan';
import { clamp } from '@/utils/clamp';

import { findGoldenOverlaps, type LightTimes } from './lightTimes';

const START_MINUTE = 5 * 60;
const END_MINUTE = 22 * 60;

/** A part of an axis, as fractions of its length from 0 to 1. */
export type Segment = { start: number; end: number };

export type TimelineEvent = Segment & {
  startsEarlier: boolean;
  endsLater: boolean;
  isEndUnknown: boolean;
};

/** 05:00 to 22:00, which contains every New York sunrise and sunset. */
export function getTimelineAxis(date: IsoDate): TimeSpan {
  return { startMs: getEpochMs(date, START_MINUTE), endMs: getEpochMs(date, END_MINUTE) };
}

/** The position of `epochMs` on `axis`, clamped to the range 0 to 1. */
export function projectInstant(epochMs: number, axis: TimeSpan): number {
  return clamp((epochMs - axis.startMs) / (axis.endMs - axis.startMs), 0, 1);
}

export function projectSpan({ startMs, endMs }: TimeSpan, axis: TimeSpan): Segment {
  return { start: projectInstant(startMs, axis), end: projectInstant(endMs, axis) };
}

/** An event outside `axis` has zero length at the nearer end, and one with no end at its start. */
export function projectEvent({ startMs, endMs }: EventTimes, axis: TimeSpan): TimelineEvent {
  const span = { startMs, endMs: endMs ?? startMs };
  return {
    ...projectSpan(span, axis),
    startsEarlier: startMs < axis.startMs,
    endsLater: span.endMs > axis.endMs,
    isEndUnknown: endMs === null,
  };
}

function describeUnknownEnd(startMs: number, light: LightTimes, is24Hour: boolean): string {
  const golden = [light.morningGolden, light.eveningGolden].find(({ endMs }) => startMs < endMs);
  if (!golden) return 'It starts after sunset.';
  return startMs < golden.startMs
    ? `The next golden hour starts at ${formatTime(golden.startMs, is24Hour)}.`
    : `It starts in golden hour, which ends at ${formatTime(golden.endMs, is24Hour)}.`;
}

function describeGap({ startMs, endMs }: TimeSpan, light: LightTimes): string {
  if (endMs <= light.sunriseMs) return 'It ends before sunrise.';
  if (startMs >= light.sunsetMs) return 'It starts after sunset.';

  const morningGap = countMinutes({ startMs: light.morningGolden.endMs, endMs: startMs });
  const eveningGap = countMinutes({ startMs: endMs, endMs: light.eveningGolden.startMs });
  const formatGap = (minuteCount: number): string =>
    minuteCount === 0 ? 'just' : formatDuration(minuteCount);
  return morningGap < eveningGap
    ? `It starts ${formatGap(morningGap)} after the morning one.`
    : `It ends ${formatGap(eveningGap)} before the evening one.`;
}

/** The event's relation to the golden hours of the date of `light`, in words. */
export function describeGoldenOverlap(
  event: EventTimes,
  light: LightTimes,
  is24Hour: boolean,
): string {
  const { startMs, endMs } = event;
  if (endMs === null) {
    return `The permit gives no end time. ${describeUnknownEnd(startMs, light, is24Hour)}`;
  }
  const overlaps = findGoldenOverlaps(event, light);
  if (overlaps.length === 0) {
    return `The event misses golden hour. ${describeGap({ startMs, endMs }, light)}`;
  }
  const ranges = overlaps.map((overlap) => formatEventTimes(overlap, light.date, is24Hour));
  return `The event is in golden hour ${ranges.join(' and ')}.`;
}
