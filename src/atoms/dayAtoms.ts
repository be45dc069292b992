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

/** Undefined when the cache does not cover the selected day. */
export const daySummaryAtom = atom((get) => get(permitManifestAtom)?.days[get(selectedDateAtom)]);

export const listedAssignmentsAtom = atom((get) =>
  get(permitReaderAtom).readListed(get(selectedDateAtom)),
);

export const filteredAssignmentsAtom = atom((get) =>
  filterAssignments(get(listedAssignmentsAtom), get(filtersAtom)),
);
