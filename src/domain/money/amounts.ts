import { z } from 'zod';
import { groupThousands } from '../text/formatting';
import type { ParseResult } from '../text/parseResult';

export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const amountCentsSchema = z.int().positive().max(MAX_AMOUNT_CENTS);

const AMOUNT_PATTERN = /^([-−]?)\$?\s*([-−]?)([\d,]*)(?:\.(\d*))?$/;
const WHOLE_DOLLARS_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+)$/;

/** Parses a typed US dollar amount to cents. */
export function parseAmount(text: string): ParseResult<number> {
  if (text.trim() === '') return { isValid: false, message: 'Enter an amount.' };
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) return { isValid: false, message: 'Enter an amount in dollars, like 42.50.' };

  const [, leadingMinus, innerMinus, dollars = '', fraction = ''] = match;
  if (!WHOLE_DOLLARS_PATTERN.test(dollars)) {
    return { isValid: false, message: 'Use a period before the cents, like 12.34.' };
  }
  if (fraction.length > 2) return { isValid: false, message: 'Use at most two digits after the period.' };

  const cents = Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
  if (leadingMinus || innerMinus || cents === 0) return { isValid: false, message: 'Enter an amount greater than $0.' };
  if (cents > MAX_AMOUNT_CENTS) {
    return { isValid: false, message: `Enter an amount up to ${formatCents(MAX_AMOUNT_CENTS)}.` };
  }
  return { isValid: true, value: cents };
}

function formatFraction(cents: number): string {
  return String(Math.abs(cents) % 100).padStart(2, '0');
}

/** Formats for display: "$1,234.56" or "−$5.00". */
export function formatCents(cents: number): string {
  return `${cents < 0 ? '−' : ''}$${groupThousands(Math.floor(Math.abs(cents) / 100))}.${formatFraction(cents)}`;
}

/** Formats for a text input, a CSV cell or a file name: "1234.56" or "-5.00". */
export function formatDecimalCents(cents: number): string {
  return `${cents < 0 ? '-' : ''}${Math.floor(Math.abs(cents) / 100)}.${formatFraction(cents)}`;
}
