import { filterByKind, type PrintedAmount } from '../total/listAmounts';

const RETURN_HEADING_PATTERN =
  /^\W*((transaction )?type\W*|merchandise |customer |sales )?(return|refund|credit (memo|note))( receipt| transaction)?[ *=-]*$/i;
const REFUND_LABEL_PATTERN = /refund(?!able| value)|return total|total return/i;

/** True when the receipt records money given back. A return policy in the footer does not count. */
export function isReturnReceipt(rows: string[], amounts: PrintedAmount[], totalCents: number | null): boolean {
  const occurrences = amounts.filter(({ cents }) => cents === totalCents);
  // Only the first total counts, because an invoice repeats its total as a negative payment.
  const [firstTotal] = filterByKind(occurrences, 'finalTotal', 'total', 'amountDue');
  const [subtotal] = filterByKind(amounts, 'subtotal');
  const hasNegativeTotal = firstTotal?.isNegative === true && subtotal?.isNegative !== false;
  const hasRefundLabel = occurrences.some(({ rowIndex }) => REFUND_LABEL_PATTERN.test(rows[rowIndex] ?? ''));
  // A heading below the first amount can be the returned part of an exchange.
  const hasReturnHeading = rows.slice(0, amounts[0]?.rowIndex).some((text) => RETURN_HEADING_PATTERN.test(text));
  const isExchange = firstTotal?.isNegative === false && amounts[0]?.isNegative === true;
  return hasNegativeTotal || hasRefundLabel || (hasReturnHeading && !isExchange);
}
