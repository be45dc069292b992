import { useSyncExternalStore } from 'react';

import type { Assignment } from '@/lib/permits/assignment';
import { findPlanItem } from '@/lib/plan/planItem';

import { useRuntime } from './useRuntime';

export function useIsPlanned(assignment: Assignment): boolean {
  const { plan } = useRuntime().storage;
  return useSyncExternalStore(plan.subscribe, () => !!findPlanItem(plan.read(), assignment));
}
