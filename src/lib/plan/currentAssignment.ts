import { type Assignment, hasAssignmentId } from '@/lib/permits/assignment';
import type { IsoDate } from '@/lib/time/isoDate';

import { isSameEvent, type PlanItem } from './planItem';

export type PermitReader = {
  readListed: (date: IsoDate) => Assignment[];
  readRoutine: (date: IsoDate) => Assignment[];
};

/** The routine list is large, so it is decoded only when the listed one has no match. */
export function findCachedAssignment(
  { readListed, readRoutine }: PermitReader,
  date: IsoDate,
  isMatch: (assignment: Assignment) => boolean,
): Assignment | undefined {
  return readListed(date).find(isMatch) ?? readRoutine(date).find(isMatch);
}

/** The cached assignment that holds the item's own permit, or else one of its aliases. */
export function findCurrentAssignment(
  { assignment: copy }: PlanItem,
  permits: PermitReader,
): Assignment | undefined {
  return (
    findCachedAssignment(permits, copy.date, (cached) => hasAssignmentId(cached, copy.id)) ??
    findCachedAssignment(permits, copy.date, (cached) => isSameEvent(cached, copy))
  );
}
