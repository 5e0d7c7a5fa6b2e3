import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { writeTemporaryFile } from '../../../dev/fakes/host';
import { drawReceiptImage } from '../../../dev/fakes/receiptImage';
import {
  buildPdf,
  buildReceiptPhoto,
  buildTextFile,
  insertCapture,
  readStoredFile,
} from '../../../test/captureFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { listLiveRecords } from '../../database/recordStore';
import { initializeApp } from '../launch/launchTasks';
import { importFiles } from './importFiles';
import { dequeueStatement, listPendingStatements } from './pendingStatements';
import { importPickedFiles, importPickedPhotos } from './pickFiles';

/** Writes a sparse file, which takes no disk space. */
async function writeSourceOfSize(services, name, sizeBytes) {
  const uri = await writeTemporaryFile(services, buildTextFile(name));
  truncateSync(fileURLToPath(uri), sizeBytes);
  return { origin: 'file', uri };
}

test('a cancelled picker gives no capture', async () => {
  expect((await importPickedPhotos(createTestServices())).captureIds).toEqual([]);
});

test('an imported image is stored as the converted JPEG, not as the original with its metadata', async () => {
  const services = createTestServices();
  const convertedFile = buildTextFile('converted.jpg', 'pixels only');
  services.imageProcessor.convertToJpeg = async () => ({
    uri: await writeTemporaryFile(services, convertedFile),
    width: 3,
    height: 4,
  });

  const [{ id, filePath }] = await insertCapture(services, buildTextFile('IMG_0001.HEIC', 'pixels and GPS tags'));

  expect(filePath).toBe(`attachments/${id}.jpg`);
  expect(await readStoredFile(services, filePath)).toEqual(convertedFile.bytes);
});

test.each([
  ['an upright', 30, { maxWidth: 2_400, maxHeight: 12_000 }],
  ['a sideways', 2, { maxWidth: 12_000, maxHeight: 2_400 }],
])('%s long receipt is bounded by its short side', async (_orientation, rowCount, expectedBounds) => {
  const services = createTestServices();
  const convertToJpeg = jest.spyOn(services.imageProcessor, 'convertToJpeg');

  await insertCapture(services, { name: 'long.jpg', bytes: drawReceiptImage(Array(rowCount).fill('')) });

  expect(convertToJpeg).toHaveBeenLastCalledWith(expect.any(String), expectedBounds);
});

test('a PDF is stored unchanged', async () => {
  const services = createTestServices();
  const pdf = buildPdf();

  const [{ filePath }] = await insertCapture(services, pdf);

  expect(await readStoredFile(services, filePath)).toEqual(pdf.bytes);
});

test('a PDF gets a JPEG thumbnail', async () => {
  const services = createTestServices();

  const [{ thumbnailPath }] = await insertCapture(services, buildPdf());

  expect([...(await readStoredFile(services, thumbnailPath)).slice(0, 2)]).toEqual([0xff, 0xd8]);
});

test.each([
  ['a PDF without an extension', buildPdf({ name: 'download' }), 'pdf', null, 'pdf'],
  ['a photo named as a PDF', buildReceiptPhoto({ name: 'scan.pdf' }), 'image', null, 'jpg'],
  ['a recording', buildTextFile('Lunch.M4A'), 'audio', null, 'm4a'],
  ['an empty file', buildTextFile('receipt.pdf', ''), 'other', 'empty', 'pdf'],
  ['a truncated PDF', buildTextFile('receipt.pdf', '%PDF-1.4'), 'other', 'damaged', 'pdf'],
  ['an undecodable photo', buildTextFile('photo.jpg'), 'other', 'damaged', 'jpg'],
  ['an encrypted PDF', buildPdf({ isEncrypted: true }), 'pdf', 'passwordProtected', 'pdf'],
  ['a Word document', buildTextFile('100% café #2?.docx'), 'other', 'unknownType', 'docx'],
  ['a decodable file named as a TIFF', buildReceiptPhoto({ name: 'fax.TIF' }), 'other', 'unknownType', 'tif'],
  ['a file with an unsafe extension', buildTextFile('notes.a b'), 'other', 'unknownType', 'bin'],
])('identifies and keeps %s', async (_description, file, type, problem, extension) => {
  const [attachment] = await insertCapture(createTestServices(), file);

  expect(attachment).toMatchObject({
    type,
    problem,
    fileName: file.name,
    filePath: `attachments/${attachment.id}.${extension}`,
  });
});

