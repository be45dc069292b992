import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const CORNER_RADIUS_RATIO = 0.225;

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={require('@assets/identity/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
