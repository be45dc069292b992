import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Size } from './camera';

/** Fills its parent, and renders `children` once its size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      className="flex-1 overflow-hidden"
      // A hidden screen has no size; the map keeps its last one.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && children(size)}
    </View>
  );
}
