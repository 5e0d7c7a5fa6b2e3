import { DocumentText } from '../../modules/document-text';
import { pdfRenderer } from './pdfRenderer';

jest.mock('expo', () => ({ requireNativeModule: () => ({ renderPdfPage: jest.fn() }) }));

const REQUEST = {
  pdfUri: 'file:///a.pdf',
  pageIndex: 0,
  bounds: { maxWidth: 1, maxHeight: 1 },
  outputUri: 'file:///a.jpg',
};

test.each([
  ['ERR_LOCKED_PDF', 'passwordProtected'],
  ['ERR_UNREADABLE_PDF', 'damaged'],
])('maps %s to the status %s', async (code, status) => {
  DocumentText.renderPdfPage.mockRejectedValue({ code });

  expect(await pdfRenderer.renderPage(REQUEST)).toEqual({ status });
});

test('rethrows a failed write, which says nothing about the PDF', async () => {
  DocumentText.renderPdfPage.mockRejectedValue(new Error('out of space'));

  await expect(pdfRenderer.renderPage(REQUEST)).rejects.toThrow('out of space');
});
