import { formatShortDate } from './formatDate';
import { getIsoDate, getMinuteOfDay } from './newYorkTime';

export type ClockParts = { digits: string; period: 'AM' | 'PM' | null };

export function getClockParts(minuteOfDay: number, is24Hour: boolean): ClockParts {
  const hour = Math.floor(minuteOfDay / 60);
  const minuteDigits = String(minuteOfDay % 60).padStart(2, '0');
  return is24Hour
    ? { digits: `${String(hour).padStart(2, '0')}:${minuteDigits}`, period: null }
    : { digits: `${hour % 12 || 12}:${minuteDigits}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** "4:15 PM" or "16:15". */
export function formatMinuteOfDay(minuteOfDay: number, is24Hour: boolean): string {
  const { digits, period } = getClockParts(minuteOfDay, is24Hour);
  return period ? `${digits} ${period}` : digits;
}

/** The New York time of an instant: "4:15 PM" or "16:15". */
export function formatTime(epochMs: number, is24Hour: boolean): string {
  return formatMinuteOfDay(getMinuteOfDay(epochMs), is24Hour);
}

/** "40 min", "2 h" or "12 h 48 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Last updated 06:05", with the day added when it is not today. */
export function formatLastUpdated(updatedAtMs: number, nowMs: number): string {
  const date = getIsoDate(updatedAtMs);
  const daySuffix = date === getIsoDate(nowMs) ? '' : ` on ${formatShortDate(date)}`;
  return `Last updated ${formatTime(updatedAtMs, true)}${daySuffix}`;
}
