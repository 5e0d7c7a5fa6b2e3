import { getListedName } from '../merchants/knownMerchants';
import { normalizeText } from '../text/normalization';

/** Returns the same key for every spelling of one merchant, such as "Lowes" and "Lowe’s", or "Costco Wholesale" and "Costco". */
export function getMerchantKey(merchant: string): string {
  return normalizeText(getListedName(merchant)).replace(/^the |[\s'.,-]/g, '');
}
