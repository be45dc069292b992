import { Platform } from 'react-native';

import { buildManageSubscriptionUrl } from '@/services/billing/appStore';

jest.mock('expo-application', () => ({ applicationId: 'nyc.sidelight.app' }));

const APPLE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_URL = 'https://play.google.com/store/account/subscriptions';

test("a subscriber's URL names the product on Google Play", () => {
  expect(buildManageSubscriptionUrl('sidelight.pro.annual')).toBe(
    Platform.select({
      ios: APPLE_URL,
      android: `${PLAY_URL}?sku=sidelight.pro.annual&package=nyc.sidelight.app`,
    }),
  );
});

test('without a product the URL lists all subscriptions', () => {
  expect(buildManageSubscriptionUrl(null)).toBe(
    Platform.select({ ios: APPLE_URL, android: PLAY_URL }),
  );
});
