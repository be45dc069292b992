import { atom } from 'jotai';

import { buildDayMapContent } from '@/lib/geo/mapPins';

import { filteredAssignmentsAtom } from './dayAtoms';
import { geocodeReaderAtom } from './geocodeAtoms';

/** The pins and routes of the filtered day. Routine permits are not on the map. */
export const dayMapContentAtom = atom((get) =>
  buildDayMapContent(get(filteredAssignmentsAtom), get(geocodeReaderAtom).read),
);
