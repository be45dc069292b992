import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { is24HourAtom, nowMsAtom, todayAtom } from '@/atoms/clockAtoms';
import { selectedDateAtom } from '@/atoms/dayAtoms';
import { SkyGradient } from '@/components/surfaces/SkyGradient';
import { AppText } from '@/components/text/AppText';
import { TimeText } from '@/components/text/TimeText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describeDaylight } from '@/lib/light/describeDaylight';
import { computeLightTimes, listLabelledTimes } from '@/lib/light/lightTimes';
import { formatTime } from '@/lib/time/formatTime';
import { getMinuteOfDay } from '@/lib/time/newYorkTime';

import { SunArc } from './SunArc';

/** The selected day's light at the city centre. */
export function SkyPanel(): ReactElement {
  const isLargeText = useIsLargeText();
  const date = useAtomValue(selectedDateAtom);
  const today = useAtomValue(todayAtom);
  const nowMs = useAtomValue(nowMsAtom);
  const is24Hour = useAtomValue(is24HourAtom);
  const light = useMemo(() => computeLightTimes(date), [date]);

  const summary = describeDaylight(light, nowMs);
  const times = listLabelledTimes(light);
  const spokenTimes = times.map(
    ({ label, epochMs }) => `${label} ${formatTime(epochMs, is24Hour)}`,
  );

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={[summary, ...spokenTimes].join('. ')}
      className={`gap-2 overflow-hidden rounded-2xl px-1 pb-2.5 ${isLargeText ? 'pt-14' : 'pt-8'}`}
    >
      <SkyGradient
        isNight={date === today && (nowMs < light.sunriseMs || nowMs > light.sunsetMs)}
      />
      <SunArc light={light} nowMs={nowMs} />
      <AppText variant="chip" color="on-sky" className="text-center">
        {summary}
      </AppText>
      <View className="flex-row flex-wrap gap-y-2">
        {times.map(({ label, epochMs, isGolden }) => (
          <View key={label} className={`items-center ${isLargeText ? 'w-1/2' : 'w-1/4'}`}>
            <TimeText
              minuteOfDay={getMinuteOfDay(epochMs)}
              variant="heading"
              color={isGolden ? 'golden-on-sky' : 'on-sky'}
            />
            <AppText variant="caption" color="on-sky">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
