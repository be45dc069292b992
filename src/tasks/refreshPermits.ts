import { createRowEditor } from '@/lib/ranking/editedPermit';
import { rankDay } from '@/lib/ranking/rankDay';
import { buildRarityIndex } from '@/lib/scoring/nameHistory';
import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import type { Clock } from '@/services/clock/clock';
import type { PermitFetcher } from '@/services/permits/permitFetcher';
import type { PermitStorage } from '@/storage/permitStorage';
import { createTimeSlicer } from '@/utils/timeSlicer';

type RefreshContext = {
  services: { permitFetcher: PermitFetcher; clock: Clock };
  storage: { permits: PermitStorage };
};

/** Replaces the cached week. On any failure it rejects and the cache stays as it was. */
export async function refreshPermits({ services, storage }: RefreshContext): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const today = getIsoDate(nowMs);
  const rows = await services.permitFetcher.fetchRows(today);

  const { mapItems, yieldIfDue } = createTimeSlicer();
  const permits = (await mapItems(rows, createRowEditor())).filter((edited) => edited !== null);
  // The city has permits in every week, so an empty one is a portal fault.
  if (permits.length === 0) {
    throw new Error(`None of the ${rows.length} portal rows is a valid permit`);
  }

  await yieldIfDue();
  const history = storage.permits.nameHistory.read();
  await yieldIfDue();
  const rarityIndex = buildRarityIndex(
    history,
    permits.map(({ permit }) => permit),
    today,
  );

  const writer = storage.permits.beginWeek();
  for (const date of listWeekDates(today)) {
    await yieldIfDue();
    const day = rankDay({ permits, rarityIndex, nowMs }, date);
    await yieldIfDue();
    writer.writeDay(date, day);
  }

  await yieldIfDue();
  storage.permits.nameHistory.write(rarityIndex.nextHistory);
  writer.commit({ fetchedAtMs: nowMs, skippedRowCount: rows.length - permits.length });
}
