import { atom } from 'jotai';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { PositionFix } from '@/services/location/deviceLocation';

import { runtimeAtom } from './runtimeAtoms';
import { settingsAtom } from './settingsAtoms';

/** The last GPS fix. It is never stored. */
export const positionAtom = atom<Coordinates | null>(null);

/** Where distances are measured from. */
export const originAtom = atom((get) => get(settingsAtom).homePoint ?? get(positionAtom));

/** Takes a new fix if the permission is granted; it never prompts. */
export const refreshPositionAtom = atom(null, async (get, set) => {
  const { location } = get(runtimeAtom).services;
  try {
    const isGranted = (await location.getPermission()) === 'granted';
    set(positionAtom, isGranted ? await location.getPosition() : null);
  } catch {
    // Without a new fix, such as in the subway, the previous one is the best estimate.
  }
});

export type PositionFailure = 'denied' | 'noFix';

/** Takes a fix that the user asked for, so it may prompt for the permission. */
export const requestPositionAtom = atom(
  null,
  async (get, set): Promise<PositionFix | PositionFailure> => {
    const { location } = get(runtimeAtom).services;
    try {
      if ((await location.requestPermission()) !== 'granted') return 'denied';
      const position = await location.getPosition();
      set(positionAtom, position);
      return position;
    } catch {
      return 'noFix';
    }
  },
);
