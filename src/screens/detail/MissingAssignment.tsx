import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { todayAtom } from '@/atoms/clockAtoms';
import { EmptyState } from '@/components/feedback/EmptyState';
import { StackHeader } from '@/components/headers/StackHeader';
import { Page } from '@/components/surfaces/Page';
import { formatDayHeading } from '@/lib/time/formatDate';
import type { IsoDate } from '@/lib/time/isoDate';

/** For an id that neither the cache nor the plan holds, such as an old notification's. */
export function MissingAssignment({ date }: { date: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const isPast = date < useAtomValue(todayAtom);

  return (
    <Page header={<StackHeader title="Assignment" />}>
      <ScrollView contentContainerClassName="grow justify-center pb-24">
        <EmptyState
          icon={isPast ? 'history' : 'calendar-remove-outline'}
          title={isPast ? 'This assignment has passed' : 'This assignment is no longer listed'}
          message={
            isPast
              ? `It was on ${formatDayHeading(date)}. Only starred assignments are kept after their day.`
              : `The city’s permits for ${formatDayHeading(date)} no longer include it. It may have been moved or canceled.`
          }
          action={{
            label: 'See what’s on',
            onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
          }}
        />
      </ScrollView>
    </Page>
  );
}
