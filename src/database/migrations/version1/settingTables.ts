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

CREATE TABLE payment_label (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  accountType TEXT NOT NULL CHECK (accountType IN ('card', 'bank')),
  lastFour TEXT NOT NULL CHECK (lastFour GLOB '[0-9][0-9][0-9][0-9]')
) STRICT;

CREATE TABLE mileage_rate (${RECORD_COLUMNS},
  effectiveFrom TEXT NOT NULL CHECK (effectiveFrom IS date(effectiveFrom)),
  millsPerMile INTEGER NOT NULL CHECK (millsPerMile > 0)
) STRICT;
`;
