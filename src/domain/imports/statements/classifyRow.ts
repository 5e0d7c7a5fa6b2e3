import type { PaymentLabel } from '../../paymentLabels/paymentLabel';
import type { MoneyRow } from '../reading/importRows';

/** A `payout` is a processor's deposit, from which its fee was already taken. A card payment is a `transfer`. */
export type RowKind = 'expense' | 'refund' | 'income' | 'payout' | 'transfer';

const CARD_PAYMENT_RECEIVED_PATTERN = /\b(payment|pymt|pmt|auto-?pay|directpay|thank you|transfer|ach deposit)\b/i;
const CARD_ISSUER_PATTERN =
  /\b(credit ?ca?rd|crd|crcardpmt|amex|american express|discover|capital one|citi( ?card|bank)?|chase card|apple ?card|barclay\w*|synchrony|cardmember)\b/i;
const PAYMENT_PATTERN = /payment|pymt|pmt|autopay|epay/i;
const TRANSFER_PATTERN =
  /^(transfer|xfer)\b|\b(transfer|xfer) (to|from)\b|\b(online|internet|mobile|banking|funds|account|balance|internal) (transfer|xfer)\b/i;
const TRANSFER_TYPES = ['xfer', 'acct xfer', 'transfer'];

/** Banks call these transfers too, but the other party is usually a customer or a supplier. */
const THIRD_PARTY_PATTERN = /\b(zelle|wire|venmo|cash app|paypal)\b/i;
const PROCESSOR_PATTERN = /^(orig co name: ?)?square\b|\b(square inc|squareup|stripe|paypal)\b/i;
const REFUND_PATTERN = /\b(refund|return|reversal)\b/i;

/** True for a row that a credit card's statement never has. */
export function isBankAccountRow({ description }: MoneyRow): boolean {
  return /^(check #? ?\d|e?deposit\b)|\b(zelle|(mobile|atm|direct) deposit|(stripe|paypal) (des:)?transfer|authorized on)\b/i.test(
    description,
  );
}

export function isRefundRow({ type, description }: Pick<MoneyRow, 'type' | 'description'>): boolean {
  return REFUND_PATTERN.test(`${type} ${description}`);
}

function isTransferRow({ type, description }: MoneyRow): boolean {
  return (
    (TRANSFER_TYPES.includes(type) || TRANSFER_PATTERN.test(description)) && !THIRD_PARTY_PATTERN.test(description)
  );
}

/** True for the payment of a card's bill. "DBT CRD" starts a purchase with a debit card. */
function isCardPaymentSent({ description }: MoneyRow): boolean {
  return CARD_ISSUER_PATTERN.test(description.replace(/\bdbt crd\b/i, '')) && PAYMENT_PATTERN.test(description);
}

export function classifyRow(row: MoneyRow, accountType: PaymentLabel['accountType']): RowKind {
  if (row.amountCents < 0) {
    return isTransferRow(row) || (accountType === 'bank' && isCardPaymentSent(row)) ? 'transfer' : 'expense';
  }
  if (isRefundRow(row)) return 'refund';
  if (accountType === 'card') {
    return row.type === 'payment' || CARD_PAYMENT_RECEIVED_PATTERN.test(row.description) ? 'transfer' : 'refund';
  }
  if (PROCESSOR_PATTERN.test(row.description)) return 'payout';
  return isTransferRow(row) || /thank you/i.test(row.description) ? 'transfer' : 'income';
}
