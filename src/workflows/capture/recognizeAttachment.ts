import type { Attachment } from '../../domain/attachments/attachment';
import type { TextLine } from '../../domain/receipts/textLine';
import type { Services } from '../../services/services';
import { locateAttachmentFile } from '../attachments/attachmentFiles';
import { renderPdfPage } from '../attachments/renderPdfPage';
import { runInTemporaryDirectory } from '../files/storedFiles';

export type RecognitionServices = Pick<
  Services,
  'database' | 'fileStorage' | 'idGenerator' | 'pdfRenderer' | 'textRecognizer'
>;

// A long PDF names its merchant at the start, and its total at the start or the end.
const LEADING_PAGE_COUNT = 4;
const TRAILING_PAGE_COUNT = 2;

function recognizePdf(services: RecognitionServices, pdfUri: string): Promise<TextLine[][]> {
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const pages: TextLine[][] = [];
    // The page count is known once the first page is rendered.
    let pageCount = 1;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      if (pageIndex >= LEADING_PAGE_COUNT && pageIndex < pageCount - TRAILING_PAGE_COUNT) continue;
      const outputUri = `${directoryUri}/${pageIndex}.jpg`;
      pageCount = await renderPdfPage(services, { pdfUri, pageIndex, outputUri });
      pages.push(await services.textRecognizer.recognizeText(outputUri));
    }
    return pages;
  });
}

/** Runs OCR on an image or a PDF, and returns the lines of each page. */
export async function recognizeAttachment(
  services: RecognitionServices,
  attachment: Attachment,
): Promise<TextLine[][]> {
  const fileUri = await locateAttachmentFile(services, attachment);
  if (attachment.type === 'pdf') return recognizePdf(services, fileUri);
  return [await services.textRecognizer.recognizeText(fileUri)];
}
