import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { weekDatesAtom } from '@/atoms/clockAtoms';
import { permitReaderAtom } from '@/atoms/permitAtoms';
import { createSearchEntries, type SearchEntry } from '@/lib/search/searchAssignments';

/**
 * The week's search entries, listed assignments before routine ones; null while they are built.
 * Each day is indexed in a task of its own, so that the keyboard and typing stay responsive.
 */
export function useSearchEntries(): SearchEntry[] | null {
  const dates = useAtomValue(weekDatesAtom);
  const permitReader = useAtomValue(permitReaderAtom);
  const [entries, setEntries] = useState<SearchEntry[] | null>(null);

  useEffect(() => {
    const pendingReads = [permitReader.readListed, permitReader.readRoutine].flatMap((readDay) =>
      dates.map((date) => () => readDay(date)),
    );
    const indexedDays: SearchEntry[][] = [];
    let timer = setTimeout(indexNextDay);

    function indexNextDay(): void {
      const readAssignments = pendingReads.shift();
      if (!readAssignments) return setEntries(indexedDays.flat());
      indexedDays.push(createSearchEntries(readAssignments()));
      timer = setTimeout(indexNextDay);
    }

    return () => clearTimeout(timer);
  }, [dates, permitReader]);

  return entries;
}
