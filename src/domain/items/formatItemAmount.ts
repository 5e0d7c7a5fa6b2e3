import { formatCents } from '../money/amounts';
import type { Item } from './item';

const AMOUNT_PREFIXES = { expense: '', income: '+', refund: '−' };

export function formatItemAmount({ kind, amountCents }: Pick<Item, 'kind' | 'amountCents'>): string {
  return AMOUNT_PREFIXES[kind] + formatCents(amountCents);
}
