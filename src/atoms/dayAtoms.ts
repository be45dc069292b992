import { atom } from 'jotai';

import { filterAssignments } from '@/lib/filters/filterSet';
import { omitEndedOvernightEvents } from '@/lib/permits/eventTiming';
import type { IsoDate } from '@/lib/time/isoDate';

import { nowMsAtom, todayAtom, weekDatesAtom } from './clockAtoms';
import { filtersAtom } from './filterAtoms';
import { permitManifestAtom, permitReaderAtom } from './permitAtoms';

const requestedDateAtom = atom<IsoDate | null>(null);

/** The day that Today and Map show: the requested one while it is in the week, else today. */
export const selectedDateAtom = atom(
  (get) => get(weekDatesAtom).find((date) => date === get(requestedDateAtom)) ?? get(todayAtom),
  (_get, set, date: IsoDate) => set(requestedDateAtom, date),
);

const storedAssignmentsAtom = atom((get) =>
  get(permitReaderAtom).readListed(get(selectedDateAtom)),
);

export const listedAssignmentsAtom = atom((get) =>
  omitEndedOvernightEvents(get(storedAssignmentsAtom), get(nowMsAtom)),
);

/** Undefined when the cache does not cover the selected day, or its list cannot be read. */
export const daySummaryAtom = atom((get) => {
  const summary = get(permitManifestAtom)?.days[get(selectedDateAtom)];
  if (summary?.listedCount !== get(storedAssignmentsAtom).length) return undefined;
  const listed = get(listedAssignmentsAtom);
  return { ...summary, listedCount: listed.length, topScore: listed[0]?.score ?? null };
});

const todayTopScoreAtom = atom((get) => {
  const [first] = omitEndedOvernightEvents(
    get(permitReaderAtom).readListed(get(todayAtom)),
    get(nowMsAtom),
  );
  return first?.score ?? null;
});

/** The week's dates. Only today's list is decoded, as only its top score can change with time. */
export const weekDaysAtom = atom((get) =>
  get(weekDatesAtom).map((date, index) => ({
    date,
    topScore:
      index === 0
        ? get(todayTopScoreAtom)
        : (get(permitManifestAtom)?.days[date]?.topScore ?? null),
  })),
);

export const filteredAssignmentsAtom = atom((get) =>
  filterAssignments(get(listedAssignmentsAtom), get(filtersAtom)),
);
