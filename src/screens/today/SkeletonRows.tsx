import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const NAME_WIDTHS = ['72%', '54%', '80%', '62%', '48%', '68%'] as const;
const PULSE_MS = 900;

export function SkeletonRows(): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading permits"
      style={pulseStyle}
    >
      {NAME_WIDTHS.map((width) => (
        <View key={width} className="flex-row gap-3 pl-4">
          <View className="mt-3.5 h-9 w-[38px] rounded-lg bg-fill" />
          <View className="flex-1 flex-row gap-6 border-b-hairline border-separator py-3.5 pr-4">
            <View className="flex-1 gap-2">
              <View className="h-4 rounded-full bg-fill" style={{ width }} />
              <View className="h-3 w-3/5 rounded-full bg-fill" />
            </View>
            <View className="h-4 w-14 rounded-full bg-fill" />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}
