import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { filtersAtom } from '@/atoms/filterAtoms';
import { GUTTER } from '@/lib/theme/layout';

import { Chip } from './Chip';
import { FILTER_FACETS, type FilterFacet } from './filterFacets';
import { FilterSheet } from './FilterSheet';

/** The impact, category and borough chips, edge to edge. Today and Map share their state. */
export function FilterChips(): ReactElement {
  const filters = useAtomValue(filtersAtom);
  const [openFacet, setOpenFacet] = useState<FilterFacet | null>(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      >
        {FILTER_FACETS.map((facet) => (
          <Chip
            key={facet.key}
            name={facet.name}
            icon={facet.icon}
            selectedLabels={facet.listSelectedLabels(filters)}
            onPress={() => setOpenFacet(facet)}
          />
        ))}
      </ScrollView>
      {openFacet && <FilterSheet facet={openFacet} onClose={() => setOpenFacet(null)} />}
    </>
  );
}
