export type DatabaseChangeListener = (tableNames: string[]) => void;

export type DatabaseChanges = {
  /** Calls `listener` after each commit. Returns a function that removes it. */
  addListener(listener: DatabaseChangeListener): () => void;
};
