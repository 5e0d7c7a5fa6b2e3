import type { FileStorage } from '../../src/services/fileStorage';
import type { PdfRenderer } from '../../src/services/pdfRenderer';
import { drawReceiptImage } from './receiptImage';

const PAGE_ROW_COUNT = 19;

/** Lists the strings of each uncompressed text block. A block stands for one page. */
function listPageTexts(pdfSource: string): string[][] {
  return (pdfSource.match(/\bBT .*? ET\b/gs) ?? []).map((block) => block.match(/(?<=\()[^)]*(?=\) Tj)/g) ?? []);
}

/** Draws the uncompressed text of a PDF. The pages of any other PDF are blank. */
export function createFakePdfRenderer(fileStorage: FileStorage): PdfRenderer {
  return {
    async renderPage({ pdfUri, pageIndex, outputUri }) {
      const pdfSource = new TextDecoder().decode(await fileStorage.readFile(pdfUri));
      if (!pdfSource.startsWith('%PDF-') || !pdfSource.includes('%%EOF')) return { status: 'damaged' };
      if (pdfSource.includes('/Encrypt')) return { status: 'passwordProtected' };

      const pageTexts = listPageTexts(pdfSource);
      const rows = Array.from({ length: PAGE_ROW_COUNT }, (_, index) => pageTexts[pageIndex]?.[index] ?? '');
      await fileStorage.writeFile(outputUri, drawReceiptImage(rows));
      return { status: 'rendered', pageCount: Math.max(pageTexts.length, 1) };
    },
  };
}
