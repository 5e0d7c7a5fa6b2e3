import type { Dialogs } from '../../src/services/dialogs';
import type { DocumentScanner } from '../../src/services/documentScanner';
import type { Host } from './host';
import { drawReceiptImage } from './receiptImage';
import { drawSampleReceipt, SAMPLE_RECEIPTS } from './sampleReceipts';

/** A camera that asks which sample it sees. The samples are dated today. */
export function createFakeDocumentScanner(
  { clock, fileStorage, idGenerator }: Host,
  dialogs: Dialogs,
): DocumentScanner {
  const pageDirectoryUri = `${fileStorage.documentsDirectoryUri}/scans`;

  async function writePage(bytes: Uint8Array): Promise<string> {
    const uri = `${pageDirectoryUri}/${idGenerator.generateId()}.jpg`;
    await fileStorage.createDirectory(pageDirectoryUri);
    await fileStorage.writeFile(uri, bytes);
    return uri;
  }

  return {
    async scanDocument() {
      const choice = await dialogs.showActionSheet<(() => Uint8Array[]) | 'denied'>({
        title: 'Sample camera',
        actions: [
          ...SAMPLE_RECEIPTS.map((sample) => ({
            label: sample.merchant,
            value: () => [drawSampleReceipt(sample, clock.getToday())],
          })),
          { label: 'Blank paper', value: () => [drawReceiptImage(Array<string>(12).fill(''))] },
          { label: 'Deny camera access', value: 'denied' },
        ],
        cancelLabel: 'Cancel',
      });
      if (choice === null) return { status: 'cancelled' };
      if (choice === 'denied') return { status: 'denied' };
      return { status: 'scanned', pageUris: await Promise.all(choice().map(writePage)) };
    },

    listLeftoverPageUris: async () => (await fileStorage.listDirectory(pageDirectoryUri)).map((entry) => entry.uri),
  };
}
