import fc from 'fast-check';
import { readRecordedLines } from '../../../dev/fakes/receiptImage';
import { drawSampleReceipt, SAMPLE_RECEIPTS } from '../../../dev/fakes/sampleReceipts';
import { layOutTextLines } from '../../../test/layOutTextLines';
import { parseReceipt } from './parseReceipt';
import { isProposalEmpty, receiptProposalSchema } from './receiptProposal';

const TODAY = '2026-12-31';

function parseRows(rows) {
  return parseReceipt([layOutTextLines(rows)], TODAY);
}

test.each(SAMPLE_RECEIPTS)('reads the sample receipt of $merchant', (sample) => {
  const lines = readRecordedLines(drawSampleReceipt(sample, '2026-03-04'));
  expect(parseReceipt([lines], TODAY)).toMatchObject({
    merchant: sample.merchant,
    date: '2026-03-04',
    totalCents: sample.totalCents,
    cardLastFour: '4242',
  });
});

test('reads a total on the last page', () => {
  const pages = [
    ['Harbor Hardware', 'Invoice date: March 4, 2026', ['Lumber', '900.00'], ['Page total', '900.00']],
    ['Page 2 of 2', ['Nails', '100.00'], ['Total', '$1,000.00']],
  ];
  expect(parseReceipt(pages.map(layOutTextLines), TODAY)).toMatchObject({
    merchant: 'Harbor Hardware',
    date: '2026-03-04',
    totalCents: 100_000,
  });
});

describe('a label above its value', () => {
  test('identifies the date', () => {
    expect(
      parseRows([
        ['Due date', 'Invoice date'],
        ['04/03/2026', '03/04/2026'],
      ]).date,
    ).toBe('2026-03-04');
  });

  test('identifies the total', () => {
    expect(
      parseRows([
        ['Amount due', 'Remaining credit line'],
        ['$186.00', '$900.00'],
      ]).totalCents,
    ).toBe(18_600);
  });

  test('is ignored when it names an amount and the value is a date', () => {
    expect(parseRows(['NO BALANCE DUE', '03/04/2026']).date).toBe('2026-03-04');
  });

  test('is ignored in a table of items', () => {
    expect(
      parseRows([
        ['Item number and unit price', 'Total'],
        ['3.00', '6.00'],
        ['4.00', '8.00'],
        ['Visa', '14.00'],
      ]).totalCents,
    ).toBe(1400);
  });
});

test('returns an empty proposal for no pages', () => {
  expect(isProposalEmpty(parseReceipt([], TODAY))).toBe(true);
});

describe('card', () => {
  test.each([
    [['XXXXXXXXXXXX1881'], '1881'],
    [['Mastercard ending in 1881'], '1881'],
    [['Visa - 1881'], '1881'],
    [['AMEX ****-******-71881'], '1881'],
    [['Rewards card ********7777', 'Debit ****1881'], '1881'],
    [['Visa 4012 8888 8888 1881'], '1881'],
    [['Gift card ************7777'], null],
    [['Visa 1881.00'], null],
  ])('last four digits of %j are %s', (rows, expected) => {
    expect(parseRows(rows).cardLastFour).toBe(expected);
  });

  test.each([
    ['4012 8888 8888 1881', true],
    ['4012 8888 8888 1881 12/28', true],
    ['4012 8888 8888 1881 5521', false],
    ['************1881', false],
  ])('showsCardNumber for "%s" is %s', (row, expected) => {
    expect(parseRows([row]).showsCardNumber).toBe(expected);
  });

  test('a full card number never reaches the proposal', () => {
    const proposal = parseRows(['Harbor Hardware 4012888888881881 Garden Supply']);
    expect(JSON.stringify(proposal)).not.toContain('40128888');
  });
});

describe('isReturn', () => {
  test.each([
    [['Subtotal -10.00', 'Tax -0.80', 'Total -10.80'], true],
    [['Total 10.80-'], true],
    [['Total ($10.80)'], true],
    [['Refund total 10.80'], true],
    [['*** RETURN ***', 'Total 10.80'], true],
    [['Total - $10.80'], false],
    [['Total 10.80', 'Visa -10.80'], false],
    [['Total 10.80', 'Return policy', 'No refund after 30 days'], false],
    [['RETURN', 'Hat -5.00', 'Coat 15.80', 'Total 10.80'], false],
  ])('for %j is %s, with a positive total', (rows, isReturn) => {
    expect(parseRows(rows)).toMatchObject({ isReturn, totalCents: 1080 });
  });
});

describe('currency', () => {
  test.each([
    [['Total €12,50'], 'EUR'],
    [['Summe 12,50 EUR'], 'EUR'],
    [['Total', '£12.50'], 'GBP'],
    [['Total ¥1,200'], 'JPY'],
    [['Total CA$12.50'], 'CAD'],
    [['Total $12.50', 'All amounts in CAD'], 'CAD'],
    [['Victoria, BC V8W 1P6', 'GST $0.60', 'Total $12.50'], 'CAD'],
    [['RFC ABC010101', 'IVA $16.00', 'Total $116.00'], 'MXN'],
  ])('%j is in %s and proposes no amount', (rows, foreignCurrency) => {
    expect(parseRows(rows)).toMatchObject({ foreignCurrency, totalCents: null, otherTotalsCents: [] });
  });

  test.each([
    [['Soup £6.00', 'Salad $6.50', 'Total $12.50']],
    [['CAD drawing 12.50', 'Total 12.50']],
    [['Toronto, ON M5V 2T6', 'GST 0.00', 'Total USD 12.50']],
  ])('%j is in US dollars', (rows) => {
    expect(parseRows(rows)).toMatchObject({ foreignCurrency: null, totalCents: 1250 });
  });
});

describe('any input gives a proposal that passes the schema', () => {
  const token = fc.oneof(
    fc.constantFrom(
      'Total',
      'Subtotal',
      'Tax',
      'Tip',
      'Cash',
      'Change',
      'Cash back',
      'Visa ****',
      'Welcome to',
      '.com',
    ),
    fc.constantFrom(
      '0.00',
      '-5.00',
      '99,999,999.99',
      '$',
      '€',
      '02/29/',
      'Mar',
      'Staples',
      'ß'.repeat(150),
      'a '.repeat(150),
    ),
    fc.nat(99_999).map((cents) => (cents / 100).toFixed(2)),
    fc.nat(9999).map(String),
    fc.string({ unit: 'binary' }),
  );
  const text = fc.array(token, { maxLength: 4 }).map((tokens) => tokens.join(' '));
  const line = fc.record({ text, x: fc.double(), y: fc.double(), width: fc.double(), height: fc.double() });

  test.each([
    ['level rows', fc.array(text, { maxLength: 30 }).map(layOutTextLines)],
    ['arbitrary boxes', fc.array(line, { maxLength: 30 })],
  ])('%s', (_, page) => {
    const property = fc.property(fc.array(page, { maxLength: 3 }), (pages) => {
      expect(receiptProposalSchema.safeParse(parseReceipt(pages, TODAY)).error).toBeUndefined();
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });
});
