import { distance } from 'fastest-levenshtein';
import { findLeadingSpelling } from '../../merchants/knownMerchants';
import { createNameKey, getMerchantIndex, type MerchantSpelling } from '../../merchants/merchantIndex';
import { foldSimilarGlyphs } from '../ocrConfusions';

/** The key lengths that allow a first, second and third edit. A shorter name one edit away is often another name. */
const MIN_KEY_LENGTHS_BY_EDIT = [8, 13, 18];
const MAX_EDIT_RATIO = 0.4;
const MIN_PREFIX_KEY_LENGTH = 7;
const MIN_EMBEDDED_KEY_LENGTH = 9;

type FoldedSpelling = { foldedKey: string; spelling: MerchantSpelling };

let foldedSpellings: FoldedSpelling[] | undefined;

/** Returns the known spellings, longest first. */
function getFoldedSpellings(): FoldedSpelling[] {
  foldedSpellings ??= [...getMerchantIndex()]
    .map(([key, spelling]) => ({ foldedKey: foldSimilarGlyphs(key), spelling }))
    .sort((first, second) => second.foldedKey.length - first.foldedKey.length);
  return foldedSpellings;
}

/** Returns a key that ignores case, punctuation, spacing and similar glyphs. */
export function createFoldedKey(text: string): string {
  return foldSimilarGlyphs(createNameKey(text));
}

/** True when two keys from one receipt are close enough to be readings of the same name. */
export function areKeysSimilar(firstKey: string, secondKey: string): boolean {
  return distance(firstKey, secondKey) <= Math.max(firstKey.length, secondKey.length) * MAX_EDIT_RATIO;
}

function isMisreading(key: string, { foldedKey, spelling }: FoldedSpelling): boolean {
  if (spelling.isAmbiguous || foldedKey.length < MIN_PREFIX_KEY_LENGTH) return key === foldedKey;
  const maxEditCount = MIN_KEY_LENGTHS_BY_EDIT.filter((minLength) => foldedKey.length >= minLength).length;
  if (key.startsWith(foldedKey)) return true;
  return Math.abs(key.length - foldedKey.length) <= maxEditCount && distance(key, foldedKey) <= maxEditCount;
}

/** Returns the known spelling that `name` begins with or is a misreading of, or null. */
export function matchKnownName(name: string): MerchantSpelling | null {
  const key = createFoldedKey(name);
  return findLeadingSpelling(name) ?? getFoldedSpellings().find((entry) => isMisreading(key, entry))?.spelling ?? null;
}

/** Lists each occurrence in `foldedText` of a known spelling that is too long to occur by chance. */
export function listEmbeddedSpellings(foldedText: string): MerchantSpelling[] {
  return getFoldedSpellings()
    .filter(({ foldedKey }) => foldedKey.length >= MIN_EMBEDDED_KEY_LENGTH && foldedText.includes(foldedKey))
    .flatMap(({ foldedKey, spelling }) =>
      Array<MerchantSpelling>(foldedText.split(foldedKey).length - 1).fill(spelling),
    )
    .filter((spelling) => !spelling.isAmbiguous);
}
