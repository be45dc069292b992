import type { Permit } from '@/lib/permits/permit';
import { createRowParser } from '@/lib/permits/rowParser';
import { createDayRanker } from '@/lib/ranking/dayRanker';
import { buildRarityIndex } from '@/lib/scoring/nameHistory';
import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import type { Clock } from '@/services/clock/clock';
import type { PermitFetcher } from '@/services/permits/permitFetcher';
import type { PermitStorage } from '@/storage/permitStorage';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

type RefreshContext = {
  services: { permitFetcher: PermitFetcher; clock: Clock };
  storage: { permits: PermitStorage };
};

const BATCH_ROW_COUNT = 1_000;

async function parseRows(rows: unknown[]): Promise<Permit[]> {
  const parseRow = createRowParser();
  const permits: Permit[] = [];
  for (const [index, row] of rows.entries()) {
    if (index > 0 && index % BATCH_ROW_COUNT === 0) await yieldToEventLoop();
    const permit = parseRow(row);
    if (permit) permits.push(permit);
  }
  return permits;
}

/** Replaces the cached week. On any failure it rejects and the cache stays as it was. */
export async function refreshPermits({ services, storage }: RefreshContext): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const today = getIsoDate(nowMs);
  const rows = await services.permitFetcher.fetchRows(today);
  const permits = await parseRows(rows);
  // The city has permits in every week, so an empty one is a portal fault.
  if (permits.length === 0)
    throw new Error(`None of the ${rows.length} portal rows is a valid permit`);

  const rarityIndex = buildRarityIndex(storage.permits.readNameHistory(), permits, today);
  const rankDay = createDayRanker(permits, rarityIndex, nowMs);
  const writer = storage.permits.beginWeek();
  for (const date of listWeekDates(today)) {
    if (permits.length > BATCH_ROW_COUNT) await yieldToEventLoop();
    writer.writeDay(date, rankDay(date));
  }
  storage.permits.writeNameHistory(rarityIndex.nextHistory);
  writer.commit({ fetchedAtMs: nowMs, skippedRowCount: rows.length - permits.length });
}
