import { citePublication, formatLineNumber, type NoteDefinition } from '../noteDefinition';

export const INCOME_NOTES: NoteDefinition[] = [
  {
    id: 'income',
    title: 'What counts as income',
    source: citePublication(334, 5),
    keywords: 'pays me, paid me, get paid, got paid, revenue, gross receipt, grant, barter, under the table, taxable',
    everydayTerms: `paid in cash, pay in cash, pay cash, cash job, cash payment, off the books, side job, side gig,
      side hustle, side work, on the side, odd job, tip jar, tipped me, tip me, handed me, slipped me, wrote me a check,
      sent me money, money i made, money i make, money i earned, money coming in, i only made, brought in, bring in,
      took in, takings, earnings, prize, winnings, swap, traded, trade for, in exchange, in trade, instead of money,
      retainer, paid up front, paid in advance, have to report, need to report, tell the irs, declare`,
    weakKeywords: 'income, cash, report, sales, tips, earn, invoice, deposit, customer, hobby, gig',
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
    everydayTerms: `give myself, gave myself, write myself, wrote myself, cut myself, send myself, sent myself,
      myself a, myself on, to myself, for myself, my paycheck, my own paycheck, my own wage, my own time, my own labor,
      my own cash, take home, own pocket, cash out of, out of the business, out of the till, out of the register,
      from the till, from the register, from the business account, into the business, pull money, pull cash, take money,
      took money, dip into, to live on, living expenses, personal bills, personal checking, seed money, distribution`,
    weakKeywords: `myself, salary, paycheck, owner, put in, move, account, checking, pocket, took out, take out,
      business account`,
    buildText: () => `Money a sole proprietor takes out of the business is a draw. It is not an expense or a wage, and
      doesn’t lower the profit you are taxed on. Your own money put into the business is not income, and a transfer
      between your accounts is neither.`,
  },
  {
    id: 'loans',
    title: 'Loans, cards and interest',
    source: citePublication(334),
    keywords: 'loan, interest, borrow, principal, debt, line of credit, lender, lent, card bill, card balance',
    everydayTerms: `sba, eidl, microloan, kiva, credit union, cash advance, merchant advance, square capital,
      working capital, finance charge, apr, carry a balance, minimum payment, visa bill, amex, mastercard, my visa,
      credit card payment, pay off my card, pay off the card, pay down, pay the bank, owe the bank, bank gave me,
      from the bank, pay him back, pay her back, pay them back, pay it back, paying back, paid back, lend, fronted me,
      spotted me, iou, affirm, klarna, afterpay`,
    weakKeywords: 'credit card, pay back, pay off, repay, mortgage, bank, balance, financing, payment plan',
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
    everydayTerms: `tax i collect, tax we collect, tax i charge, tax we charge, tax i add, charge tax, collect tax,
      add tax, tax on top, tax on my sales, tax on each sale, tax on every sale, tax at the register, tax at checkout,
      tax from customers, tax from my customers, tax customers pay, tax my customers pay, tack on, to the state,
      for the state, send the state, the state's cut, department of revenue, comptroller, seller's permit, use tax,
      vat`,
    weakKeywords: 'collect, remit, state, register, checkout, county, percent',
    buildText: () => `Sales tax that is charged to your buyers, and that you collect for the state, is not your income.
      Passing it on to the state is not an expense. Leave both off Schedule C.`,
  },
  {
    id: 'refunds',
    title: 'Refunds and returns',
    source: citePublication(334),
    keywords: 'refund, money back, chargeback, rebate, store credit, i returned, customer returned, sent back',
    everydayTerms: `took it back, took back, take it back, take back, brought it back, brought back, bring it back,
      send it back, sent it back, send back, ship it back, gave back, give back, gave it back, cash back, deposit back,
      payment back, got back, return it, return them, returned a, returned the, returned some, credited, credit memo,
      reversed, dispute, do over, changed her mind, changed his mind, changed their mind`,
    weakKeywords: 'returned, cancel, unhappy, complain, defective, damaged, wrong size, exchange',
    buildText: ({ taxYear }) => `Money you give back to a customer goes on ${formatLineNumber('returns', taxYear)}, and
      the sale stays on ${formatLineNumber('grossReceipts', taxYear)}. A refund you get in the year of the purchase lowers
      that expense. A refund of something you deducted in an earlier year is income, on
      ${formatLineNumber('otherIncome', taxYear)}, in the year you get it.`,
  },
  {
    id: 'paymentPlatforms',
    title: 'Payment apps and Form 1099-K',
    source: { name: 'IRS Instructions for Form 1099-K', url: 'https://www.irs.gov/pub/irs-pdf/i1099k.pdf' },
    keywords: '1099 k, 1099 ks, venmo, paypal, cash app, cashapp, etsy, ebay, stripe, shopify, payment app',
    everydayTerms: `zelle, apple pay, google pay, through square, from square, square send, square sent, square report,
      clover, sumup, card processor, payment processor, sell on amazon, amazon seller, fba, poshmark, mercari, depop,
      whatnot, stockx, facebook marketplace, tiktok shop, gumroad, patreon, upwork, fiverr, sell online, online sales,
      online store, online shop, 600 rule`,
    weakKeywords: 'square, platform, marketplace, online, 1099, payout, amazon, transactions',
    buildText: () => `A payment app or marketplace must report your sales on Form 1099-K when they are over $20,000 and
      200 transactions in a year, and may report less. Your sales are income whether or not you get the form.`,
  },
];
