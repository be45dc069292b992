import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { TimeText } from '@/components/text/TimeText';
import type { StreetLight } from '@/lib/light/streetLight';
import { SKY_COLORS } from '@/lib/theme/colors';
import { getMinuteOfDay } from '@/lib/time/newYorkTime';

const PILL_CLASS_NAME = 'flex-row items-baseline gap-1 rounded-full px-2.5 py-1';
const PILL_STYLE = { backgroundColor: `${SKY_COLORS.night}B3` };

type SunReadoutProps = { epochMs: number; streetLight: StreetLight; streetName: string | null };

/** Labels in the diagram's corners. They do not scale: the text below repeats them. */
export function SunReadout({ epochMs, streetLight, streetName }: SunReadoutProps): ReactElement {
  const textProps = { color: 'on-sky', maxFontSizeMultiplier: 1 } as const;

  return (
    <View aria-hidden className="absolute inset-2.5 flex-row items-start justify-between">
      <View className={PILL_CLASS_NAME} style={PILL_STYLE}>
        <TimeText minuteOfDay={getMinuteOfDay(epochMs)} color="on-sky" maxFontScale={1} />
      </View>
      {streetLight.kind !== 'night' && (
        <View className={PILL_CLASS_NAME} style={PILL_STYLE}>
          <AppText variant="time" {...textProps}>
            {Math.max(0, Math.round(streetLight.sun.altitudeDeg))}°
          </AppText>
          <AppText variant="caption" {...textProps}>
            up
          </AppText>
        </View>
      )}
      {streetName && (
        <View
          className={`absolute bottom-0 left-0 max-w-[44%] ${PILL_CLASS_NAME}`}
          style={PILL_STYLE}
        >
          <AppText variant="chip" numberOfLines={1} className="shrink" {...textProps}>
            {streetName}
          </AppText>
        </View>
      )}
    </View>
  );
}
