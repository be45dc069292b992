import { DateTime } from 'luxon';

import { memoize } from '@/utils/memoize';

import { countDaysBetween, type IsoDate } from './isoDate';

// The app shows few dates, in every render of the week strip and the lists.
const getFormatter = memoize((date: IsoDate) => {
  const dateTime = DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
  return memoize((format: string) => dateTime.toFormat(format));
});

/** Formats a date with luxon's tokens, in English like the rest of the app's text. */
export function formatDate(date: IsoDate, format: string): string {
  return getFormatter(date)(format);
}

/** "Sun, June 28". */
export function formatDayHeading(date: IsoDate): string {
  return formatDate(date, 'ccc, LLLL d');
}

/** "Jun 28". */
export function formatShortDate(date: IsoDate): string {
  return formatDate(date, 'LLL d');
}

/** "Today", "Tomorrow", "In 6 days", "Yesterday" or "3 days ago". */
export function formatRelativeDay(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}
