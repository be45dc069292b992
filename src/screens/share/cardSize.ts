import { PixelRatio } from 'react-native';

import { CARD_HEIGHT_PX, CARD_WIDTH_PX } from '@/lib/share/shareCard';

/** The card is designed 360 units wide. */
const PIXELS_PER_UNIT = 3;

export function convertUnitsToPoints(unitCount: number): number {
  return (unitCount * PIXELS_PER_UNIT) / PixelRatio.get();
}

/** One screen pixel for each pixel of the image, since a capture of a smaller view is blurred. */
export function getCardSize(): { width: number; height: number } {
  return { width: CARD_WIDTH_PX / PixelRatio.get(), height: CARD_HEIGHT_PX / PixelRatio.get() };
}
