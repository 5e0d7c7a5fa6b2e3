import { z } from 'zod';
import { formatCents, parseAmount } from '../money/amounts';
import { createTextFieldSchema, type ParseResult } from '../text/parseResult';

/** An empty field or a zero sets no bound. */
function parseBound(text: string): ParseResult<number | null> {
  return /^[\s$0.]*$/.test(text) ? { isValid: true, value: null } : parseAmount(text);
}

export const amountRangeFormSchema = z
  .object({ minAmountCents: createTextFieldSchema(parseBound), maxAmountCents: createTextFieldSchema(parseBound) })
  .refine(({ minAmountCents, maxAmountCents }) => (minAmountCents ?? 0) <= (maxAmountCents ?? Infinity), {
    path: ['maxAmountCents'],
    error: 'This can’t be less than the first amount.',
  });
export type AmountRange = z.output<typeof amountRangeFormSchema>;

/** Returns null when neither bound is set. */
export function formatAmountRange({ minAmountCents, maxAmountCents }: AmountRange): string | null {
  if (minAmountCents === null) return maxAmountCents === null ? null : `Up to ${formatCents(maxAmountCents)}`;
  if (maxAmountCents === null) return `${formatCents(minAmountCents)} or more`;
  return `${formatCents(minAmountCents)} – ${formatCents(maxAmountCents)}`;
}
