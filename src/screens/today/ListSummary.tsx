import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { filtersAtom } from '@/atoms/filterAtoms';
import { originAtom } from '@/atoms/locationAtoms';
import { LinkButton } from '@/components/buttons/LinkButton';
import { SetLocationLink } from '@/components/location/SetLocationLink';
import { AppText } from '@/components/text/AppText';
import { useClearFilters } from '@/hooks/useClearFilters';
import { hasActiveFilter } from '@/lib/filters/filterSet';
import { formatCount } from '@/utils/formatCount';

type ListSummaryProps = { matchCount: number; totalCount: number };

/** The line above the rows. It takes no space unless filters are on or distances are unknown. */
export function ListSummary({ matchCount, totalCount }: ListSummaryProps): ReactElement {
  const filters = useAtomValue(filtersAtom);
  const handleClearFilters = useClearFilters();
  const origin = useAtomValue(originAtom);

  const isFiltered = hasActiveFilter(filters);

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 px-4">
      {(isFiltered || !origin) && (
        <AppText variant="subtitle" color="secondary" className="grow">
          {isFiltered ? `${matchCount} of ${totalCount}` : formatCount(totalCount, 'assignment')}
        </AppText>
      )}
      {isFiltered && <LinkButton label="Clear filters" onPress={handleClearFilters} />}
      <SetLocationLink />
    </View>
  );
}
