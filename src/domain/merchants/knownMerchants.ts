import {
  createNameKey,
  getMerchantIndex,
  type KnownMerchant,
  type MerchantSpelling,
  splitNameWords,
} from './merchantIndex';

const MAX_NAME_WORD_COUNT = 6;
const GENERIC_SUFFIX_PATTERN =
  /^([a-z]?\d+|com|us|inc|llc|corp|corporation|stores?|station|service|gas|fuel|oil|petro|systems|technologies|labs)$/;

/** Returns the longest known spelling that the words of `name` begin with, or null. */
export function findLeadingSpelling(name: string): MerchantSpelling | null {
  const index = getMerchantIndex();
  const words = splitNameWords(name);
  let longestSpelling: MerchantSpelling | null = null;
  let key = '';
  for (let wordIndex = 0; wordIndex < Math.min(words.length, MAX_NAME_WORD_COUNT); wordIndex++) {
    key += words[wordIndex];
    const spelling = index.get(key);
    if (!spelling) continue;
    const nextWord = words[wordIndex + 1];
    if (!spelling.isAmbiguous || !nextWord || GENERIC_SUFFIX_PATTERN.test(nextWord)) longestSpelling = spelling;
  }
  return longestSpelling;
}

/** Returns the well-known chain or vendor that `name` refers to, or null. A store number or a city may follow. */
export function findKnownMerchant(name: string): KnownMerchant | null {
  return findLeadingSpelling(name)?.merchant ?? null;
}

/** Returns the listed name of the merchant that `name` is a spelling of, or else `name`. */
export function getListedName(name: string): string {
  return getMerchantIndex().get(createNameKey(name))?.merchant.name ?? name;
}
