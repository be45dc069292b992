import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useLayoutEffect, useRef } from 'react';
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

/** When `date` changes, returns the list to its top and fades it in through the returned style. */
export function useDayChangeEffect<Item>(
  date: IsoDate,
  listRef: RefObject<FlashListRef<Item> | null>,
): AnimatedStyle<ViewStyle> {
  const shownDate = useRef(date);
  const opacity = useSharedValue(1);

  useLayoutEffect(() => {
    if (shownDate.current === date) return;
    shownDate.current = date;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    opacity.set(
      withSequence(withTiming(0.3, { duration: 0 }), withTiming(1, { duration: TRANSITION_MS })),
    );
  }, [date, listRef, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
