import { useSetAtom } from 'jotai';
import { startTransition } from 'react';

import { filtersAtom } from '@/atoms/filterAtoms';
import { NO_FILTERS } from '@/lib/filters/filterSet';

export function useClearFilters(): () => void {
  const setFilters = useSetAtom(filtersAtom);
  return () => startTransition(() => setFilters(NO_FILTERS));
}
