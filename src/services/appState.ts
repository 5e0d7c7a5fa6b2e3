export type AppStatus = 'active' | 'inactive' | 'background';

export type AppState = {
  getStatus(): AppStatus;
  /** Returns a function that removes `listener`. */
  addListener(listener: (status: AppStatus) => void): () => void;
};
