export type ZipOptions = { signal?: AbortSignal; onProgress?(fraction: number): void };

/** `sizeBytes` is the uncompressed size. */
export type ZipEntry = { path: string; sizeBytes: number; isDirectory: boolean };

export type ZipArchiver = {
  /** Archives the contents of `directoryUri`, with empty directories. A failure can leave a partial file at `zipUri`. */
  zipDirectory(directoryUri: string, zipUri: string, options?: ZipOptions): Promise<void>;
  /** Reads the central directory without extracting. Rejects if the file is truncated or is no zip. */
  listEntries(zipUri: string): Promise<ZipEntry[]>;
  /** Extracts every entry into `directoryUri`. The caller checks the entries' paths first. */
  extractArchive(zipUri: string, directoryUri: string, options?: ZipOptions): Promise<void>;
};
