import type { WriteServices } from '../../database/writeTransaction';
import { isDiskFullError } from '../../domain/errors/userFacingError';
import type { UploadStatus } from '../../services/cloudContainer';
import type { Services } from '../../services/services';

export type SyncServices = WriteServices & Pick<Services, 'cloudContainer' | 'fileStorage'>;

/** What one pass left unfinished. Each step adds to it. */
export type PassReport = {
  uploadStatuses: Set<UploadStatus>;
  pendingDownloadCount: number;
  unreadableFileCount: number;
  /** The attachment files that neither this phone nor the container has. */
  absentFileCount: number;
  hasNewerFormat: boolean;
};

/** One exchange with the container. */
export type SyncPass = {
  services: SyncServices;
  installationId: string;
  /** A temporary file for one transfer at a time. */
  transferUri: string;
  report: PassReport;
  /** Throws once sync is turned off or the account has changed. Called before each unit of work. */
  assertPermitted(): Promise<void>;
};

/** Counts `error` as one unreadable file, so that the pass continues. A full disk ends the pass. */
export function reportUnreadableFile({ report }: SyncPass, error: unknown): void {
  if (isDiskFullError(error)) throw error;
  report.unreadableFileCount++;
}

/** Downloads a file to `pass.transferUri`. Returns false, and reports why, unless it is there with the right hash. */
export async function downloadVerifiedFile(pass: SyncPass, file: { path: string; sha256: string }): Promise<boolean> {
  const { services, transferUri, report } = pass;
  await pass.assertPermitted();
  // The first request after a reinstall can fail, and a listed file can have been deleted since.
  const isDownloaded = await services.cloudContainer.downloadFile(file.path, transferUri).catch((error: unknown) => {
    if (isDiskFullError(error)) throw error;
    return false;
  });
  if (!isDownloaded) {
    report.pendingDownloadCount++;
    return false;
  }
  const isIntact = (await services.fileStorage.computeSha256(transferUri)) === file.sha256;
  if (!isIntact) report.unreadableFileCount++;
  return isIntact;
}

export async function uploadFile(pass: SyncPass, sourceUri: string, path: string): Promise<void> {
  await pass.assertPermitted();
  await pass.services.cloudContainer.uploadFile(sourceUri, path);
  pass.report.uploadStatuses.add('uploading');
}
