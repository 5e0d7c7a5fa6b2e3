import type { Item } from '../../items/item';
import { findKnownMerchant } from '../../merchants/knownMerchants';
import { splitNameWords } from '../../merchants/merchantIndex';
import type { StatementRow } from './statement';

export const MATCH_WINDOW_DAYS = 7;
const MAX_TIP_PERCENT = 30;
const MEAL_CATEGORY_IDS = ['meals', 'staffMeals', 'staffParties'];

/** Banks cut names short, so words are compared by their first letters. */
const WORD_PREFIX_LENGTH = 4;
const GENERIC_WORD_PATTERN = /^(.{1,2}|the|inc|llc|com|bar|cafe|coffee|company|grill|kitchen|restaurant|shop|store)$/;

export type Match = { row: StatementRow; item: Item };

/** The keys of a name at each level of similarity. Two names are similar at a level when they share a key. */
export type NameKeys = Record<'wholeName' | 'leadingWords' | 'anyWord' | 'anyName', string[]>;

export function buildNameKeys(merchant: string): NameKeys {
  const words = splitNameWords(findKnownMerchant(merchant)?.name ?? merchant);
  const wholeName = [words.join('') || merchant].filter(Boolean);
  const prefixes = words
    .filter((word) => !GENERIC_WORD_PATTERN.test(word))
    .map((word) => word.slice(0, WORD_PREFIX_LENGTH));
  return {
    wholeName,
    leadingWords: prefixes.length > 0 ? [prefixes.slice(0, 2).join(' ')] : [],
    anyWord: [...wholeName, ...prefixes],
    anyName: [''],
  };
}

export function haveSimilarNames(firstMerchant: string, secondMerchant: string): boolean {
  const secondKeys = buildNameKeys(secondMerchant).anyWord;
  return buildNameKeys(firstMerchant).anyWord.some((key) => secondKeys.includes(key));
}

/** Negative for money out, as on a statement. A split item counts with its whole amount. */
export function getSignedCents({ kind, amountCents }: Pick<Item, 'kind' | 'amountCents'>): number {
  return kind === 'expense' ? -amountCents : amountCents;
}

export function isMealExpense({ kind, allocations }: Pick<Item, 'kind' | 'allocations'>): boolean {
  return kind === 'expense' && allocations.some(({ categoryId }) => MEAL_CATEGORY_IDS.includes(categoryId));
}

export function isWithinTipRange(receiptCents: number, chargeCents: number): boolean {
  return chargeCents > receiptCents && chargeCents * 100 <= receiptCents * (100 + MAX_TIP_PERCENT);
}
