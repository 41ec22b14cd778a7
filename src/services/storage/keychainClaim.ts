import type { Sql } from '@/device/database';
import { readNumber } from './rows';

/** False until this install sets a PIN. Until then, any in the keychain is an earlier install's. */
export const hasClaimedKeychain = async (sql: Sql) =>
  (await readNumber(sql, 'SELECT count(*) FROM keychainClaim', [])) > 0;

export const claimKeychain = (sql: Sql) =>
  sql.script('INSERT OR IGNORE INTO keychainClaim VALUES (1)');
