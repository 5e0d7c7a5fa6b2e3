export type DirectoryEntry = { name: string; uri: string; isDirectory: boolean };

/** A directory URI has no trailing slash. Writing, copying or moving needs the parent directory, and overwrites. */
export type FileStorage = {
  /** Durable. Its location can change between launches, so no record stores it. */
  documentsDirectoryUri: string;
  /** Emptied at launch, and by iOS when storage is low. */
  temporaryDirectoryUri: string;
  /** Creates missing parents, and succeeds if the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Returns an empty list for a missing directory. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  /** Deletes a file or a directory tree, and succeeds if nothing is there. */
  deletePath(uri: string): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  readFile(uri: string): Promise<Uint8Array>;
  /** Returns null for a missing file. */
  getSizeBytes(uri: string): Promise<number | null>;
  /** Returns lowercase hex. */
  computeSha256(uri: string): Promise<string>;
  getFreeBytes(): Promise<number>;
};
