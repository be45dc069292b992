import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { permitReaderAtom } from '@/atoms/permitAtoms';
import { planItemsAtom } from '@/atoms/planAtoms';
import type { Assignment } from '@/lib/permits/assignment';
import { findCachedAssignment, findCurrentAssignment } from '@/lib/plan/currentAssignment';
import type { AssignmentRouteParams } from '@/lib/routes';
import { hasId } from '@/utils/hasId';

/**
 * The cached assignment, or the plan's copy when the cache no longer has it. The last result is
 * retained, so that a screen stays open when its assignment leaves both.
 */
export function useAssignment({ id, date }: AssignmentRouteParams): Assignment | undefined {
  const permits = useAtomValue(permitReaderAtom);
  const planItems = useAtomValue(planItemsAtom);

  const isMatch = (assignment: Assignment): boolean => hasId(assignment, id);
  const planItem = planItems.find((item) => isMatch(item.assignment));
  const assignment =
    findCachedAssignment(permits, date, isMatch) ??
    (planItem && (findCurrentAssignment(planItem, permits) ?? planItem.assignment));

  const [retained, setRetained] = useState(assignment);
  if (assignment && assignment !== retained) setRetained(assignment);

  return assignment ?? (retained && isMatch(retained) ? retained : undefined);
}
