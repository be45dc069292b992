import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { weekDatesAtom } from '@/atoms/clockAtoms';
import { permitReaderAtom } from '@/atoms/permitAtoms';
import type { Assignment } from '@/lib/permits/assignment';
import { createSearchIndexer, type SearchEntry } from '@/lib/search/searchAssignments';
import type { IsoDate } from '@/lib/time/isoDate';
import { createTimeSlicer } from '@/utils/timeSlicer';

/** Works in time slices, so that the screen's transition and typing stay responsive. */
async function indexDays(
  dates: IsoDate[],
  readDay: (date: IsoDate) => Assignment[],
): Promise<SearchEntry[]> {
  const slicer = createTimeSlicer();
  const indexAssignment = createSearchIndexer();
  const days = [];
  for (const date of dates) {
    await slicer.yieldIfDue();
    days.push(await slicer.mapItems(readDay(date), indexAssignment));
  }
  return days.flat();
}

/** The week's search entries, listed assignments before routine ones; null while they are built. */
export function useSearchEntries(): SearchEntry[] | null {
  const dates = useAtomValue(weekDatesAtom);
  const permitReader = useAtomValue(permitReaderAtom);
  const [entries, setEntries] = useState<SearchEntry[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function indexWeek(): Promise<void> {
      const listed = await indexDays(dates, permitReader.readListed);
      const routine = await indexDays(dates, permitReader.readRoutine);
      if (isCurrent) setEntries([...listed, ...routine]);
    }
    void indexWeek();
    return () => {
      isCurrent = false;
    };
  }, [dates, permitReader]);

  return entries;
}
