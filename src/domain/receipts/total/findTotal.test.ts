import { findTotal } from './findTotal';
import { listAmounts } from './listAmounts';

function readTotal(rows) {
  return findTotal(listAmounts(rows));
}

test.each([
  ['Tota1 12.34', 1234],
  ['T O T A L 12.34', 1234],
  ['IOTAL: $12,34', 1234],
  ['TOTAL12.34', 1234],
  ['Total 12. 34', 1234],
  ['Total 1O.5O', 1050],
  ['Total $12 34', 1234],
  ['Total .82', 82],
  ['Total $1,234.56', 123456],
  ['Total $1,200', 120000],
  ['12.34 TOTAL PURCHASE', 1234],
  ['**** BALANCE 12.34', 1234],
  ['Total (incl. tax) 12.34', 1234],
  ['Total charges and fees 12.34', 1234],
  ['Total due after discount 12.34', 1234],
  ['Total Qty 2 12.34', 1234],
  ['- $140', 14000],
])('reads "%s"', (row, expectedCents) => {
  expect(readTotal([row]).proposed).toBe(expectedCents);
});

test.each([
  ['a late amount', ['Amount due 118.00', 'Amount due after 05/15/2026 130.00'], 11800],
  ['the previous bill', ['Previous amount due 312.00', 'Total amount due 286.00'], 28600],
  ['the abbreviations of a cash register', ['Soup 8.00', 'Tea 3.00', 'TL 11.00'], 1100],
  ['a weight', ['Total weight: 62.00 lb', 'Visa 48.00'], 4800],
  ['a year before a time', ['$140', 'October 3, 2025, 11:46 AM'], 14000],
  ['cash tendered', ['Total 8.25', 'Cash 20.00', 'Change 11.75'], 825],
  ['total savings', ['Total 8.25', 'Total savings 14.00'], 825],
  ['a product named Total', ['TOTAL CEREAL 4.00', 'MILK 3.00', 'Subtotal 7.00', 'Tax 0.50', 'Balance 7.50'], 750],
  ['a printed tip', ['Subtotal 20.00', 'Tax 2.00', 'Total 22.00', 'Tip 4.00', 'Total 26.00'], 2600],
  ['a card slip', ['Amount 22.00', 'Tip 4.00', 'Total 26.00'], 2600],
  ['a blank tip line', ['Amount 22.00', 'Tip', 'Total'], 2200],
  ['suggested tips', ['Total 20.00', '18%: Tip 3.60 Total 23.60', '20%: Tip 4.00 Total 24.00'], 2000],
  ['a service charge', ['Subtotal 20.00', 'Tax 2.00', 'Total 22.00', 'Service charge 3.00', 'Total 25.00'], 2500],
  ['an included gratuity', ['Total 20.00', '18% Gratuity 3.60', 'Amount due 23.60'], 2360],
  ['cash back', ['Total 15.00', 'Debit 35.00', 'Cash back 20.00', 'Total purchase 35.00'], 1500],
  ['a discount after a first total', ['Total 50.00', 'Discount 10.00', 'Total 40.00'], 4000],
  ['a split payment', ['Total 50.00', 'Gift card 20.00', 'Visa 30.00'], 5000],
  ['a deposit', ['Total 500.00', 'Deposit paid 200.00', 'Balance due 300.00'], 50000],
  ['a gift card balance', ['Total 5.00', 'Gift card 5.00', 'Remaining balance 45.00'], 500],
  ['a misread total', ['Subtotal 30.00', 'Tax 3.00', 'Total 83.00', 'Visa 33.00'], 3300],
  ['amounts a row above their labels', ['Soup 9.00', 'Subtotal 0.72', 'Tax 9.72', 'Total 20.00', 'Cash 10.28'], 972],
  ['amounts a row below their labels', ['Subtotal', 'Tax 9.00', 'Total 0.72', '9.72'], 972],
  ['cash back inside the total', ['Subtotal 10.00', 'Tax 1.00', 'Cash back 20.00', 'Total 31.00'], 1100],
  ['one suggested tip', ['Total 22.00', '(Tip $4.00 Total $26.00)'], 2200],
  ['a savings summary', ['Balance 4.99', 'Member savings 1.00', 'Total 1.00'], 499],
  ['a gratuity after the total', ['Subtotal 20.00', 'Tax 2.00', 'Total 22.00', '18% Gratuity 3.60', 'Due 25.60'], 2560],
  ['an unreadable tip', ['Subtotal 20.00', 'Tax 2.00', 'Total 22.00', 'Tip ##', 'Grand total 26.00'], 2600],
  ['a total for each seat', ['Total 11.00', 'Subtotal 20.00', 'Tax 2.00', 'Total 22.00', 'Check total 33.00'], 3300],
  ['a dollar sign read as 5', ['Subtotal 20.00', 'Tax 2.00', 'Total 522.00'], 2200],
  ['a destroyed label', ['Subtotal 30.00', 'Tax 3.00', 'Xq#z 33.00'], 3300],
  ['a destroyed amount', ['Subtotal 30.00', 'Tax 3.00', 'Total ##', 'Cash 40.00', 'Change 7.00'], 3300],
  ['a label above its amount', ['Widget 99.00', 'Amount due', '$45.00'], 4500],
  ['a fuel pump', ['Gallons 10.512', 'Price/gal $3.459', 'FUEL SALE $36.36'], 3636],
  ['a paid invoice', ['Total $250.00', 'Payment -$250.00', 'Balance due $0.00'], 25000],
  [
    'a hotel folio',
    ['Room charge 150.00', 'Room tax 18.00', 'Room charge 150.00', 'Room tax 18.00', 'Visa (336.00)', 'Balance 0.00'],
    33600,
  ],
  [
    'a utility bill',
    ['Previous balance 140.00', 'Payment received -140.00', 'Current charges 95.10', 'Total amount due 95.10'],
    9510,
  ],
  [
    'an online order',
    ['Item(s) Subtotal: $40.00', 'Shipping: $5.00', 'Total before tax: $45.00', 'Tax: $3.60', 'Grand Total: $48.60'],
    4860,
  ],
  ['a repair order', ['Total parts 80.00', 'Total labor 120.00', 'Tax 6.40', 'Invoice total 206.40'], 20640],
  ['a parking stub', ['Parking fee $12.00'], 1200],
  ['a register without a total row', ['Dept 1 4.00', 'Dept 2 3.00', 'Tax 0.56', 'Cash 7.56'], 756],
])('finds the total with %s', (_, rows, expectedCents) => {
  expect(readTotal(rows).proposed).toBe(expectedCents);
});

test.each([
  ['only prices', ['Soup 6.00', 'Salad 9.00']],
  ['only a subtotal', ['Soup 6.00', 'Salad 9.00', 'Subtotal 15.00']],
  ['an item count', ['Total items 12']],
  ['a phone number', ['Total Wine 360.555.0142']],
  ['a zero total', ['Total 0.00']],
])('proposes nothing for %s', (_, rows) => {
  expect(readTotal(rows).proposed).toBeNull();
});

test('offers the total before the tip as the first runner-up', () => {
  expect(readTotal(['Subtotal 20.00', 'Tax 2.00', 'Total 22.00', 'Tip 4.00', 'Total 26.00']).runnerUps[0]).toBe(2200);
});

test('offers the largest amount when it proposes nothing', () => {
  expect(readTotal(['Soup 6.00', 'Salad 9.00']).runnerUps).toEqual([900]);
});
