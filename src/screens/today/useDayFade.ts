import { useLayoutEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '@/lib/theme/layout';
import type { IsoDate } from '@/lib/time/isoDate';

/** A style that fades its view in whenever `date` changes. */
export function useDayFade(date: IsoDate): AnimatedStyle<ViewStyle> {
  const shownDate = useRef(date);
  const opacity = useSharedValue(1);

  useLayoutEffect(() => {
    if (shownDate.current === date) return;
    shownDate.current = date;
    opacity.set(
      withSequence(withTiming(0.3, { duration: 0 }), withTiming(1, { duration: TRANSITION_MS })),
    );
  }, [date, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
