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
  -- For an attachment that was purged with its item, the tombstone of that item.
  itemTombstone TEXT CHECK (itemTombstone IS NULL OR json_valid(itemTombstone)),
  PRIMARY KEY (recordType, recordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX tombstone_by_item ON tombstone (itemTombstone ->> 'id') WHERE itemTombstone IS NOT NULL;

-- One row per record or tombstone, so that a shard is read without a table scan.
CREATE TABLE record_index (
  shardIndex INTEGER NOT NULL,
  recordType TEXT NOT NULL,
  recordId TEXT NOT NULL,
  changedAt INTEGER NOT NULL,
  -- Every version, while there are several. The record's own row then holds their resolution.
  concurrentVersions TEXT,
  isConflict INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (shardIndex, recordType, recordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX record_index_by_conflict ON record_index (changedAt) WHERE isConflict = 1;

CREATE TABLE shard (
  shardIndex INTEGER PRIMARY KEY,
  -- Counts the changes to the shard's records. Work is due where another revision column differs from it.
  revision INTEGER NOT NULL,
  publishedRevision INTEGER,
  publishedSha256 TEXT,
  filesCheckedRevision INTEGER,
  filesCheckedAt INTEGER,
  firstChangeSinceBackupAt INTEGER
) STRICT;
CREATE TRIGGER shard_after_record_index_insert AFTER INSERT ON record_index BEGIN
  INSERT INTO shard (shardIndex, revision, firstChangeSinceBackupAt) VALUES (NEW.shardIndex, 1, NEW.changedAt)
  ON CONFLICT (shardIndex) DO UPDATE
  SET revision = revision + 1, firstChangeSinceBackupAt = coalesce(firstChangeSinceBackupAt, NEW.changedAt);
END;

-- The shard files in the container whose content this database includes.
CREATE TABLE merged_file (
  path TEXT PRIMARY KEY,
  shardIndex INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  mergedAt INTEGER NOT NULL,
  -- The file predates a purge, so it may hold purged content.
  isObsolete INTEGER NOT NULL CHECK (isObsolete IN (0, 1))
) STRICT, WITHOUT ROWID;
CREATE INDEX merged_file_by_shard ON merged_file (shardIndex);

CREATE TABLE sync_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  content TEXT NOT NULL CHECK (json_valid(content))
) STRICT;
`;
