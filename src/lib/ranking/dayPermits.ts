import type { Permit } from '@/lib/permits/permit';
import type { IsoDate } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';

/** A permit from an earlier date that ends before this minute belongs to the night before. */
const NIGHT_END_MINUTE = 5 * 60;

/** The permits to list on `date`, one for each `sourceId`. */
export function selectDayPermits(permits: Permit[], date: IsoDate, nowMs: number): Permit[] {
  const dayStartMs = getEpochMs(date, 0);
  const nightEndMs = getEpochMs(date, NIGHT_END_MINUTE);

  function continuesOnDate({ startDate, startMs, endMs }: Permit): boolean {
    if (endMs === null || endMs <= dayStartMs || startDate > date) return false;
    return endMs >= nightEndMs || (startMs <= nowMs && nowMs < endMs);
  }

  // When a permit's row for this date overlaps its row from an earlier date, the later one is kept.
  const permitById = new Map<string, Permit>();
  for (const permit of permits) {
    if (permit.startDate !== date && !continuesOnDate(permit)) continue;
    const otherPermit = permitById.get(permit.sourceId);
    if (!otherPermit || permit.startMs > otherPermit.startMs)
      permitById.set(permit.sourceId, permit);
  }
  return [...permitById.values()];
}
