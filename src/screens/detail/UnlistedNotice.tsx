import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { planEntriesAtom } from '@/atoms/planAtoms';
import { Notice } from '@/components/feedback/Notice';
import type { Assignment } from '@/lib/permits/assignment';

/** Shown when `assignment` is the plan's copy of a permit that the city has withdrawn. */
export function UnlistedNotice({ assignment }: { assignment: Assignment }): ReactElement | null {
  const isUnlisted = useAtomValue(planEntriesAtom).some(
    (entry) => entry.status === 'unlisted' && entry.assignment.id === assignment.id,
  );

  if (!isUnlisted) return null;
  return (
    <Notice
      icon="calendar-remove-outline"
      title="No longer listed"
      message="This is your saved copy. The event may have been moved or canceled."
    />
  );
}
