import { buildExpense, createTestContext, insertReceipt } from '../../../test/records';
import { editRecord } from '../../../test/sync/phones';
import { findRecord } from '../../database/recordStore';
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
