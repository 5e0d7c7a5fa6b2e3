import { findDate } from './findDate';

const TODAY = '2026-12-31';

test.each([
  '03/04/2026',
  '3/4/26',
  '03-04-26',
  '03.04.2026',
  '2026-03-04',
  '2026/03/04',
  '2026-03-04T09:30:00',
  'March 4, 2026',
  'March 4th, 2026',
  'Mar. 4 2026',
  "Mar04'26 01:13PM",
  'Mar0426 01:13PM',
  '4-Mar-2026',
  '04MAR26',
  '4 March 2026',
  'Wed Mar 4 20:49:53 2026',
  '03/04/202612:30PM',
  '03/04/20261:30PM',
  '03/04/2612:30',
  '03/04/26 20:15',
  'O3/O4/2O26',
  'March 4, 2O26',
  '03/ 04/ 2026',
  '12:3003/04/2026',
  '03/0472026 12:30',
])('reads "%s" as March 4, 2026', (row) => {
  expect(findDate([row], TODAY)).toEqual({ proposed: '2026-03-04', runnerUps: [] });
});

test.each([
  'March 2026',
  'Mar 2026 10:30',
  '03/2026',
  '10/2026',
  'March 4',
  'Mar 4 10:30',
  'Exp 12/26',
  '02/30/2026',
  '360-10-12-26',
  '1/2 PT 10/12',
  '01/01/2027',
])('proposes nothing for "%s"', (row) => {
  expect(findDate([row], TODAY).proposed).toBeNull();
});

test.each([
  ['a return deadline', ['Return by 06/02/2026', '03/04/2026']],
  ['a deadline under its label', ['Policy expires on', '06/02/2026', '03/04/2026']],
  ['a due date', ['Due date: 04/03/2026', 'Invoice date: 03/04/2026']],
  ['a due date on the same row', ['Due 04/03/2026 Date 03/04/2026']],
  ['an arrival date', ['Arrival 03/01/2026', 'Departure 03/04/2026']],
  ['a billing period', ['Feb 1, 2026 - Feb 28, 2026', 'March 4, 2026']],
  [
    'the time at which a browser printed each page',
    ['6/2/26, 9:14 AM Your order', 'March 4, 2026', '6/2/26, 9:14 AM Your order'],
  ],
  ['the time in the footer of a browser', ['March 4, 2026', '1 of 1 6/2/2026, 4:37 PM']],
  ['the time of the email that reports a payment', ['Date: March 5, 2026 at 6:12 AM', 'Paid on 03/04/2026']],
  ['the date of a paid invoice', ['Invoice date: 02/20/2026', 'Payment on March 4, 2026: $950.00']],
  ['the date of an invoice that lists a card payment', ['Invoice date: 02/20/2026', '03/04/2026 Visa 1881 $950.00']],
  ['the time of a flight', ['Depart Apr 23, 2026 8:05 AM', 'Purchased: 03/04/2026']],
  ['the purchase that is returned', ['3/4/2026 12:44 PM', 'Orig purchase date 02/17/2026']],
  ['the earlier order of an invoice', ['Date 03/04/2026', 'Order date 02/25/2026']],
  ['the dates of the billed items', ['02/10/2026 Color ad', '02/10/2026 Discount', 'Billing date 03/04/2026']],
  ['a scheduled payment', ['Bill date: 03/04/2026', 'Your card will be charged on 03/25/2026']],
  ['an advance deposit', ['Departure 03/04/2026', '02/10/26 Advance Deposit Visa -150.00']],
  ['the end of a prepaid period', ['03/04/2026 10:15', 'Paid to: 04/30/2026']],
  ['the start of a rental', ['Rental: 03/01/26 11:40', 'Return: 03/04/26 10:15']],
  ['a payment of the previous statement', ['Bill date 03/04/2026', 'Previous balance 80.00', 'Paid 02/10/2026 -80.00']],
  ['another date when its label wraps', ['Apr 23, 2026', 'We charged the card ending', 'in 1881 on Mar 4, 2026.']],
])('prefers the transaction date to %s', (_, rows) => {
  expect(findDate(rows, TODAY).proposed).toBe('2026-03-04');
});

test('proposes a sole date that has the format of a print time', () => {
  expect(findDate(['3/4/26, 9:08 AM Table 10'], TODAY).proposed).toBe('2026-03-04');
});

test('prefers the date of a return to that of its purchase', () => {
  expect(findDate(['03/04/2026 12:44', 'Purchased on 02/17/2026'], TODAY, { isReturn: true }).proposed).toBe(
    '2026-03-04',
  );
});

test('only offers a deadline that is the sole date', () => {
  expect(findDate(['Return by 06/02/2026'], TODAY)).toEqual({ proposed: null, runnerUps: ['2026-06-02'] });
});

test('never reads a US receipt day first', () => {
  expect(findDate(['25/03/2026'], TODAY).proposed).toBeNull();
});

test('reads an unambiguous foreign date day first', () => {
  expect(findDate(['25/03/2026'], TODAY, { isForeign: true }).proposed).toBe('2026-03-25');
});

test('offers both readings of an ambiguous foreign date', () => {
  expect(findDate(['03/04/2026'], TODAY, { isForeign: true })).toEqual({
    proposed: null,
    runnerUps: ['2026-03-04', '2026-04-03'],
  });
});
