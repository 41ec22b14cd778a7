import type { Keychain } from '@/device/keychain';

const ENTRY = 'ponderoo.keychain';

/** Not secure. Like the iOS keychain, it is kept apart from the database and can outlive it. */
export const browserKeychain: Keychain = {
  read: async () => localStorage.getItem(ENTRY),
  write: async (secret) => localStorage.setItem(ENTRY, secret),
  erase: async () => localStorage.removeItem(ENTRY),
};
