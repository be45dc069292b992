import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/filters/FilterChips';
import { WeekStrip } from '@/components/headers/WeekStrip';
import { useHeaderInset } from '@/hooks/useHeaderInset';
import { useThemeColors } from '@/hooks/useThemeColors';

type MapHeaderProps = { onHeightChange: (height: number) => void };

/** The week strip and the chips, over a fade that keeps the status bar legible. */
export function MapHeader({ onHeightChange }: MapHeaderProps): ReactElement {
  const { page } = useThemeColors();
  const headerInset = useHeaderInset();

  return (
    <View
      className="absolute inset-x-0 top-0 gap-1"
      style={{ paddingTop: headerInset }}
      // A hidden tab can report a height of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
    >
      <LinearGradient colors={[`${page}CC`, `${page}00`]} style={StyleSheet.absoluteFill} />
      <View className="px-4">
        <WeekStrip />
      </View>
      <FilterChips />
    </View>
  );
}
