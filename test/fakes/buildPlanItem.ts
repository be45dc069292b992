import type { PlanItem } from '@/lib/plan/planItem';

import { buildAssignment } from './buildAssignment';

/** A plan item for `assignment` without a note, with `overrides` applied. */
export function buildPlanItem(
  assignment = buildAssignment(),
  overrides: Partial<PlanItem> = {},
): PlanItem {
  return { id: `item-${assignment.id}`, assignment, note: '', createdAtMs: 0, ...overrides };
}
