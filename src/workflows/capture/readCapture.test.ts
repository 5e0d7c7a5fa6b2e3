import { buildPdf, buildReceiptPhoto, buildTextFile, insertCapture } from '../../../test/captureFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { createTestContext, insertExpense, insertReceipt } from '../../../test/records';
import { findRecord } from '../../database/recordStore';
import { deleteAttachment } from '../attachments/editAttachment';
import { getStoredFileUri } from '../files/storedFiles';
import { deleteCapture, separateCapturePages } from '../inbox/editCapture';
import { loadInbox } from '../inbox/loadInbox';
import { undoChanges } from '../records/undoChanges';
import { readCapture, readCaptures, readInbox } from './readCapture';

function runDuringFirstOcr({ textRecognizer }, operation) {
  const { recognizeText } = textRecognizer;
  jest
    .spyOn(textRecognizer, 'recognizeText')
    .mockImplementationOnce((uri) => operation().then(() => recognizeText(uri)));
}

async function listProposedTotals(services) {
  return (await loadInbox(services)).captures.map(({ proposal }) => proposal?.totalCents);
}

function buildLongPdf(pageCount) {
  return buildPdf({ pages: [['Summit Print Shop'], ...Array(pageCount - 2).fill(['Details']), ['Total $270.00']] });
}

test('reads the total on the last page of a long PDF', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(services, buildLongPdf(300));

  expect(await readCapture(services, captureId)).toMatchObject({ merchant: 'Summit Print Shop', totalCents: 27_000 });
});

test('renders only the first four and the last two pages of a long PDF', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(services, buildLongPdf(300));
  const renderPage = jest.spyOn(services.pdfRenderer, 'renderPage');

  await readCapture(services, captureId);

  expect(renderPage.mock.calls.map(([{ pageIndex }]) => pageIndex)).toEqual([0, 1, 2, 3, 298, 299]);
});

test('stores the text of every page of a PDF', async () => {
  const services = createTestServices();
  const [{ id, captureId }] = await insertCapture(services, buildPdf({ pages: [['Flyers'], ['Banners']] }));

  await readCapture(services, captureId);

  expect((await findRecord(services.database, 'attachment', id)).recognizedText).toBe('Flyers\nBanners');
});

test.each([
  ['This file is empty', buildTextFile('receipt.pdf', '')],
  ['This file is damaged', buildTextFile('photo.jpg')],
  ['This PDF is password-protected', buildPdf({ isEncrypted: true })],
  ['This file isn’t a photo or a PDF', buildTextFile('receipt.docx')],
])('names the cause: %s', async (expectedMessage, file) => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(services, file);

  await expect(readCapture(services, captureId)).rejects.toMatchObject({
    name: 'UserFacingError',
    message: expect.stringContaining(expectedMessage),
  });
});

test('reads the other pages of a capture whose first page is damaged', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(
    services,
    buildTextFile('photo.jpg'),
    buildReceiptPhoto({ totalCents: 4_200 }),
  );

  expect((await readCapture(services, captureId)).totalCents).toBe(4_200);
});

test('reads the other captures of an item whose first capture is damaged', async () => {
  const services = createTestServices();
  const [damagedFile] = await insertCapture(services, buildTextFile('photo.jpg'));
  const [receipt] = await insertCapture(services, buildReceiptPhoto({ totalCents: 900 }));

  expect(await readCaptures(services, [damagedFile.captureId, receipt.captureId])).toMatchObject({ totalCents: 900 });
});

describe('removing the page that holds the total', () => {
  async function removeTotalPage(services) {
    const pages = [buildPdf({ pages: [['Summit Print Shop']] }), buildPdf({ pages: [['Total $270.00']] })];
    const [{ captureId }, totalPage] = await insertCapture(services, ...pages);
    await readCapture(services, captureId);
    const { changes } = await deleteAttachment(services, totalPage.id);
    return { captureId, changes, proposal: await readCapture(services, captureId) };
  }

  test('withdraws that total', async () => {
    const { proposal } = await removeTotalPage(createTestServices());

    expect(proposal.totalCents).toBeNull();
  });

  test('is undone together with the total', async () => {
    const services = createTestServices();
    const { captureId, changes } = await removeTotalPage(services);

    await undoChanges(services, changes);

    expect(await readCapture(services, captureId)).toMatchObject({ totalCents: 27_000 });
  });
});

test('returns null for a voice memo', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(services, buildTextFile('memo.m4a'));

  expect(await readCapture(services, captureId)).toBeNull();
});

test('returns null for a filed capture', async () => {
  const { services, business } = await createTestContext();
  const { captureId } = await insertReceipt(services, { item: await insertExpense(services, { business }) });

  expect(await readCapture(services, captureId)).toBeNull();
});

test('runs OCR once when the editor and the background read overlap', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(services, buildReceiptPhoto());
  const recognizeText = jest.spyOn(services.textRecognizer, 'recognizeText');

  await Promise.all([readInbox(services), readCapture(services, captureId), readInbox(services)]);

  expect(recognizeText).toHaveBeenCalledTimes(1);
});

test('a missing file stays unread and does not stop the background read', async () => {
  const services = createTestServices();
  await insertCapture(services, buildReceiptPhoto({ totalCents: 4_200 }));
  const [{ filePath }] = await insertCapture(services, buildReceiptPhoto());
  await services.fileStorage.deletePath(getStoredFileUri(services.fileStorage, filePath));

  await readInbox(services);

  expect(await listProposedTotals(services)).toEqual([undefined, 4_200]);
});

test('a capture that is deleted during OCR stays deleted', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(services, buildReceiptPhoto());
  runDuringFirstOcr(services, () => deleteCapture(services, captureId));

  await readInbox(services);

  expect((await loadInbox(services)).captures).toEqual([]);
});

test('pages that are separated during OCR each get their own proposal', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(
    services,
    buildReceiptPhoto({ totalCents: 1_100 }),
    buildReceiptPhoto({ totalCents: 2_200 }),
  );
  runDuringFirstOcr(services, () => separateCapturePages(services, captureId));
  await readInbox(services);

  await readInbox(services);

  expect(await listProposedTotals(services)).toEqual([2_200, 1_100]);
});
