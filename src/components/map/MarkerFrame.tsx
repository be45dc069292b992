import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export const MARKER_SIZE = 56;

/**
 * Centres a marker's content on its point. A native marker is a bitmap of this view, so the view
 * has a fixed size that nothing overflows, and Android must not flatten it away.
 */
export function MarkerFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      testID="marker-frame"
      collapsable={false}
      className="items-center justify-center"
      style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
    >
      {children}
    </View>
  );
}
