import { useStore } from 'jotai';
import { type ReactElement, startTransition, useRef, useState } from 'react';

import { filtersAtom } from '@/atoms/filterAtoms';
import { Sheet } from '@/components/sheets/Sheet';

import type { FilterFacet } from './filterFacets';
import { FilterOptions } from './FilterOptions';

type FilterSheetProps = { facet: FilterFacet; onClose: () => void };

/** A choice applies at once. Closing the sheet without confirming restores the previous filters. */
export function FilterSheet({ facet, onClose }: FilterSheetProps): ReactElement {
  const store = useStore();
  const [previousFilters] = useState(() => store.get(filtersAtom));
  const isConfirmedRef = useRef(false);

  function handleConfirm(): void {
    isConfirmedRef.current = true;
  }

  function handleClose(): void {
    if (!isConfirmedRef.current) startTransition(() => store.set(filtersAtom, previousFilters));
    onClose();
  }

  return (
    <Sheet title={facet.name} onConfirm={handleConfirm} onClose={handleClose}>
      <FilterOptions facet={facet} />
    </Sheet>
  );
}
