import { buildExpense, createTestContext, insertReceipt } from '../../../test/records';
import { editRecord } from '../../../test/sync/phones';
import { findRecord, listLiveRecords, writeRecord } from '../../database/recordStore';
import { runWriteTransaction } from '../../database/writeTransaction';
import { commitImportPlan } from '../imports/importAppExport';
import { saveItem } from '../items/saveItem';
import { undoChanges } from './undoChanges';

async function createSavedScanContext() {
  const { services, business } = await createTestContext();
  const receipt = await insertReceipt(services);
  const { changes } = await saveItem(services, buildExpense(services, { business }), {
    captureIds: [receipt.captureId],
  });
  return { services, receipt, changes };
}

test('returns a receipt to the Inbox although its OCR finished after the save', async () => {
  const { services, receipt, changes } = await createSavedScanContext();
  await editRecord(services, 'attachment', receipt.id, { recognizedText: 'Harbor Hardware' });

  await undoChanges(services, changes);

  expect(await findRecord(services.database, 'attachment', receipt.id)).toMatchObject({ itemId: null });
});

test('refuses when the receipt was deleted after the save', async () => {
  const { services, receipt, changes } = await createSavedScanContext();
  await editRecord(services, 'attachment', receipt.id, { deletedAt: services.clock.getNowMs() });

  await expect(undoChanges(services, changes)).rejects.toThrow('changed again since');
});

test('returns a record that one action wrote twice to its version before the action', async () => {
  const { services, business } = await createTestContext();
  const changes = await runWriteTransaction(services, async (transaction) => {
    for (const name of ['First', 'Second']) await writeRecord(transaction, 'business', { ...business, name });
    return transaction.changes;
  });

  await undoChanges(services, changes);

  expect(await findRecord(services.database, 'business', business.id)).toMatchObject({ name: 'Bakery' });
});

describe('an import of more than one batch', () => {
  async function createImportContext() {
    const { services, business } = await createTestContext();
    const items = Array.from({ length: 60 }, () => buildExpense(services, { business }));
    const { changes } = await commitImportPlan(services, { items, trips: [], vehicles: [] });
    return { services, items, changes };
  }

  test('reports the progress of its undo', async () => {
    const { services, changes } = await createImportContext();
    const onProgress = jest.fn();

    await undoChanges(services, changes, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('stays whole when a record of the last batch has been edited', async () => {
    const { services, items, changes } = await createImportContext();
    await editRecord(services, 'item', items[0].id, { note: 'Shelving' });

    await expect(undoChanges(services, changes)).rejects.toThrow('changed again since');

    expect(await listLiveRecords(services.database, 'item')).toHaveLength(60);
  });
});
