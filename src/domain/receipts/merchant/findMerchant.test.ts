import { layOutTextLines } from '../../../../test/layOutTextLines';
import { groupRows } from '../layout/groupRows';
import { findMerchant } from './findMerchant';

const BODY = ['214 Alder Street', 'Olympia, WA 98501', ['Soup', '6.00'], ['Total', '6.00']];

function readMerchant(rows) {
  return findMerchant(groupRows(layOutTextLines(rows)));
}

test.each([
  ["JUNIPER'S BBQ AND GRILL", "Juniper's BBQ and Grill"],
  ['*** WELCOME TO FERNWOOD #878 ***', 'Fernwood'],
  ['Fernwood, Inc.', 'Fernwood'],
  ['Fernwood - Downtown', 'Fernwood'],
  ['Fernwood Deli of Olympia', 'Fernwood Deli'],
  ['Taste of Olympia', 'Taste of Olympia'],
  ['Juniper Gri11', 'Juniper Grill'],
  ['5th Street Diner', '5th Street Diner'],
  ['Pho 888', 'Pho 888'],
  ['101 Noodle Express', '101 Noodle Express'],
  ['No. 1 Garden', 'No. 1 Garden'],
  ['Junction 35', 'Junction 35'],
  ['Date Palm Cafe', 'Date Palm Cafe'],
  ['Oma', 'Oma'],
  ['F E R N', 'Fern'],
  ['#123 Juniper Cafe', 'Juniper Cafe'],
  ['Juniper Cafe Tel: 360-555-0100', 'Juniper Cafe'],
  ['Juniper Cafe-Eastside', 'Juniper Cafe'],
  ['Eastside Chevron', 'Chevron'],
  ['O TARGET', 'Target'],
  ['SAFEWAV', 'Safeway'],
  ['Walgrcens Pharmacy', 'Walgreens'],
  ["Danny's", "Danny's"],
  ['Fernwood Restaurant #1234', 'Fernwood'],
  ['STARBUCKS COFFEE', 'Starbucks'],
  ['Studio 54', 'Studio 54'],
  ['Back Porch', 'Back Porch'],
  ['Phone Repair Pros', 'Phone Repair Pros'],
  ['CAFÉ OLÉ', 'Café Olé'],
  ['WAL*MART', 'Walmart'],
  ['STARBUCKS STORE 1234', 'Starbucks'],
  ['WALGREEMS', 'Walgreens'],
  ['TRADERJOES', "Trader Joe's"],
  ['Shell Beach Cafe', 'Shell Beach Cafe'],
  ["Denny's Auto Repair", "Denny's Auto Repair"],
  ['Shooters', 'Shooters'],
])('proposes "%s" as "%s"', (printedName, expected) => {
  expect(readMerchant([printedName, ...BODY]).proposed).toBe(expected);
});

test.each([
  ['a survey', ['Tell us about your visit', 'for a chance to win', 'Juniper Cafe']],
  ['an order number', [{ text: '142', scale: 3 }, 'DINE IN', 'Juniper Cafe']],
  ['a garbled logo', [{ text: 'Jvnlpr', scale: 3 }, 'Juniper Cafe']],
  ['a name on two rows', ['JUNIPER', 'CAFE']],
  ['a slogan', ['Juniper Cafe', 'Good food is good for the soul']],
  ['a written date', ['Paid on March 4, 2026', 'Juniper Cafe']],
  ['a town that shares a name with a chain', ['Juniper Cafe', 'Burlington']],
  ['a delivery service', ['Juniper Cafe', 'DoorDash']],
  [
    'the customer in a second column',
    [
      ['Juniper Cafe', 'Bill to'],
      ['Suite 4', 'Costco'],
    ],
  ],
  ['a label without a value', ['Validation Code:', 'Juniper Cafe']],
  ['a document title', [['Juniper Cafe', 'INVOICE']]],
  ['a greeting on its own row', ['Welcome to', 'Juniper Cafe']],
])('finds the name in a header with %s', (_, header) => {
  expect(readMerchant([...header, ...BODY]).proposed).toBe('Juniper Cafe');
});

test.each([
  [['www.lowes.com/survey'], "Lowe's"],
  [['Thank you for shopping at Fernwood!'], 'Fernwood'],
  [['Juniper Cafe'], 'Juniper Cafe'],
  [['Expect More. Pay Less.'], 'Target'],
  [['Join the Blue Door club', 'www.bluedoor.com'], 'Blue Door'],
])('finds the name in the footer %j', (footer, expected) => {
  expect(readMerchant([...BODY, ...footer]).proposed).toBe(expected);
});

test('ignores advertised sites', () => {
  expect(readMerchant(['Fernwood', ...BODY, 'Review us at yelp.com', 'Order on doordash.com']).proposed).toBe(
    'Fernwood',
  );
});

test('ignores the internet provider in an email address', () => {
  expect(readMerchant(['Fernwood', ...BODY, 'orders@comcast.net']).proposed).toBe('Fernwood');
});

test('corrects a garbled logo from the greeting', () => {
  const rows = [{ text: 'Fcrnwoad', scale: 2 }, ...BODY, 'Thank you for choosing Fernwood'];
  expect(readMerchant(rows).proposed).toBe('Fernwood');
});

test('ignores a brand among the products', () => {
  const rows = ['Fernwood', '214 Alder Street', ['Wrap', '6.00'], 'chipotle mayo', 'chipotle dip', ['Total', '6.00']];
  expect(readMerchant(rows).proposed).toBe('Fernwood');
});

test('does not propose the customer of an invoice', () => {
  expect(readMerchant(['INVOICE', 'Bill to', 'Maple Studio', ...BODY]).proposed).toBeNull();
});

test('offers another header row as a runner-up', () => {
  expect(readMerchant(['Juniper Cafe', 'Fernwood', ...BODY]).runnerUps).toEqual(['Fernwood']);
});
