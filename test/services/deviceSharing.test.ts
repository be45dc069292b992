import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceSharing } from '@/services/sharing/deviceSharing';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const FILE_URI = 'file:///cache/card.png';
const cardRef = { current: null };
const isIos = Platform.OS === 'ios';

function mockPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue(isIos ? '/cache/card.png' : FILE_URI);
});

test.each([
  [2, { width: 540, height: 960 }],
  [3, { width: 360, height: 640 }],
])('a capture on a %ix screen is 1080 by 1920 pixels', async (pixelRatio, sizeInPoints) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  await deviceSharing.captureCard(cardRef);

  const size = isIos ? sizeInPoints : { width: 1080, height: 1920 };
  expect(captureRef).toHaveBeenCalledWith(cardRef, { format: 'png', ...size });
});

test('a capture resolves to a file URI', async () => {
  expect(await deviceSharing.captureCard(cardRef)).toBe(FILE_URI);
});

test('the sheet receives the file as a PNG', async () => {
  await deviceSharing.openShareSheet(FILE_URI);

  expect(shareAsync).toHaveBeenCalledWith(
    FILE_URI,
    expect.objectContaining({ mimeType: 'image/png', UTI: 'public.png' }),
  );
});

test.each([true, false])(
  'Instagram is offered only on iOS, when installed is %s',
  async (isInstalled) => {
    jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(isInstalled);

    expect(await deviceSharing.canOpenInstagram()).toBe(isIos && isInstalled);
  },
);

test('Instagram opens on the saved card, with write-only access', async () => {
  mockPermission(true);
  jest.mocked(Asset.create).mockResolvedValue({ id: 'ph://AB-12/L0/001' } as Asset);

  expect(await deviceSharing.openInstagram(FILE_URI)).toBe('opened');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Linking.openURL).toHaveBeenCalledWith(
    'instagram://library?LocalIdentifier=AB-12%2FL0%2F001',
  );
});

test('denied access saves nothing', async () => {
  mockPermission(false);

  expect(await deviceSharing.openInstagram(FILE_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
