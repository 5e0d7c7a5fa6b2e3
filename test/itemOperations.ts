import fc from 'fast-check';
import { decodeRow } from '../src/database/rowCodec';
import { UserFacingError } from '../src/domain/errors/userFacingError';
import { buildItemFields, getItemFormValues, itemFormSchema } from '../src/domain/items/itemForm';
import { formatDecimalCents } from '../src/domain/money/amounts';
import { moveEntriesToBusiness, moveEntriesToEvent, recategorizeEntries } from '../src/workflows/items/editEntries';
import { loadNewItemValues } from '../src/workflows/items/loadNewItemValues';
import { saveItem } from '../src/workflows/items/saveItem';
import { purgeDeletedRecord } from '../src/workflows/recentlyDeleted/purgeDeletedRecords';
import { restoreDeletedRecord } from '../src/workflows/recentlyDeleted/restoreDeletedRecord';
import { deleteRecord } from '../src/workflows/records/deleteRecord';

/** Each of these businesses has one event, with the id that `getEventId` returns. */
export const BUSINESS_IDS = ['bakery', 'studio'];

export function getEventId(businessId) {
  return `${businessId}-fair`;
}

export async function listStoredItems({ database }) {
  const rows = await database.selectFrom('item').selectAll().orderBy('rowid').execute();
  return rows.map((row) => decodeRow('item', row));
}

/** Submits the item editor's form. Values that the form rejects save nothing. */
async function submitForm(services, id, values) {
  const form = itemFormSchema.safeParse(values);
  if (form.success) await saveItem(services, buildItemFields(id, form.data), { allowsDuplicate: true });
}

async function addItem(services, request, cents) {
  const values = { ...(await loadNewItemValues(services, request)), amountCents: formatDecimalCents(cents) };
  await submitForm(services, services.idGenerator.generateId(), values);
}

function editItem(services, item, values) {
  return submitForm(services, item.id, { ...getItemFormValues(item), ...values });
}

function selectEntry(item, { percent }) {
  return [{ itemId: item.id, allocationIndex: percent % item.allocations.length }];
}

const isLive = (item) => item.deletedAt === null;
const isDeleted = (item) => item.deletedAt !== null;
const isLivePurchase = (item) => isLive(item) && item.kind === 'expense';

/** `isTarget` selects the items to which an operation can apply. */
const ITEM_OPERATIONS = {
  editAmount: {
    isTarget: isLive,
    run: (services, item, { cents }) => editItem(services, item, { amountCents: formatDecimalCents(cents) }),
  },
  editDate: { isTarget: isLive, run: (services, item, { date }) => editItem(services, item, { date }) },
  split: {
    isTarget: isLivePurchase,
    run: (services, item, { percent, businessId, categoryId }) =>
      editItem(services, item, {
        isSplit: percent < 90,
        splitMode: 'percent',
        splitShare: String(percent),
        splitBusinessId: businessId,
        splitCategoryId: categoryId,
        splitEventId: null,
      }),
  },
  refund: {
    isTarget: isLivePurchase,
    run: (services, item, { percent, date }) =>
      addItem(
        services,
        { purchaseId: item.id, date: date > item.date ? date : item.date },
        Math.ceil((item.amountCents * percent) / 100),
      ),
  },
  moveToEvent: {
    isTarget: isLive,
    run: (services, item, values) =>
      moveEntriesToEvent(services, selectEntry(item, values), getEventId(values.businessId)),
  },
  moveToBusiness: {
    isTarget: isLive,
    run: (services, item, values) => moveEntriesToBusiness(services, selectEntry(item, values), values.businessId),
  },
  recategorize: {
    isTarget: isLive,
    run: (services, item, values) => recategorizeEntries(services, selectEntry(item, values), values.categoryId),
  },
  delete: { isTarget: isLive, run: (services, item) => deleteRecord(services, 'item', item.id) },
  restore: { isTarget: isDeleted, run: (services, item) => restoreDeletedRecord(services, 'item', item.id) },
  purge: { isTarget: isDeleted, run: (services, item) => purgeDeletedRecord(services, 'item', item.id) },
};

export const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'add',
    'add',
    'refund',
    'refund',
    'split',
    'delete',
    'restore',
    ...Object.keys(ITEM_OPERATIONS),
  ),
  targetIndex: fc.nat(20),
  kind: fc.constantFrom('expense', 'expense', 'expense', 'income'),
  cents: fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 20_000 })),
  percent: fc.integer({ min: 1, max: 100 }),
  date: fc.constantFrom('2026-01-01', '2026-03-31', '2026-04-01', '2026-12-31'),
  businessId: fc.constantFrom(...BUSINESS_IDS),
  categoryId: fc.constantFrom('supplies', 'meals', 'advertising'),
});

/** Applies one generated operation through the workflow of its screen. The app may refuse it with a message. */
export async function applyOperation(services, operation) {
  const { name, targetIndex, kind, businessId, categoryId, date, cents } = operation;
  if (name === 'add') return addItem(services, { kind, businessId, categoryId, date }, cents);

  const { isTarget, run } = ITEM_OPERATIONS[name];
  const targets = (await listStoredItems(services)).filter(isTarget);
  try {
    if (targets.length > 0) await run(services, targets[targetIndex % targets.length], operation);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
  }
}
