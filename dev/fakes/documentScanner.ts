import type { Dialogs } from '../../src/services/dialogs';
import type { DocumentScanner } from '../../src/services/documentScanner';
import type { Host } from './host';
import { drawReceiptImage } from './receiptImage';
import { drawSampleBusinessCard, drawSampleReceipt, drawTwoPageInvoice, SAMPLE_RECEIPTS } from './sampleReceipts';

/** A camera that asks which sample it sees. The samples are dated today. */
export function createFakeDocumentScanner({ clock, fileStorage }: Host, dialogs: Dialogs): DocumentScanner {
  const pageDirectoryUri = `${fileStorage.documentsDirectoryUri}/scans`;
  let scanCount = 0;

  async function writePages(pages: Uint8Array[]): Promise<string[]> {
    // scanCount separates two scans under a stopped clock.
    const timestamp = clock.getNowMs() + scanCount++;
    await fileStorage.createDirectory(pageDirectoryUri);
    return Promise.all(
      pages.map(async (bytes, pageIndex) => {
        const uri = `${pageDirectoryUri}/${pageIndex}_${timestamp}.jpg`;
        await fileStorage.writeFile(uri, bytes);
        return uri;
      }),
    );
  }

  return {
    async scanDocument() {
      const today = clock.getToday();
      const choice = await dialogs.showActionSheet<(() => Uint8Array[]) | 'denied'>({
        title: 'Sample camera',
        actions: [
          ...SAMPLE_RECEIPTS.map((sample) => ({
            label: sample.merchant,
            value: () => [drawSampleReceipt(sample, today)],
          })),
          { label: 'Stack of three', value: () => SAMPLE_RECEIPTS.map((sample) => drawSampleReceipt(sample, today)) },
          { label: 'Two-page invoice', value: () => drawTwoPageInvoice(today) },
          { label: 'Business card', value: () => [drawSampleBusinessCard()] },
          { label: 'Blank paper', value: () => [drawReceiptImage(Array<string>(12).fill(''))] },
          { label: 'Deny camera access', value: 'denied' },
        ],
        cancelLabel: 'Cancel',
      });
      if (choice === null) return { status: 'cancelled' };
      if (choice === 'denied') return { status: 'denied' };
      return { status: 'scanned', pageUris: await writePages(choice()) };
    },

    async listLeftoverPages() {
      return (await fileStorage.listDirectory(pageDirectoryUri)).map(({ name, uri }) => {
        const [pageIndex, timestamp = ''] = name.split(/[_.]/);
        return { uri, pageIndex: Number(pageIndex), timestamp };
      });
    },
  };
}
