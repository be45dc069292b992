import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { TimeText } from '@/components/text/TimeText';
import type { Assignment } from '@/lib/permits/assignment';
import { isWithinDay } from '@/lib/permits/eventTiming';
import type { ColorToken } from '@/lib/theme/colors';
import type { TextVariant } from '@/lib/theme/typography';
import { formatShortDate } from '@/lib/time/formatDate';
import { getIsoDate, getMinuteOfDay } from '@/lib/time/newYorkTime';

type RowTimesProps = { assignment: Assignment; isDimmed: boolean };

/** The start over the end. One that falls on another date shows that date instead of a time. */
export function RowTimes({ assignment, isDimmed }: RowTimesProps): ReactElement {
  const { date, startMs, endMs } = assignment;

  function renderInstant(
    epochMs: number,
    datePrefix: string,
    variant: TextVariant,
    color: ColorToken,
  ): ReactElement {
    return isWithinDay(epochMs, date) ? (
      <TimeText minuteOfDay={getMinuteOfDay(epochMs)} variant={variant} color={color} />
    ) : (
      <AppText variant="chip" color={color}>
        {datePrefix} {formatShortDate(getIsoDate(epochMs))}
      </AppText>
    );
  }

  return (
    <View className="items-end gap-0.5">
      <View className="flex-row items-center gap-1">
        {endMs === null && (
          <AppText variant="chip" color="secondary">
            from
          </AppText>
        )}
        {renderInstant(startMs, 'since', 'time', isDimmed ? 'secondary' : 'accent')}
      </View>
      {endMs !== null && renderInstant(endMs, 'to', 'chip', 'secondary')}
    </View>
  );
}
