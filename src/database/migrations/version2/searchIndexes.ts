// A trigram index cannot find one character, so `<table>_document_by_id` stores a mask of the characters of each
// document. Bit n is set when `text` contains MASKED_CHARACTERS[n] in either case. The bits after those stand for
// MASKED_RANGES. database/shortTerms.ts reads the mask.

/** The printable ASCII characters, except those of an amount, which every item has. */
export const MASKED_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz!"#%&\'()*+,-/:;<=>?@[\\]^_`{|}~'];

/** The first and last code points of ranges that together cover every non-ASCII character. */
export const MASKED_RANGES = [
  [0x80, 0xbf], // Latin-1 signs
  [0xc0, 0xff], // Latin-1 letters
  [0x100, 0x1fff], // Other alphabets
  [0x2000, 0x209f], // Punctuation
  [0x20a0, 0x20cf], // Currency signs
  [0x20d0, 0xffff], // Other symbols, Chinese, Japanese and Korean
  [0x10000, 0x10ffff], // Emoji
] as const;

const BIT_CONDITIONS = [
  ...MASKED_CHARACTERS.map((character) => `text LIKE '%\\${character.replace("'", "''")}%' ESCAPE '\\'`),
  // Comparing the lengths is much faster than the GLOB, and rules out an ASCII text.
  ...MASKED_RANGES.map(
    ([first, last]) =>
      `iif(length(text) < octet_length(text), text GLOB '*[' || char(${first}) || '-' || char(${last}) || ']*', 0)`,
  ),
];

const CHARACTER_MASK = `(${BIT_CONDITIONS.map((condition, bit) => `((${condition}) << ${bit})`).join(' | ')})`;

/** The view repeats the indexed expression, so SQLite reads `characterMask` from the index instead of computing it. */
function buildIndexedView(tableName: string): string {
  const documents = `${tableName}_document`;
  return `
CREATE INDEX ${documents}_by_id ON ${documents} (id, ${CHARACTER_MASK}, businessTags, recordId);
CREATE VIEW ${documents}_with_mask AS
SELECT id, ${CHARACTER_MASK} AS characterMask, businessTags, recordId, text
FROM ${documents} INDEXED BY ${documents}_by_id;`;
}

/** A table with few documents is scanned, so its mask has every bit set. */
function buildUnindexedView(tableName: string): string {
  return `
CREATE VIEW ${tableName}_document_with_mask AS
SELECT id, ~0 AS characterMask, businessTags, recordId, text FROM ${tableName}_document;`;
}

export const SEARCH_INDEXES = `
${['item', 'trip'].map(buildIndexedView).join('\n')}
${['event', 'contact'].map(buildUnindexedView).join('\n')}

-- The added columns cover the totals of a search.
DROP INDEX allocation_by_item;
CREATE INDEX allocation_by_item ON allocation (itemId, kind, amountCents);
`;
