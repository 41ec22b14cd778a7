import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../keychain';

const ENTRY = 'ponderoo.parentPin';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const systemKeychain: Keychain = {
  read: () => SecureStore.getItemAsync(ENTRY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(ENTRY, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(ENTRY, OPTIONS),
};
