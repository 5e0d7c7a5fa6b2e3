import { distance } from 'fastest-levenshtein';
import { findLeadingSpelling } from '../../merchants/knownMerchants';
import { createNameKey, getMerchantIndex, type MerchantSpelling } from '../../merchants/merchantIndex';
import { foldSimilarGlyphs } from '../ocrConfusions';

/** The key lengths that allow a first and a second edit. A shorter name one edit away is often another name. */
const MIN_KEY_LENGTHS_BY_EDIT = [8, 13];
const MIN_PREFIX_KEY_LENGTH = 7;
const MIN_EMBEDDED_KEY_LENGTH = 9;
const MAX_EDIT_RATIO = 0.4;

type FoldedSpelling = { key: string; maxEditCount: number; spelling: MerchantSpelling };

type FoldedIndex = {
  spellingsByKey: Map<string, MerchantSpelling>;
  /** The unambiguous spellings that are long enough to be matched approximately. */
  longSpellings: FoldedSpelling[];
};

function buildFoldedIndex(): FoldedIndex {
  const spellingsByKey = new Map([...getMerchantIndex()].map(([key, spelling]) => [foldSimilarGlyphs(key), spelling]));
  const longSpellings = [...spellingsByKey]
    .map(([key, spelling]) => ({
      key,
      spelling,
      maxEditCount: MIN_KEY_LENGTHS_BY_EDIT.filter((length) => key.length >= length).length,
    }))
    .filter(({ spelling, maxEditCount }) => maxEditCount > 0 && !spelling.isAmbiguous);
  return { spellingsByKey, longSpellings };
}

let foldedIndex: FoldedIndex | undefined;

function getFoldedIndex(): FoldedIndex {
  foldedIndex ??= buildFoldedIndex();
  return foldedIndex;
}

/** Returns a key that ignores case, punctuation, spacing and similar glyphs. */
export function createFoldedKey(text: string): string {
  return foldSimilarGlyphs(createNameKey(text));
}

/** True when two keys from one receipt are close enough to be readings of the same name. */
export function areKeysSimilar(firstKey: string, secondKey: string): boolean {
  return distance(firstKey, secondKey) <= Math.max(firstKey.length, secondKey.length) * MAX_EDIT_RATIO;
}

/** Finds the longest spelling that `nameKey` begins with, for a name whose spaces OCR dropped. */
function findPrefixSpelling(nameKey: string): MerchantSpelling | undefined {
  for (let length = nameKey.length - 1; length >= MIN_PREFIX_KEY_LENGTH; length--) {
    const spelling = getFoldedIndex().spellingsByKey.get(nameKey.slice(0, length));
    if (spelling && !spelling.isAmbiguous) return spelling;
  }
  return undefined;
}

function findSimilarSpelling(nameKey: string): MerchantSpelling | undefined {
  return getFoldedIndex().longSpellings.find(
    ({ key, maxEditCount }) =>
      // The cheap comparisons spare most calls of `distance`.
      (key[0] === nameKey[0] || key[key.length - 1] === nameKey[nameKey.length - 1]) &&
      Math.abs(key.length - nameKey.length) <= maxEditCount &&
      distance(key, nameKey) <= maxEditCount,
  )?.spelling;
}

/** Returns the known spelling that `name` begins with or is a misreading of, or null. */
export function matchKnownName(name: string): MerchantSpelling | null {
  const nameKey = createFoldedKey(name);
  return (
    getFoldedIndex().spellingsByKey.get(nameKey) ??
    findLeadingSpelling(name) ??
    findPrefixSpelling(nameKey) ??
    findSimilarSpelling(nameKey) ??
    null
  );
}

/** Lists each occurrence in `foldedText` of a known spelling that is too long to occur by chance. */
export function listEmbeddedSpellings(foldedText: string): MerchantSpelling[] {
  return getFoldedIndex()
    .longSpellings.filter(({ key }) => key.length >= MIN_EMBEDDED_KEY_LENGTH && foldedText.includes(key))
    .flatMap(({ key, spelling }) => Array<MerchantSpelling>(foldedText.split(key).length - 1).fill(spelling));
}
