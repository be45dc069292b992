import { addDays } from './isoDate';

/** Whether `text` is a `YYYY-MM-DD` date that exists; `Date.parse` alone accepts February 30. */
export function isValidDate(text: string): boolean {
  return !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}
