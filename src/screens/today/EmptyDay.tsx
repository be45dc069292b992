import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { weekDatesAtom } from '@/atoms/clockAtoms';
import { daySummaryAtom, selectedDateAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { isOnlineAtom, permitManifestAtom, refreshStatusAtom } from '@/atoms/permitAtoms';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useRuntime } from '@/hooks/useRuntime';
import { hasActiveFilter, NO_FILTERS } from '@/lib/filters/filterSet';
import { formatDate } from '@/lib/time/formatDate';

import { SkeletonRows } from './SkeletonRows';

/** Stands in for the rows, and says why the selected day has none. */
export function EmptyDay(): ReactElement {
  const { tasks } = useRuntime();
  const summary = useAtomValue(daySummaryAtom);
  const manifest = useAtomValue(permitManifestAtom);
  const dates = useAtomValue(weekDatesAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const { hasFailed, isRefreshing } = useAtomValue(refreshStatusAtom);
  const [filters, setFilters] = useAtom(filtersAtom);
  const selectDate = useSetAtom(selectedDateAtom);

  if (!summary && isOnline && !hasFailed) return <SkeletonRows />;

  if (!summary) {
    return (
      <EmptyState
        icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
        title={isOnline ? 'The city’s permits didn’t load' : 'You’re offline'}
        message={
          isOnline
            ? 'NYC Open Data isn’t answering. It’s usually back within minutes.'
            : 'This day isn’t on your phone yet. Connect once and the whole week works offline.'
        }
        action={{ label: 'Try again', isBusy: isRefreshing, onPress: tasks.refreshPermits }}
      />
    );
  }

  if (hasActiveFilter(filters)) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title="No permitted events match these filters."
        action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
      />
    );
  }

  const getTopScore = (date: string): number => manifest?.days[date]?.topScore ?? 0;
  const bestDate = dates.reduce((best, date) =>
    getTopScore(date) > getTopScore(best) ? date : best,
  );
  return (
    <EmptyState
      icon="weather-sunny"
      title="A quiet day"
      message="The city has permitted nothing worth a trip. The light is still yours."
      action={
        getTopScore(bestDate) > 0
          ? { label: `See ${formatDate(bestDate, 'cccc')}`, onPress: () => selectDate(bestDate) }
          : undefined
      }
    />
  );
}
