import { getTimes } from 'suncalc';

import { CITY_CENTER, type Coordinates } from '@/lib/geo/coordinates';
import type { EventTimes } from '@/lib/permits/assignment';
import { MINUTE_MS } from '@/lib/time/duration';
import type { IsoDate } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { countMinutes, intersectSpans, type TimeSpan } from '@/lib/time/timeSpan';

export type LightTimes = {
  date: IsoDate;
  sunriseMs: number;
  sunsetMs: number;
  /** From sunrise until the sun is 6° up. */
  morningGolden: TimeSpan;
  /** From the sun at 6° until sunset. */
  eveningGolden: TimeSpan;
};

const NOON_MINUTE = 12 * 60;

/** Times are shown to the minute, so rounding here keeps every displayed difference exact. */
function roundToMinute(time: Date | null): number {
  if (!time) throw new RangeError('The sun does not rise to 6° and set at these coordinates');
  return Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS;
}

export function computeLightTimes(date: IsoDate, point: Coordinates = CITY_CENTER): LightTimes {
  // suncalc selects the solar day nearest to its argument; midnight can select the previous one.
  const times = getTimes(new Date(getEpochMs(date, NOON_MINUTE)), point.lat, point.lon);
  const sunriseMs = roundToMinute(times.sunrise);
  const sunsetMs = roundToMinute(times.sunset);
  return {
    date,
    sunriseMs,
    sunsetMs,
    morningGolden: { startMs: sunriseMs, endMs: roundToMinute(times.goldenHourEnd) },
    eveningGolden: { startMs: roundToMinute(times.goldenHour), endMs: sunsetMs },
  };
}

/** The parts of an event that fall in golden hour. An event with an unknown end has none. */
export function findGoldenOverlaps({ startMs, endMs }: EventTimes, light: LightTimes): TimeSpan[] {
  if (endMs === null) return [];
  return [light.morningGolden, light.eveningGolden]
    .map((golden) => intersectSpans({ startMs, endMs }, golden))
    .filter((overlap) => overlap !== null);
}

export function countGoldenMinutes(event: EventTimes, light: LightTimes): number {
  return findGoldenOverlaps(event, light).reduce((total, span) => total + countMinutes(span), 0);
}

export function getDaylight({ sunriseMs, sunsetMs }: LightTimes): TimeSpan {
  return { startMs: sunriseMs, endMs: sunsetMs };
}

export type LabelledTime = { label: string; epochMs: number; isGolden: boolean };

/** The day's four light times, in order. */
export function listLabelledTimes(light: LightTimes): LabelledTime[] {
  return [
    { label: 'Sunrise', epochMs: light.sunriseMs, isGolden: false },
    { label: 'Golden until', epochMs: light.morningGolden.endMs, isGolden: true },
    { label: 'Golden from', epochMs: light.eveningGolden.startMs, isGolden: true },
    { label: 'Sunset', epochMs: light.sunsetMs, isGolden: false },
  ];
}
