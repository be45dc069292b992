import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from './keyValueStore';

const STORE_ID = 'sidelight';
const KEYCHAIN_ITEM = 'storeEncryptionKey';
/** 24 bytes are 32 base64 characters, the longest key that MMKV's AES-256 accepts. */
const KEY_BYTE_COUNT = 24;

/** Never part of a backup, and readable by the background refresh while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Opens MMKV with a key that stays on this device, so a backup of its file is unreadable. */
export function openEncryptedStore(): KeyValueStore {
  let encryptionKey = SecureStore.getItem(KEYCHAIN_ITEM, KEYCHAIN_OPTIONS);
  if (encryptionKey === null) {
    // A file without its key was restored from another device and cannot be decrypted.
    deleteMMKV(STORE_ID);
    encryptionKey = btoa(String.fromCharCode(...getRandomBytes(KEY_BYTE_COUNT)));
    SecureStore.setItem(KEYCHAIN_ITEM, encryptionKey, KEYCHAIN_OPTIONS);
  }
  return createMMKV({
    id: STORE_ID,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
}
