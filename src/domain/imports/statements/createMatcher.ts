import { forEachBatch, type ProgressListener, scaleProgress } from '../../collections/batchProgress';
import { type CalendarDate, MS_PER_DAY } from '../../dates/calendarDate';
import type { Item } from '../../items/item';
import {
  buildNameKeys,
  getSignedCents,
  isMealExpense,
  isWithinTipRange,
  type Match,
  MATCH_WINDOW_DAYS,
  type NameKeys,
} from './matching';
import type { StatementRow } from './statement';

/** 0, -1, 1, -2, 2 and so on. At equal distance the earlier item wins, because a charge follows its purchase. */
const DAY_OFFSETS = [0, ...Array.from({ length: MATCH_WINDOW_DAYS }, (_, index) => [-index - 1, index + 1]).flat()];

const SIMILAR_NAME_LEVELS = ['wholeName', 'leadingWords', 'anyWord'] as const;

type Entry = { date: CalendarDate; merchant: string };

type PairingRule = {
  listKeys(entry: Entry, signedCents: number): string[];
  acceptsPair?(row: StatementRow, item: Item): boolean;
};

/** A row, and the items that share one of its keys. */
type Lookup = { row: StatementRow; day: number; itemsByDay: Map<number, Item[]> };

function getDayNumber({ date }: Entry): number {
  return Date.parse(date) / MS_PER_DAY;
}

async function buildLookups(
  rows: Set<StatementRow>,
  items: Set<Item>,
  { listKeys }: PairingRule,
  onProgress?: ProgressListener,
): Promise<Lookup[]> {
  const itemsByKeyAndDay = new Map<string, Map<number, Item[]>>();
  function indexItem(item: Item): void {
    const day = getDayNumber(item);
    for (const key of listKeys(item, getSignedCents(item))) {
      const itemsByDay = itemsByKeyAndDay.get(key) ?? new Map<number, Item[]>();
      const bucket = itemsByDay.get(day) ?? [];
      bucket.push(item);
      itemsByKeyAndDay.set(key, itemsByDay.set(day, bucket));
    }
  }
  await forEachBatch([...items], (batch) => batch.forEach(indexItem), scaleProgress(onProgress, 0, 0.5));

  const lookups: Lookup[] = [];
  function addLookups(row: StatementRow): void {
    for (const key of listKeys(row, row.amountCents)) {
      const itemsByDay = itemsByKeyAndDay.get(key);
      if (itemsByDay) lookups.push({ row, day: getDayNumber(row), itemsByDay });
    }
  }
  await forEachBatch([...rows], (batch) => batch.forEach(addLookups), scaleProgress(onProgress, 0.5, 1));
  return lookups;
}

/**
 * Pairs rows and items that share a key, the closest dates first, and removes them from both sets. It makes hash lookups
 * instead of comparing pairs, so the time stays linear when thousands of rows have one amount.
 */
async function takePairs(
  rows: Set<StatementRow>,
  items: Set<Item>,
  rule: PairingRule,
  onProgress?: ProgressListener,
): Promise<Match[]> {
  if (rows.size === 0 || items.size === 0) return [];
  const lookups = await buildLookups(rows, items, rule, scaleProgress(onProgress, 0, 0.8));

  const matches: Match[] = [];
  const onPairingProgress = scaleProgress(onProgress, 0.8, 1);
  for (const [offsetIndex, dayOffset] of DAY_OFFSETS.entries()) {
    for (const { row, day, itemsByDay } of lookups) {
      const bucket = rows.has(row) && itemsByDay.get(day + dayOffset);
      if (!bucket) continue;
      const index = bucket.findLastIndex((item) => items.has(item) && (rule.acceptsPair?.(row, item) ?? true));
      const [item] = index < 0 ? [] : bucket.splice(index, 1);
      if (!item) continue;
      rows.delete(row);
      items.delete(item);
      matches.push({ row, item });
    }
    await onPairingProgress?.((offsetIndex + 1) / DAY_OFFSETS.length);
  }
  return matches;
}

/** Takes its matches out of `rows` and `items`, and pairs only within `MATCH_WINDOW_DAYS`. */
type TakeMatches = (rows: Set<StatementRow>, items: Set<Item>, onProgress?: ProgressListener) => Promise<Match[]>;

type Matcher = {
  /** Pairs equal amounts, by closer name and then by closer date. */
  takeEqualAmounts: TakeMatches;
  /** Pairs equal amounts whose names share at least a word. */
  takeSimilarNames: TakeMatches;
  /** Pairs a restaurant charge with a smaller receipt of a similar name. */
  takeTips: TakeMatches;
};

/** The matcher caches the keys of each name across its calls. */
export function createMatcher(): Matcher {
  const keysByMerchant = new Map<string, NameKeys>();
  function getNameKeys(merchant: string): NameKeys {
    const keys = keysByMerchant.get(merchant) ?? buildNameKeys(merchant);
    keysByMerchant.set(merchant, keys);
    return keys;
  }

  function createAmountMatcher(levels: readonly (keyof NameKeys)[]): TakeMatches {
    return async (rows, items, onProgress) => {
      const matchesByLevel: Match[][] = [];
      for (const [index, level] of levels.entries()) {
        const rule: PairingRule = {
          listKeys: ({ merchant }, cents) => getNameKeys(merchant)[level].map((key) => `${cents} ${key}`),
        };
        const onLevelProgress = scaleProgress(onProgress, index / levels.length, (index + 1) / levels.length);
        matchesByLevel.push(await takePairs(rows, items, rule, onLevelProgress));
      }
      return matchesByLevel.flat();
    };
  }

  const tipRule: PairingRule = {
    listKeys: ({ merchant }, cents) => (cents < 0 ? getNameKeys(merchant).anyWord : []),
    acceptsPair: (row, item) =>
      isWithinTipRange(item.amountCents, -row.amountCents) && (row.isRestaurant || isMealExpense(item)),
  };
  return {
    takeEqualAmounts: createAmountMatcher([...SIMILAR_NAME_LEVELS, 'anyName']),
    takeSimilarNames: createAmountMatcher(SIMILAR_NAME_LEVELS),
    takeTips: (rows, items, onProgress) => takePairs(rows, items, tipRule, onProgress),
  };
}
