import type { IsoDate } from '@/lib/time/isoDate';

export function buildAssignmentId(sourceId: string, date: IsoDate): string {
  return `${sourceId}_${date}`;
}
