import { atom } from 'jotai';

import { createObservedAtom, runtimeAtom } from './runtimeAtoms';

export const permitManifestAtom = createObservedAtom(({ storage }) => storage.permits.manifest, {
  isDeferred: true,
});

/** The permit storage, as a new object after each refresh so that its readers run again. */
export const permitReaderAtom = atom((get) => {
  get(permitManifestAtom);
  const { readListed, readRoutine } = get(runtimeAtom).storage.permits;
  return { readListed, readRoutine };
});

export const refreshStatusAtom = createObservedAtom(({ refreshStatus }) => refreshStatus, {
  isDeferred: true,
});

export const isOnlineAtom = createObservedAtom(({ services }) => services.connectivity);
