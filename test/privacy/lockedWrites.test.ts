import { findRecord } from '../../src/database/recordStore';
import { deleteAttachment } from '../../src/workflows/attachments/editAttachment';
import { saveBackup } from '../../src/workflows/backup/saveBackup';
import { BusinessLockedError } from '../../src/workflows/businesses/businessAccess';
import { saveBusiness } from '../../src/workflows/businesses/saveBusiness';
import { commitImportPlan } from '../../src/workflows/imports/importAppExport';
import { confirmMatches } from '../../src/workflows/imports/statementActions';
import { deleteEntries, moveEntriesToBusiness, recategorizeEntries } from '../../src/workflows/items/editEntries';
import { saveItem } from '../../src/workflows/items/saveItem';
import { emptyRecentlyDeleted } from '../../src/workflows/recentlyDeleted/purgeDeletedRecords';
import { deleteRecord } from '../../src/workflows/records/deleteRecord';
import { reassignRecords } from '../../src/workflows/records/unassignedRecords';
import { undoChanges } from '../../src/workflows/records/undoChanges';
import { listConflicts } from '../../src/workflows/sync/listConflicts';
import { mergeEntries } from '../../src/workflows/sync/mergeEntries';
import { resolveConflict } from '../../src/workflows/sync/resolveConflict';
import { createTestServices } from '../createTestServices';
import { buildAndReadPackage } from '../readPackage';
import {
  buildExpense,
  buildRefund,
  buildSplit,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
} from '../records';
import { createBackupBytes, restoreBackupBytes } from '../sync/backups';
import { readAllRecords } from '../sync/phones';

let services;
let records;

beforeEach(async () => {
  services = createTestServices();
  const bakery = await insertBusiness(services);
  const studio = await insertBusiness(services, { name: 'Studio', isLocked: true });
  const parts = [studio, bakery].map((business) => ({ business, amountCents: 600 }));
  const item = await insertExpense(services, { business: studio });
  records = { bakery, studio, item, split: await insertExpense(services, buildSplit(...parts)) };
});

async function runUnlocked(operation) {
  services.unlockedBusinessIds.add(records.studio.id);
  const result = await operation();
  services.unlockedBusinessIds.clear();
  return result;
}

async function isStudioLocked() {
  return (await findRecord(services.database, 'business', records.studio.id)).isLocked;
}

const selectVisibleSplitPart = () => [{ itemId: records.split.id, allocationIndex: 1 }];

const GUARDED_OPERATIONS = {
  'editing the business': () => saveBusiness(services, { ...records.studio, isLocked: false }),
  'deleting the business': () => deleteRecord(services, 'business', records.studio.id),
  'recategorizing the visible part of a split': () => recategorizeEntries(services, selectVisibleSplitPart(), 'meals'),
  'deleting the visible part of a split': () => deleteEntries(services, selectVisibleSplitPart()),
  'refunding its purchase': () => saveItem(services, buildRefund(services, { purchase: records.item, amountCents: 1 })),
  'building its package': () => buildAndReadPackage(services, [records.studio]),
  'importing into it': () =>
    commitImportPlan(services, {
      vehicles: [],
      trips: [],
      items: [buildExpense(services, { business: records.studio })],
    }),
  'matching its item to a statement of another card': () =>
    confirmMatches(services, { paymentLabelId: 'other', formatId: 'chase' }, [
      { row: { id: 'row' }, item: records.item },
    ]),
  async 'moving an item into it'() {
    const { id } = await insertExpense(services, { business: records.bakery });
    await moveEntriesToBusiness(services, [{ itemId: id, allocationIndex: 0 }], records.studio.id);
  },
  async 'reassigning an item to it'() {
    await insertExpense(services, { business: { id: 'purged' } });
    const tombstone = { id: 'purged', purgedAt: 1, versionVector: { otherPhone: 1 }, itemTombstone: null };
    await mergeEntries(services, [{ recordType: 'business', id: 'purged', versions: [tombstone] }]);
    await reassignRecords(services, null, records.studio.id);
  },
  async 'undoing the removal of its receipt'() {
    const receipt = await insertReceipt(services, { item: records.item });
    const { changes } = await runUnlocked(() => deleteAttachment(services, receipt.id));
    await undoChanges(services, changes);
  },
  async 'a backup whose directory is picked after a relock'() {
    async function pickDirectory() {
      services.unlockedBusinessIds.clear();
      return services.filePicker.pickDirectory();
    }
    await runUnlocked(() => saveBackup({ ...services, filePicker: { ...services.filePicker, pickDirectory } }));
  },
};

test.each(Object.entries(GUARDED_OPERATIONS))('a locked business refuses %s', async (_name, runOperation) => {
  await expect(runOperation()).rejects.toThrow(BusinessLockedError);
});

test('purging a shared contact and card leaves the items of a locked business unchanged', async () => {
  const contact = await insertRecord(services, 'contact', { name: 'Pat', company: '', phone: '', email: '', note: '' });
  const card = await insertRecord(services, 'payment_label', { name: 'Visa', accountType: 'card', lastFour: '4242' });
  await insertRecord(services, 'item', { ...records.item, contactIds: [contact.id], paymentLabelId: card.id });
  const expectedItems = (await readAllRecords(services)).item;

  await deleteRecord(services, 'contact', contact.id);
  await deleteRecord(services, 'payment_label', card.id);
  await emptyRecentlyDeleted(services);

  expect((await readAllRecords(services)).item).toEqual(expectedItems);
});

test('choosing the conflicting version that has no lock keeps the lock', async () => {
  const version = { ...records.studio, name: 'Loft', isLocked: false, versionVector: { otherPhone: 1 } };
  await mergeEntries(services, [{ recordType: 'business', id: version.id, versions: [version] }]);

  await runUnlocked(async () => {
    const conflict = (await listConflicts(services)).find(({ recordType }) => recordType === 'business');
    await resolveConflict(services, conflict, version);
  });

  expect(await isStudioLocked()).toBe(true);
});

test('restoring a backup from before the lock keeps the lock', async () => {
  await insertRecord(services, 'business', { ...records.studio, isLocked: false });
  const backupBytes = await createBackupBytes(services);
  await insertRecord(services, 'business', records.studio);

  await restoreBackupBytes(services, backupBytes, { includesDeleted: true });

  expect(await isStudioLocked()).toBe(true);
});
