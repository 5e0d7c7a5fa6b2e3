import { distance } from 'fastest-levenshtein';
import { findLeadingSpelling } from '../../merchants/knownMerchants';
import { createNameKey, getMerchantIndex, type MerchantSpelling, splitNameWords } from '../../merchants/merchantIndex';
import { foldSimilarGlyphs } from '../ocrConfusions';
import { hasBusinessType } from './businessTypes';

const CHARACTERS_PER_EDIT = { plainText: 6, logo: 4 };
const MIN_UNIQUE_KEY_LENGTH = 8;
const MIN_PREFIX_KEY_LENGTH = 7;
const MIN_EMBEDDED_KEY_LENGTH = 9;
const MAX_EDIT_RATIO = 0.4;
export const POSSESSIVE_PATTERN = /['’]s\b/i;

type FoldedSpelling = { key: string; spelling: MerchantSpelling };

type FoldedIndex = {
  spellingsByKey: Map<string, MerchantSpelling>;
  /** The spellings that are long enough to be matched approximately. */
  longSpellings: FoldedSpelling[];
};

/** One edit to a short possessive, plural or phrase usually gives another name: Danny's, Shooters, Cafe Rico. */
function isLongSpelling({ key, spelling }: FoldedSpelling): boolean {
  const hasSimilarNames = key.endsWith('s') || spelling.text.includes(' ');
  return key.length >= (hasSimilarNames ? MIN_UNIQUE_KEY_LENGTH : CHARACTERS_PER_EDIT.plainText);
}

function buildFoldedIndex(): FoldedIndex {
  const spellingsByKey = new Map([...getMerchantIndex()].map(([key, spelling]) => [foldSimilarGlyphs(key), spelling]));
  const longSpellings = [...spellingsByKey].map(([key, spelling]) => ({ key, spelling })).filter(isLongSpelling);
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

export function listCommonWords(firstName: string, secondName: string): string[] {
  const secondWords = splitNameWords(secondName);
  return splitNameWords(firstName).filter((word) => secondWords.includes(word));
}

/** Finds the longest spelling that `nameKey` begins with, for a name whose spaces OCR dropped. */
function findPrefixSpelling(nameKey: string): MerchantSpelling | undefined {
  for (let length = nameKey.length - 1; length >= MIN_PREFIX_KEY_LENGTH; length--) {
    const spelling = getFoldedIndex().spellingsByKey.get(nameKey.slice(0, length));
    if (spelling && !spelling.isAmbiguous) return spelling;
  }
  return undefined;
}

/** Lists the spellings that differ from `nameKey` by at most one edit per `charactersPerEdit` characters. */
function listSimilarSpellings(nameKey: string, charactersPerEdit: number): MerchantSpelling[] {
  const firstCharacter = nameKey.at(0);
  const lastCharacter = nameKey.at(-1);
  return getFoldedIndex()
    .longSpellings.filter(
      ({ key }) =>
        // The cheap comparisons spare most calls of `distance`.
        (key[0] === firstCharacter || key[key.length - 1] === lastCharacter) &&
        Math.abs(key.length - nameKey.length) * charactersPerEdit <= key.length &&
        distance(key, nameKey) * charactersPerEdit <= key.length,
    )
    .map(({ spelling }) => spelling);
}

function findSpelling(name: string): MerchantSpelling | undefined {
  const nameKey = createFoldedKey(name);
  const exactSpelling = getFoldedIndex().spellingsByKey.get(nameKey) ?? findLeadingSpelling(name);
  if (exactSpelling) return exactSpelling;
  // "Mario's Pizza" is not a misreading of "Marco's Pizza".
  if (POSSESSIVE_PATTERN.test(name) && hasBusinessType(name)) return undefined;
  const prefixSpelling = name.includes(' ') ? undefined : findPrefixSpelling(nameKey);
  return (
    prefixSpelling ??
    listSimilarSpellings(nameKey, CHARACTERS_PER_EDIT.plainText).find(({ isAmbiguous }) => !isAmbiguous)
  );
}

/** Returns the known spelling that `name` begins with or is a misreading of, or null. */
export function matchKnownName(name: string): MerchantSpelling | null {
  // OCR reads the emblem beside a logo as a single character.
  const coreName = name.replace(/^\S | \S$| ?(restaurant|store|pharmacy|supermarket|supercenter)$/gi, '');
  return findSpelling(name) ?? (coreName === name ? undefined : findSpelling(coreName)) ?? null;
}

/** Like `matchKnownName`, with more edits allowed, because OCR misreads a logo more often than plain text. */
export function matchKnownLogo(name: string): MerchantSpelling | null {
  const spelling = matchKnownName(name);
  if (spelling || POSSESSIVE_PATTERN.test(name)) return spelling;
  // With a word in common, the edits replace the other word: "Red Rooster" is not "Red Lobster".
  const similarSpellings = listSimilarSpellings(createFoldedKey(name), CHARACTERS_PER_EDIT.logo);
  return similarSpellings.find(({ text }) => listCommonWords(name, text).length === 0) ?? null;
}

/** Returns the printed trade name, or the listed name for an alias and for a longer form such as "Starbucks Coffee". */
export function getChainName({ text, isAlias, merchant }: MerchantSpelling): string {
  return isAlias || createNameKey(text).startsWith(createNameKey(merchant.name)) ? merchant.name : text;
}

/** Lists each occurrence in `foldedText` of a known spelling that is too long to occur by chance. */
export function listEmbeddedSpellings(foldedText: string): MerchantSpelling[] {
  return getFoldedIndex()
    .longSpellings.filter(
      ({ key, spelling }) => key.length >= MIN_EMBEDDED_KEY_LENGTH && !spelling.isAmbiguous && foldedText.includes(key),
    )
    .flatMap(({ key, spelling }) => Array<MerchantSpelling>(foldedText.split(key).length - 1).fill(spelling));
}
