import { useAtomValue } from 'jotai';

import { permitReaderAtom } from '@/atoms/permitAtoms';
import { planItemsAtom } from '@/atoms/planAtoms';
import { type Assignment, hasAssignmentId } from '@/lib/permits/assignment';
import type { AssignmentRouteParams } from '@/lib/routes';

/** The cached assignment, or the plan's own copy when the cache no longer has it. */
export function useAssignment({ id, date }: AssignmentRouteParams): Assignment | undefined {
  const { readListed, readRoutine } = useAtomValue(permitReaderAtom);
  const planItems = useAtomValue(planItemsAtom);

  const isMatch = (assignment: Assignment): boolean => hasAssignmentId(assignment, id);
  return (
    readListed(date).find(isMatch) ??
    readRoutine(date).find(isMatch) ??
    planItems.map((item) => item.assignment).find(isMatch)
  );
}
