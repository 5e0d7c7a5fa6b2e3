import { formatDate } from '../../dates/calendarDate';
import { listEstimatedTaxPeriods } from '../../tax/limits';
import { citePublication, formatLimit, formatLineNumber, type NoteDefinition } from '../noteDefinition';

function describePaymentDates(year: number): string {
  const dueDates = listEstimatedTaxPeriods(year).map(({ dueDate }) => formatDate(dueDate));
  return `The payments for ${year} are due ${dueDates.join('; ')}.`;
}

export const FILING_NOTES: NoteDefinition[] = [
  {
    id: 'contractors',
    title: 'Contractors and Form 1099-NEC',
    source: { name: 'IRS Instructions for Form 1099-NEC', url: 'https://www.irs.gov/pub/irs-pdf/i1099mec.pdf' },
    keywords: '1099, nec, contractor, subcontractor, freelancer, freelance, w 9, handyman',
    weakKeywords: 'hire, helper, assistant, designer, i paid, paperwork',
    buildText: ({ taxYear, limits }) => `What you pay contractors is deductible on
      ${formatLineNumber('contractLabor', taxYear)}. Send Form 1099-NEC to each one you paid
      ${formatLimit(limits.form1099NecThresholdCents)} or more in ${taxYear}. Payments by card or through a payment
      network don’t count toward that, nor do most payments to corporations. The form is due January 31, ${taxYear + 1},
      or the next business day if that is a weekend.`,
  },
  {
    id: 'estimatedTax',
    title: 'Quarterly estimated tax',
    source: citePublication(505, 2),
    keywords: 'quarterly, estimated tax, estimated payment, 1040 es, tax payment, prepay',
    weakKeywords: 'due, deadline, quarter, estimate, pay the irs, installment',
    buildText: ({ calendarYears }) => `Estimated tax is paid for four periods: January to March, April and May, June to
      August, and September to December. ${calendarYears.map(describePaymentDates).join(' ')} They pay your own tax, so
      they are not a business expense.`,
  },
  {
    id: 'selfEmploymentTax',
    title: 'Self-employment tax',
    source: citePublication(334, 10),
    keywords: 'self employment tax, se tax, schedule se, social security, medicare, fica, set aside, tax rate',
    weakKeywords: 'owe, how much tax, self employed, profit',
    buildText:
      () => `With net earnings of $400 or more you owe self-employment tax, for Social Security and Medicare, as
      well as income tax. The rate is 15.3%, and less on earnings above a yearly limit. It is worked out on Schedule SE.
      This app doesn’t calculate the tax you owe.`,
  },
  {
    id: 'scheduleC',
    title: 'Who files Schedule C',
    source: citePublication(334),
    keywords: `llc, sole proprietor, sole proprietorship, partnership, corporation, corp, joint venture, what form,
      which form, tax form, two businesses`,
    weakKeywords: 'schedule c, file, form, partner, spouse, wife, husband, together',
    buildText:
      () => `Schedule C, filed with your Form 1040, is for sole proprietors, single-member LLCs and spouses in a
      qualified joint venture. Each business gets its own. Partnerships and corporations, and LLCs taxed as either, file
      other forms.`,
  },
  {
    id: 'receipts',
    title: 'When you need a receipt',
    source: citePublication(463, 5),
    keywords: 'receipt, statement, proof, documentation',
    weakKeywords: 'lost, missing, prove, audit, small, under',
    buildText: ({ limits }) => `Travel, meal, gift and car costs need a receipt at
      ${formatLimit(limits.receiptThresholdCents)} or more, and lodging always does. Below that you must still record the
      amount, date, place and purpose. That exception doesn’t cover other kinds of expense, so keep those receipts too. A
      bank statement shows that you paid, but not what for.`,
  },
  {
    id: 'scannedReceipts',
    title: 'Scans in place of paper',
    source: { name: 'IRS Revenue Procedure 97-22', url: 'https://www.irs.gov/pub/irs-tege/rp-97-22.pdf' },
    keywords: 'scan, photo, picture, digital, electronic, screenshot, pdf, shred, original, hard copy',
    weakKeywords: 'paper, copy, throw, toss, receipt, accept, email',
    buildText: () => `The IRS accepts electronic copies that are complete, legible, protected from changes, and easy to
      find and print. You may destroy the paper once the way you keep your records meets those rules. Check that each scan
      is readable, and keep a backup.`,
  },
  {
    id: 'retention',
    title: 'How long to keep records',
    source: citePublication(17, 1),
    keywords: 'how long, how many years, how far back, retention, retain, old record, old receipt',
    weakKeywords: 'keep, hold on, record, old, get rid, throw, audit',
    buildText: ({ taxYear }) => `Keep records for 3 years after you file. For a ${taxYear} return filed on time, that is
      until at least April ${taxYear + 4}. Keep them 6 years if over 25% of income was left out, 7 for a bad-debt claim,
      and for good if no return was filed. Keep employment tax records 4 years, and records of property until the period
      ends for the year you dispose of it.`,
  },
];
