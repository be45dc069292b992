import { atom } from 'jotai';

import { filterAssignments } from '@/lib/filters/filterSet';
import type { IsoDate } from '@/lib/time/isoDate';

import { todayAtom, weekDatesAtom } from './clockAtoms';
import { filtersAtom } from './filterAtoms';
import { permitManifestAtom, permitReaderAtom } from './permitAtoms';

const requestedDateAtom = atom<IsoDate | null>(null);

/** The day that Today and Map show: the requested one while it is in the week, else today. */
export const selectedDateAtom = atom(
  (get) => get(weekDatesAtom).find((date) => date === get(requestedDateAtom)) ?? get(todayAtom),
  (_get, set, date: IsoDate) => set(requestedDateAtom, date),
);

export const listedAssignmentsAtom = atom((get) =>
  get(permitReaderAtom).readListed(get(selectedDateAtom)),
);

/** Undefined when the cache does not cover the selected day, or its list cannot be read. */
export const daySummaryAtom = atom((get) => {
  const summary = get(permitManifestAtom)?.days[get(selectedDateAtom)];
  return summary?.listedCount === get(listedAssignmentsAtom).length ? summary : undefined;
});

export const filteredAssignmentsAtom = atom((get) =>
  filterAssignments(get(listedAssignmentsAtom), get(filtersAtom)),
);
