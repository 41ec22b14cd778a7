import type { Sql } from '@/device/database';
import { readNumber } from './rows';

/**
 * Whether this installation has ever set a PIN. The iOS keychain survives an uninstall and the
 * database does not, so a keychain entry without this row is stale.
 */
export const hasClaimedKeychain = async (sql: Sql) =>
  (await readNumber(sql, 'SELECT count(*) FROM keychainClaim', [])) > 0;

export const claimKeychain = (sql: Sql) =>
  sql.script('INSERT OR IGNORE INTO keychainClaim VALUES (1)');
