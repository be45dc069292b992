import { findCurrentAssignment } from '@/lib/plan/currentAssignment';
import { appendNote, getStarredPermit, type PlanItem } from '@/lib/plan/planItem';

import type { TaskContext } from './taskContext';

/** Updates each item's copy from the cache, and merges the items whose permits were merged. */
export function syncPlanItems({ storage: { plan, permits } }: TaskContext): void {
  const itemByAssignmentId = new Map<string, PlanItem>();
  const oldestFirst = [...plan.read()].sort(
    (first, second) => first.createdAtMs - second.createdAtMs,
  );

  for (const item of oldestFirst) {
    const assignment = findCurrentAssignment(item, permits);
    if (!assignment) continue;

    const olderItem = itemByAssignmentId.get(assignment.id);
    const syncedItem = olderItem
      ? appendNote(olderItem, item.note)
      : { ...item, assignment, starredPermit: getStarredPermit(item) };
    itemByAssignmentId.set(assignment.id, syncedItem);
    // The save comes first, so that an interruption duplicates a note and never loses it.
    plan.save(syncedItem);
    if (olderItem) plan.remove(item.id);
  }
}
