export type FilePreviewer = {
  /** Opens the system's viewer, which only the owner can close. Returns false when it cannot show the file. */
  previewFile(uri: string, title: string): Promise<boolean>;
};
