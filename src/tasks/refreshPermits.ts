import { rankWeek } from '@/lib/ranking/rankWeek';
import { getIsoDate } from '@/lib/time/newYorkTime';
import type { Clock } from '@/services/clock/clock';
import type { PermitFetcher } from '@/services/permits/permitFetcher';
import type { PermitStorage } from '@/storage/permitStorage';

type RefreshContext = {
  services: { permitFetcher: PermitFetcher; clock: Clock };
  storage: { permits: PermitStorage };
};

/** Replaces the cached week. On any failure it rejects and the cache stays as it was. */
export async function refreshPermits({ services, storage }: RefreshContext): Promise<void> {
  const { nameHistory, writeWeek } = storage.permits;
  const nowMs = services.clock.getNowMs();
  const rows = await services.permitFetcher.fetchRows(getIsoDate(nowMs));

  const { days, skippedRowCount, nextHistory } = await rankWeek(rows, nowMs, nameHistory.read());
  // The city has permits in every week, so an empty one is a portal fault.
  if (skippedRowCount === rows.length) {
    throw new Error(`None of the ${rows.length} portal rows is a valid permit`);
  }

  nameHistory.write(nextHistory);
  await writeWeek(days, { fetchedAtMs: nowMs, skippedRowCount });
}
