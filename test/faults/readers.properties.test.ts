import fc from 'fast-check';
import { parseBusinessCard } from '../../src/domain/contacts/parseBusinessCard';
import { calendarDateSchema } from '../../src/domain/dates/calendarDate';
import { UserFacingError } from '../../src/domain/errors/userFacingError';
import { amountCentsSchema, parseAmount } from '../../src/domain/money/amounts';
import { parseReceipt } from '../../src/domain/receipts/parseReceipt';
import { receiptProposalSchema } from '../../src/domain/receipts/receiptProposal';
import { redactCardNumbers } from '../../src/domain/text/cardNumbers';
import { ITEM_FILES, readLines, STATEMENT_FILES, TRIP_FILES } from '../importFixtures';
import { layOutTextLines } from '../layOutTextLines';
import { createTextArbitrary, getFuzzOptions } from './arbitraries';

const RECEIPT_TEXT =
  'Harbor Hardware\n1 Pier St\n03/04/2026 10:15\nSubtotal 40.00\nTax 2.00\nTotal $42.00\nVISA ****4242';
const CARD_TEXT = 'Pat Lee\nOwner\nSummit Print Shop LLC\nTel (510) 555-0134\npat@summit.example\nwww.summit.example';
const IMPORT_TEXTS = Object.values({ ...STATEMENT_FILES, ...ITEM_FILES, ...TRIP_FILES }).map((lines) =>
  lines.join('\n'),
);

function assertForMutations(samples, checkText, runCount = 200) {
  const property = fc.asyncProperty(createTextArbitrary(samples), async (text) => checkText(text));
  return fc.assert(property, getFuzzOptions(runCount));
}

test('the receipt reader returns a valid proposal', () =>
  assertForMutations([RECEIPT_TEXT], (text) => {
    const proposal = parseReceipt([layOutTextLines(text.split('\n'))], '2026-10-15');

    expect(receiptProposalSchema.safeParse(proposal).error).toBeUndefined();
  }));

test('the business card reader returns text for every field', () =>
  assertForMutations([CARD_TEXT], (text) => {
    const anyText = expect.any(String);

    const card = parseBusinessCard(layOutTextLines(text.split('\n')));

    expect(card).toEqual({ name: anyText, company: anyText, phone: anyText, email: anyText });
  }));

test('a card number is redacted whatever text surrounds it', () =>
  assertForMutations([RECEIPT_TEXT, CARD_TEXT], (text) => {
    expect(redactCardNumbers(`${text} card 5555 5555 5555 4444 paid ${text}`)).not.toContain('5555 5555 5555');
  }));

test('the amount reader returns valid cents or a message', () =>
  assertForMutations(['$1,234.56', '12,5', '.99', '99999999.99'], (text) => {
    const result = parseAmount(text);

    if (result.isValid) expect(amountCentsSchema.safeParse(result.value).error).toBeUndefined();
    else expect(result.message).toMatch(/\w/);
  }));

test('the import reader returns valid rows or a refusal', () =>
  assertForMutations(
    IMPORT_TEXTS,
    async (text) => {
      // There are no rows yet when the app has a question about the columns.
      const { moneyRows = [], tripRows = [] } = await readLines([text]).catch((error) => {
        if (error instanceof UserFacingError) return {};
        throw error;
      });

      for (const row of [...moneyRows, ...tripRows]) {
        expect(calendarDateSchema.safeParse(row.date).error).toBeUndefined();
        expect(Number.isSafeInteger(row.amountCents ?? row.distanceTenths)).toBe(true);
      }
    },
    500,
  ));
