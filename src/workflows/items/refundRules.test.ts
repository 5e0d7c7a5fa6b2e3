import {
  buildRefund,
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertRecord,
  insertRefund,
} from '../../../test/records';
import { findRecord, listLiveRecords } from '../../database/recordStore';
import { runWriteTransaction } from '../../database/writeTransaction';
import { deleteRecord } from '../records/deleteRecord';
import { markItemRestored } from './deleteItem';
import { saveItem } from './saveItem';

/** An $80 purchase with a $30 refund. */
async function createRefundedPurchase() {
  const { services, business } = await createTestContext();
  const purchase = await insertExpense(services, { business, amountCents: 8_000, date: '2026-03-03' });
  return { services, business, purchase, refund: await insertRefund(services, { purchase, amountCents: 3_000 }) };
}

function restoreItem(services, item) {
  return runWriteTransaction(services, (transaction) => markItemRestored(transaction, item.id));
}

async function listLiveKinds(services) {
  return (await listLiveRecords(services.database, 'item')).map((item) => item.kind).sort();
}

test('a refund of exactly the remainder is accepted', async () => {
  const { services, purchase } = await createRefundedPurchase();

  expect(await saveItem(services, buildRefund(services, { purchase, amountCents: 5_000 }))).toMatchObject({
    status: 'saved',
  });
});

test('a refund one cent above the remainder is rejected', async () => {
  const { services, purchase } = await createRefundedPurchase();

  await expect(saveItem(services, buildRefund(services, { purchase, amountCents: 5_001 }))).rejects.toThrow(
    'Only $50.00',
  );
});

test('a refund dated before its purchase is rejected', async () => {
  const { services, refund } = await createRefundedPurchase();

  await expect(saveItem(services, { ...refund, date: '2026-03-02' })).rejects.toThrow('before its purchase');
});

test('lowering a purchase below its refunds is rejected', async () => {
  const { services, business, purchase } = await createRefundedPurchase();

  await expect(saveItem(services, { ...purchase, ...buildSplit({ business, amountCents: 2_999 }) })).rejects.toThrow(
    '$30.00 already refunded',
  );
});

test('a refund follows when its purchase is split', async () => {
  const { services, business, purchase, refund } = await createRefundedPurchase();
  const studio = await insertBusiness(services, { name: 'Studio' });

  await saveItem(services, {
    ...purchase,
    ...buildSplit({ business, amountCents: 6_000 }, { business: studio, amountCents: 2_000, categoryId: 'office' }),
  });

  expect((await findRecord(services.database, 'item', refund.id)).allocations).toMatchObject([
    { businessId: business.id, categoryId: 'supplies', amountCents: 2_250 },
    { businessId: studio.id, categoryId: 'office', amountCents: 750 },
  ]);
});

test('a refund that sync left in excess can still be lowered step by step', async () => {
  const { services, purchase } = await createRefundedPurchase();
  const excessRefund = await insertRecord(services, 'item', buildRefund(services, { purchase, amountCents: 8_000 }));

  expect(await saveItem(services, { ...excessRefund, amountCents: 7_000 })).toMatchObject({ status: 'saved' });
});

test('deleting a purchase deletes its refunds', async () => {
  const { services, purchase } = await createRefundedPurchase();

  await deleteRecord(services, 'item', purchase.id);

  expect(await listLiveKinds(services)).toEqual([]);
});

test.each(['purchase', 'refund'])('restoring the %s brings back both', async (restoredName) => {
  const context = await createRefundedPurchase();
  await deleteRecord(context.services, 'item', context.purchase.id);

  await restoreItem(context.services, context[restoredName]);

  expect(await listLiveKinds(context.services)).toEqual(['expense', 'refund']);
});

test('restoring a purchase leaves a refund that was deleted earlier', async () => {
  const { services, purchase, refund } = await createRefundedPurchase();
  await deleteRecord(services, 'item', refund.id);
  services.setNow('2026-10-16T12:00:00Z');
  await deleteRecord(services, 'item', purchase.id);

  await restoreItem(services, purchase);

  expect(await listLiveKinds(services)).toEqual(['expense']);
});

test('restoring a refund that no longer fits is rejected', async () => {
  const { services, purchase, refund } = await createRefundedPurchase();
  await deleteRecord(services, 'item', refund.id);
  await insertRefund(services, { purchase, amountCents: 6_000 });

  await expect(restoreItem(services, refund)).rejects.toThrow('Only $20.00');
});
