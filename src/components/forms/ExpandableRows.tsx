import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/lib/theme/layout';

/** Taller than any content, so that none of it shows before its first layout. */
const UNMEASURED_HEIGHT = 2000;

type ExpandableRowsProps = { isOpen: boolean; children: ReactNode };

/** Rows that depend on another row. They animate open and closed, and then unmount. */
export function ExpandableRows({ isOpen, children }: ExpandableRowsProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isOpen);
  const progress = useSharedValue(isOpen ? 1 : 0);
  const contentHeight = useSharedValue(UNMEASURED_HEIGHT);

  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_MS }));
    if (isOpen) return undefined;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, progress]);

  // An animated height would constrain the content, and so the height that is measured.
  const clipStyle = useAnimatedStyle(() => ({
    marginBottom: contentHeight.get() * (progress.get() - 1),
  }));

  if (!isMounted) return null;
  return (
    <View className="overflow-hidden">
      <Animated.View
        style={clipStyle}
        onLayout={(event) => contentHeight.set(event.nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </View>
  );
}
