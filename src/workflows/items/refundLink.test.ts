import {
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertRecord,
  insertRefund,
} from '../../../test/records';
import { findRecord } from '../../database/recordStore';
import { runWriteTransaction } from '../../database/writeTransaction';
import { buildItemFields, getFormBusinessIds, getItemFormValues, itemFormSchema } from '../../domain/items/itemForm';
import { getLinkValues, getUnlinkValues } from '../../domain/items/refundLink';
import { deleteRecord } from '../records/deleteRecord';
import { markItemRestored } from './deleteItem';
import { recategorizeEntries } from './editEntries';
import { loadNewItemValues } from './loadNewItemValues';
import { saveItem } from './saveItem';

/** A $90 purchase: $60 of the bakery's supplies and $30 of the studio's office expenses. One third is no whole percent. */
async function createSplitPurchase() {
  const { services, business } = await createTestContext();
  const studio = await insertBusiness(services, { name: 'Studio' });
  const purchase = await insertExpense(
    services,
    buildSplit({ business, amountCents: 6_000 }, { business: studio, amountCents: 3_000, categoryId: 'office' }),
  );
  const buildExpectedParts = (bakeryCents, studioCents) => [
    { businessId: business.id, categoryId: 'supplies', eventId: null, amountCents: bakeryCents },
    { businessId: studio.id, categoryId: 'office', eventId: null, amountCents: studioCents },
  ];
  return { services, business, studio, purchase, buildExpectedParts };
}

function unlinkRefund(values) {
  return { ...values, ...getUnlinkValues(values) };
}

/** Saves the form `values` as the editor does, and returns the stored allocations. */
async function saveForm(services, values, id = 'new-refund') {
  await saveItem(services, buildItemFields(id, itemFormSchema.parse(values)));
  return (await findRecord(services.database, 'item', id)).allocations;
}

describe('unlinking in the editor', () => {
  test('keeps the exact parts of a saved refund', async () => {
    const { services, purchase, buildExpectedParts } = await createSplitPurchase();
    await insertRefund(services, { purchase, amountCents: 1_000 });
    const { id } = await insertRefund(services, { purchase, amountCents: 1_000, date: '2026-03-04' });
    const refund = await findRecord(services.database, 'item', id);

    expect(await saveForm(services, unlinkRefund(getItemFormValues(refund)), id)).toEqual(buildExpectedParts(666, 334));
  });

  test('apportions an amount that was entered before', async () => {
    const { services, purchase, buildExpectedParts } = await createSplitPurchase();
    const values = { ...(await loadNewItemValues(services, { purchaseId: purchase.id })), amountCents: '45' };

    expect(await saveForm(services, unlinkRefund(values))).toEqual(buildExpectedParts(3_000, 1_500));
  });

  test('gives a refund without an amount the percent of its purchase', async () => {
    const { services, studio, purchase } = await createSplitPurchase();

    expect(unlinkRefund(await loadNewItemValues(services, { purchaseId: purchase.id }))).toMatchObject({
      isSplit: true,
      splitBusinessId: studio.id,
      splitMode: 'percent',
      splitShare: '33.33',
    });
  });

  test('keeps the split of a purchase that was chosen in the picker', async () => {
    const { services, purchase, buildExpectedParts } = await createSplitPurchase();
    const values = { ...(await loadNewItemValues(services, { kind: 'refund' })), amountCents: '45' };
    const linkedValues = { ...values, ...getLinkValues(values, purchase) };

    expect(await saveForm(services, unlinkRefund(linkedValues))).toEqual(buildExpectedParts(3_000, 1_500));
  });

  test('omits a part of zero cents', async () => {
    const { services, business, purchase } = await createSplitPurchase();
    const refund = await insertRefund(services, { purchase, amountCents: 1 });

    expect(await saveForm(services, unlinkRefund(getItemFormValues(refund)), refund.id)).toMatchObject([
      { businessId: business.id, amountCents: 1 },
    ]);
  });
});

describe.each([
  ['deleted', () => ({ deletedAt: 1 })],
  [
    'changed to income',
    (business) => ({ kind: 'income', ...buildSplit({ business, amountCents: 9_000, categoryId: 'sales' }) }),
  ],
])('a refund whose purchase was %s on another phone', (_change, buildPurchaseChange) => {
  async function createOrphanedRefund() {
    const context = await createSplitPurchase();
    const { services, business, purchase } = context;
    const refund = await insertRefund(services, { purchase, amountCents: 3_000 });
    await insertRecord(services, 'item', { ...purchase, ...buildPurchaseChange(business) });
    return { ...context, refund };
  }

  test('keeps its parts when its note is edited', async () => {
    const { services, refund, buildExpectedParts } = await createOrphanedRefund();
    const values = { ...getItemFormValues(refund), note: 'Wrong size' };

    expect(await saveForm(services, values, refund.id)).toEqual(buildExpectedParts(2_000, 1_000));
  });

  test('keeps its proportions when its amount is edited', async () => {
    const { services, refund, buildExpectedParts } = await createOrphanedRefund();
    const values = { ...getItemFormValues(refund), amountCents: '15' };

    expect(await saveForm(services, values, refund.id)).toEqual(buildExpectedParts(1_000, 500));
  });

  test('can have one part recategorized', async () => {
    const { services, refund } = await createOrphanedRefund();

    await recategorizeEntries(services, [{ itemId: refund.id, allocationIndex: 1 }], 'equipment');

    expect((await findRecord(services.database, 'item', refund.id)).allocations).toMatchObject([
      { categoryId: 'supplies', amountCents: 2_000 },
      { categoryId: 'equipment', amountCents: 1_000 },
    ]);
  });
});

test('a refund that is unlinked by its restore keeps its parts', async () => {
  const { services, purchase, buildExpectedParts } = await createSplitPurchase();
  const refund = await insertRefund(services, { purchase, amountCents: 3_000 });
  await deleteRecord(services, 'item', refund.id);
  await saveItem(services, { ...purchase, kind: 'income' });

  await runWriteTransaction(services, (transaction) => markItemRestored(transaction, refund.id));

  expect(await findRecord(services.database, 'item', refund.id)).toMatchObject({
    linkedPurchaseId: null,
    allocations: buildExpectedParts(2_000, 1_000),
  });
});

test('the locks of both businesses guard the form of a new linked refund', async () => {
  const { services, business, studio, purchase } = await createSplitPurchase();

  expect(getFormBusinessIds(await loadNewItemValues(services, { purchaseId: purchase.id }))).toEqual([
    business.id,
    studio.id,
  ]);
});
