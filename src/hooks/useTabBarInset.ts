import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TAB_BAR_HEIGHT } from '@/lib/theme/layout';

/** The distance from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom - 8, GUTTER) + TAB_BAR_HEIGHT;
}
