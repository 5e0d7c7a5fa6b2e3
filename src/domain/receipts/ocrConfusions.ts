// prettier-ignore
const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0', o: '0', D: '0', Q: '0', I: '1', i: '1', l: '1', '|': '1', Z: '2', S: '5', s: '5', B: '8',
};
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'l', 4: 'a', 5: 's', 7: 't', 8: 'b' };

/** Replaces the letters that OCR confuses with digits, in `text` that is known to be numeric. */
export function restoreDigits(text: string): string {
  return text.replace(/[A-Za-z|]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

/** Replaces the digits that OCR confuses with letters, in lower-case `text` that is known to be a word. */
export function restoreLetters(text: string): string {
  return text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
}

/** Maps similar glyphs in lower-case `text` to one of them, so that two readings of a word compare equal. */
export function foldSimilarGlyphs(text: string): string {
  return restoreLetters(text).replace(/r?n/g, 'm').replace(/i/g, 'l').replace(/v/g, 'u').replace(/q/g, 'o');
}
