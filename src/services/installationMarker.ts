/** One stored value that, unlike the database, neither a move to another iPhone nor a device restore carries along. */
export type InstallationMarker = {
  readMarker(): Promise<string | null>;
  writeMarker(value: string): Promise<void>;
};
