import { createNameKey, getMerchantIndex } from '../merchants/merchantIndex';
import { normalizeText } from '../text/normalization';

/** Returns the same key for every spelling of one merchant, such as "Lowes" and "Lowe’s", or "Costco Wholesale" and "Costco". */
export function getMerchantKey(merchant: string): string {
  const knownMerchant = getMerchantIndex().get(createNameKey(merchant))?.merchant;
  return normalizeText(knownMerchant?.name ?? merchant).replace(/^the |[\s'.,-]/g, '');
}
