import { type Attachment, ATTACHMENTS_DIRECTORY } from '../../domain/attachments/attachment';
import { ABSENT_FILE_MESSAGES } from '../../domain/attachments/describeAttachment';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { FileStorage } from '../../services/fileStorage';
import type { Services } from '../../services/services';
import { getStoredFileUri } from '../files/storedFiles';
import { getStoredFileStatus } from '../sync/getStoredFileStatus';

export function buildFilePath(attachmentId: string, extension: string): string {
  return `${ATTACHMENTS_DIRECTORY}/${attachmentId}.${extension}`;
}

export function buildThumbnailPath(attachmentId: string): string {
  return `${ATTACHMENTS_DIRECTORY}/${attachmentId}-thumbnail.jpg`;
}

export async function measureFile(
  fileStorage: FileStorage,
  uri: string,
): Promise<Pick<Attachment, 'sizeBytes' | 'sha256'>> {
  return { sizeBytes: (await fileStorage.getSizeBytes(uri)) ?? 0, sha256: await fileStorage.computeSha256(uri) };
}

/** Returns the URI of an attachment's file. Throws a `UserFacingError` when the file is not on this phone. */
export async function locateAttachmentFile(
  services: Pick<Services, 'database' | 'fileStorage'>,
  { filePath }: Attachment,
): Promise<string> {
  const status = await getStoredFileStatus(services, filePath);
  if (status !== 'present') throw new UserFacingError(ABSENT_FILE_MESSAGES[status]);
  return getStoredFileUri(services.fileStorage, filePath);
}
