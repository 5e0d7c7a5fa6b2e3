export type IdGenerator = {
  /** Returns a UUID. */
  generateId(): string;
};
