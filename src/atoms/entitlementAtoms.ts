import { atom } from 'jotai';

import { isProAt } from '@/lib/entitlement/entitlement';

import { nowMsAtom } from './clockAtoms';
import { createObservedAtom } from './runtimeAtoms';

export const entitlementAtom = createObservedAtom(({ storage }) => storage.entitlement);

export const isProAtom = atom((get) => isProAt(get(entitlementAtom), get(nowMsAtom)));
