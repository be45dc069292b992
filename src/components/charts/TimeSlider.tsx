import Slider from '@react-native-community/slider';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { AppText } from '@/components/text/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { LightTimes } from '@/lib/light/lightTimes';
import { MIN_TOUCH_TARGET } from '@/lib/theme/layout';
import { MINUTE_MS } from '@/lib/time/duration';
import { formatTime } from '@/lib/time/formatTime';
import { countMinutes, type TimeSpan } from '@/lib/time/timeSpan';
import { clamp } from '@/utils/clamp';

import { SkyBar } from './SkyBar';

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 24;
const SPOKEN_STEP_MINUTES = 15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type TimeSliderProps = {
  span: TimeSpan;
  light: LightTimes;
  valueMs: number;
  onChange: (epochMs: number) => void;
};

/** Selects a minute of `span`, on a track that shows the sky. */
export function TimeSlider({ span, light, valueMs, onChange }: TimeSliderProps): ReactElement {
  const colors = useThemeColors();
  const is24Hour = useAtomValue(is24HourAtom);

  // The native sliders hold 32-bit floats, which cannot represent epoch milliseconds.
  const minuteCount = countMinutes(span);
  const minute = countMinutes({ startMs: span.startMs, endMs: valueMs });

  function handleMinuteChange(newMinute: number): void {
    onChange(span.startMs + clamp(Math.round(newMinute), 0, minuteCount) * MINUTE_MS);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    handleMinuteChange(minute + direction * SPOKEN_STEP_MINUTES);
  }

  return (
    <View
      accessible
      // On iOS, `role="slider"` lacks the trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      accessibilityLabel="Time of day"
      aria-valuemin={0}
      aria-valuemax={minuteCount}
      aria-valuenow={minute}
      aria-valuetext={formatTime(valueMs, is24Hour)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden className="justify-center">
        <View className="absolute inset-x-3">
          <SkyBar light={light} axis={span} height={TRACK_HEIGHT} />
        </View>
        <Slider
          tapToSeek
          step={1}
          maximumValue={minuteCount}
          value={minute}
          onValueChange={handleMinuteChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.accent}
          thumbSize={THUMB_SIZE}
          style={{ height: MIN_TOUCH_TARGET }}
        />
      </View>
      <View className="-mt-1.5 flex-row justify-between px-3">
        {[span.startMs, span.endMs].map((epochMs, index) => (
          <AppText key={index} variant="caption" color="secondary">
            {formatTime(epochMs, is24Hour)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
