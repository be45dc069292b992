import { type Atom, atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { Runtime } from '@/tasks/runtime';
import type { Observable } from '@/utils/observable';

export const runtimeAtom = atomWithLazy<Runtime>(() => {
  throw new Error('runtimeAtom was read outside ServicesProvider');
});

/** A read-only atom that follows one of the runtime's observables. */
export function createObservedAtom<Value>(
  selectObservable: (runtime: Runtime) => Observable<Value>,
): Atom<Value> {
  const sourceAtom = atom((get) => {
    const observable = selectObservable(get(runtimeAtom));
    const valueAtom = atom(observable.read());
    valueAtom.onMount = (setValue) => {
      setValue(observable.read());
      return observable.subscribe(() => setValue(observable.read()));
    };
    return valueAtom;
  });
  return atom((get) => get(get(sourceAtom)));
}
