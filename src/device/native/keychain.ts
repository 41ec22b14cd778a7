import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../keychain';

const STORAGE_KEY = 'ponderoo.parentPin';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const systemKeychain: Keychain = {
  read: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(STORAGE_KEY, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
