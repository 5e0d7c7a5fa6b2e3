export type SystemLinks = {
  /** Opens this app's page in Settings. */
  openSettings(): Promise<void>;
  /** Hands `url` to the app that handles it, such as Safari, Phone or Mail. */
  openUrl(url: string): Promise<void>;
};
