import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';

import { daySummaryAtom, filteredAssignmentsAtom, selectedDateAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { permitReaderAtom } from '@/atoms/permitAtoms';
import { filterAssignments, hasActiveFilter } from '@/lib/filters/filterSet';
import type { Assignment } from '@/lib/permits/assignment';
import type { IsoDate } from '@/lib/time/isoDate';

export type DayItem =
  | { type: 'assignment'; key: string; assignment: Assignment }
  | { type: 'empty'; key: string }
  | { type: 'routineToggle'; key: string; count: number; isExpanded: boolean };

function createAssignmentItem(assignment: Assignment): DayItem {
  return { type: 'assignment', key: assignment.id, assignment };
}

/** The selected day's list: its assignments or an empty state, then the routine group. */
export function useDayItems(): { items: DayItem[]; handleRoutineToggle: () => void } {
  const date = useAtomValue(selectedDateAtom);
  const summary = useAtomValue(daySummaryAtom);
  const listed = useAtomValue(filteredAssignmentsAtom);
  const filters = useAtomValue(filtersAtom);
  const permitReader = useAtomValue(permitReaderAtom);
  const [expandedDate, setExpandedDate] = useState<IsoDate | null>(null);

  const isExpanded = expandedDate === date;

  const items = useMemo((): DayItem[] => {
    // A day has up to 2,000 routine permits, so they are decoded only to be shown or filtered.
    const isDecoded = isExpanded || hasActiveFilter(filters);
    const routine = isDecoded ? filterAssignments(permitReader.readRoutine(date), filters) : [];
    const count = isDecoded ? routine.length : (summary?.routineCount ?? 0);
    return [
      ...(listed.length > 0
        ? listed.map(createAssignmentItem)
        : [{ type: 'empty', key: 'empty' } as const]),
      ...(count > 0
        ? [{ type: 'routineToggle', key: 'routineToggle', count, isExpanded } as const]
        : []),
      ...(isExpanded ? routine.map(createAssignmentItem) : []),
    ];
  }, [date, summary, listed, filters, isExpanded, permitReader]);

  return { items, handleRoutineToggle: () => setExpandedDate(isExpanded ? null : date) };
}
