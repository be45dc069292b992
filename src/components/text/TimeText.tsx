import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import type { ColorToken } from '@/lib/theme/colors';
import { MAX_FONT_SCALE } from '@/lib/theme/layout';
import type { TextVariant } from '@/lib/theme/typography';
import { getClockParts } from '@/lib/time/formatTime';

import { AppText } from './AppText';

type TimeTextProps = {
  minuteOfDay: number;
  prefix?: string;
  variant?: TextVariant;
  color?: ColorToken;
  maxFontScale?: number;
};

/** A clock time with a small raised AM or PM. */
export function TimeText({
  minuteOfDay,
  prefix,
  variant = 'time',
  color = 'accent',
  maxFontScale = MAX_FONT_SCALE,
}: TimeTextProps): ReactElement {
  const { digits, period } = getClockParts(minuteOfDay, useAtomValue(is24HourAtom));

  return (
    <View className="flex-row gap-px">
      {prefix && (
        <AppText variant="chip" color="secondary" className="self-center pr-1">
          {prefix}
        </AppText>
      )}
      <AppText variant={variant} color={color} maxFontSizeMultiplier={maxFontScale}>
        {digits}
      </AppText>
      {period && (
        <AppText
          variant="period"
          color={color}
          maxFontSizeMultiplier={maxFontScale}
          className="pt-px"
        >
          {period}
        </AppText>
      )}
    </View>
  );
}
