import { ICloudContainer, type UbiquitousFile } from '../../modules/icloud-container';
import type { CloudContainer, UploadStatus } from '../services/cloudContainer';

const LIST_TIMEOUT_SECONDS = 60;

/** NSUbiquitousFileNotUploadedDueToQuotaError. */
const QUOTA_ERROR_CODE = 4354;

function getUploadStatus({ isUploaded, uploadErrorCode }: UbiquitousFile): UploadStatus {
  if (isUploaded) return 'uploaded';
  if (uploadErrorCode === undefined) return 'uploading';
  return uploadErrorCode === QUOTA_ERROR_CODE ? 'quotaExceeded' : 'unreachable';
}

export const cloudContainer: CloudContainer = {
  getAccountToken: async () => (await ICloudContainer.getAccountToken()) ?? null,

  async listFiles(namePrefixes) {
    if (namePrefixes.length === 0) return [];
    const files = await ICloudContainer.listFiles(namePrefixes, LIST_TIMEOUT_SECONDS);
    return files.map((file) => ({ path: file.path, uploadStatus: getUploadStatus(file) }));
  },

  uploadFile: (sourceUri, path) => ICloudContainer.uploadFile(sourceUri, path),
  downloadFile: (path, destinationUri) => ICloudContainer.downloadFile(path, destinationUri),
  deleteFile: (path) => ICloudContainer.deleteFile(path),
};
