import { sql } from 'kysely';
import type { Database } from './schema';

/**
 * `secure_delete` clears only the newest version of a page. The earlier versions stay in the write-ahead log until this
 * call, which must be outside a transaction.
 */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
}
