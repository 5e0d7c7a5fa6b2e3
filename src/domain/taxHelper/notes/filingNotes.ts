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
    everydayTerms: `sub, outsource, farm out, day laborer, laborer, temp, gig worker, virtual assistant, va,
      second shooter, extra hand, extra help, hired help, hired a, hired an, hired my, hire someone, hire somebody,
      paid someone, paid somebody, pay someone, pay somebody, paid a guy, pay a guy, paid a friend, pay a friend,
      paid a kid, paid a woman, paid a lady, paid him, paid her, pay him, pay her, helped me, helps me, help out,
      helping me, not an employee, not my employee, not on payroll, independent`,
    weakKeywords: `hire, helper, assistant, designer, i paid, paperwork, guy, buddy, friend, neighbor, nephew, niece,
      cousin, brother, sister, plumber, electrician, painter, cleaner, developer, consultant, send him, send her`,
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
    everydayTerms: `quarterlies, estimates due, every quarter, each quarter, every three months, every 3 months,
      every few months, four times a year, 4 times a year, during the year, throughout the year, through the year,
      as i go, as you go, pay ahead, pay early, pay in advance, ahead of time, wait until april, wait till april,
      once a year, next payment, missed a payment, when do i pay, when do i have to pay, when should i pay,
      when do i send, how often do i pay, send the irs, send money to the irs, withhold, withheld, withholding,
      underpayment, safe harbor, voucher, eftps, june 15, september 15, january 15`,
    weakKeywords: `due, deadline, quarter, estimate, pay the irs, installment, how often, april, june, september,
      january, uncle sam`,
    buildText: ({ calendarYears }) => `Estimated tax is paid for four periods: January to March, April and May, June to
      August, and September to December. ${calendarYears.map(describePaymentDates).join(' ')} They pay your own tax, so
      they are not a business expense.`,
  },
  {
    id: 'selfEmploymentTax',
    title: 'Self-employment tax',
    source: citePublication(334, 10),
    keywords: 'self employment tax, se tax, schedule se, social security, medicare, fica, set aside, tax rate',
    everydayTerms: `15 3, 15 percent, put aside, put away, set back, hold back, sock away, save for tax,
      save up for tax, tax bill, owe so much, taxes so high, tax so high, taxed twice, taxed more, extra tax, more tax,
      how much will i owe, how much do i owe, what will i owe, going to owe, tax bracket, both halves, employer half,
      own boss, work for myself, government take, irs take, uncle sam take`,
    weakKeywords: 'owe, how much tax, self employed, profit, uncle sam, percentage, cleared, netted',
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
    everydayTerms: `incorporate, inc, dba, ein, sole prop, single member, one man, one woman, one person business,
      solopreneur, just me, business partner, co owner, co own, own it together, run it together, business together,
      second business, both businesses, three businesses, multiple businesses, separate business, different businesses,
      two companies, separate return, business return, separate tax return, file separately, personal return,
      regular taxes, regular return, 1065, 1120, k 1, fill out, what do i file, how do i file, never registered,
      register my business, business structure`,
    weakKeywords: 'schedule c, file, form, partner, spouse, wife, husband, together, paperwork, entity, separate',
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
    everydayTerms: `slip, stub, paper trail, no record of, nothing to show, nothing in writing, no paperwork, lost the,
      misplaced, can't find the, through the wash, faded, didn't get anything, didn't keep, didn't save, back it up,
      back up a, bank record, card record, bank history, card history, canceled check, cancelled check, evidence,
      substantiate, 75`,
    weakKeywords: 'lost, missing, prove, audit, small, under, every little, invoice',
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
    everydayTerms: `pic, snap, snapshot, image, jpeg, jpg, photograph, photocopy, xerox, digitize, paperless,
      the paper ones, paper copy, paper version, keep the paper, need the paper, toss the paper, physical copy,
      physical receipt, the real thing, in the cloud, icloud, google drive, shoebox, recycle`,
    weakKeywords: 'paper, copy, throw, toss, receipt, accept, email, trash, physical, pitch, chuck',
    buildText: () => `The IRS accepts electronic copies that are complete, legible, protected from changes, and easy to
      find and print. You may destroy the paper once the way you keep your records meets those rules. Check that each scan
      is readable, and keep a backup.`,
  },
  {
    id: 'retention',
    title: 'How long to keep records',
    source: citePublication(17, 1),
    keywords: 'how long, how many years, how far back, retention, retain, old record, old receipt',
    everydayTerms: `hang on to, hang onto, hold on to, hold onto, years ago, years old, years back, years of,
      years worth, decade, forever, three years, seven years, ten years, 3 years, 7 years, 10 years, old file,
      old paper, old paperwork, old return, old tax, old invoice, old box, old stuff, past years, prior years,
      when can i throw, when can i toss, when can i delete, when can i get rid, safe to throw, safe to toss,
      safe to get rid, clean out, clear out, declutter, purge, statute of limitations, look back, come after me`,
    weakKeywords: 'keep, hold on, record, old, get rid, throw, audit, toss, boxes, files, paperwork, archive, dump',
    buildText: ({ taxYear }) => `Keep records for 3 years after you file. For a ${taxYear} return filed on time, that is
      until at least April ${taxYear + 4}. Keep them 6 years if over 25% of income was left out, 7 for a bad-debt claim,
      and for good if no return was filed. Keep employment tax records 4 years, and records of property until the period
      ends for the year you dispose of it.`,
  },
];
