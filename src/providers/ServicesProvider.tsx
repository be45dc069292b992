import { createStore, Provider } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';

import { runtimeAtom } from '@/atoms/runtimeAtoms';
import type { Services } from '@/services/services';
import { getRuntime } from '@/tasks/runtime';

type ServicesProviderProps = { services: Services; children: ReactNode };

/** Gives the hooks and atoms below it the services, and the storage and tasks built on them. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [store] = useState(() => {
    const newStore = createStore();
    newStore.set(runtimeAtom, getRuntime(services));
    return newStore;
  });

  return <Provider store={store}>{children}</Provider>;
}
