import { listCaptureAttachments, listUnreadCaptureIds } from '../../database/attachmentRepository';
import { writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import { type Attachment, isViewable } from '../../domain/attachments/attachment';
import { PROBLEM_MESSAGES } from '../../domain/attachments/describeAttachment';
import { mergeProposals } from '../../domain/capture/mergeProposals';
import { runExclusively } from '../../domain/concurrency/runExclusively';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { buildRows } from '../../domain/receipts/buildRows';
import { parseReceipt } from '../../domain/receipts/parseReceipt';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';
import type { TextLine } from '../../domain/receipts/textLine';
import { type RecognitionServices, recognizeAttachment } from './recognizeAttachment';

type ReadingServices = WriteServices & RecognitionServices;

/** Runs OCR on `attachments`, which are all those of `captureId`, and stores the text and the proposal. */
async function recognizeCapture(
  services: ReadingServices,
  captureId: string,
  attachments: Attachment[],
): Promise<ReceiptProposal> {
  const pagesByAttachment: TextLine[][][] = [];
  for (const attachment of attachments) {
    pagesByAttachment.push(isViewable(attachment) ? await recognizeAttachment(services, attachment) : []);
  }
  const proposal = parseReceipt(pagesByAttachment.flat(), services.clock.getToday());

  await runWriteTransaction(services, async (transaction) => {
    // The owner may have filed, deleted, rotated or separated the pages during OCR.
    const currentAttachments = await listCaptureAttachments(transaction.database, captureId);
    if (currentAttachments.length !== attachments.length) return;
    for (const [index, attachment] of currentAttachments.entries()) {
      await writeRecord(transaction, 'attachment', {
        ...attachment,
        recognizedText: (pagesByAttachment[index] ?? []).flatMap((lines) => buildRows(lines)).join('\n'),
        proposal: index === 0 ? proposal : null,
      });
    }
  });
  return proposal;
}

/**
 * Returns the proposal for a capture in the Inbox, or null when there is nothing to read. Only the first call runs OCR.
 * Throws a `UserFacingError` that names the cause when no file of the capture can be opened.
 */
export async function readCapture(services: ReadingServices, captureId: string): Promise<ReceiptProposal | null> {
  const attachments = await listCaptureAttachments(services.database, captureId);
  const [firstAttachment] = attachments;
  // A filed capture may belong to a locked business.
  if (firstAttachment?.itemId !== null) return null;
  if (firstAttachment.proposal) return firstAttachment.proposal;
  if (!attachments.some(isViewable)) {
    if (firstAttachment.problem) throw new UserFacingError(PROBLEM_MESSAGES[firstAttachment.problem]);
    return null;
  }

  return runExclusively(services.textRecognizer, async () => {
    // An earlier caller in the queue may have read this capture.
    const currentAttachments = await listCaptureAttachments(services.database, captureId);
    return currentAttachments[0]?.proposal ?? recognizeCapture(services, captureId, currentAttachments);
  });
}

/** Reads the captures of one item as one receipt. Throws the first failure only when no capture was read. */
export async function readCaptures(services: ReadingServices, captureIds: string[]): Promise<ReceiptProposal | null> {
  const proposals: ReceiptProposal[] = [];
  const errors: unknown[] = [];
  for (const captureId of captureIds) {
    try {
      const proposal = await readCapture(services, captureId);
      if (proposal) proposals.push(proposal);
    } catch (error) {
      errors.push(error);
    }
  }
  if (proposals.length > 0) return proposals.reduce(mergeProposals);
  if (errors.length > 0) throw errors[0];
  return null;
}

/** Reads the unread captures in the Inbox one at a time, so that an editor's own read waits for at most one. */
export async function readInbox(services: ReadingServices): Promise<void> {
  for (const captureId of await listUnreadCaptureIds(services.database)) {
    await readCapture(services, captureId).catch((error: unknown) => {
      // The editor names an expected failure when the owner opens the capture.
      if (!(error instanceof UserFacingError)) console.warn(`OCR failed for captureId ${captureId}`, error);
    });
  }
}
