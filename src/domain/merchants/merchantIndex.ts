import { removeDiacritics } from '../text/normalization';
import { AMBIGUOUS_NAMES, MERCHANT_ALIASES } from './nameExceptions';
import { RESTAURANTS } from './restaurants';
import { RETAILERS } from './retailers';
import { SERVICE_VENDORS } from './serviceVendors';
import { TRAVEL_VENDORS } from './travelVendors';

export type KnownMerchant = { name: string; categoryId: string | null };

/** One trade name or alias of a known merchant. */
export type MerchantSpelling = { text: string; isAlias: boolean; isAmbiguous: boolean; merchant: KnownMerchant };

export const MERCHANT_GROUPS = [...RESTAURANTS, ...RETAILERS, ...TRAVEL_VENDORS, ...SERVICE_VENDORS];

/** Splits `name` into lower-case words of letters and digits, without a leading "the" or any "and". */
export function splitNameWords(name: string): string[] {
  const words =
    removeDiacritics(name)
      .toLowerCase()
      .replace(/['‘’]/g, '')
      .match(/[a-z\d]+/g) ?? [];
  return words.filter((word, index) => word !== 'and' && (word !== 'the' || index > 0));
}

/** Returns a key that ignores case, punctuation and spacing. */
export function createNameKey(name: string): string {
  return splitNameWords(name).join('');
}

function buildMerchantIndex(): Map<string, MerchantSpelling> {
  const ambiguousNames = new Set(AMBIGUOUS_NAMES);
  const index = new Map<string, MerchantSpelling>();
  function addSpelling(text: string, merchant: KnownMerchant, isAlias: boolean): void {
    index.set(createNameKey(text), { text, isAlias, isAmbiguous: ambiguousNames.has(text), merchant });
  }

  for (const { categoryId, entries } of MERCHANT_GROUPS) {
    for (const entry of entries) {
      const [name = entry, ...otherNames] = entry.split('|');
      const merchant = { name, categoryId };
      for (const tradeName of [name, ...otherNames]) addSpelling(tradeName, merchant, false);
      for (const alias of MERCHANT_ALIASES[name] ?? []) addSpelling(alias, merchant, true);
    }
  }
  return index;
}

let merchantIndex: Map<string, MerchantSpelling> | undefined;

/** Returns every spelling by its `createNameKey`. The index is built on first use, not at launch. */
export function getMerchantIndex(): ReadonlyMap<string, MerchantSpelling> {
  merchantIndex ??= buildMerchantIndex();
  return merchantIndex;
}
