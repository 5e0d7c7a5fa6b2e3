import { formatCents, formatDecimalCents, parseAmount } from '../money/amounts';
import type { ParseResult } from '../text/parseResult';

export type SplitMode = 'percent' | 'amount';

const PERCENT_PATTERN = /^(\d{0,2})(?:\.(\d{0,2}))?\s*%?$/;

// Rounding the second part down leaves the odd cent on the first.
function parsePercentShare(text: string, totalCents: number): ParseResult<number> {
  const [, wholePercent = '', fraction = ''] = PERCENT_PATTERN.exec(text.trim()) ?? [];
  const basisPoints = Number(wholePercent) * 100 + Number(fraction.padEnd(2, '0'));
  if (basisPoints === 0) return { isValid: false, message: 'Enter a percent between 0 and 100.' };
  return { isValid: true, value: Math.floor((totalCents * basisPoints) / 10_000) };
}

/** Parses the typed share of a split's second part to cents. The first part takes the rest of `totalCents`. */
export function parseSplitShare(mode: SplitMode, text: string, totalCents: number): ParseResult<number> {
  const share = mode === 'percent' ? parsePercentShare(text, totalCents) : parseAmount(text);
  if (!share.isValid) return share;
  if (share.value === 0) return { isValid: false, message: 'Each part needs at least $0.01.' };
  return share.value < totalCents
    ? share
    : { isValid: false, message: `Enter less than the total of ${formatCents(totalCents)}.` };
}

/** Prefers the whole percent that gives `shareCents` exactly, so that a changed total keeps the proportion. */
export function formatSplitShare(shareCents: number, totalCents: number): { splitMode: SplitMode; splitShare: string } {
  const percentText = String(Math.round((100 * shareCents) / totalCents));
  const percentShare = parsePercentShare(percentText, totalCents);
  return percentShare.isValid && percentShare.value === shareCents
    ? { splitMode: 'percent', splitShare: percentText }
    : { splitMode: 'amount', splitShare: formatDecimalCents(shareCents) };
}
