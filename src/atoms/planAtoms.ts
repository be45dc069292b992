import { createObservedAtom } from './runtimeAtoms';

export const planItemsAtom = createObservedAtom(({ storage }) => storage.plan);
