import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MARKER_SIZE } from '@/components/map/MarkerFrame';

import type { Point } from './camera';

export function SvgMarker({
  point,
  children,
}: {
  point: Point;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className="absolute"
      style={{ left: point.x - MARKER_SIZE / 2, top: point.y - MARKER_SIZE / 2 }}
    >
      {children}
    </View>
  );
}
