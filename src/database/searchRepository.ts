import { type RawBuilder, sql } from 'kysely';
import { type DateRange, getYear } from '../domain/dates/calendarDate';
import type { RecordOf } from '../domain/records/recordTypes';
import { buildMatchQuery, type SearchableType } from './matchQuery';
import { SHARED_BUSINESS_TAG } from './migrations/version1/searchTables';
import { decodeRow } from './rowCodec';
import type { Database, RowOf } from './schema';

/** Items are searched through `listLedgerEntries`. */
export type PlainSearchableType = Exclude<SearchableType, 'item'>;

export type RecordSearch = { terms: string[]; businessIds: string[]; range: DateRange | null };

/** Builds the FROM and WHERE clauses over the matching live records, named `record`. */
function buildMatchingRecords(
  recordType: PlainSearchableType,
  { terms, businessIds, range }: RecordSearch,
): RawBuilder<unknown> {
  const matchQuery = buildMatchQuery({
    recordType,
    terms,
    businessIds: recordType === 'contact' ? [SHARED_BUSINESS_TAG] : businessIds,
    range: recordType === 'trip' ? range : null,
  });
  const conditions = [sql`record.deletedAt IS NULL`];
  if (recordType !== 'contact') conditions.push(sql`record.businessId IN (${sql.join(businessIds)})`);
  if (recordType === 'event' && range) {
    conditions.push(sql`record.year BETWEEN ${getYear(range.startDate)} AND ${getYear(range.endDate)}`);
  }
  return sql`FROM ${matchQuery} CROSS JOIN ${sql.table(recordType)} AS record ON record.id = recordId
    WHERE ${sql.join(conditions, sql` AND `)}`;
}

/** Lists the first `maxCount` matching records, newest first. */
export async function listMatchingRecords<Type extends PlainSearchableType>(
  database: Database,
  recordType: Type,
  search: RecordSearch,
  maxCount: number,
): Promise<RecordOf<Type>[]> {
  const { rows } = await sql<RowOf<Type>>`SELECT record.* ${buildMatchingRecords(recordType, search)}
    ORDER BY documentId DESC LIMIT ${sql.lit(maxCount)}`.execute(database);
  return rows.map((row) => decodeRow(recordType, row));
}

export async function countMatchingRecords(
  database: Database,
  recordType: PlainSearchableType,
  search: RecordSearch,
): Promise<number> {
  const { rows } = await sql<{ recordCount: number }>`SELECT count(*) AS recordCount
    ${buildMatchingRecords(recordType, search)}`.execute(database);
  return rows[0]?.recordCount ?? 0;
}

/** The indexes that can lose many documents at once. */
const LARGE_INDEX_TYPES = ['item', 'trip'] as const;
type LargeIndexType = (typeof LARGE_INDEX_TYPES)[number];

async function setSecureDelete(database: Database, recordType: LargeIndexType, isOn: boolean): Promise<void> {
  const index = sql.table(`${recordType}_search`);
  await sql`INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', ${sql.lit(Number(isOn))})`.execute(database);
}

/**
 * Secure delete rewrites one index page per trigram, which is too slow for hundreds of records. After this call, purged
 * text stays in the index, though no query finds it, until `resumeSecureDelete`.
 */
export function suspendSecureDelete(database: Database, recordType: LargeIndexType): Promise<void> {
  return setSecureDelete(database, recordType, false);
}

/** Rewrites each suspended index without its purged and replaced text. The suspension is stored, so it outlives a relaunch. */
export async function resumeSecureDelete(database: Database): Promise<void> {
  for (const recordType of LARGE_INDEX_TYPES) {
    const { rows } = await sql`SELECT 1 FROM ${sql.table(`${recordType}_search_config`)}
      WHERE k = 'secure-delete' AND v = 0`.execute(database);
    if (rows.length === 0) continue;
    const index = sql.table(`${recordType}_search`);
    const documents = sql.table(`${recordType}_document`);
    await sql`DELETE FROM ${documents} WHERE replacedRecordId IS NOT NULL`.execute(database);
    await sql`INSERT INTO ${index} (${index}) VALUES ('optimize')`.execute(database);
    await setSecureDelete(database, recordType, true);
  }
}
