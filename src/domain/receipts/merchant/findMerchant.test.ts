import { layOutTextLines } from '../../../../test/layOutTextLines';
import { MERCHANT_GROUPS } from '../../merchants/merchantIndex';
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
  ['Casa Chipotle', 'Casa Chipotle'],
  ['Cafe Rico', 'Cafe Rico'],
  ["Mario's Pizza", "Mario's Pizza"],
  ['Tanager Optical', 'Tanager Optical'],
  ['Station 16 Grill', 'Station 16 Grill'],
  ['After Hours Lounge', 'After Hours Lounge'],
  ['21st Street Optical', '21st Street Optical'],
  ['KJM Inc. DBA Fernwood', 'Fernwood'],
  ['Fernwood 900 Pine Road', 'Fernwood'],
  ['FERNWOOD RESTAURAHT', 'Fernwood Restaurant'],
  ['Fernwood Kitchens', 'Fernwood Kitchens'],
  ['O TARGET', 'Target'],
  ['SAFEWAV', 'Safeway'],
  ['Walgrcens Pharmacy', 'Walgreens'],
  ["Danny's", "Danny's"],
  ['Fernwood Restaurant #1234', 'Fernwood'],
  ['STARBUCKS COFFEE', 'Starbucks'],
  ['COSTCO E WHOLESALE', 'Costco Wholesale'],
  ['KENTUCKY FRIED CHICKEN', 'Kentucky Fried Chicken'],
  ['CHINA WOK II', 'China Wok II'],
  ['FERNVVOOD DlNER', 'Fernwood Diner'],
  ['SAVVY SALON', 'Savvy Salon'],
  ['410062 Fernwood', 'Fernwood'],
  ['Welcorne fo Fernwood', 'Fernwood'],
  ["Denny'sRestaurant", "Denny's"],
  ['The UPS Store #1234', 'The UPS Store'],
  ['Fernwood General Store #12', 'Fernwood General Store'],
  ['Fernwood & Lee, PLLC', 'Fernwood & Lee'],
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

test('proposes each listed name, printed in capitals, as the list spells it', () => {
  const listedNames = MERCHANT_GROUPS.flatMap(({ entries }) => entries.map((entry) => entry.split('|')[0]));
  expect(listedNames.filter((name) => readMerchant([name.toUpperCase(), ...BODY]).proposed !== name)).toEqual([]);
});

test.each([
  ['a survey', ['Tell us about your visit', 'for a chance to win', 'Juniper Cafe']],
  ['an order number', [{ text: '142', scale: 3 }, 'DINE IN', 'Juniper Cafe']],
  ['a garbled logo', [{ text: 'Jvnlpr', scale: 3 }, 'Juniper Cafe']],
  ['a name on two rows', ['JUNIPER', 'CAFE']],
  ['a slogan', ['Juniper Cafe', 'Good food is good for the soul']],
  ['a slogan above it', ['Family Owned and Operated', 'Juniper Cafe', 'Eastside']],
  ['plain text above its logo', ['Farm Fresh', { text: 'Juniper Cafe', scale: 2 }, 'Eastside']],
  ['a misread logo of its last word', [{ text: 'Cofe', scale: 2 }, 'Juniper Cafe', 'Eastside']],
  ['its social media handle', ['@OlympiaEats', 'Juniper Cafe']],
  ['an amount due beside it', [['Juniper Cafe', 'Amount due $6.00']]],
  ['the customer in large type', ['Juniper Cafe', { text: 'Sarah', scale: 2 }]],
  ['a fragment above it', ['Aewl', 'Juniper Cafe', 'Eastside']],
  ['a misread copy above it', ['Junlpor Cafe', 'Juniper Cafe']],
  ['a logo with one legible word', [{ text: 'Wxmbo CAFE', scale: 2 }, 'Juniper Cafe']],
  ['a landmark', ['Juniper Cafe', 'Next to Walmart']],
  ['the hotel that it is in', ['Juniper Cafe', 'Hyatt Regency Olympia']],
  ['a legal name', ['KJM Holdings LLC', 'dba Juniper Cafe']],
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
  [['Fernwood #12', '214 Alder Street'], 'Fernwood'],
  [['Expect More. Pay Less.'], 'Target'],
  [['Join the Blue Door club', 'www.bluedoor.com'], 'Blue Door'],
])('finds the name in the footer %j', (footer, expected) => {
  expect(readMerchant([...BODY, ...footer]).proposed).toBe(expected);
});

