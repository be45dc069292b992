import { addDays, countDaysBetween } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import type { Clock } from '@/services/clock/clock';
import type { PermitFetcher } from '@/services/permits/permitFetcher';

import fixtureRows from './fixtures/permits.json';

const FIXTURE_FIRST_DATE = '2027-06-13';

function shiftTimestamp(timestamp: string, dayCount: number): string {
  return addDays(timestamp.slice(0, 10), dayCount) + timestamp.slice(10);
}

function shiftFixtureToToday(clock: Clock): unknown[] {
  const dayCount = countDaysBetween(FIXTURE_FIRST_DATE, getIsoDate(clock.getNowMs()));
  return fixtureRows.map((row) => ({
    ...row,
    start_date_time: shiftTimestamp(row.start_date_time, dayCount),
    end_date_time: shiftTimestamp(row.end_date_time, dayCount),
  }));
}

/** Serves the fixture as a week that starts today, or `rows` as they are. */
export function createFixturePermitFetcher(clock: Clock, rows?: unknown[]): PermitFetcher {
  return { fetchRows: async () => rows ?? shiftFixtureToToday(clock) };
}
