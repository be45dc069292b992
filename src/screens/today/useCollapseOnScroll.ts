import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/lib/theme/layout';
import { clamp } from '@/utils/clamp';

/** Shorter movements, such as a resting thumb's, change nothing. */
const MIN_SCROLL_DISTANCE = 12;

type CollapseOnScroll = {
  /** 0 when expanded, 1 when collapsed. */
  collapseProgress: SharedValue<number>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Collapses on scrolling down past `minOffset`, and expands on scrolling up. */
export function useCollapseOnScroll(minOffset: number): CollapseOnScroll {
  const lastState = useRef({ offset: 0, isCollapsed: false });
  const collapseProgress = useSharedValue(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // The rebound from an overscroll is not the user scrolling back.
    const offset = clamp(contentOffset.y, 0, contentSize.height - layoutMeasurement.height);
    const distance = offset - lastState.current.offset;
    if (Math.abs(distance) < MIN_SCROLL_DISTANCE) return;

    const isCollapsed = distance > 0 && offset > minOffset;
    if (isCollapsed !== lastState.current.isCollapsed) {
      collapseProgress.set(withTiming(Number(isCollapsed), { duration: TRANSITION_MS }));
    }
    lastState.current = { offset, isCollapsed };
  }

  return { collapseProgress, handleScroll };
}
