import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { convertUnitsToPoints, getCardSize } from './cardSize';

/** Fits the full-size card into the free space. The scale and the corners are not captured. */
export function CardPreview({ children }: { children: ReactNode }): ReactElement {
  const [scale, setScale] = useState<number>();
  const cardSize = getCardSize();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / cardSize.width, layout.height / cardSize.height));
  }

  return (
    <View
      className="min-h-36 flex-1 items-center justify-center overflow-hidden"
      testID="card-preview"
      onLayout={handleLayout}
    >
      <View
        className="absolute overflow-hidden"
        style={{
          ...cardSize,
          borderRadius: convertUnitsToPoints(24),
          opacity: scale === undefined ? 0 : 1,
          transform: [{ scale: scale ?? 1 }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
