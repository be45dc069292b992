import { IANAZone } from 'luxon';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import type { IsoDate } from './isoDate';

export const NEW_YORK_ZONE = 'America/New_York';

const zone = IANAZone.create(NEW_YORK_ZONE);

/** Each zone look-up goes through Intl, which is slow; the offset changes only on the hour. */
const offsetMsByHour = new Map<number, number>();

function getOffsetMs(epochMs: number): number {
  const hour = Math.floor(epochMs / HOUR_MS);
  let offsetMs = offsetMsByHour.get(hour);
  if (offsetMs === undefined) {
    offsetMs = zone.offset(hour * HOUR_MS) * MINUTE_MS;
    offsetMsByHour.set(hour, offsetMs);
  }
  return offsetMs;
}

/** The New York date of an instant. */
export function getIsoDate(epochMs: number): IsoDate {
  return new Date(epochMs + getOffsetMs(epochMs)).toISOString().slice(0, 10);
}

/** The New York wall-clock time of an instant, in whole minutes after midnight. */
export function getMinuteOfDay(epochMs: number): number {
  return Math.floor(((epochMs + getOffsetMs(epochMs)) % DAY_MS) / MINUTE_MS);
}

/**
 * The instant of a New York wall-clock time. A time that DST skips moves forward by an hour, and
 * a time that it repeats resolves to its first occurrence.
 */
export function getEpochMs(date: IsoDate, minuteOfDay: number): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  // Read as UTC, the wall clock is 4 or 5 hours before the instant, so before any transition.
  const earlierOffsetMs = getOffsetMs(wallClockMs);
  const laterOffsetMs = getOffsetMs(wallClockMs - earlierOffsetMs);
  const isSkippedTime = getOffsetMs(wallClockMs - laterOffsetMs) !== laterOffsetMs;
  return wallClockMs - (isSkippedTime ? earlierOffsetMs : laterOffsetMs);
}
