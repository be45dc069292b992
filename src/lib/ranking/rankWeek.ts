import { buildRarityIndex, EMPTY_NAME_HISTORY } from '@/lib/scoring/nameHistory';
import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';

import { createRowEditor } from './editedPermit';
import { rankDay, type RankedDay } from './rankDay';

/** The steps of a refresh in one synchronous call, with an empty name history. */
export function rankWeek(rows: unknown[], nowMs: number): RankedDay[] {
  const today = getIsoDate(nowMs);
  const permits = rows.map(createRowEditor()).filter((edited) => edited !== null);
  const rarityIndex = buildRarityIndex(
    EMPTY_NAME_HISTORY,
    permits.map(({ permit }) => permit),
    today,
  );
  return listWeekDates(today).map((date) => rankDay({ permits, rarityIndex, nowMs }, date));
}
