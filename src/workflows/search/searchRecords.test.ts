import {
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { getEntryKey } from '../../domain/items/ledger';
import { deleteRecord } from '../records/deleteRecord';
import { searchRecords, sumSearchResults } from './searchRecords';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

async function searchMerchants(searchText, filter = {}) {
  return (await searchRecords(services, { ...filter, searchText })).entries.map((entry) => entry.merchant);
}

async function insertOneOfEachType(owner) {
  return {
    item: await insertExpense(services, { business: owner, note: 'Orchard ladder' }),
    trip: await insertTrip(services, { business: owner, endLabel: 'Orchard' }),
    event: await insertRecord(services, 'event', { businessId: owner.id, name: 'Orchard fair', year: 2026 }),
    contact: await insertRecord(services, 'contact', {
      name: 'Ann',
      company: 'Orchard Co',
      phone: '',
      email: '',
      note: '',
    }),
  };
}

describe('matching', () => {
  test.each([
    ['ardw', 'Harbor Hardware'],
    ['hardware HARBOR', 'Harbor Hardware'],
    ['cafe', 'CAFÉ Luna'],
    ['CAFÉ', 'Cafe Luna'],
    ['cafe\u0301', 'Café Luna'],
    ['pho', 'Phở 99'],
    ['bp', 'BP'],
    ['bp', 'BP® Fuel'],
    ['fe', 'CAFÉ'],
    ['FÉ', 'Cafe'],
    ['af', 'Café'],
    ['n', 'Piña'],
    ['ЧА', 'чай'],
    ['чай', 'Чайная'],
    ['김밥', '김밥천국'],
    ['joe’s', "Joe's"],
    ["joe's", 'Joe’s'],
    ['"big"', 'The "Big" One'],
    ['"', '12" Pizza'],
    ['%', '100% Juice'],
    ['_', 'snake_case'],
    ['\\', 'A\\B'],
    ['*', 'SQ *BAKERY'],
    ['^', 'x^2'],
    [']', 'é[1]'],
    ['AND', 'Sand Co'],
    ['text:', 'Text: One'],
    ['🍕', 'Luigi 🍕'],
    ['I❤️NY', 'I❤️NY Gifts'],
  ])('%s finds only %s', async (searchText, merchant) => {
    await insertExpense(services, { business, merchant });
    await insertExpense(services, { business, merchant: 'Öl–Depot' });

    expect(await searchMerchants(searchText)).toEqual([merchant]);
  });

  test.each(['34', '1234', '1,234.5', '$1234.50', '$1,234.50'])(
    '%s finds an amount of $1,234.50',
    async (searchText) => {
      await insertExpense(services, { business, merchant: 'Oven', amountCents: 123_450 });
      await insertExpense(services, { business, merchant: 'Flour', amountCents: 900 });

      expect(await searchMerchants(searchText)).toEqual(['Oven']);
    },
  );

  test.each(['note', 'attendees', 'businessPurpose'])('searches %s', async (field) => {
    await insertExpense(services, { business, [field]: 'Zanzibar' });

    expect(await searchMerchants('zanzi')).toEqual(['Harbor Hardware']);
  });

  test('requires every term, one in the merchant and one in the receipt text', async () => {
    await insertReceipt(services, { item: await insertExpense(services, { business }), recognizedText: 'LADDER' });
    await insertExpense(services, { business, merchant: 'Harbor Cafe' });

    expect(await searchMerchants('harbor ladder')).toEqual(['Harbor Hardware']);
  });

  test('does not match the tags of a document', async () => {
    await insertExpense(services, { business });

    expect(await searchMerchants(business.id.slice(-3))).toEqual([]);
  });
});

describe('index maintenance', () => {
  test('replaces the text of an edited item', async () => {
    const { id } = await insertExpense(services, { business, merchant: 'Before' });

    await insertExpense(services, { business, id, merchant: 'After' });

    expect([await searchMerchants('before'), await searchMerchants('after')]).toEqual([[], ['After']]);
  });

  test('follows an item to another business', async () => {
    const { id } = await insertExpense(services, { business });
    const studio = await insertBusiness(services, { name: 'Studio' });

    await insertExpense(services, { business: studio, id });

    expect(await searchMerchants('harbor', { businessId: studio.id })).toEqual(['Harbor Hardware']);
  });

  test('indexes a receipt that arrives before its item', async () => {
    await insertReceipt(services, { item: { id: 'late-item' }, recognizedText: 'LADDER' });

    await insertExpense(services, { business, id: 'late-item' });

    expect(await searchMerchants('ladder')).toEqual(['Harbor Hardware']);
  });

  test('follows a receipt to another item of the same date', async () => {
    const item = await insertExpense(services, { business });
    const receipt = await insertReceipt(services, { item, recognizedText: 'LADDER' });
    const otherItem = await insertExpense(services, { business, merchant: 'Depot' });

    await insertRecord(services, 'attachment', { ...receipt, itemId: otherItem.id });

    expect(await searchMerchants('ladder')).toEqual(['Depot']);
  });

  test('removes the text of a deleted receipt', async () => {
    const item = await insertExpense(services, { business });
    const receipt = await insertReceipt(services, { item, recognizedText: 'LADDER' });

    await deleteRecord(services, 'attachment', receipt.id);

    expect(await searchMerchants('ladder')).toEqual([]);
  });

  test('indexes only the last four digits of a card number', async () => {
    await insertExpense(services, { business, note: 'Card 4012888888881881' });

    expect([await searchMerchants('40128888'), await searchMerchants('1881')]).toEqual([[], ['Harbor Hardware']]);
  });
});

describe('results', () => {
  const ONE_ROW = { length: 1 };

  test('are grouped by type', async () => {
    await insertOneOfEachType(business);

    const page = await searchRecords(services, { searchText: 'orchard' });

    expect(page).toMatchObject({ entries: ONE_ROW, trips: ONE_ROW, events: ONE_ROW, contacts: ONE_ROW });
  });

  test('are counted and summed', async () => {
    await insertOneOfEachType(business);
    await insertExpense(services, { business, amountCents: 999 });

    expect(await sumSearchResults(services, { searchText: 'orchard' })).toEqual({
      items: { entryCount: 1, receivedCents: 0, spentCents: 4_200 },
      recordCounts: { event: 1, contact: 1, trip: 1 },
    });
  });

  test('omit deleted records', async () => {
    for (const [recordType, { id }] of Object.entries(await insertOneOfEachType(business))) {
      await deleteRecord(services, recordType, id);
    }

    const page = await searchRecords(services, { searchText: 'orchard' });

    expect(page).toMatchObject({ entries: [], trips: [], events: [], contacts: [] });
  });

  test('omit a locked business, even one whose id ends like a visible one', async () => {
    await insertOneOfEachType(await insertBusiness(services, { id: `locked-${business.id}`, isLocked: true }));

    const page = await searchRecords(services, { searchText: 'orchard' });

    expect(page).toMatchObject({ entries: [], trips: [], events: [] });
  });

  test('hold no item when no business is visible', async () => {
    await insertExpense(services, { business });
    await insertBusiness(services, { id: business.id, isLocked: true });

    expect(await searchMerchants('harbor')).toEqual([]);
  });

  test('hold items only under a filter that only items have', async () => {
    await insertOneOfEachType(business);

    const page = await searchRecords(services, { searchText: 'orchard', hasReceipt: false });

    expect(page).toMatchObject({ entries: ONE_ROW, trips: [], events: [], contacts: [] });
  });

  test('include both ends of a date range, newest first', async () => {
    for (const date of ['2026-12-31', '2025-12-31', '2027-01-01', '2026-01-01']) {
      await insertExpense(services, { business, date, merchant: `Depot ${date}` });
    }

    const merchants = await searchMerchants('depot', { range: { startDate: '2026-01-01', endDate: '2026-12-31' } });

    expect(merchants).toEqual(['Depot 2026-12-31', 'Depot 2026-01-01']);
  });

  test('page through split items without a gap or a repeat', async () => {
    const split = buildSplit({ business, amountCents: 100 }, { business, amountCents: 200 });
    for (let index = 0; index < 55; index++) await insertExpense(services, split);

    const firstPage = await searchRecords(services, { searchText: 'harbor' });
    const secondPage = await searchRecords(services, { searchText: 'harbor' }, firstPage.nextCursor);

    const keys = [...firstPage.entries, ...secondPage.entries].map(getEntryKey);
    expect([keys.length, new Set(keys).size]).toEqual([110, 110]);
  });
});
