/** The files that other apps have sent through the share extension. */
export type SharedFiles = {
  /** Lists the completely written files. The caller deletes each one once it is stored. */
  listFileUris(): Promise<string[]>;
  /** Removes the extension's directories and its list of file names, unless a file remains. */
  clearIfEmpty(): Promise<void>;
};
