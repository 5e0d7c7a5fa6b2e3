import { createHash } from 'node:crypto';
import { buildAndReadPackage } from '../../../test/readPackage';
import { createTestContext, insertExpense, insertReceipt } from '../../../test/records';
import { writeSetting } from '../../database/settingRepository';
import { getStoredFileUri } from '../files/storedFiles';
import { SYNC_ENABLED_SETTING } from '../sync/syncSetting';
import { buildYearEndPackage } from './buildYearEndPackage';

const RECEIPT_PATH = 'receipts/Bakery/Q1/2026-03-03_Home-Depot_42.00_R1A2B3C4D.jpg';

let services;
let business;
let item;
let receiptUri;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
  item = await insertExpense(services, {
    business,
    id: '1a2b3c4d-item',
    merchant: 'Home Depot',
    date: '2026-03-03',
    amountCents: 42_00,
  });
  receiptUri = getStoredFileUri(services.fileStorage, (await insertReceipt(services, { item })).filePath);
});

test('holds the unchanged file under its business and quarter', async () => {
  const { files } = await buildAndReadPackage(services, [business]);

  expect(files[RECEIPT_PATH]).toEqual(await services.fileStorage.readFile(receiptUri));
});

test('has the reference and the path in the item’s row', async () => {
  const { readCsv } = await buildAndReadPackage(services, [business]);

  expect(readCsv('ledger.csv')).toMatchObject([{ Reference: 'R1A2B3C4D', Receipt: RECEIPT_PATH }]);
});

test('has real dates and numbers in the workbook', async () => {
  const { Ledger } = await (await buildAndReadPackage(services, [business])).readSheets();

  expect(Ledger).toMatchObject([{ Date: new Date('2026-03-03T00:00:00Z'), Gross: 42 }]);
});

test('links the receipt from the workbook', async () => {
  const { readAllText } = await buildAndReadPackage(services, [business]);

  expect(readAllText()).toContain(`HYPERLINK("${RECEIPT_PATH}"`);
});

test('numbers further pages and marks a voice memo', async () => {
  services.setNow('2026-10-16T12:00:00Z');
  await insertReceipt(services, { item });
  await services.fileStorage.copyFile(receiptUri, getStoredFileUri(services.fileStorage, 'attachments/memo.m4a'));
  await insertReceipt(services, { item, type: 'audio', filePath: 'attachments/memo.m4a' });

  const { receiptPaths } = await buildAndReadPackage(services, [business]);

  expect(receiptPaths.map((path) => path.split('R1A2B3C4D')[1]).sort()).toEqual(['.jpg', '_2.jpg', '_memo.m4a']);
});

test('lists the hash of every other file in SHA256SUMS', async () => {
  const { files, readText } = await buildAndReadPackage(services, [business]);

  const expectedLines = Object.keys(files)
    .filter((path) => !path.endsWith('/') && path !== 'SHA256SUMS')
    .sort()
    .map((path) => `${createHash('sha256').update(files[path]).digest('hex')}  ${path}\n`);
  expect(readText('SHA256SUMS')).toBe(expectedLines.join(''));
});

test('reads no file into JavaScript', async () => {
  const readFile = jest.fn();
  const request = { businessIds: [business.id], year: 2026 };

  await buildYearEndPackage(
    { ...services, fileStorage: { ...services.fileStorage, readFile } },
    request,
    `${receiptUri}.zip`,
  );

  expect(readFile).not.toHaveBeenCalled();
});

test('names a missing receipt in each document', async () => {
  await services.fileStorage.deletePath(receiptUri);

  const { readText } = await buildAndReadPackage(services, [business]);

  for (const path of ['index.html', 'summary.html', 'ledger.csv'])
    expect(readText(path)).toMatch(/Home Depot.*Missing from the phone/);
});

test('has no link to a missing receipt', async () => {
  await services.fileStorage.deletePath(receiptUri);

  expect((await buildAndReadPackage(services, [business])).readAllText()).not.toMatch(
    /(href=|src=|HYPERLINK\()"receipts/,
  );
});

test('reports an absent file as downloading while sync is on', async () => {
  await services.fileStorage.deletePath(receiptUri);
  await writeSetting(services.database, SYNC_ENABLED_SETTING, true);

  expect((await buildAndReadPackage(services, [business])).problemFiles).toMatchObject([{ problem: 'downloading' }]);
});

test('includes an altered receipt and reports it', async () => {
  await services.fileStorage.writeFile(receiptUri, 'other bytes');

  expect(await buildAndReadPackage(services, [business])).toMatchObject({
    receiptPaths: [RECEIPT_PATH],
    problemFiles: [{ itemSummary: 'Home Depot, Mar 3, 2026, $42.00', problem: 'altered' }],
  });
});
