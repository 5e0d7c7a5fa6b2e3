import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRefund,
  insertTrip,
} from '../../../test/records';
import { listCaptureAttachments } from '../../database/attachmentRepository';
import { BusinessLockedError } from '../businesses/businessAccess';
import { sumItems } from '../items/listItems';
import { deleteRecord } from '../records/deleteRecord';
import { restoreDeletedRecord } from './restoreDeletedRecord';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

test('restores a business with exactly the records that were live', async () => {
  await insertExpense(services, { business, amountCents: 500 });
  await insertExpense(services, { business, amountCents: 70, deletedAt: 1 });
  await deleteRecord(services, 'business', business.id);

  await restoreDeletedRecord(services, 'business', business.id);

  expect(await sumItems(services, {})).toMatchObject({ spentCents: 500 });
});

test('restores a purchase with its refunds', async () => {
  const purchase = await insertExpense(services, { business, amountCents: 500 });
  await insertRefund(services, { purchase, amountCents: 200 });
  await deleteRecord(services, 'item', purchase.id);

  await restoreDeletedRecord(services, 'item', purchase.id);

  expect(await sumItems(services, {})).toMatchObject({ spentCents: 300 });
});

test('refuses a refund that no longer fits', async () => {
  const purchase = await insertExpense(services, { business, amountCents: 500 });
  const refund = await insertRefund(services, { purchase, amountCents: 400 });
  await deleteRecord(services, 'item', refund.id);
  await insertRefund(services, { purchase, amountCents: 300 });

  await expect(restoreDeletedRecord(services, 'item', refund.id)).rejects.toThrow('Only $2.00 of this purchase');
});

test('names the deleted business of a record instead of restoring it out of sight', async () => {
  const trip = await insertTrip(services, { business, deletedAt: 1 });
  await deleteRecord(services, 'business', business.id);

  await expect(restoreDeletedRecord(services, 'trip', trip.id)).rejects.toThrow(
    'This belongs to Bakery, which is in Recently Deleted too. Restore that first.',
  );
});

test('names the deleted item of a receipt', async () => {
  const item = await insertExpense(services, { business, deletedAt: 2 });
  const receipt = await insertReceipt(services, { item, deletedAt: 1 });

  await expect(restoreDeletedRecord(services, 'attachment', receipt.id)).rejects.toThrow('belongs to Harbor Hardware');
});

test('restores together the pages that were deleted together', async () => {
  const firstPage = await insertReceipt(services, { captureId: 'scan', pageIndex: 0, deletedAt: 2 });
  await insertReceipt(services, { captureId: 'scan', pageIndex: 1, deletedAt: 1 });
  await insertReceipt(services, { captureId: 'scan', pageIndex: 2, deletedAt: 2 });

  await restoreDeletedRecord(services, 'attachment', firstPage.id);

  expect(await listCaptureAttachments(services.database, 'scan')).toMatchObject([{ pageIndex: 0 }, { pageIndex: 2 }]);
});

test('refuses the receipt of an item in a locked business', async () => {
  const item = await insertExpense(services, { business: await insertBusiness(services, { isLocked: true }) });
  const receipt = await insertReceipt(services, { item, deletedAt: 1 });

  await expect(restoreDeletedRecord(services, 'attachment', receipt.id)).rejects.toThrow(BusinessLockedError);
});
