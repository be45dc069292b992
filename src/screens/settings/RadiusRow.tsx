import Slider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { FormRow } from '@/components/forms/FormRow';
import { useThemeColors } from '@/hooks/useThemeColors';
import { ALERT_RADIUS_KM } from '@/lib/settings/settings';
import { MIN_TOUCH_TARGET } from '@/lib/theme/layout';

import { PRO_ROWS } from './proRows';

/** The native sliders ignore `aria-valuetext` and speak the entry at the index of their value. */
const SPOKEN_VALUES = Array.from({ length: ALERT_RADIUS_KM.max + 1 }, (_, index) => String(index));

type RadiusRowProps = { radiusKm: number; onChange: (radiusKm: number) => void };

/** Reports a drag once, when it ends, and each step of a screen reader at once. */
export function RadiusRow({ radiusKm, onChange }: RadiusRowProps): ReactElement {
  const colors = useThemeColors();
  const isDraggingRef = useRef(false);
  const [draftRadiusKm, setDraftRadiusKm] = useState<number | null>(null);

  const shownRadiusKm = draftRadiusKm ?? radiusKm;

  function handleValueChange(value: number): void {
    if (!isDraggingRef.current) return onChange(Math.round(value));
    if (value !== shownRadiusKm) void selectionAsync();
    setDraftRadiusKm(Math.round(value));
  }

  function handleSlidingComplete(value: number): void {
    isDraggingRef.current = false;
    setDraftRadiusKm(null);
    onChange(Math.round(value));
  }

  return (
    <>
      <FormRow {...PRO_ROWS.radius} value={`${shownRadiusKm} km`} />
      <View className="-mt-2 px-4 pb-1">
        <Slider
          accessibilityLabel={PRO_ROWS.radius.label}
          accessibilityIncrements={SPOKEN_VALUES}
          accessibilityUnits="kilometers"
          aria-valuemin={ALERT_RADIUS_KM.min}
          aria-valuemax={ALERT_RADIUS_KM.max}
          aria-valuenow={shownRadiusKm}
          aria-valuetext={`${shownRadiusKm} km`}
          minimumValue={ALERT_RADIUS_KM.min}
          maximumValue={ALERT_RADIUS_KM.max}
          step={1}
          tapToSeek
          value={radiusKm}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.separator}
          thumbTintColor={colors.accent}
          style={{ height: MIN_TOUCH_TARGET }}
          onSlidingStart={() => (isDraggingRef.current = true)}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
    </>
  );
}
