// The SQL for search terms of one or two characters, which a trigram index cannot match.
import { type RawBuilder, sql } from 'kysely';
import { foldCharacter, listCharacterVariants } from '../domain/search/searchTerms';
import { MASKED_CHARACTERS, MASKED_RANGES } from './migrations/version2/searchIndexes';

/** Returns the index of the bit of `characterMask` that `character` sets, or null when it sets none. */
function findMaskBit(character: string): number | null {
  const codePoint = character.codePointAt(0) ?? 0;
  const rangeIndex = MASKED_RANGES.findIndex(([first, last]) => first <= codePoint && codePoint <= last);
  if (rangeIndex !== -1) return MASKED_CHARACTERS.length + rangeIndex;
  const characterIndex = MASKED_CHARACTERS.indexOf(character.toLowerCase());
  return characterIndex === -1 ? null : characterIndex;
}

/** Builds a condition that every document with all of `terms` passes, and that does not read the document's text. */
export function buildMaskCondition(terms: string[]): RawBuilder<unknown> {
  const conditions = [sql`TRUE`];
  for (const character of new Set(terms.join(''))) {
    const variants = [foldCharacter(character), ...listCharacterVariants(character)];
    const bits = [...new Set(variants.map(findMaskBit))];
    if (bits.includes(null)) continue;
    // The mask is computed in SQL because it can exceed 2^53.
    const variantMask = sql.join(
      bits.map((bit) => sql`(1 << ${bit})`),
      sql` | `,
    );
    conditions.push(sql`characterMask & (${variantMask})`);
  }
  return sql.join(conditions, sql` AND `);
}

/** LIKE folds ASCII only, so a document with other characters is also tested with a GLOB of each letter's variants. */
export function buildShortTermCondition(term: string): RawBuilder<unknown> {
  const characters = [...term].map(foldCharacter);
  const likePattern = characters.join('').replace(/[\\%_]/g, '\\$&');
  const globPattern = characters
    .map((character) => (character === '^' ? character : `[${listCharacterVariants(character).join('')}]`))
    .join('');
  // The wildcards are added in SQL because SQLite recompiles a statement each time a whole pattern is bound.
  return sql`(document.text LIKE '%' || ${likePattern} || '%' ESCAPE '\\'
    OR (length(document.text) < octet_length(document.text) AND document.text GLOB '*' || ${globPattern} || '*'))`;
}
