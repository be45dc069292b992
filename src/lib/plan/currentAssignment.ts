import type { Assignment } from '@/lib/permits/assignment';
import type { IsoDate } from '@/lib/time/isoDate';
import { hasId } from '@/utils/hasId';

import { getStarredPermit, isSameEvent, type PlanItem } from './planItem';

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

/** The cached assignment that holds the starred permit, or else another permit of its event. */
export function findCurrentAssignment(
  item: PlanItem,
  permits: PermitReader,
): Assignment | undefined {
  const { date } = item.assignment;
  const { id } = getStarredPermit(item);
  return (
    findCachedAssignment(permits, date, (cached) => hasId(cached, id)) ??
    findCachedAssignment(permits, date, (cached) => isSameEvent(cached, item.assignment))
  );
}
