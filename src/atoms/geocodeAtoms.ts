import { atom } from 'jotai';

import { createObservedAtom, runtimeAtom } from './runtimeAtoms';

const geocodeRevisionAtom = createObservedAtom(({ storage }) => storage.geocodes.revision, {
  isDeferred: true,
});

/** The geocode storage, as a new object whenever results arrive so that its readers run again. */
export const geocodeReaderAtom = atom((get) => {
  get(geocodeRevisionAtom);
  return { read: get(runtimeAtom).storage.geocodes.read };
});
