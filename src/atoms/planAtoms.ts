import { atom } from 'jotai';

import { buildPlanEntries } from '@/lib/plan/planEntries';

import { nowMsAtom } from './clockAtoms';
import { permitManifestAtom, permitReaderAtom } from './permitAtoms';
import { createObservedAtom } from './runtimeAtoms';

export const planItemsAtom = createObservedAtom(({ storage }) => storage.plan);

export const planEntriesAtom = atom((get) => {
  const manifest = get(permitManifestAtom);
  return buildPlanEntries(get(planItemsAtom), {
    permits: get(permitReaderAtom),
    // A corrupt list reads as empty, which is no evidence that its permits were withdrawn.
    cachedDates: manifest && !manifest.hasCorruptList ? Object.keys(manifest.days) : [],
    nowMs: get(nowMsAtom),
  });
});
