import { useWindowDimensions } from 'react-native';

/** Below this width, in points of unscaled text, side-by-side content no longer fits. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** Whether the user's text size calls for stacking content that normally stands side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
