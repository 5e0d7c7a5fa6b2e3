import type { Attachment } from '../../domain/attachments/attachment';
import { getAttachmentTitle } from '../../domain/attachments/describeAttachment';
import { getFileExtension, removeFileExtension } from '../../domain/attachments/fileTypes';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { createSafeName } from '../../domain/export/fileNames';
import type { Services } from '../../services/services';
import { getPageImageDirectoryUri, runInTemporaryDirectory } from '../files/storedFiles';
import { locateAttachmentFile } from './attachmentFiles';
import { renderPdfPage } from './renderPdfPage';

export type PageImage = { imageUri: string; pageCount: number };

/** Returns one page of an image or a PDF as an image. A PDF page is kept until the next launch or its purge. */
export async function loadPageImage(
  services: Pick<Services, 'database' | 'fileStorage' | 'pdfRenderer'>,
  attachment: Attachment,
  pageIndex: number,
): Promise<PageImage> {
  const fileUri = await locateAttachmentFile(services, attachment);
  if (attachment.type !== 'pdf') return { imageUri: fileUri, pageCount: 1 };

  const { fileStorage } = services;
  const directoryUri = getPageImageDirectoryUri(fileStorage, attachment.filePath);
  const imageUri = `${directoryUri}/${pageIndex}.jpg`;
  await fileStorage.createDirectory(directoryUri);
  const pageCount = await renderPdfPage(services, { pdfUri: fileUri, pageIndex, outputUri: imageUri });
  return { imageUri, pageCount };
}

/** Shares a copy that is named after the imported file or the merchant, because the stored name is an id. */
export async function shareAttachment(
  services: Pick<Services, 'database' | 'fileStorage' | 'idGenerator' | 'shareSheet'>,
  attachment: Attachment,
): Promise<void> {
  const fileUri = await locateAttachmentFile(services, attachment);
  const title =
    attachment.fileName === null ? getAttachmentTitle(attachment) : removeFileExtension(attachment.fileName);
  await runInTemporaryDirectory(services, async (directoryUri) => {
    const copyUri = `${directoryUri}/${createSafeName(title, 'Receipt')}.${getFileExtension(attachment.filePath)}`;
    await services.fileStorage.copyFile(fileUri, copyUri);
    await services.shareSheet.shareFile(copyUri);
  });
}

/** Opens a file that the app cannot draw in the system's viewer. */
export async function previewAttachment(
  services: Pick<Services, 'database' | 'filePreviewer' | 'fileStorage'>,
  attachment: Attachment,
): Promise<void> {
  const fileUri = await locateAttachmentFile(services, attachment);
  if (!(await services.filePreviewer.previewFile(fileUri, getAttachmentTitle(attachment)))) {
    throw new UserFacingError('Your iPhone can’t show this kind of file. Use Share to open it in another app.');
  }
}
