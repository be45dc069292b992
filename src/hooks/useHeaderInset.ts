import { useSafeAreaInsets } from 'react-native-safe-area-context';

const STATUS_BAR_GAP = 10;

/** The distance from the top of the screen to a header's content. */
export function useHeaderInset(): number {
  return useSafeAreaInsets().top + STATUS_BAR_GAP;
}
