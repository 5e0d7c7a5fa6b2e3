export type PhotoPicker = {
  /** Returns the URIs of temporary copies, or an empty list when the owner cancels. */
  pickPhotos(): Promise<string[]>;
};
