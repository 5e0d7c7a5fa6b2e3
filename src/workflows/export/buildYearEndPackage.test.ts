import { createHash } from 'node:crypto';
import { buildAndReadPackage } from '../../../test/readPackage';
import {
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { insertVehicleYear } from '../../../test/reportRecords';
import { writeSetting } from '../../database/settingRepository';
import { BusinessLockedError } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { SYNC_ENABLED_SETTING } from '../sync/syncSetting';
import { buildYearEndPackage } from './buildYearEndPackage';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

describe('a package with one receipt', () => {
  let item;
  let receiptUri;

  beforeEach(async () => {
    item = await insertExpense(services, {
      business,
      id: '1a2b3c4d-item',
      merchant: 'Home Depot',
      date: '2026-03-03',
      amountCents: 42_00,
    });
    receiptUri = getStoredFileUri(services.fileStorage, (await insertReceipt(services, { item })).filePath);
  });

  const RECEIPT_PATH = 'receipts/Bakery/Q1/2026-03-03_Home-Depot_42.00_R1A2B3C4D.jpg';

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
});

test('a split receipt is under both businesses', async () => {
  const studio = await insertBusiness(services, { name: 'Studio', fiscalStartMonth: 3 });
  const split = buildSplit({ business, amountCents: 60_00 }, { business: studio, amountCents: 40_00 });
  await insertReceipt(services, { item: await insertExpense(services, { ...split, date: '2026-04-01' }) });

  const { receiptPaths } = await buildAndReadPackage(services, [business, studio]);

  expect(receiptPaths).toEqual([
    expect.stringMatching(/^receipts\/Bakery\/Q2\/.*_60\.00_/),
    expect.stringMatching(/^receipts\/Studio\/Q1\/.*_40\.00_/),
  ]);
});

test('an empty year gives a package that says so', async () => {
  const { readText, readSheets } = await buildAndReadPackage(services, [business]);

  for (const text of [readText('index.html'), readText('summary.html'), JSON.stringify(await readSheets())]) {
    expect(text).toContain('No income, expenses or business trips were recorded');
  }
});

test('a corporation’s package does not mention Schedule C', async () => {
  const corporation = await insertBusiness(services, { entityType: 'sCorporation' });
  await insertExpense(services, { business: corporation });
  await insertTrip(services, { business: corporation });

  expect((await buildAndReadPackage(services, [corporation])).readAllText()).not.toMatch(/Schedule C|Line 22|Part IV/);
});

test('the mileage log gives each trip’s source and entry date', async () => {
  await insertTrip(services, {
    business,
    date: '2026-03-03',
    source: 'gps',
    distanceTenths: 100,
    measuredDistanceTenths: 94,
  });

  expect((await buildAndReadPackage(services, [business])).readCsv('mileage-log.csv')).toMatchObject([
    {
      Date: '2026-03-03',
      Miles: '10.0',
      Rate: '0.725',
      Value: '7.25',
      Source: 'GPS, edited from 9.4 mi',
      'Entered on': '2026-10-15',
    },
  ]);
});

test.each(['ledger.csv', 'mileage-log.csv'])('%s starts with a UTF-8 byte order mark', async (path) => {
  const { files } = await buildAndReadPackage(services, [business]);

  expect([...files[path].slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

describe('a locked business', () => {
  let studio;

  beforeEach(async () => {
    studio = await insertBusiness(services, { name: 'Studio', isLocked: true });
  });

  test('cannot be exported', async () => {
    await expect(buildAndReadPackage(services, [business, studio])).rejects.toThrow(BusinessLockedError);
  });

  test('appears in another business’s package by name only', async () => {
    const event = await insertRecord(services, 'event', { businessId: studio.id, name: 'Secret fair', year: 2026 });
    const split = buildSplit(
      { business, amountCents: 60_00 },
      { business: studio, categoryId: 'advertising', eventId: event.id, amountCents: 777_00 },
    );
    await insertExpense(services, { ...split, note: 'Secret note' });
    await insertVehicleYear(services, { method: 'actual', totalMiles: 1_000 });
    await insertTrip(services, { business });
    await insertTrip(services, { business: studio, endLabel: 'Secret address', distanceTenths: 7_770 });
    await insertExpense(services, {
      business: studio,
      categoryId: 'fuel',
      merchant: 'Secret garage',
      amountCents: 777_00,
    });
    await insertExpense(services, { business: studio, categoryId: 'contractors', merchant: 'Secret helper' });

    const text = (await buildAndReadPackage(services, [business])).readAllText();

    expect(text).toContain('Split with Studio');
    expect(text).not.toMatch(/Secret|Advertising|777\.0|837\.0/);
  });
});

describe('names that look like code or paths', () => {
  const NAMES = [
    '<script>alert(1)</script>',
    '=1+1',
    '-1+1',
    '../..',
    'CON',
    'Café "A/B" #1',
    '🥐',
    '🥖',
    'x'.repeat(80),
  ];
  let builtPackage;

  beforeEach(async () => {
    const businesses = [];
    for (const name of NAMES) {
      businesses.push(await insertBusiness(services, { name }));
      await insertReceipt(services, {
        item: await insertExpense(services, { business: businesses.at(-1), merchant: name }),
      });
    }
    builtPackage = await buildAndReadPackage(services, businesses);
  });

  test('stay text in the HTML, the CSV and the workbook', async () => {
    const { readText, readCsv, readSheets } = builtPackage;

    expect(readText('index.html') + readText('summary.html')).not.toContain('<script>alert');
    expect(readCsv('ledger.csv').map((row) => row.Description)).toEqual(
      NAMES.map((name) => name.replace(/^[=-]/, "'$&")),
    );
    expect((await readSheets()).Ledger.map((row) => [row.Business, row.Description])).toEqual(
      NAMES.map((name) => [name, name]),
    );
  });

  test('get short, unique paths that are valid on Windows', () => {
    const { receiptPaths } = builtPackage;

    expect(new Set(receiptPaths.map((path) => path.split('/')[1].toLowerCase())).size).toBe(NAMES.length);
    for (const path of receiptPaths) expect(path).toMatch(/^receipts\/(?!CON\/)[\w-]{1,40}\/Q1\/\d[\w.-]{1,70}\.jpg$/);
  });
});
