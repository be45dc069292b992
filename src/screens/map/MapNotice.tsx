import { useAtomValue, useSetAtom } from 'jotai';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { daySummaryAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { isOnlineAtom, refreshStatusAtom } from '@/atoms/permitAtoms';
import { toastAtom } from '@/atoms/toastAtoms';
import { Notice } from '@/components/feedback/Notice';
import { useClearFilters } from '@/hooks/useClearFilters';
import { useRuntime } from '@/hooks/useRuntime';
import { hasActiveFilter } from '@/lib/filters/filterSet';
import type { DayMapContent } from '@/lib/geo/mapPins';
import { formatCount } from '@/utils/formatCount';

/** Says why the map is empty or incomplete. */
export function MapNotice({ content }: { content: DayMapContent }): ReactElement | null {
  const { tasks } = useRuntime();
  const summary = useAtomValue(daySummaryAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const { hasFailed, isRefreshing } = useAtomValue(refreshStatusAtom);
  const filters = useAtomValue(filtersAtom);
  const handleClearFilters = useClearFilters();
  const showToast = useSetAtom(toastAtom);

  const { pins, unmapped, pendingCount } = content;

  function handleGeocodeRetry(): void {
    tasks.geocodeAssignments().catch(() => {
      showToast({ message: 'Sidelight’s server isn’t answering. Try again in a few minutes.' });
    });
  }

  function selectNotice(): ComponentProps<typeof Notice> | null {
    if (!isOnline && (!summary || pendingCount > 0)) {
      const message = summary
        ? `Connect to map ${formatCount(pendingCount, 'assignment')}.`
        : 'This day isn’t on your phone yet.';
      return { icon: 'cloud-off-outline', title: 'You’re offline', message };
    }
    if (!summary && hasFailed && !isRefreshing) {
      const action = { label: 'Retry', onPress: tasks.refreshPermits };
      return { icon: 'cloud-alert-outline', title: 'The city’s permits didn’t load', action };
    }
    if (!summary) return { icon: 'cloud-download-outline', title: 'Loading the city’s permits…' };
    if (pendingCount > 0) {
      return {
        icon: 'map-clock-outline',
        title: `${formatCount(pendingCount, 'assignment')} not mapped yet`,
        action: { label: 'Retry', onPress: handleGeocodeRetry },
      };
    }
    if (pins.length > 0 || unmapped.length > 0) return null;
    if (hasActiveFilter(filters)) {
      return {
        icon: 'filter-off-outline',
        title: 'No permitted events match these filters.',
        action: { label: 'Clear', onPress: handleClearFilters },
      };
    }
    return {
      icon: 'weather-sunny',
      title: 'A quiet day',
      message: 'Nothing to map. Try another day.',
    };
  }

  const notice = selectNotice();
  return (
    notice && (
      <View className="rounded-2xl border-hairline border-separator">
        <Notice {...notice} />
      </View>
    )
  );
}