test.each([
  ['its short name', 'Outback', ['OUTBACK', ...BODY]],
  ['its descriptor on a second row', 'Outback', ['OUTBACK', 'STEAKHOUSE', ...BODY]],
  ['its full name on one row', 'Outback Steakhouse', ['OUTBACK STEAKHOUSE', ...BODY]],
  ['only its survey site', 'Outback Steakhouse', [...BODY, 'www.telloutback.com']],
])('proposes a chain that prints %s as "%s"', (_, expected, rows) => {
  expect(readMerchant(rows).proposed).toBe(expected);
});

test.each([
  ['Wakgreeus', 'Walgreens'],
  ['TARGEI', 'Target'],
  ['Red Rooster', 'Red Rooster'],
  ["Mitchell's", "Mitchell's"],
])('proposes the logo "%s" as "%s"', (text, expected) => {
  expect(readMerchant([{ text, scale: 2 }, ...BODY]).proposed).toBe(expected);
});

test.each([
  [['FERNWOOD', 'Irish Pub'], 'Fernwood Irish Pub'],
  [["Oma's", 'Country Kitchen'], "Oma's Country Kitchen"],
  [['BASKIN-', 'ROBBINS'], 'Baskin-Robbins'],
  [['FERNWOOD', 'C0FFEE'], 'Fernwood Coffee'],
  [
    [
      { text: 'The Blue', scale: 2 },
      { text: 'Heron', scale: 2 },
    ],
    'The Blue Heron',
  ],
  [
    [
      ['Invoice', 'FERNWOOD'],
      ['Net thirty', 'LUMBER'],
    ],
    'Fernwood Lumber',
  ],
])('joins the rows %j', (header, expected) => {
  expect(readMerchant([...header, ...BODY]).proposed).toBe(expected);
});

test.each(['We proudly serve Starbucks coffee', 'Thanks for visiting! Drive Safely', 'Thanks for ordering, Sarah'])(
  'prefers a plain header name to the footer "%s"',
  (footer) => {
    expect(readMerchant(['Cedar Sage', ...BODY, footer]).proposed).toBe('Cedar Sage');
  },
);

test('prefers the chain of the slogan to the chain that a truncated logo resembles', () => {
  expect(readMerchant([{ text: 'lmart', scale: 2 }, 'Save money. Live better.', ...BODY]).proposed).toBe('Walmart');
});

test('proposes the chain in a franchise name when its domain confirms it', () => {
  expect(readMerchant(['Eastside Chevron', ...BODY, 'www.chevron.com']).proposed).toBe('Chevron');
});

test('keeps a repeated name that contains an ambiguous chain name', () => {
  expect(readMerchant(['Shell Beach Cafe', ...BODY, 'Shell Beach Cafe']).proposed).toBe('Shell Beach Cafe');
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

test('corrects a garbled logo from a longer name in the footer', () => {
  expect(readMerchant([{ text: 'Fcrnwoad', scale: 2 }, ...BODY, 'Fernwood Supermarket']).proposed).toBe(
    'Fernwood Supermarket',
  );
});

test('prefers the header name that the footer greets', () => {
  const rows = ['Harbor Hotel', 'The Blue Heron', ...BODY, 'Thank you for dining at The Blue Heron'];
  expect(readMerchant(rows).proposed).toBe('The Blue Heron');
});

test('ignores the name of a chain as a lower-case word', () => {
  expect(readMerchant(['Fernwood', ...BODY, 'League sign-ups are open']).proposed).toBe('Fernwood');
});

test('proposes nothing when the header names only the city', () => {
  expect(readMerchant([{ text: 'Olympia', scale: 1.4 }, ...BODY]).proposed).toBeNull();
});

test('ignores a brand among the products', () => {
  const rows = ['Fernwood', '214 Alder Street', ['Wrap', '6.00'], 'chipotle mayo', 'chipotle dip', ['Total', '6.00']];
  expect(readMerchant(rows).proposed).toBe('Fernwood');
});

test('does not propose the customer of an invoice', () => {
  expect(readMerchant(['INVOICE', 'Bill to', 'Maple Studio', ...BODY]).proposed).toBeNull();
});

test.each([
  [['OUTBACK', 'STEAKHOUSE'], 'Outback Steakhouse'],
  [['FERNWOOD', 'Irish Pub'], 'Fernwood'],
  [[{ text: 'FERNWOOD', scale: 2 }, 'Pub'], 'Fernwood Pub'],
])('offers for the header %j the runner-up "%s"', (header, expected) => {
  expect(readMerchant([...header, ...BODY]).runnerUps[0]).toBe(expected);
});

test('offers another header row as a runner-up', () => {
  expect(readMerchant(['Juniper Cafe', 'Fernwood', ...BODY]).runnerUps).toEqual(['Fernwood']);
});
