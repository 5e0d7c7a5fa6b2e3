import { removeDiacritics } from '../text/normalization';

/** The code point ranges of the precomposed Latin letters. */
const LATIN_RANGES = [
  [0x0041, 0x024f],
  [0x1e00, 0x1eff],
] as const;

let variantsByLetter: Map<string, string> | undefined;

/** Splits `searchText` into the distinct terms that must all match. No character has a special meaning. */
export function splitSearchTerms(searchText: string): string[] {
  const plainText = searchText
    .normalize('NFC')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
  return [...new Set(plainText.split(/[\s\0]+/))].filter((term) => term !== '');
}

/** Folds as the FTS5 trigram tokenizer does: to lower case, with diacritics removed from Latin letters only. */
export function foldCharacter(character: string): string {
  const baseLetter = removeDiacritics(character).toLowerCase();
  return /^[a-z]$/.test(baseLetter) ? baseLetter : character.toLowerCase();
}

function mapLatinVariants(): Map<string, string> {
  const variants = new Map<string, string>();
  for (const [firstCodePoint, lastCodePoint] of LATIN_RANGES) {
    for (let codePoint: number = firstCodePoint; codePoint <= lastCodePoint; codePoint++) {
      const character = String.fromCodePoint(codePoint);
      const letter = foldCharacter(character);
      variants.set(letter, (variants.get(letter) ?? '') + character);
    }
  }
  return variants;
}

/** Lists the characters that fold as `character` does: "E", "e", "È", "É" and so on for "e". */
export function listCharacterVariants(character: string): string[] {
  variantsByLetter ??= mapLatinVariants();
  const letter = foldCharacter(character);
  return [...new Set(variantsByLetter.get(letter) ?? letter + letter.toUpperCase())];
}
