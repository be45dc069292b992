import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_HEIGHT_PX, CARD_WIDTH_PX } from '@/lib/share/shareCard';

import type { Sharing } from './sharing';

const INSTAGRAM_LIBRARY_URL = 'instagram://library';

export const deviceSharing: Sharing = {
  async captureCard(cardRef) {
    // iOS takes the size in points and returns a bare path; Android takes pixels and returns a URI.
    const isIos = Platform.OS === 'ios';
    const scale = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(cardRef, {
      format: 'png',
      width: CARD_WIDTH_PX / scale,
      height: CARD_HEIGHT_PX / scale,
    });
    return isIos ? `file://${location}` : location;
  },

  openShareSheet: (fileUri) =>
    shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share card' }),

  // Instagram for Android has no URL that takes a picture, so there it is a target of the sheet.
  canOpenInstagram: async () => Platform.OS === 'ios' && Linking.canOpenURL(INSTAGRAM_LIBRARY_URL),

  async openInstagram(fileUri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';

    const asset = await Asset.create(fileUri);
    const localIdentifier = asset.id.replace('ph://', '');
    await Linking.openURL(
      `${INSTAGRAM_LIBRARY_URL}?LocalIdentifier=${encodeURIComponent(localIdentifier)}`,
    );
    return 'opened';
  },
};
