import { sql } from 'kysely';
import type { Contact } from '../domain/contacts/contact';
import { decodeRow } from './rowCodec';
import type { Database } from './schema';

/** Lists the live contacts by name. */
export async function listContacts(database: Database): Promise<Contact[]> {
  const rows = await database
    .selectFrom('contact')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy(sql`name COLLATE NOCASE`)
    .execute();
  return rows.map((row) => decodeRow('contact', row));
}
