import type { Keychain } from '@/device/keychain';

const STORAGE_KEY = 'ponderoo.keychain';

/** Not secure. Like the iOS keychain, it is kept apart from the database and can outlive it. */
export const browserKeychain: Keychain = {
  read: async () => localStorage.getItem(STORAGE_KEY),
  write: async (secret) => localStorage.setItem(STORAGE_KEY, secret),
  erase: async () => localStorage.removeItem(STORAGE_KEY),
};
