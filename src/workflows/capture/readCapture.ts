import { listCaptureAttachments } from '../../database/attachmentRepository';
import { writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { buildRows } from '../../domain/receipts/buildRows';
import { parseReceipt } from '../../domain/receipts/parseReceipt';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';
import type { TextLine } from '../../domain/receipts/textLine';
import type { Services } from '../../services/services';
import { getStoredFileUri } from '../files/storedFiles';

/**
 * Returns the proposal for a capture in the Inbox, or null when there is nothing to read. The first call runs OCR and
 * stores the text and the proposal.
 */
export async function readCapture(
  services: WriteServices & Pick<Services, 'fileStorage' | 'textRecognizer'>,
  captureId: string,
): Promise<ReceiptProposal | null> {
  const pages = await listCaptureAttachments(services.database, captureId);
  // A filed capture may belong to a locked business.
  if (pages[0]?.itemId !== null) return null;
  if (pages[0].proposal) return pages[0].proposal;

  const linesByPageId = new Map<string, TextLine[]>();
  for (const page of pages) {
    const imageUri = getStoredFileUri(services.fileStorage, page.filePath);
    linesByPageId.set(page.id, await services.textRecognizer.recognizeText(imageUri));
  }
  const proposal = parseReceipt([...linesByPageId.values()], services.clock.getToday());

  await runWriteTransaction(services, async (transaction) => {
    // The pages are read again because the owner may have filed or deleted them during OCR.
    for (const [index, page] of (await listCaptureAttachments(transaction.database, captureId)).entries()) {
      const recognizedText = buildRows(linesByPageId.get(page.id) ?? []).join('\n');
      await writeRecord(transaction, 'attachment', {
        ...page,
        recognizedText,
        proposal: index === 0 ? proposal : null,
      });
    }
  });
  return proposal;
}
