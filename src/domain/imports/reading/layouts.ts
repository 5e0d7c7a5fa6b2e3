import type { PaymentLabel } from '../../paymentLabels/paymentLabel';
import type { ContentType, HeaderOverrides } from './columns';

export type Layout = {
  name: string;
  contentType: ContentType;
  /** Absent when the bank uses the layout for both. */
  accountType?: PaymentLabel['accountType'];
  /** A header has this layout when it has all the names of one signature, in any order. */
  signatures: string[][];
  /** The sign of money out in a single amount column. */
  outflowSign?: 'negative' | 'positive';
  hasNegativeCredits?: boolean;
  /** The source writes ISO dates or follows the phone's region, so it does not show that 03/04/2026 is in March. */
  hasUnknownDateOrder?: boolean;
  /** The app records no income, so money in is a refund. */
  isExpenseOnly?: boolean;
  /** The descriptions are a bank's, not names that the owner typed. */
  hasBankDescriptions?: boolean;
  /** Later tables under the same header list the same rows again. */
  repeatsRows?: boolean;
  headerOverrides?: HeaderOverrides;
};

/** The header that `parseOfxTable` gives its rows. */
export const OFX_HEADER = ['Date', 'Description', 'Amount', 'Type', 'Currency'];
export const OFX_LAYOUT: Layout = { name: 'OFX', contentType: 'statement', signatures: [], outflowSign: 'negative' };

/** Older Wells Fargo files have these columns and no header. The third cell of each row is an asterisk. */
export const WELLS_FARGO_IMPLIED_HEADER = ['Date', 'Amount', 'Status', 'Check #', 'Description'];

// The short American Express header, `Date,Description,Amount`, is absent: banks use it with the opposite sign.
const LAYOUTS: Layout[] = [
  {
    name: 'Chase card',
    contentType: 'statement',
    accountType: 'card',
    signatures: [['transaction date', 'post date', 'category', 'type', 'amount']],
    outflowSign: 'negative',
  },
  {
    name: 'Chase checking',
    contentType: 'statement',
    accountType: 'bank',
    signatures: [['details', 'posting date', 'amount', 'type', 'balance']],
    outflowSign: 'negative',
  },
  {
    name: 'American Express',
    contentType: 'statement',
    accountType: 'card',
    signatures: [
      ['date', 'card member', 'account', 'amount'],
      ['date', 'amount', 'appears on your statement as'],
    ],
    outflowSign: 'positive',
  },
  {
    name: 'Bank of America checking',
    contentType: 'statement',
    accountType: 'bank',
    signatures: [['date', 'amount', 'running bal']],
    outflowSign: 'negative',
  },
  {
    name: 'Bank of America card',
    contentType: 'statement',
    accountType: 'card',
    signatures: [['posted date', 'reference number', 'address', 'amount']],
    outflowSign: 'negative',
  },
  {
    name: 'Capital One card',
    contentType: 'statement',
    accountType: 'card',
    signatures: [['transaction date', 'posted date', 'card no', 'debit', 'credit']],
    hasUnknownDateOrder: true,
  },
  {
    name: 'Citi',
    contentType: 'statement',
    signatures: [['status', 'date', 'description', 'debit', 'credit']],
    hasNegativeCredits: true,
  },
  {
    name: 'Wells Fargo',
    contentType: 'statement',
    signatures: [['date', 'description', 'amount', 'check', 'status']],
    outflowSign: 'negative',
  },
  {
    name: 'Discover',
    contentType: 'statement',
    accountType: 'card',
    signatures: [['trans date', 'post date', 'amount', 'category']],
    outflowSign: 'positive',
  },
  {
    name: 'Apple Card',
    contentType: 'statement',
    accountType: 'card',
    signatures: [['transaction date', 'clearing date', 'merchant', 'type', 'amount']],
    outflowSign: 'positive',
    headerOverrides: { description: ['description', 'merchant'] },
  },
  { name: 'MileIQ', contentType: 'trips', signatures: [['start date', 'category', 'start', 'stop', 'miles']] },
  {
    name: 'Everlance',
    contentType: 'trips',
    signatures: [['deduction', 'miles', 'date', 'purpose', 'income source']],
    hasUnknownDateOrder: true,
    headerOverrides: { category: ['purpose'] },
  },
  {
    name: 'Expensify',
    contentType: 'items',
    signatures: [['timestamp', 'merchant', 'amount', 'reimbursable']],
    hasUnknownDateOrder: true,
    outflowSign: 'positive',
    isExpenseOnly: true,
  },
  {
    name: 'QuickBooks Self-Employed',
    contentType: 'items',
    signatures: [['date', 'bank', 'account', 'amount', 'type', 'category']],
    outflowSign: 'negative',
    hasBankDescriptions: true,
  },
  {
    name: 'Smart Receipts',
    contentType: 'items',
    signatures: [
      ['date', 'name', 'price', 'currency'],
      ['date', 'name', 'price', 'category name'],
      ['date', 'name', 'price', 'category code'],
    ],
    outflowSign: 'positive',
    isExpenseOnly: true,
    hasUnknownDateOrder: true,
    repeatsRows: true,
  },
];

export function findLayout(headerNames: string[]): Layout | null {
  const hasSignature = (signature: string[]): boolean => signature.every((name) => headerNames.includes(name));
  return LAYOUTS.find(({ signatures }) => signatures.some(hasSignature)) ?? null;
}
