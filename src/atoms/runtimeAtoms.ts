import { type Atom, atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';
import { startTransition } from 'react';

import type { Runtime } from '@/tasks/runtime';
import type { Observable } from '@/utils/observable';

export const runtimeAtom = atomWithLazy<Runtime>(() => {
  throw new Error('runtimeAtom was read outside ServicesProvider');
});

/**
 * A read-only atom that follows one of the runtime's observables. With `isDeferred`, a change
 * renders in a transition, which input interrupts.
 */
export function createObservedAtom<Value>(
  selectObservable: (runtime: Runtime) => Observable<Value>,
  { isDeferred = false } = {},
): Atom<Value> {
  const sourceAtom = atom((get) => {
    const observable = selectObservable(get(runtimeAtom));
    const valueAtom = atom(observable.read());
    valueAtom.onMount = (setValue) => {
      const updateValue = (): void => setValue(observable.read());
      updateValue();
      return observable.subscribe(isDeferred ? () => startTransition(updateValue) : updateValue);
    };
    return valueAtom;
  });
  return atom((get) => get(get(sourceAtom)));
}
