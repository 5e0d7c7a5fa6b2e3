export type FilePicker = {
  /** Returns the URIs of temporary copies, or an empty list when the owner cancels. */
  pickFiles(options: { allowsMultiple: boolean; mimeTypes?: string[] }): Promise<string[]>;
  /** Returns null when the owner cancels. Access ends with the process, so a stored URI only serves as `initialUri`. */
  pickDirectory(initialUri: string | null): Promise<string | null>;
  /** Copies a file into a picked directory under its own name. Rejects if that name is taken. */
  copyIntoDirectory(fileUri: string, directoryUri: string): Promise<void>;
};
