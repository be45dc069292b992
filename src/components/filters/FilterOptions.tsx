import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { listedAssignmentsAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { FormGroup } from '@/components/forms/FormGroup';
import { OptionRow } from '@/components/forms/OptionRow';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';
import { filterAssignments, NO_FILTERS } from '@/lib/filters/filterSet';

import type { FilterFacet } from './filterFacets';

/** Each option shows how many of the day's assignments it matches under the other facets. */
export function FilterOptions({ facet }: { facet: FilterFacet }): ReactElement {
  const assignments = useAtomValue(listedAssignmentsAtom);
  const [appliedFilters, setAppliedFilters] = useAtom(filtersAtom);
  const [filters, handleChange] = useOptimisticValue(appliedFilters, setAppliedFilters);

  const filtersWithoutFacet = { ...filters, [facet.key]: NO_FILTERS[facet.key] };

  return (
    <FormGroup>
      {facet.role === 'checkbox' && (
        <OptionRow
          role="checkbox"
          label="All"
          icon={facet.options[0]?.icon && facet.icon}
          value={String(filterAssignments(assignments, filtersWithoutFacet).length)}
          isChecked={facet.listSelectedLabels(filters).length === 0}
          onPress={() => handleChange(filtersWithoutFacet)}
        />
      )}
      {facet.options.map(({ label, icon, isSelected, toggle }) => (
        <OptionRow
          key={label}
          role={facet.role}
          label={label}
          icon={icon}
          value={String(filterAssignments(assignments, toggle(filtersWithoutFacet)).length)}
          isChecked={isSelected(filters)}
          onPress={() => handleChange(toggle(filters))}
        />
      ))}
    </FormGroup>
  );
}
