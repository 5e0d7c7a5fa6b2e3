import { strFromU8, unzipSync } from 'fflate';
import { writeDraft } from '../../src/database/draftRepository';
import { listLiveRecords } from '../../src/database/recordStore';
import { readCapture } from '../../src/workflows/capture/readCapture';
import { previewPickedFile } from '../../src/workflows/imports/importPreview';
import { prepareImport } from '../../src/workflows/imports/prepareImport';
import { recordRows } from '../../src/workflows/imports/statementActions';
import { suggestRowFilings } from '../../src/workflows/imports/suggestRowFilings';
import { saveItem } from '../../src/workflows/items/saveItem';
import { buildReceiptPhoto, insertCapture } from '../captureFixtures';
import { createTestDirectory } from '../createTestServices';
import { buildChaseCardLines, buildOfxLines, encodeLines } from '../importFixtures';
import { layOutTextLines } from '../layOutTextLines';
import { buildAndReadPackage } from '../readPackage';
import { buildExpense, insertBusiness, insertRecord, insertTrip } from '../records';
import { insertTemplate } from '../recurringRecords';
import { createBackupBytes } from '../sync/backups';
import { syncInTurn } from '../sync/phones';
import { createPhoneOnDisk, listMatchingFiles } from './storageInspection';

const CARD_NUMBER = '4111 1111 1111 1111';
const TEXT = `${CARD_NUMBER} Acct 9876543210 EIN 12-3456789 078-05-1120`;
/** Matches more than the last four digits of any number in `TEXT`. */
const LEADING_DIGITS_PATTERN = /4111 ?1111|98765432|12-345|078-05/;

/** Stores `TEXT` in every free-text field, a file name, OCR text, history and a draft. Returns the business. */
async function fillEveryTextField(services) {
  const buildFields = (...names) => Object.fromEntries(names.map((name) => [name, TEXT]));
  const business = await insertBusiness(services, buildFields('name', 'ownerName', 'lineOfBusiness'));
  const businessYear = { businessId: business.id, year: 2026 };
  const itemFields = { business, ...buildFields('merchant', 'note', 'attendees', 'businessPurpose') };
  await insertTrip(services, { business, ...buildFields('startLabel', 'endLabel', 'purpose') });
  await insertTemplate(services, itemFields);
  await insertRecord(services, 'event', { ...businessYear, name: TEXT });
  await insertRecord(services, 'contact', buildFields('name', 'company', 'email', 'note', 'phone'));
  await insertRecord(services, 'payment_label', { name: TEXT, accountType: 'card', lastFour: '1111' });
  await insertRecord(services, 'vehicle', { name: TEXT, inServiceDate: null, isArchived: false });
  await insertRecord(services, 'category', {
    id: 'supplies',
    name: TEXT,
    lineId: null,
    percentChanges: [],
    isArchived: false,
  });
  await insertRecord(services, 'checklist_answer', {
    ...businessYear,
    rowType: 'missingReceipt',
    subjectId: 'item',
    reason: TEXT,
  });

  const [{ captureId }] = await insertCapture(services, buildReceiptPhoto({ name: `${TEXT}.jpg` }));
  const textRecognizer = { recognizeText: async () => layOutTextLines([TEXT, ['Total', '$42.00'], TEXT]) };
  await readCapture({ ...services, textRecognizer }, captureId);
  const item = buildExpense(services, itemFields);
  await saveItem(services, item, { captureIds: [captureId] });
  await saveItem(services, { ...item, date: '2026-03-04' });
  await writeDraft(services.database, {
    id: item.id,
    href: '/item',
    title: 'expense',
    businessIds: [],
    formValues: item,
  });
  return business;
}

test('no file of the phone or of iCloud holds a full number', async () => {
  const containerDirectory = createTestDirectory();
  const services = await createPhoneOnDisk(containerDirectory);

  await fillEveryTextField(services);
  await syncInTurn(services);

  for (const directory of [services.storage.rootDirectory, containerDirectory]) {
    expect(listMatchingFiles(directory, /•••• 1111/)).not.toEqual([]);
    expect(listMatchingFiles(directory, LEADING_DIGITS_PATTERN)).toEqual([]);
  }
});

test.each([
  [
    'a backup',
    async (services) =>
      Object.values(unzipSync(await createBackupBytes(services)))
        .map((bytes) => strFromU8(bytes))
        .join('\n'),
  ],
  ['the package', async (services, business) => (await buildAndReadPackage(services, [business])).readAllText()],
])('%s holds no full number', async (_description, readText) => {
  const services = await createPhoneOnDisk();

  const text = await readText(services, await fillEveryTextField(services));

  expect(text).toContain('•••• 1111');
  expect(text.match(LEADING_DIGITS_PATTERN)?.[0]).toBeUndefined();
});

test('the drafts that are written while a card number is typed leave none of its leading digits', async () => {
  const services = await createPhoneOnDisk();

  for (let length = 1; length <= CARD_NUMBER.length; length++) {
    const formValues = { note: CARD_NUMBER.slice(0, length) };
    await writeDraft(services.database, { id: 'item', href: '/item', title: 'expense', businessIds: [], formValues });
  }

  expect(listMatchingFiles(services.storage.rootDirectory, LEADING_DIGITS_PATTERN)).toEqual([]);
});

const DESCRIPTIONS = [
  'HARBOR 4111111111111111',
  `HARBOR ${CARD_NUMBER}`,
  'CITY WATER ACCT 9876543210',
  'STATE FEE EIN 12-3456789',
];

test.each([
  ['CSV', buildChaseCardLines(DESCRIPTIONS.map((description) => ['03/04/2026', description, '-42.00']))],
  [
    'OFX',
    buildOfxLines(
      DESCRIPTIONS.map((name) => `<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260304<TRNAMT>-42<NAME>${name}</STMTTRN>`),
    ),
  ],
])('recording the rows of a statement in %s stores no full number', async (format, lines) => {
  const services = await createPhoneOnDisk();
  await insertBusiness(services);
  const card = await insertRecord(services, 'payment_label', { name: 'Visa', accountType: 'card', lastFour: '1111' });
  services.filesToChoose.push({ name: `${CARD_NUMBER}.${format}`, bytes: encodeLines(lines) });

  const { statement } = await prepareImport(services, await previewPickedFile(services), card);
  const filings = await suggestRowFilings(services, statement.rows);
  await recordRows(
    services,
    statement,
    filings.map((filing) => ({ ...filing, feeCents: 0 })),
  );

  expect(await listLiveRecords(services.database, 'item')).toHaveLength(DESCRIPTIONS.length);
  expect(listMatchingFiles(services.storage.rootDirectory, LEADING_DIGITS_PATTERN)).toEqual([]);
});
