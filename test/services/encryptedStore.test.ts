import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { openEncryptedStore } from '@/services/keyValueStore/encryptedStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count: number) => new Uint8Array(count).fill(200),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the first launch stores a 32-character key that stays on this device', () => {
  jest.mocked(SecureStore.getItem).mockReturnValue(null);
  openEncryptedStore();

  const { encryptionKey } = jest.mocked(createMMKV).mock.calls[0]![0]!;
  expect(encryptionKey).toMatch(/^[\w+/]{32}$/);
  expect(SecureStore.setItem).toHaveBeenCalledWith(expect.any(String), encryptionKey, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a later launch opens the store with the stored key', () => {
  jest.mocked(SecureStore.getItem).mockReturnValue('stored-key');
  openEncryptedStore();

  expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: 'stored-key' }));
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('a keychain that cannot be read leaves the store intact', () => {
  jest.mocked(SecureStore.getItem).mockImplementation(() => {
    throw new Error('User interaction is not allowed');
  });

  expect(openEncryptedStore).toThrow('not allowed');
  expect(deleteMMKV).not.toHaveBeenCalled();
});
