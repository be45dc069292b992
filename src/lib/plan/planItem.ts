import { type Assignment, hasAssignmentId } from '@/lib/permits/assignment';

export const NOTE_MAX_LENGTH = 500;

export type PlanItem = {
  id: string;
  /** The assignment as it was when starred, so that the item outlives the permit cache. */
  assignment: Assignment;
  note: string;
  createdAtMs: number;
};

export function findPlanItem(items: PlanItem[], assignment: Assignment): PlanItem | undefined {
  return items.find((item) => hasAssignmentId(assignment, item.assignment.id));
}
