import { NIGHT_END_MINUTE } from '@/lib/permits/eventTiming';
import type { Permit } from '@/lib/permits/permit';
import type { IsoDate } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';

import type { ClassifiedPermit } from './classifiedPermit';

/** The permits to list on `date`, one for each `sourceId`. */
export function selectDayPermits(
  permits: ClassifiedPermit[],
  date: IsoDate,
  nowMs: number,
): ClassifiedPermit[] {
  const dayStartMs = getEpochMs(date, 0);
  const nightEndMs = getEpochMs(date, NIGHT_END_MINUTE);

  function continuesOnDate({ startMs, endMs }: Permit): boolean {
    if (endMs === null || endMs <= dayStartMs || startMs >= dayStartMs) return false;
    return endMs >= nightEndMs || (startMs <= nowMs && nowMs < endMs);
  }

  // When a permit has a row for this date and one that continues into it, the later one is kept.
  const permitById = new Map<string, ClassifiedPermit>();
  for (const classified of permits) {
    const { permit } = classified;
    if (permit.startDate !== date && !continuesOnDate(permit)) continue;
    const otherStartMs = permitById.get(permit.sourceId)?.permit.startMs ?? -Infinity;
    if (permit.startMs > otherStartMs) permitById.set(permit.sourceId, classified);
  }
  return [...permitById.values()];
}
