import { applicationId } from 'expo-application';
import { Platform } from 'react-native';

export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'App Store';

/** The store's page for changing or cancelling a subscription. */
export function buildManageSubscriptionUrl(productId: string | null): string {
  if (Platform.OS !== 'android') return 'https://apps.apple.com/account/subscriptions';
  const query = productId ? `?sku=${encodeURIComponent(productId)}&package=${applicationId}` : '';
  return `https://play.google.com/store/account/subscriptions${query}`;
}
