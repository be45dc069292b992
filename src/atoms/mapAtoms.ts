import { atom } from 'jotai';

import { buildDayMapContent } from '@/lib/geo/mapPins';

import { filteredAssignmentsAtom } from './dayAtoms';
import { createObservedAtom, runtimeAtom } from './runtimeAtoms';

const geocodeRevisionAtom = createObservedAtom(({ storage }) => storage.geocodes.revision);

/** The pins and routes of the filtered day. Routine permits are not on the map. */
export const dayMapContentAtom = atom((get) => {
  get(geocodeRevisionAtom);
  return buildDayMapContent(get(filteredAssignmentsAtom), get(runtimeAtom).storage.geocodes.read);
});
