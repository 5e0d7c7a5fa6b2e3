import { type RawBuilder, sql } from 'kysely';
import type { DateRange } from '../domain/dates/calendarDate';
import { foldCharacter } from '../domain/search/searchTerms';
import { IDS_PER_SORT_KEY, NON_ASCII_TAG } from './migrations/version1/searchTables';
import { buildMaskCondition, buildShortTermCondition } from './shortTerms';

export type SearchableType = 'item' | 'trip' | 'event' | 'contact';

export type SearchMatch = { documentId: number; recordId: string };

type MatchRequest = { recordType: SearchableType; terms: string[]; businessIds: string[]; range?: DateRange | null };

const TRIGRAM_LENGTH = 3;

/** After folding, a document without `NON_ASCII_TAG` holds only these characters. */
const ASCII_ALPHABET = [...'abcdefghijklmnopqrstuvwxyz0123456789 \n!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~'];

/** Builds an FTS5 query for any of `phrases`. With none, it is the empty phrase, which matches no document. */
function buildColumnQuery(column: 'text' | 'tags', phrases: string[]): string {
  return `${column} : ("${phrases.map((phrase) => phrase.replaceAll('"', '""')).join('" OR "')}")`;
}

/** Builds an FTS5 query that includes every document with the short `term`, or returns null when all are candidates. */
function buildCandidateQuery(recordType: SearchableType, term: string): string | null {
  // Scanning these few documents is faster than looking up one trigram per character of the alphabet.
  if (recordType === 'event' || recordType === 'contact') return null;
  const characters = [...term].map(foldCharacter);
  const nonAsciiQuery = buildColumnQuery('tags', [NON_ASCII_TAG]);
  if (characters.some((character) => !ASCII_ALPHABET.includes(character))) return nonAsciiQuery;
  if (characters.length === 1) return null;
  const trigrams = ASCII_ALPHABET.map((nextCharacter) => term + nextCharacter);
  return `(${buildColumnQuery('text', trigrams)} OR ${nonAsciiQuery})`;
}

/** The bounds are computed in SQL because expo-sqlite binds a number as a double, which FTS5 does not seek to. */
function buildDateCondition({ startDate, endDate }: DateRange): RawBuilder<unknown> {
  return sql`documentId BETWEEN replace(${startDate}, '-', '') * ${sql.lit(IDS_PER_SORT_KEY)}
    AND (replace(${endDate}, '-', '') + 1) * ${sql.lit(IDS_PER_SORT_KEY)} - 1`;
}

/** A trigram index matches no term under three characters. */
function isShortTerm(term: string): boolean {
  return [...term].length < TRIGRAM_LENGTH;
}

/** Builds a subquery of the documents that contain the long terms and may contain the short ones. */
function buildCandidateDocuments({ recordType, terms, businessIds }: MatchRequest): RawBuilder<unknown> {
  const documents = sql.table(`${recordType}_document_with_mask`);
  const maskCondition = buildMaskCondition(terms.filter(isShortTerm));
  const businessTags = businessIds.map((businessId) => `__${businessId}`.slice(-TRIGRAM_LENGTH));
  const termQuery = terms
    .map((term) => (isShortTerm(term) ? buildCandidateQuery(recordType, term) : buildColumnQuery('text', [term])))
    .filter((query) => query !== null)
    .join(' AND ');
  if (termQuery === '') {
    const tagConditions = [sql`FALSE`, ...businessTags.map((tag) => sql`instr(businessTags, ${tag})`)];
    // With AND instead of `iif`, SQLite would test the tags first, which doubles the time of a scan.
    return sql`(SELECT id AS documentId, recordId, text FROM ${documents}
      WHERE iif(${maskCondition}, ${sql.join(tagConditions, sql` OR `)}, FALSE))`;
  }

  // Intersecting with the tags doubles the time of a search, so it is skipped when it would exclude no business.
  const indexQuery = sql`iif(EXISTS (SELECT 1 FROM business WHERE business.id NOT IN (${sql.join(businessIds)})),
    ${`${termQuery} AND ${buildColumnQuery('tags', businessTags)}`}, ${termQuery})`;
  const index = sql.table(`${recordType}_search`);
  return sql`(SELECT search.rowid AS documentId, document.recordId, document.text
    FROM ${index} AS search CROSS JOIN ${documents} AS document ON document.id = search.rowid
    WHERE ${index} MATCH ${indexQuery} AND ${maskCondition})`;
}

/**
 * Builds a subquery of the records, deleted ones included, that contain all of `terms`. Ordered by `documentId`, it
 * streams in date order. `businessIds` only narrows the candidates, so the caller must check the business itself.
 */
export function buildMatchQuery(request: MatchRequest): RawBuilder<SearchMatch> {
  const conditions = [
    sql`document.recordId IS NOT NULL`,
    ...(request.range ? [buildDateCondition(request.range)] : []),
    ...request.terms.filter(isShortTerm).map(buildShortTermCondition),
  ];
  return sql`(SELECT documentId, recordId FROM ${buildCandidateDocuments(request)} AS document
    WHERE ${sql.join(conditions, sql` AND `)})`;
}
