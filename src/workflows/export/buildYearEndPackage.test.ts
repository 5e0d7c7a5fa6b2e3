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
import { BusinessLockedError } from '../businesses/businessAccess';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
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
