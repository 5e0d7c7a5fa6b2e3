import { writeTemporaryFile } from '../dev/fakes/host';
import { drawReceiptImage } from '../dev/fakes/receiptImage';
import { listCaptureAttachments } from '../src/database/attachmentRepository';
import { writeRecord } from '../src/database/recordStore';
import { runWriteTransaction } from '../src/database/writeTransaction';
import { getBusinessFormValues } from '../src/domain/businesses/businessForm';
import { ITEM_DEFAULTS } from '../src/domain/items/item';
import { apportionRefund } from '../src/domain/items/refunds';
import { sumBy } from '../src/domain/money/arithmetic';
import { TRIP_DEFAULTS } from '../src/domain/trips/trip';
import { storeCapture } from '../src/workflows/capture/storeCapture';
import { writeItem } from '../src/workflows/items/writeItem';
import { createTestServices } from './createTestServices';

/** Writes any record directly, past the rules of its workflow. With the `id` of an existing record, it edits that one. */
export function insertRecord(services, recordType, fields) {
  return runWriteTransaction(services, (transaction) =>
    writeRecord(transaction, recordType, { id: services.idGenerator.generateId(), ...fields }),
  );
}

export function insertBusiness(services, fields = {}) {
  return insertRecord(services, 'business', {
    ...getBusinessFormValues(null),
    name: 'Bakery',
    taxIdLastFour: null,
    ...fields,
  });
}

/** Creates a phone with one business, named Bakery. */
export async function createTestContext(options = {}) {
  const services = createTestServices(options);
  return { services, business: await insertBusiness(services) };
}

/** Builds the fields of an expense of `business`. Pass `allocations` instead for a split. */
export function buildExpense(
  services,
  { business, categoryId = 'supplies', eventId = null, amountCents = 4_200, ...fields },
) {
  return {
    ...ITEM_DEFAULTS,
    id: services.idGenerator.generateId(),
    kind: 'expense',
    merchant: 'Harbor Hardware',
    date: '2026-03-03',
    amountCents,
    allocations: [{ businessId: business?.id, categoryId, eventId, amountCents }],
    ...fields,
  };
}

export function insertExpense(services, fields) {
  return insertRecord(services, 'item', buildExpense(services, fields));
}

export function insertIncome(services, fields) {
  return insertExpense(services, { kind: 'income', merchant: 'Farmers market', categoryId: 'sales', ...fields });
}

/** Builds the fields of a refund linked to `purchase`. */
export function buildRefund(services, { purchase, amountCents, ...fields }) {
  const allocations = apportionRefund(purchase, 0, amountCents);
  return {
    ...purchase,
    id: services.idGenerator.generateId(),
    kind: 'refund',
    linkedPurchaseId: purchase.id,
    amountCents,
    allocations,
    ...fields,
  };
}

/** Inserts a linked refund under the refund rules, so that it is apportioned as in the app. */
export function insertRefund(services, fields) {
  return runWriteTransaction(services, (transaction) => writeItem(transaction, buildRefund(services, fields)));
}

/** Builds the `amountCents` and `allocations` of an item from parts of the form { business, amountCents, categoryId }. */
export function buildSplit(...parts) {
  return {
    amountCents: sumBy(parts, (part) => part.amountCents),
    allocations: parts.map(({ business, ...part }) => ({
      businessId: business.id,
      categoryId: 'supplies',
      eventId: null,
      ...part,
    })),
  };
}

export function insertTrip(services, { business, ...fields }) {
  const defaults = { date: '2026-03-03', distanceTenths: 100, endLabel: 'Market', purpose: 'Delivery' };
  return insertRecord(services, 'trip', { ...TRIP_DEFAULTS, ...defaults, businessId: business.id, ...fields });
}

/** Stores a receipt image that prints `rows`, attached to `item` or, without one, in the Inbox. */
export async function insertReceipt(
  services,
  { item = null, rows = [services.idGenerator.generateId().slice(0, 8)], ...fields } = {},
) {
  const uri = await writeTemporaryFile(services, { name: 'receipt.jpg', bytes: drawReceiptImage(rows) });
  const captureId = await storeCapture(services, [{ origin: 'scanner', uri }]);
  const [attachment] = await listCaptureAttachments(services.database, captureId);
  return insertRecord(services, 'attachment', { ...attachment, itemId: item?.id ?? null, ...fields });
}
