export type UploadStatus = 'uploaded' | 'uploading' | 'quotaExceeded' | 'unreachable';

/** `path` is relative to the container. */
export type ContainerFile = { path: string; uploadStatus: UploadStatus };

/** The app's private iCloud directory. Its files reach other phones late, out of order, partly or not at all. */
export type CloudContainer = {
  /** Identifies the iCloud account. Null means signed out, or iCloud Drive turned off. */
  getAccountToken(): Promise<string | null>;
  /** Lists the files, downloaded or not and in any directory, whose name starts with one of `namePrefixes`. */
  listFiles(namePrefixes: string[]): Promise<ContainerFile[]>;
  /** Resolves before any network transfer. `listFiles` reports the outcome. */
  uploadFile(sourceUri: string, path: string): Promise<void>;
  /** Copies the file if it is on this phone. Otherwise it starts the transfer and resolves false. */
  downloadFile(path: string, destinationUri: string): Promise<boolean>;
  /** Succeeds if nothing is at `path`. */
  deleteFile(path: string): Promise<void>;
};
