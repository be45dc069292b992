import { useAtomValue } from 'jotai';

import { runtimeAtom } from '@/atoms/runtimeAtoms';
import type { Runtime } from '@/tasks/runtime';

export function useRuntime(): Runtime {
  return useAtomValue(runtimeAtom);
}
