import { citePublication, formatLineNumber, type NoteDefinition } from '../noteDefinition';

export const INCOME_NOTES: NoteDefinition[] = [
  {
    id: 'income',
    title: 'What counts as income',
    source: citePublication(334, 5),
    keywords: 'pays me, paid me, get paid, got paid, revenue, gross receipt, grant, barter, under the table, taxable',
    weakKeywords: 'income, cash, report, sales, tips, earn, invoice, deposit, customer',
    buildText: ({
      taxYear,
    }) => `Everything customers pay you is business income, whether by cash, check, card or app, and
      whether or not you get a tax form for it. Sales go on Schedule C ${formatLineNumber('grossReceipts', taxYear)} and
      other business income on ${formatLineNumber('otherIncome', taxYear)}. Loans, your own money and transfers between
      your accounts are not income.`,
  },
  {
    id: 'ownerDraws',
    title: 'Paying yourself',
    source: citePublication(334, 8),
    keywords: `draw, pay myself, paid myself, my salary, own salary, own pay, own money, withdraw, withdrawal, transfer,
      money out, personal account, savings`,
    weakKeywords: 'myself, salary, paycheck, owner, put in, move, account, checking',
    buildText: () => `Money a sole proprietor takes out of the business is a draw. It is not an expense or a wage, and
      doesn’t lower the profit you are taxed on. Your own money put into the business is not income, and a transfer
      between your accounts is neither.`,
  },
  {
    id: 'loans',
    title: 'Loans, cards and interest',
    source: citePublication(334),
    keywords: 'loan, interest, borrow, principal, debt, line of credit, lender, lent, card bill, card balance',
    weakKeywords: 'credit card, pay back, pay off, repay, mortgage',
    buildText: ({
      taxYear,
    }) => `A loan is not income, and repaying its principal is not an expense. Paying a card’s bill
      isn’t one either: deduct the purchases themselves. Interest on business loans and on business card purchases is
      deductible on ${formatLineNumber('otherInterest', taxYear)}, and mortgage interest on business property on
      ${formatLineNumber('mortgageInterest', taxYear)}.`,
  },
  {
    id: 'salesTax',
    title: 'Sales tax you collect',
    source: citePublication(334),
    keywords: 'sales tax',
    weakKeywords: 'collect, remit, state',
    buildText: () => `Sales tax that is charged to your buyers, and that you collect for the state, is not your income.
      Passing it on to the state is not an expense. Leave both off Schedule C.`,
  },
  {
    id: 'refunds',
    title: 'Refunds and returns',
    source: citePublication(334),
    keywords: 'refund, money back, chargeback, rebate, store credit, i returned, customer returned, sent back',
    weakKeywords: 'returned, cancel',
    buildText: ({ taxYear }) => `Money you give back to a customer goes on ${formatLineNumber('returns', taxYear)}, and
      the sale stays on ${formatLineNumber('grossReceipts', taxYear)}. A refund you get in the year of the purchase lowers
      that expense. A refund of something you deducted in an earlier year is income, on
      ${formatLineNumber('otherIncome', taxYear)}, in the year you get it.`,
  },
  {
    id: 'paymentPlatforms',
    title: 'Payment apps and Form 1099-K',
    source: { name: 'IRS Instructions for Form 1099-K', url: 'https://www.irs.gov/pub/irs-pdf/i1099k.pdf' },
    keywords: '1099 k, venmo, paypal, cash app, cashapp, etsy, ebay, stripe, shopify, payment app',
    weakKeywords: 'square, platform, marketplace, online, 1099',
    buildText: () => `A payment app or marketplace must report your sales on Form 1099-K when they are over $20,000 and
      200 transactions in a year, and may report less. Your sales are income whether or not you get the form.`,
  },
];
