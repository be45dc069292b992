import type { Permit } from '@/lib/permits/permit';
import type { IsoDate } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';

import type { EditedPermit } from './editedPermit';

/** A permit from an earlier date that ends before this minute belongs to the night before. */
const NIGHT_END_MINUTE = 5 * 60;

/** The permits to list on `date`, one for each `sourceId`. */
export function selectDayPermits(
  permits: EditedPermit[],
  date: IsoDate,
  nowMs: number,
): EditedPermit[] {
  const dayStartMs = getEpochMs(date, 0);
  const nightEndMs = getEpochMs(date, NIGHT_END_MINUTE);

  function continuesOnDate({ startMs, endMs }: Permit): boolean {
    if (endMs === null || endMs <= dayStartMs || startMs >= dayStartMs) return false;
    return endMs >= nightEndMs || (startMs <= nowMs && nowMs < endMs);
  }

  // When a permit has a row for this date and one that continues into it, the later one is kept.
  const permitById = new Map<string, EditedPermit>();
  for (const edited of permits) {
    const { permit } = edited;
    if (permit.startDate !== date && !continuesOnDate(permit)) continue;
    const otherStartMs = permitById.get(permit.sourceId)?.permit.startMs ?? -Infinity;
    if (permit.startMs > otherStartMs) permitById.set(permit.sourceId, edited);
  }
  return [...permitById.values()];
}
