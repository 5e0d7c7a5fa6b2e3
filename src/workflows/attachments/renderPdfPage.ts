import { PROBLEM_MESSAGES } from '../../domain/attachments/describeAttachment';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { ImageBounds } from '../../services/imageProcessor';
import type { PdfPageRequest } from '../../services/pdfRenderer';
import type { Services } from '../../services/services';

// 200 pixels an inch on US Letter, with room for a web receipt that was saved as one long page.
const PAGE_BOUNDS: ImageBounds = { maxWidth: 1_700, maxHeight: 8_000 };

/** Renders a page large enough to read, and returns the page count. Throws a `UserFacingError` if it does not open. */
export async function renderPdfPage(
  { pdfRenderer }: Pick<Services, 'pdfRenderer'>,
  request: Omit<PdfPageRequest, 'bounds'>,
): Promise<number> {
  const result = await pdfRenderer.renderPage({ ...request, bounds: PAGE_BOUNDS });
  if (result.status !== 'rendered') throw new UserFacingError(PROBLEM_MESSAGES[result.status]);
  return result.pageCount;
}
