import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 720;

/** Whether the window is too short for a full picture above a page's text and buttons. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
