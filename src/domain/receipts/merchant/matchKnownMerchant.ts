import { distance } from 'fastest-levenshtein';
import { findLeadingSpelling } from '../../merchants/knownMerchants';
import { createNameKey, getMerchantIndex, type MerchantSpelling } from '../../merchants/merchantIndex';
import { foldSimilarGlyphs } from '../ocrConfusions';

const MIN_KEY_LENGTHS = { oneEdit: 6, oneEditEndingInS: 8, twoEdits: 12 };
const MIN_PREFIX_KEY_LENGTH = 7;
const MIN_EMBEDDED_KEY_LENGTH = 9;
const MAX_EDIT_RATIO = 0.4;

type FoldedSpelling = { key: string; maxEditCount: number; spelling: MerchantSpelling };

type FoldedIndex = {
  spellingsByKey: Map<string, MerchantSpelling>;
  /** The unambiguous spellings that are long enough to be matched approximately. */
  longSpellings: FoldedSpelling[];
};

/** A short possessive or plural that is one edit from a chain is usually another name: Danny's, Shooters. */
function getMaxEditCount(key: string): number {
  if (key.length >= MIN_KEY_LENGTHS.twoEdits) return 2;
  return key.length >= (key.endsWith('s') ? MIN_KEY_LENGTHS.oneEditEndingInS : MIN_KEY_LENGTHS.oneEdit) ? 1 : 0;
}

function buildFoldedIndex(): FoldedIndex {
  const spellingsByKey = new Map([...getMerchantIndex()].map(([key, spelling]) => [foldSimilarGlyphs(key), spelling]));
  const longSpellings = [...spellingsByKey]
    .map(([key, spelling]) => ({
      key,
      spelling,
      maxEditCount: getMaxEditCount(key),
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
  if (nameKey.length < MIN_KEY_LENGTHS.oneEdit) return undefined;
  return getFoldedIndex().longSpellings.find(
    ({ key, maxEditCount }) =>
      // The cheap comparisons spare most calls of `distance`.
      (key[0] === nameKey[0] || key[key.length - 1] === nameKey[nameKey.length - 1]) &&
      Math.abs(key.length - nameKey.length) <= maxEditCount &&
      distance(key, nameKey) <= maxEditCount,
  )?.spelling;
}

function findSpelling(name: string): MerchantSpelling | undefined {
  const nameKey = createFoldedKey(name);
  const exactSpelling = getFoldedIndex().spellingsByKey.get(nameKey) ?? findLeadingSpelling(name);
  return exactSpelling ?? findPrefixSpelling(nameKey) ?? findSimilarSpelling(nameKey);
}

/** Returns the known spelling that `name` begins with or is a misreading of, or null. */
export function matchKnownName(name: string): MerchantSpelling | null {
  // OCR reads the emblem beside a logo as a single character.
  const coreName = name.replace(/^\S | (\S|restaurant|store|pharmacy|supermarket|supercenter)$/gi, '');
  return findSpelling(name) ?? (coreName === name ? undefined : findSpelling(coreName)) ?? null;
}

/** Lists each occurrence in `foldedText` of a known spelling that is too long to occur by chance. */
export function listEmbeddedSpellings(foldedText: string): MerchantSpelling[] {
  return getFoldedIndex()
    .longSpellings.filter(({ key }) => key.length >= MIN_EMBEDDED_KEY_LENGTH && foldedText.includes(key))
    .flatMap(({ key, spelling }) => Array<MerchantSpelling>(foldedText.split(key).length - 1).fill(spelling));
}
