export type ShareSheet = {
  /** Resolves when the sheet closes. iOS does not report whether the owner shared or cancelled. */
  shareFile(uri: string): Promise<void>;
};
