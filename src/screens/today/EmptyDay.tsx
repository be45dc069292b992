import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { daySummaryAtom, selectedDateAtom, weekDaysAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { isOnlineAtom, refreshStatusAtom } from '@/atoms/permitAtoms';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useClearFilters } from '@/hooks/useClearFilters';
import { useRuntime } from '@/hooks/useRuntime';
import { hasActiveFilter } from '@/lib/filters/filterSet';
import { formatDate } from '@/lib/time/formatDate';

import { SkeletonRows } from './SkeletonRows';

/** Stands in for the rows, and says why the selected day has none. */
export function EmptyDay(): ReactElement {
  const { tasks } = useRuntime();
  const summary = useAtomValue(daySummaryAtom);
  const days = useAtomValue(weekDaysAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const { hasFailed, isRefreshing } = useAtomValue(refreshStatusAtom);
  const filters = useAtomValue(filtersAtom);
  const handleClearFilters = useClearFilters();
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
        action={{ label: 'Clear filters', onPress: handleClearFilters }}
      />
    );
  }

  const topScore = Math.max(...days.map((day) => day.topScore ?? 0));
  const bestDay = days.find((day) => day.topScore === topScore);
  return (
    <EmptyState
      icon="weather-sunny"
      title="A quiet day"
      message="The city has permitted nothing worth a trip. The light is still yours."
      action={
        bestDay && {
          label: `See ${formatDate(bestDay.date, 'cccc')}`,
          onPress: () => selectDate(bestDay.date),
        }
      }
    />
  );
}
