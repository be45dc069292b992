import { createRowEditor, type EditedPermit } from '@/lib/ranking/editedPermit';
import { rankDay } from '@/lib/ranking/rankDay';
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

/** The rows that one turn of the event loop processes. */
const BATCH_ROW_COUNT = 250;

async function editRows(rows: unknown[]): Promise<EditedPermit[]> {
  const editRow = createRowEditor();
  const permits: EditedPermit[] = [];
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    if (offset > 0) await yieldToEventLoop();
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
    permits.push(...batch.map(editRow).filter((edited) => edited !== null));
  }
  return permits;
}

/** Replaces the cached week. On any failure it rejects and the cache stays as it was. */
export async function refreshPermits({ services, storage }: RefreshContext): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const today = getIsoDate(nowMs);
  const rows = await services.permitFetcher.fetchRows(today);
  const permits = await editRows(rows);
  // The city has permits in every week, so an empty one is a portal fault.
  if (permits.length === 0) {
    throw new Error(`None of the ${rows.length} portal rows is a valid permit`);
  }
  const yieldIfLarge = async (): Promise<void> => {
    if (rows.length > BATCH_ROW_COUNT) await yieldToEventLoop();
  };

  await yieldIfLarge();
  const history = storage.permits.nameHistory.read();
  await yieldIfLarge();
  const rarityIndex = buildRarityIndex(
    history,
    permits.map(({ permit }) => permit),
    today,
  );

  const writer = storage.permits.beginWeek();
  for (const date of listWeekDates(today)) {
    await yieldIfLarge();
    const day = rankDay({ permits, rarityIndex, nowMs }, date);
    await yieldIfLarge();
    writer.writeDay(date, day);
  }

  await yieldIfLarge();
  storage.permits.nameHistory.write(rarityIndex.nextHistory);
  writer.commit({ fetchedAtMs: nowMs, skippedRowCount: rows.length - permits.length });
}
