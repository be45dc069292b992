import { DAY_MS } from './duration';

/** A New York calendar date as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type IsoDate = string;

/** The app covers today and the next six days. */
export const WEEK_DAY_COUNT = 7;

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listWeekDates(firstDate: IsoDate): IsoDate[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDays(firstDate, index));
}
