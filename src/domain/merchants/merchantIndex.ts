import { removeDiacritics } from '../text/normalization';
import { AMBIGUOUS_NAMES, MERCHANT_ALIASES } from './nameExceptions';
import { RESTAURANTS } from './restaurants';
import { RETAILERS } from './retailers';
import { SERVICE_VENDORS } from './serviceVendors';
import { TRAVEL_VENDORS } from './travelVendors';

export type KnownMerchant = { name: string; categoryId: string | null };

/** One trade name or alias of a known merchant. */
export type MerchantSpelling = { displayName: string; isAlias: boolean; isAmbiguous: boolean; merchant: KnownMerchant };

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

/** A trade name that adds little to the usual name, such as "Starbucks Coffee", is displayed as the usual name. */
function selectDisplayName(usualName: string, tradeName: string): string {
  const addsLittle =
    tradeName.startsWith(usualName) && createNameKey(tradeName).length <= 2 * createNameKey(usualName).length;
  return addsLittle ? usualName : tradeName;
}

function buildMerchantIndex(): Map<string, MerchantSpelling> {
  const ambiguousNames = new Set(AMBIGUOUS_NAMES);
  const index = new Map<string, MerchantSpelling>();
  function addSpelling(text: string, displayName: string, merchant: KnownMerchant, isAlias: boolean): void {
    index.set(createNameKey(text), {
      displayName,
      isAlias,
      isAmbiguous: ambiguousNames.has(text),
      merchant,
    });
  }

  for (const { categoryId, entries } of MERCHANT_GROUPS) {
    for (const entry of entries) {
      const [name = entry, ...otherNames] = entry.split('|');
      const merchant = { name, categoryId };
      for (const tradeName of [name, ...otherNames]) {
        addSpelling(tradeName, selectDisplayName(name, tradeName), merchant, false);
      }
      for (const alias of MERCHANT_ALIASES[name] ?? []) addSpelling(alias, name, merchant, true);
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
