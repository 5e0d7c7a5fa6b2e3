export type ZipOptions = { signal?: AbortSignal; onProgress?(fraction: number): void };

export type ZipArchiver = {
  /** Archives the contents of `directoryUri`, with empty directories. A failure can leave a partial file at `zipUri`. */
  zipDirectory(directoryUri: string, zipUri: string, options?: ZipOptions): Promise<void>;
};
