import { distance } from 'fastest-levenshtein';
import { findLeadingSpelling } from '../../merchants/knownMerchants';
import { createNameKey, getMerchantIndex, type MerchantSpelling } from '../../merchants/merchantIndex';
import { foldSimilarGlyphs } from '../ocrConfusions';

const KEY_LENGTH_PER_EDIT = 6;
const MIN_EMBEDDED_KEY_LENGTH = 7;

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

function isMisreading(key: string, { foldedKey, spelling }: FoldedSpelling): boolean {
  if (spelling.isAmbiguous || foldedKey.length < MIN_EMBEDDED_KEY_LENGTH) return key === foldedKey;
  const maxEditCount = Math.floor(foldedKey.length / KEY_LENGTH_PER_EDIT);
  if (key.startsWith(foldedKey)) return true;
  return Math.abs(key.length - foldedKey.length) <= maxEditCount && distance(key, foldedKey) <= maxEditCount;
}

/** Returns the known spelling that `name` begins with or is a misreading of, or null. */
export function matchKnownName(name: string): MerchantSpelling | null {
  const key = createFoldedKey(name);
  return findLeadingSpelling(name) ?? getFoldedSpellings().find((entry) => isMisreading(key, entry))?.spelling ?? null;
}

/** Lists the known spellings that occur anywhere in `foldedText` and are too long to do so by chance. */
export function listEmbeddedSpellings(foldedText: string): MerchantSpelling[] {
  return getFoldedSpellings()
    .filter(({ foldedKey }) => foldedKey.length >= MIN_EMBEDDED_KEY_LENGTH && foldedText.includes(foldedKey))
    .map(({ spelling }) => spelling)
    .filter((spelling) => !spelling.isAmbiguous);
}
