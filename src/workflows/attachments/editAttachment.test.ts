import { decode } from 'jpeg-js';
import { listStoredPaths, readStoredFile } from '../../../test/captureFixtures';
import { buildSplit, createTestContext, insertBusiness, insertExpense, insertReceipt } from '../../../test/records';
import { BusinessLockedError } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { deleteAttachment, rotateAttachment } from './editAttachment';
import { listEditorAttachments } from './listEditorAttachments';

async function createItemWithReceipt({ isLocked = false } = {}) {
  const { services } = await createTestContext();
  const business = await insertBusiness(services, { name: 'Studio', isLocked });
  const item = await insertExpense(services, { business });
  return { services, business, item, receipt: await insertReceipt(services, { item, recognizedText: 'Total 42.00' }) };
}

describe('rotateAttachment', () => {
  async function createRotatedReceipt() {
    const { services, item, receipt } = await createItemWithReceipt();
    await rotateAttachment(services, receipt.id);
    const [rotated] = await listEditorAttachments(services, item.id, []);
    return { services, original: receipt, rotated };
  }

  test('swaps the width and the height of a 384 by 64 image', async () => {
    const { services, rotated } = await createRotatedReceipt();

    const { width, height } = decode(await readStoredFile(services, rotated.filePath));
    expect({ width, height }).toEqual({ width: 64, height: 384 });
  });

  test('stores the hash of the new file', async () => {
    const { services, rotated } = await createRotatedReceipt();

    const { fileStorage } = services;
    expect(rotated.sha256).toBe(await fileStorage.computeSha256(getStoredFileUri(fileStorage, rotated.filePath)));
  });

  test('keeps the source hash and the recognized text', async () => {
    const { original, rotated } = await createRotatedReceipt();

    expect(rotated).toMatchObject({ sourceSha256: original.sourceSha256, recognizedText: 'Total 42.00' });
  });

  test('replaces the original files with files at new paths', async () => {
    const { services, original, rotated } = await createRotatedReceipt();

    expect(rotated.filePath).not.toBe(original.filePath);
    expect(await listStoredPaths(services)).toEqual([rotated.thumbnailPath, rotated.filePath]);
  });

  test('keeps the index of the attachment within its item', async () => {
    const { services, item, receipt } = await createItemWithReceipt();
    services.setNow('2026-10-16T12:00:00Z');
    const laterReceipt = await insertReceipt(services, { item });
    services.setNow('2026-10-17T12:00:00Z');

    await rotateAttachment(services, receipt.id);

    expect(await listEditorAttachments(services, item.id, [])).toMatchObject([
      { captureId: receipt.captureId },
      { captureId: laterReceipt.captureId },
    ]);
  });

  test('leaves only the original files after a failure', async () => {
    const { services, receipt } = await createItemWithReceipt();
    jest.spyOn(services.imageProcessor, 'convertToJpeg').mockRejectedValue(new Error('ENOSPC'));

    await expect(rotateAttachment(services, receipt.id)).rejects.toThrow('ENOSPC');

    expect(await listStoredPaths(services)).toEqual([receipt.thumbnailPath, receipt.filePath]);
  });
});

describe('an attachment of a locked business', () => {
  test('is not listed', async () => {
    const { services, item, receipt } = await createItemWithReceipt({ isLocked: true });

    expect(await listEditorAttachments(services, item.id, [receipt.captureId])).toEqual([]);
  });

  test('is listed for the unlocked part of a split', async () => {
    const { services, business } = await createTestContext();
    const lockedBusiness = await insertBusiness(services, { name: 'Studio', isLocked: true });
    const item = await insertExpense(
      services,
      buildSplit({ business, amountCents: 600 }, { business: lockedBusiness, amountCents: 400 }),
    );
    await insertReceipt(services, { item });

    expect(await listEditorAttachments(services, item.id, [])).toHaveLength(1);
  });

  test.each([
    ['deleted', deleteAttachment],
    ['rotated', rotateAttachment],
  ])('cannot be %s', async (_action, editAttachment) => {
    const { services, receipt } = await createItemWithReceipt({ isLocked: true });

    await expect(editAttachment(services, receipt.id)).rejects.toThrow(BusinessLockedError);
  });
});
