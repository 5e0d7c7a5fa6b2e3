import { RECORD_COLUMNS } from './columns';

export const SETTING_TABLES = `
CREATE TABLE setting (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT, WITHOUT ROWID;

CREATE TABLE category (${RECORD_COLUMNS},
  name TEXT,
  lineId TEXT,
  percentChanges TEXT NOT NULL CHECK (json_valid(percentChanges)),
  isArchived INTEGER NOT NULL CHECK (isArchived IN (0, 1))
) STRICT;

CREATE TABLE mileage_rate (${RECORD_COLUMNS},
  effectiveFrom TEXT NOT NULL CHECK (effectiveFrom IS date(effectiveFrom)),
  millsPerMile INTEGER NOT NULL CHECK (millsPerMile > 0)
) STRICT;
`;
