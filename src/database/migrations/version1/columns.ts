export const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  versionVector TEXT NOT NULL CHECK (json_valid(versionVector))`;
