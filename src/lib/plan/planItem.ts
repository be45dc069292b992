import type { Assignment, EventTimes } from '@/lib/permits/assignment';
import { hasId } from '@/utils/hasId';

export const NOTE_MAX_LENGTH = 500;

export type StarredPermit = EventTimes & { id: string };

export type PlanItem = {
  id: string;
  /** The latest known copy of the assignment, so that the item outlives the permit cache. */
  assignment: Assignment;
  /** The assignment's id and times when starred. Absent while `assignment` is the first copy. */
  starredPermit?: StarredPermit;
  note: string;
  createdAtMs: number;
};

/** Whether two assignments share a permit, as they do before and after a merge of permits. */
export function isSameEvent(first: Assignment, second: Assignment): boolean {
  return hasId(first, second.id) || second.aliasIds.some((id) => hasId(first, id));
}

export function findPlanItem(items: PlanItem[], assignment: Assignment): PlanItem | undefined {
  return items.find((item) => isSameEvent(assignment, item.assignment));
}

export function getStarredPermit(item: PlanItem): StarredPermit {
  const { id, startMs, endMs } = item.starredPermit ?? item.assignment;
  return { id, startMs, endMs };
}

/** `item` with `note` appended to its own. Idempotent, and may exceed `NOTE_MAX_LENGTH`. */
export function appendNote(item: PlanItem, note: string): PlanItem {
  if (item.note.includes(note)) return item;
  return { ...item, note: item.note === '' ? note : `${item.note}\n${note}` };
}
