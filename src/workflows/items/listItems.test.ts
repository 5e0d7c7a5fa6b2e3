import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertReceipt,
  insertRecord,
} from '../../../test/records';
import { listItems, sumItems } from './listItems';

test('pages through items that share one date and creation time without a gap or a repeat', async () => {
  const { services, business } = await createTestContext();
  for (let index = 0; index < 60; index++) await insertExpense(services, { business });

  const firstPage = await listItems(services, {});
  const secondPage = await listItems(services, {}, firstPage.nextCursor);

  expect(new Set([...firstPage.entries, ...secondPage.entries].map((entry) => entry.itemId)).size).toBe(60);
  expect(secondPage).toMatchObject({ entries: { length: 10 }, nextCursor: null });
});

test('sums live items only, net of refunds', async () => {
  const { services, business } = await createTestContext();
  await insertIncome(services, { business, amountCents: 900 });
  await insertExpense(services, { business, amountCents: 500 });
  await insertExpense(services, { business, amountCents: 200, kind: 'refund' });
  await insertExpense(services, { business, amountCents: 7_000, deletedAt: 1 });

  expect(await sumItems(services, {})).toEqual({ entryCount: 3, receivedCents: 900, spentCents: 300 });
});

test('lists nothing of a locked business, even when the filter names it', async () => {
  const { services } = await createTestContext();
  const business = await insertBusiness(services, { isLocked: true });
  await insertExpense(services, { business });

  expect((await listItems(services, { businessId: business.id })).entries).toEqual([]);
});

describe.each([
  ['without search text', null],
  ['with search text', 'harbor'],
])('a filter %s', (_description, searchText) => {
  test.each([
    [{ kind: 'refund' }, 'target'],
    [{ categoryId: 'meals' }, 'target'],
    [{ eventId: 'fair' }, 'target'],
    [{ paymentLabelId: 'visa' }, 'target'],
    [{ contactId: 'ann' }, 'target'],
    [{ minAmountCents: 9_000 }, 'target'],
    [{ maxAmountCents: 4_200 }, 'plain'],
    [{ hasReceipt: true }, 'target'],
    [{ hasReceipt: false }, 'plain'],
    [{ isReconciled: true }, 'target'],
    [{ isReconciled: false }, 'plain'],
  ])('%j selects the %s item', async (filter, expectedId) => {
    const { services, business } = await createTestContext();
    const target = await insertExpense(services, {
      business,
      id: 'target',
      kind: 'refund',
      categoryId: 'meals',
      eventId: 'fair',
      paymentLabelId: 'visa',
      contactIds: ['ann'],
      amountCents: 9_000,
    });
    const plain = await insertExpense(services, { business, id: 'plain', amountCents: 4_200 });
    await insertReceipt(services, { item: target });
    await insertReceipt(services, { item: plain, type: 'audio' });
    const link = { paymentLabelId: 'visa', formatId: 'csv' };
    await insertRecord(services, 'statement_link', { ...link, itemId: 'target' });
    await insertRecord(services, 'statement_link', { ...link, itemId: 'plain', deletedAt: 1 });

    const { entries } = await listItems(services, { ...filter, searchText });

    expect(entries.map((entry) => entry.itemId)).toEqual([expectedId]);
  });
});
