import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/lib/theme/layout';

type ExpandableRowsProps = { isOpen: boolean; children: ReactNode };

/** Rows that depend on another row. They animate open and shut, and are unmounted while shut. */
export function ExpandableRows({ isOpen, children }: ExpandableRowsProps): ReactElement | null {
  const [phase, setPhase] = useState<'shut' | 'animating' | 'open'>(isOpen ? 'open' : 'shut');
  const progress = useSharedValue(isOpen ? 1 : 0);
  const contentHeight = useSharedValue(0);

  if (phase === (isOpen ? 'shut' : 'open')) setPhase('animating');

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_MS }));
    const timer = setTimeout(() => setPhase(isOpen ? 'open' : 'shut'), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, progress]);

  const heightStyle = useAnimatedStyle(() => ({
    height: progress.get() === 1 ? 'auto' : contentHeight.get() * progress.get(),
  }));

  if (phase === 'shut') return null;
  return (
    <Animated.View style={[{ overflow: 'hidden' }, heightStyle]}>
      <View onLayout={(event) => contentHeight.set(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </Animated.View>
  );
}
