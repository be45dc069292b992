import { useAtom, useAtomValue } from 'jotai';
import { type ReactElement, startTransition, useRef, useState } from 'react';

import { listedAssignmentsAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { FormGroup } from '@/components/forms/FormGroup';
import { OptionRow } from '@/components/forms/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { filterAssignments, type FilterSet, NO_FILTERS } from '@/lib/filters/filterSet';

import type { FilterFacet } from './filterFacets';

type FilterSheetProps = { facet: FilterFacet; onClose: () => void };

/**
 * Each option shows how many of the day's assignments it matches under the other facets. The screen
 * behind follows the draft, and returns to the previous filters unless the draft is confirmed.
 */
export function FilterSheet({ facet, onClose }: FilterSheetProps): ReactElement {
  const assignments = useAtomValue(listedAssignmentsAtom);
  const [filters, setFilters] = useAtom(filtersAtom);
  const [draft, setDraft] = useState(filters);
  const [previousFilters] = useState(filters);
  const isConfirmedRef = useRef(false);

  const filtersWithoutFacet = { ...draft, [facet.key]: NO_FILTERS[facet.key] };

  function handleDraftChange(newDraft: FilterSet): void {
    setDraft(newDraft);
    startTransition(() => setFilters(newDraft));
  }

  function handleConfirm(): void {
    isConfirmedRef.current = true;
  }

  function handleClose(): void {
    if (!isConfirmedRef.current) startTransition(() => setFilters(previousFilters));
    onClose();
  }

  return (
    <Sheet title={facet.name} onConfirm={handleConfirm} onClose={handleClose}>
      <FormGroup>
        {facet.role === 'checkbox' && (
          <OptionRow
            role="checkbox"
            label="All"
            icon={facet.options[0]?.icon && facet.icon}
            value={String(filterAssignments(assignments, filtersWithoutFacet).length)}
            isChecked={facet.listSelectedLabels(draft).length === 0}
            onPress={() => handleDraftChange(filtersWithoutFacet)}
          />
        )}
        {facet.options.map(({ label, icon, isSelected, toggle }) => (
          <OptionRow
            key={label}
            role={facet.role}
            label={label}
            icon={icon}
            value={String(filterAssignments(assignments, toggle(filtersWithoutFacet)).length)}
            isChecked={isSelected(draft)}
            onPress={() => handleDraftChange(toggle(draft))}
          />
        ))}
      </FormGroup>
    </Sheet>
  );
}
