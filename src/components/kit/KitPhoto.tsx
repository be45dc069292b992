import compactCamera from '@assets/kit/compact-camera.webp';
import earplugs from '@assets/kit/earplugs.webp';
import fastPrime from '@assets/kit/fast-prime.webp';
import flash from '@assets/kit/flash.webp';
import memoryCards from '@assets/kit/memory-cards.webp';
import miniTripod from '@assets/kit/mini-tripod.webp';
import polarizer from '@assets/kit/polarizer.webp';
import slingBag from '@assets/kit/sling-bag.webp';
import spareBatteries from '@assets/kit/spare-batteries.webp';
import telephotoZoom from '@assets/kit/telephoto-zoom.webp';
import widePrime from '@assets/kit/wide-prime.webp';
import wristStrap from '@assets/kit/wrist-strap.webp';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KitItemId } from '@/lib/kit/kitItems';

const PHOTOS: Record<KitItemId, number> = {
  'compact-camera': compactCamera,
  earplugs: earplugs,
  'fast-prime': fastPrime,
  flash: flash,
  'memory-cards': memoryCards,
  'mini-tripod': miniTripod,
  polarizer: polarizer,
  'sling-bag': slingBag,
  'spare-batteries': spareBatteries,
  'telephoto-zoom': telephotoZoom,
  'wide-prime': widePrime,
  'wrist-strap': wristStrap,
};

type KitPhotoProps = { id: KitItemId; className: string };

/** Square and decorative: the item's name always stands beside it. */
export function KitPhoto({ id, className }: KitPhotoProps): ReactElement {
  return (
    <View aria-hidden className={`aspect-square overflow-hidden bg-fill ${className}`}>
      <Image source={PHOTOS[id]} style={{ flex: 1 }} />
    </View>
  );
}
