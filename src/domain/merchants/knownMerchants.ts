import { normalizeText } from '../text/normalization';

export type KnownMerchant = { name: string; categoryId: string | null };

const KNOWN_MERCHANTS: KnownMerchant[] = [
  { name: 'Amazon Web Services', categoryId: 'software' },
  { name: 'Costco', categoryId: null },
  { name: 'Staples', categoryId: 'office' },
  { name: 'Starbucks', categoryId: 'meals' },
];

/** Returns the well-known chain or vendor that `name` refers to, or null. */
export function findKnownMerchant(name: string): KnownMerchant | null {
  const normalizedName = normalizeText(name);
  return KNOWN_MERCHANTS.find((merchant) => normalizedName.startsWith(merchant.name.toLowerCase())) ?? null;
}
