import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { useThemeColors } from '@/hooks/useThemeColors';

export const HEADER_FADE_HEIGHT = 10;

/** Goes under a header, so that content scrolling beneath it fades into the page. */
export function HeaderFade(): ReactElement {
  const { page } = useThemeColors();
  return (
    <LinearGradient
      colors={[page, `${page}00`]}
      style={{ height: HEADER_FADE_HEIGHT, pointerEvents: 'none' }}
    />
  );
}
