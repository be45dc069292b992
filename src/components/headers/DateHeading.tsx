import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/clockAtoms';
import { AppText } from '@/components/text/AppText';
import { formatDayHeading, formatRelativeDay } from '@/lib/time/formatDate';
import type { IsoDate } from '@/lib/time/isoDate';

/** Starts one date's rows in a list of several dates. */
export function DateHeading({ date }: { date: IsoDate }): ReactElement {
  const today = useAtomValue(todayAtom);

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pt-4">
      <AppText role="heading" variant="heading">
        {formatDayHeading(date)}
      </AppText>
      <AppText variant="subtitle" color="secondary">
        {formatRelativeDay(date, today)}
      </AppText>
    </View>
  );
}
