import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { TimeText } from '@/components/text/TimeText';
import type { RowTime } from '@/lib/permits/rowTimes';

type RowTimesProps = { times: RowTime[]; isDimmed: boolean; isInline: boolean };

/** The start in the accent colour, then the end in grey. */
export function RowTimes({ times, isDimmed, isInline }: RowTimesProps): ReactElement {
  return (
    <View className={isInline ? 'flex-row flex-wrap items-center gap-x-1' : 'items-end gap-0.5'}>
      {times.map(({ words, minuteOfDay }, index) => {
        const isStart = index === 0;
        const color = isStart && !isDimmed ? 'accent' : 'secondary';
        return minuteOfDay === undefined ? (
          <AppText key={index} variant="chip" color={color}>
            {words}
          </AppText>
        ) : (
          <TimeText
            key={index}
            prefix={isInline && !isStart ? '–' : words}
            minuteOfDay={minuteOfDay}
            variant={isStart ? 'time' : 'chip'}
            color={color}
          />
        );
      })}
    </View>
  );
}
