import { buildRarityIndex, EMPTY_NAME_HISTORY, type NameHistory } from '@/lib/scoring/nameHistory';
import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import { createTimeSlicer } from '@/utils/timeSlicer';

import { createRowClassifier } from './classifiedPermit';
import { rankDay, type RankedDay } from './rankDay';

export type RankedWeek = {
  /** Today and the next six days. */
  days: RankedDay[];
  /** The number of rows that are not valid permits. */
  skippedRowCount: number;
  nextHistory: NameHistory;
};

/** Parses, classifies and ranks portal rows, in time slices. */
export async function rankWeek(
  rows: unknown[],
  nowMs: number,
  history = EMPTY_NAME_HISTORY,
): Promise<RankedWeek> {
  const slicer = createTimeSlicer();
  const today = getIsoDate(nowMs);
  const parsedRows = await slicer.mapItems(rows, createRowClassifier());
  const permits = parsedRows.filter((classified) => classified !== null);

  await slicer.yieldIfDue();
  const rarityIndex = buildRarityIndex(
    history,
    permits.map(({ permit }) => permit),
    today,
  );

  const days = [];
  for (const date of listWeekDates(today)) {
    await slicer.yieldIfDue();
    days.push(await rankDay({ permits, rarityIndex, nowMs }, date, slicer));
  }
  return {
    days,
    skippedRowCount: rows.length - permits.length,
    nextHistory: rarityIndex.nextHistory,
  };
}
