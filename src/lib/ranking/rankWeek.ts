import { createRowParser } from '@/lib/permits/rowParser';
import { buildRarityIndex, EMPTY_NAME_HISTORY } from '@/lib/scoring/nameHistory';
import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';

import { createDayRanker, type RankedDay } from './dayRanker';

/** The whole pipeline in one call, with an empty name history. */
export function rankWeek(rows: unknown[], nowMs: number): RankedDay[] {
  const today = getIsoDate(nowMs);
  const permits = rows.map(createRowParser()).filter((permit) => permit !== null);
  const rarityIndex = buildRarityIndex(EMPTY_NAME_HISTORY, permits, today);
  return listWeekDates(today).map(createDayRanker(permits, rarityIndex, nowMs));
}
