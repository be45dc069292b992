import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { daySummaryAtom, filteredAssignmentsAtom, selectedDateAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { permitReaderAtom } from '@/atoms/permitAtoms';
import { filterAssignments, hasActiveFilter } from '@/lib/filters/filterSet';
import type { Assignment } from '@/lib/permits/assignment';
import type { IsoDate } from '@/lib/time/isoDate';

/** An assignment is its own item, so that its row renders again only when it changes. */
export type DayItem =
  Assignment | { type: 'empty' } | { type: 'routineToggle'; count: number; isExpanded: boolean };

type DayItems = { items: DayItem[]; handleRoutineToggle: (isExpanded: boolean) => void };

/** The selected day's list: its assignments or an empty state, then the routine group. */
export function useDayItems(): DayItems {
  const date = useAtomValue(selectedDateAtom);
  const summary = useAtomValue(daySummaryAtom);
  const listed = useAtomValue(filteredAssignmentsAtom);
  const filters = useAtomValue(filtersAtom);
  const permitReader = useAtomValue(permitReaderAtom);
  const [expandedDate, setExpandedDate] = useState<IsoDate | null>(null);

  const isExpanded = expandedDate === date;
  // A day has up to 2,000 routine permits, so they are decoded only to be shown or filtered.
  const isDecoded = isExpanded || hasActiveFilter(filters);
  const routine = isDecoded ? filterAssignments(permitReader.readRoutine(date), filters) : [];
  const count = isDecoded ? routine.length : (summary?.routineCount ?? 0);

  return {
    items: [
      ...(listed.length > 0 ? listed : [{ type: 'empty' } as const]),
      ...(count > 0 ? [{ type: 'routineToggle', count, isExpanded } as const] : []),
      ...(isExpanded ? routine : []),
    ],
    handleRoutineToggle: (isNowExpanded) => setExpandedDate(isNowExpanded ? date : null),
  };
}
