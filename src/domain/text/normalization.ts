export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Folds case, diacritics, apostrophe style and spacing, so that two spellings of one name compare equal. */
export function normalizeText(text: string): string {
  return removeDiacritics(text).toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}
