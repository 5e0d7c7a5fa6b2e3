import type { ImageBounds } from './imageProcessor';

export type PdfPageRequest = { pdfUri: string; pageIndex: number; bounds: ImageBounds; outputUri: string };

type PdfPageResult = { status: 'rendered'; pageCount: number } | { status: 'damaged' | 'passwordProtected' };

export type PdfRenderer = {
  /** Writes one page to `outputUri` as a JPEG, scaled to fit `bounds`. A file that is not a PDF is `damaged`. */
  renderPage(request: PdfPageRequest): Promise<PdfPageResult>;
};
