export const RECORD_STORE_TABLES = `
CREATE TABLE record_history (
  recordType TEXT NOT NULL,
  recordId TEXT NOT NULL,
  replacedAt INTEGER NOT NULL,
  content TEXT NOT NULL CHECK (json_valid(content))
) STRICT;
CREATE INDEX record_history_by_record ON record_history (recordType, recordId);

CREATE TABLE draft (
  id TEXT PRIMARY KEY,
  href TEXT NOT NULL,
  title TEXT NOT NULL,
  businessIds TEXT NOT NULL CHECK (json_valid(businessIds)),
  formValues TEXT NOT NULL CHECK (json_valid(formValues))
) STRICT;

CREATE TABLE tombstone (
  recordType TEXT NOT NULL,
  recordId TEXT NOT NULL,
  purgedAt INTEGER NOT NULL,
  versionVector TEXT NOT NULL CHECK (json_valid(versionVector)),
  PRIMARY KEY (recordType, recordId)
) STRICT, WITHOUT ROWID;
`;
