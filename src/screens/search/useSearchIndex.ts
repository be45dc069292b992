import { useAtomValue } from 'jotai';
import { useDeferredValue, useEffect, useState } from 'react';

import { weekDatesAtom } from '@/atoms/clockAtoms';
import { permitReaderAtom } from '@/atoms/permitAtoms';
import type { Assignment } from '@/lib/permits/assignment';
import { createSearchIndexer, type SearchEntry } from '@/lib/search/searchAssignments';
import type { IsoDate } from '@/lib/time/isoDate';
import { createTimeSlicer } from '@/utils/timeSlicer';

type SearchIndex = { entries: SearchEntry[]; isComplete: boolean };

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

/** The week's search entries. The listed assignments come first, and are ready first. */
export function useSearchIndex(): SearchIndex {
  const dates = useAtomValue(weekDatesAtom);
  const permitReader = useAtomValue(permitReaderAtom);
  const [index, setIndex] = useState<SearchIndex>({ entries: [], isComplete: false });

  useEffect(() => {
    let isCurrent = true;
    async function indexWeek(): Promise<void> {
      const listed = await indexDays(dates, permitReader.readListed);
      // After a refresh, the previous complete index stays until the new one is complete.
      if (isCurrent)
        setIndex((previous) =>
          previous.isComplete ? previous : { entries: listed, isComplete: false },
        );
      const routine = await indexDays(dates, permitReader.readRoutine);
      if (isCurrent) setIndex({ entries: [...listed, ...routine], isComplete: true });
    }
    void indexWeek();
    return () => {
      isCurrent = false;
    };
  }, [dates, permitReader]);

  return useDeferredValue(index);
}
