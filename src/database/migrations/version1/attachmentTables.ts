import { RECORD_COLUMNS } from './columns';

export const ATTACHMENT_TABLES = `
CREATE TABLE attachment (${RECORD_COLUMNS},
  itemId TEXT,
  captureId TEXT NOT NULL,
  pageIndex INTEGER NOT NULL CHECK (pageIndex >= 0),
  type TEXT NOT NULL CHECK (type IN ('image', 'pdf', 'audio', 'other')),
  fileName TEXT,
  problem TEXT CHECK (problem IN ('empty', 'damaged', 'passwordProtected', 'unknownType')),
  durationMs INTEGER CHECK (durationMs >= 0),
  filePath TEXT NOT NULL,
  thumbnailPath TEXT,
  sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0),
  sha256 TEXT NOT NULL CHECK (length(sha256) = 64),
  sourceSha256 TEXT NOT NULL CHECK (length(sourceSha256) = 64),
  proposal TEXT CHECK (proposal IS NULL OR json_valid(proposal)),
  recognizedText TEXT
) STRICT;
CREATE INDEX attachment_by_item ON attachment (itemId, createdAt, captureId, pageIndex);
CREATE INDEX attachment_by_capture ON attachment (captureId, pageIndex);
CREATE INDEX attachment_by_hash ON attachment (sha256);
CREATE INDEX attachment_by_source_hash ON attachment (sourceSha256);
`;
