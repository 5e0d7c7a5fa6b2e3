import { createNameKey, getMerchantIndex } from '../../merchants/merchantIndex';

const MINOR_WORDS = ['and', 'of', 'the', 'on', 'at', 'by', 'de'];
const ABBREVIATIONS = ['st', 'mr', 'mrs', 'dr', 'mt', 'ft', 'jr', 'sr', 'ltd', 'mkt'];

function formatWord(word: string, offset: number): string {
  const lowerCaseWord = word.toLowerCase();
  if (offset > 0 && MINOR_WORDS.includes(lowerCaseWord)) return lowerCaseWord;
  const isInitialism = /^([B-DF-HJ-NP-TV-XZ]{1,4}|USA|NYC?|III?)$/.test(word) && !ABBREVIATIONS.includes(lowerCaseWord);
  if (isInitialism) return word;
  return lowerCaseWord.replace(/^.|(?<=^mc|^[od]['’])./g, (letter) => letter.toUpperCase());
}

/** True for the letter case of a misread logo, such as "fernWood" or "JUNiper". */
export function hasIrregularCase(name: string): boolean {
  return /^[a-z]{2}.*[A-Z]|[A-Z]{2}[a-z]{2}|[a-z]{2}[A-Z][a-z]?\b/.test(name);
}

/** Converts a name in capitals to title case. A name in mixed case, or listed in capitals like "IKEA", is unchanged. */
export function formatName(name: string): string {
  if (name !== name.toUpperCase() || getMerchantIndex().get(createNameKey(name))?.text === name) return name;
  return name.replace(/[\p{L}\d][\p{L}\d'’]*/gu, formatWord);
}
