import type { LabelKind } from './classifyLabel';
import type { PrintedAmount } from './listAmounts';

const MAX_TAX_RATIO = 0.15;
const RUN_KINDS: LabelKind[] = ['subtotal', 'tax', 'total'];

/** For a run of subtotal, tax and total at `index`, returns where its labels went: 1 row down, 1 up (-1), or 0. */
function findLabelOffset(amounts: PrintedAmount[], index: number): number {
  const [subtotal, tax, total] = amounts.slice(index, index + RUN_KINDS.length);
  if (!subtotal || !tax || !total || subtotal.cents + tax.cents !== total.cents) return 0;
  if (tax.cents === 0 || tax.cents > subtotal.cents * MAX_TAX_RATIO) return 0;
  if (subtotal.kind !== 'tax' && subtotal.kind !== 'subtotal' && (tax.kind === 'subtotal' || total.kind === 'tax'))
    return 1;
  return subtotal.kind === 'tax' && tax.kind !== 'tax' ? -1 : 0;
}

/** On curled paper the amounts can sit a row off their labels. Moves the labels back where the arithmetic shows it. */
export function realignLabels(amounts: PrintedAmount[]): PrintedAmount[] {
  const runIndex = amounts.findIndex((_, index) => findLabelOffset(amounts, index) !== 0);
  if (runIndex < 0) return amounts;
  const offset = findLabelOffset(amounts, runIndex);
  return amounts.map((amount, index) => {
    if (index < runIndex) return amount;
    return { ...amount, kind: RUN_KINDS[index - runIndex] ?? amounts[index + offset]?.kind ?? 'unknown' };
  });
}
