import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { WeekStrip } from '@/components/headers/WeekStrip';
import { HeaderFade } from '@/components/surfaces/HeaderFade';

type CollapsingWeekStripProps = {
  height: number;
  collapseProgress: SharedValue<number>;
  onHeightChange: (height: number) => void;
};

/** Floats over the top of the list and slides up under the title, leaving only the fade. */
export function CollapsingWeekStrip({
  height,
  collapseProgress,
  onHeightChange,
}: CollapsingWeekStripProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -height * collapseProgress.get() }],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', top: 0, left: 0, right: 0 }, slideStyle]}>
      <View
        className="bg-page px-4 pt-2.5"
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <WeekStrip />
      </View>
      <HeaderFade />
    </Animated.View>
  );
}
