import { type CalendarDate, MS_PER_DAY } from '../../dates/calendarDate';
import type { Item } from '../../items/item';
import { findKnownMerchant } from '../../merchants/knownMerchants';
import { splitNameWords } from '../../merchants/merchantIndex';
import type { StatementRow } from './statement';

export const MATCH_WINDOW_DAYS = 7;
const MAX_TIP_PERCENT = 30;
const MEAL_CATEGORY_IDS = ['meals', 'staffMeals', 'staffParties'];

/** 0, -1, 1, -2, 2 and so on. At equal distance the earlier item wins, because a charge follows its purchase. */
const DAY_OFFSETS = [0, ...Array.from({ length: MATCH_WINDOW_DAYS }, (_, index) => [-index - 1, index + 1]).flat()];

/** Banks cut names short, so words are compared by their first letters. */
const WORD_PREFIX_LENGTH = 4;
const GENERIC_WORD_PATTERN = /^(.{1,2}|the|inc|llc|com|bar|cafe|coffee|company|grill|kitchen|restaurant|shop|store)$/;

export type Match = { row: StatementRow; item: Item };

type Entry = { date: CalendarDate; merchant: string };

/** The keys of a name at each level of similarity. Two names are similar at a level when they share a key. */
type NameKeys = Record<'wholeName' | 'leadingWords' | 'anyWord' | 'anyName', string[]>;

function buildNameKeys(merchant: string): NameKeys {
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

type PairingRule = {
  listKeys(entry: Entry, signedCents: number): string[];
  acceptsPair?(row: StatementRow, item: Item): boolean;
};

/**
 * Pairs rows and items that share a key, the closest dates first, and removes them from both sets. It makes hash lookups
 * instead of comparing pairs, so the time stays linear when thousands of rows have one amount.
 */
function takePairs(rows: Set<StatementRow>, items: Set<Item>, { listKeys, acceptsPair }: PairingRule): Match[] {
  if (rows.size === 0 || items.size === 0) return [];
  const getDayNumber = ({ date }: Entry): number => Date.parse(date) / MS_PER_DAY;

  const itemsByKeyAndDay = new Map<string, Map<number, Item[]>>();
  for (const item of items) {
    const day = getDayNumber(item);
    for (const key of listKeys(item, getSignedCents(item))) {
      const itemsByDay = itemsByKeyAndDay.get(key) ?? new Map<number, Item[]>();
      const bucket = itemsByDay.get(day) ?? [];
      bucket.push(item);
      itemsByKeyAndDay.set(key, itemsByDay.set(day, bucket));
    }
  }

  const lookups = [...rows].flatMap((row) =>
    listKeys(row, row.amountCents).flatMap((key) => {
      const itemsByDay = itemsByKeyAndDay.get(key);
      return itemsByDay ? [{ row, day: getDayNumber(row), itemsByDay }] : [];
    }),
  );

  const matches: Match[] = [];
  for (const dayOffset of DAY_OFFSETS) {
    for (const { row, day, itemsByDay } of lookups) {
      const bucket = rows.has(row) && itemsByDay.get(day + dayOffset);
      if (!bucket) continue;
      const index = bucket.findLastIndex((item) => items.has(item) && (acceptsPair?.(row, item) ?? true));
      const [item] = index < 0 ? [] : bucket.splice(index, 1);
      if (!item) continue;
      rows.delete(row);
      items.delete(item);
      matches.push({ row, item });
    }
  }
  return matches;
}

/** Each method takes its matches out of `rows` and `items`, and pairs only within `MATCH_WINDOW_DAYS`. */
type Matcher = {
  /** Pairs equal amounts, by closer name and then by closer date. */
  takeEqualAmounts(rows: Set<StatementRow>, items: Set<Item>, options?: { requiresSimilarName: boolean }): Match[];
  /** Pairs a restaurant charge with a smaller receipt of a similar name. */
  takeTips(rows: Set<StatementRow>, items: Set<Item>): Match[];
};

/** The matcher caches the keys of each name across its calls. */
export function createMatcher(): Matcher {
  const keysByMerchant = new Map<string, NameKeys>();
  function getNameKeys(merchant: string): NameKeys {
    const keys = keysByMerchant.get(merchant) ?? buildNameKeys(merchant);
    keysByMerchant.set(merchant, keys);
    return keys;
  }

  return {
    takeEqualAmounts(rows, items, options) {
      const levels: (keyof NameKeys)[] = ['wholeName', 'leadingWords', 'anyWord'];
      if (!options?.requiresSimilarName) levels.push('anyName');
      return levels.flatMap((level) =>
        takePairs(rows, items, {
          listKeys: ({ merchant }, cents) => getNameKeys(merchant)[level].map((key) => `${cents} ${key}`),
        }),
      );
    },
    takeTips: (rows, items) =>
      takePairs(rows, items, {
        listKeys: ({ merchant }, cents) => (cents < 0 ? getNameKeys(merchant).anyWord : []),
        acceptsPair: (row, item) =>
          isWithinTipRange(item.amountCents, -row.amountCents) && (row.isRestaurant || isMealExpense(item)),
      }),
  };
}