test('a file over 100 MB is refused without being read', async () => {
  const services = createTestServices();
  const readFile = jest.spyOn(services.fileStorage, 'readFile');

  const { failures } = await importFiles(services, [await writeSourceOfSize(services, 'video.mov', 100_000_001)]);

  expect(failures).toEqual([{ fileName: 'video.mov', message: expect.stringMatching(/^Files over 100 MB/) }]);
  expect(readFile).not.toHaveBeenCalled();
});

test('a refused file and an unreadable file do not stop the rest of the batch', async () => {
  const services = createTestServices();

  await importFiles(services, [
    await writeSourceOfSize(services, 'video.mov', 100_000_001),
    { origin: 'file', uri: `${services.fileStorage.temporaryDirectoryUri}/missing.pdf` },
    { origin: 'file', uri: await writeTemporaryFile(services, buildPdf({ name: 'valid.pdf' })) },
  ]);

  expect(await listLiveRecords(services.database, 'attachment')).toMatchObject([{ fileName: 'valid.pdf' }]);
});

test('aborting keeps the file in progress and skips the rest', async () => {
  const services = createTestServices();
  services.filesToChoose.push(buildTextFile('first.txt'), buildTextFile('second.txt'));
  const controller = new AbortController();

  await importPickedFiles(services, { signal: controller.signal, onProgress: () => controller.abort() });

  expect(await listLiveRecords(services.database, 'attachment')).toMatchObject([{ fileName: 'first.txt' }]);
});

describe('a statement', () => {
  test.each(['bank.csv', 'bank.tsv', 'bank.ofx', 'BANK.QFX', 'bank.qbo'])(
    '%s is queued and not attached',
    async (name) => {
      const services = createTestServices();
      services.filesToChoose.push(buildTextFile(name));

      expect(await importPickedFiles(services)).toMatchObject({ captureIds: [], statements: [{ fileName: name }] });
    },
  );

  test('is stored as a capture with shouldStoreStatements', async () => {
    const services = createTestServices();
    services.filesToChoose.push(buildTextFile('payout.csv'));

    await importPickedFiles(services, { shouldStoreStatements: true });

    expect(await listLiveRecords(services.database, 'attachment')).toMatchObject([
      { fileName: 'payout.csv', problem: 'unknownType' },
    ]);
  });

  test('is dequeued to the temporary directory under a name that needs no percent-encoding', async () => {
    const services = createTestServices();
    const file = buildTextFile('March 100% #2.csv');
    services.filesToChoose.push(file);
    const [statement] = (await importPickedFiles(services)).statements;

    const uri = await dequeueStatement(services, statement);

    expect(uri).toBe(`${services.fileStorage.temporaryDirectoryUri}/${statement.id}/March-100-2.csv`);
    expect(await services.fileStorage.readFile(uri)).toEqual(file.bytes);
  });

  test('stays queued across a relaunch until it is dequeued', async () => {
    const services = createTestServices();
    services.filesToChoose.push(buildTextFile('first.csv'), buildTextFile('second.csv'));
    await dequeueStatement(services, (await importPickedFiles(services)).statements[0]);

    const relaunchedServices = createTestServices({ storage: services.storage });
    await initializeApp(relaunchedServices);

    expect(await listPendingStatements(relaunchedServices)).toMatchObject([{ fileName: 'second.csv' }]);
  });
});
