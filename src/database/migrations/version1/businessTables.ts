import { RECORD_COLUMNS } from './columns';

export const BUSINESS_TABLES = `
CREATE TABLE business (${RECORD_COLUMNS},
  name TEXT NOT NULL CHECK (length(name) <= 80),
  entityType TEXT NOT NULL,
  fiscalStartMonth INTEGER NOT NULL CHECK (fiscalStartMonth BETWEEN 1 AND 12),
  ownerName TEXT NOT NULL,
  lineOfBusiness TEXT NOT NULL,
  taxIdLastFour TEXT CHECK (taxIdLastFour GLOB '[0-9][0-9][0-9][0-9]'),
  isLocked INTEGER NOT NULL CHECK (isLocked IN (0, 1))
) STRICT;

CREATE TABLE event (${RECORD_COLUMNS},
  businessId TEXT NOT NULL,
  name TEXT NOT NULL,
  year INTEGER NOT NULL
) STRICT;
`;
