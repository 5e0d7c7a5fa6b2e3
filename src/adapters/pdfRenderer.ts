import { DocumentText } from '../../modules/document-text';
import { getErrorCode } from '../domain/errors/errorCode';
import type { PdfRenderer } from '../services/pdfRenderer';

export const pdfRenderer: PdfRenderer = {
  async renderPage({ pdfUri, pageIndex, bounds, outputUri }) {
    try {
      const pageCount = await DocumentText.renderPdfPage(
        pdfUri,
        pageIndex,
        bounds.maxWidth,
        bounds.maxHeight,
        outputUri,
      );
      return { status: 'rendered', pageCount };
    } catch (error) {
      if (getErrorCode(error) === 'ERR_LOCKED_PDF') return { status: 'passwordProtected' };
      if (getErrorCode(error) === 'ERR_UNREADABLE_PDF') return { status: 'damaged' };
      throw error;
    }
  },
};
