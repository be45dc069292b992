import appIcon from '@assets/identity/icon.png';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const CORNER_RADIUS_RATIO = 0.225;

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={appIcon}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
