import { writeTemporaryFile } from '../dev/fakes/host';
import { drawSampleReceipt } from '../dev/fakes/sampleReceipts';
import { listCaptureAttachments } from '../src/database/attachmentRepository';
import { storeCapture } from '../src/workflows/capture/storeCapture';
import { getStoredFileUri } from '../src/workflows/files/storedFiles';

export function buildTextFile(name, text = 'plain text') {
  return { name, bytes: new TextEncoder().encode(text) };
}

export function buildReceiptPhoto({ name = 'photo.jpg', merchant = 'Harbor Hardware', totalCents = 4_200 } = {}) {
  return { name, bytes: drawSampleReceipt({ merchant, product: 'Supplies', totalCents }, '2026-10-01') };
}

/** Builds as much of a PDF as the fake renderer reads. Each element of `pages` lists the rows of one page. */
export function buildPdf({
  name = 'invoice.pdf',
  pages = [['Summit Print Shop', 'Total $270.00']],
  isEncrypted = false,
} = {}) {
  const textBlocks = pages.map((rows) => `BT ${rows.map((row) => `(${row}) Tj`).join(' ')} ET`);
  return buildTextFile(name, ['%PDF-1.4', ...textBlocks, isEncrypted ? '/Encrypt 9 0 R' : '', '%%EOF'].join('\n'));
}

/** Stores `files` in the Inbox as the pages of one capture, and returns its attachments. */
export async function insertCapture(services, ...files) {
  const sources = [];
  for (const file of files) sources.push({ origin: 'file', uri: await writeTemporaryFile(services, file) });
  return listCaptureAttachments(services.database, await storeCapture(services, sources));
}

/** Returns `services` on a disk that is full after `successCount` more copied or compressed files. */
export function simulateFullDisk(services, successCount = 0) {
  const { fileStorage, imageProcessor } = services;
  let fileCount = 0;
  function failWhenFull(createFile) {
    return async (...parameters) => {
      if (fileCount++ >= successCount) throw new Error('ENOSPC: no space left on device');
      return createFile(...parameters);
    };
  }
  return {
    ...services,
    fileStorage: { ...fileStorage, copyFile: failWhenFull(fileStorage.copyFile) },
    imageProcessor: { ...imageProcessor, compressScan: failWhenFull(imageProcessor.compressScan) },
  };
}

export function readStoredFile({ fileStorage }, relativePath) {
  return fileStorage.readFile(getStoredFileUri(fileStorage, relativePath));
}

export async function listStoredPaths({ fileStorage }) {
  const entries = await fileStorage.listDirectory(getStoredFileUri(fileStorage, 'attachments'));
  return entries.map(({ name }) => `attachments/${name}`).sort();
}

/** Waits for the next dialog of a test without screens, and presses its button with `label`. */
export async function answerDialog({ dialogs }, label) {
  while (!dialogs.getOpenDialog()) await new Promise(setImmediate);
  dialogs.getOpenDialog().pressButton(label);
}
