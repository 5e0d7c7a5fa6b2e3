import { distance } from 'fastest-levenshtein';

/** Frequent words of names. Each is long enough that a similar word is a misreading of it. */
// prettier-ignore
const TYPE_WORDS = [
  'chinese', 'cuisine', 'delicatessen', 'hardware', 'italian', 'japanese', 'kitchen', 'mediterranean', 'mexican',
  'pharmacy', 'pizzeria', 'restaurant', 'ristorante', 'seafood', 'steakhouse', 'supermarket', 'taqueria', 'trattoria',
  'vietnamese',
];
const CHARACTERS_PER_EDIT = 5;

function isMisreading(word: string, typeWord: string): boolean {
  const maxEditCount = typeWord.length / CHARACTERS_PER_EDIT;
  return Math.abs(word.length - typeWord.length) <= maxEditCount && distance(word, typeWord) <= maxEditCount;
}

function correctWord(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  const typeWord = TYPE_WORDS.find((candidate) => isMisreading(lowerCaseWord, candidate));
  // A word that contains `typeWord` is another form of it: "Kitchens", "Italiano".
  if (!typeWord || lowerCaseWord.includes(typeWord)) return word;
  return word === word.toUpperCase() ? typeWord.toUpperCase() : typeWord.charAt(0).toUpperCase() + typeWord.slice(1);
}

/** Corrects the misread words of `name` that describe the business, such as "Restaurart". */
export function correctTypeWords(name: string): string {
  return name.replace(/\p{L}{7,}/gu, correctWord);
}
