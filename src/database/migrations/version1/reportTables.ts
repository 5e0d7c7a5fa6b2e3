import { RECORD_COLUMNS } from './columns';

export const REPORT_TABLES = `
CREATE TABLE business_year (${RECORD_COLUMNS},
  businessId TEXT NOT NULL,
  year INTEGER NOT NULL,
  openingInventoryCents INTEGER CHECK (openingInventoryCents >= 0),
  closingInventoryCents INTEGER CHECK (closingInventoryCents >= 0),
  homeOfficeSquareFeet INTEGER CHECK (homeOfficeSquareFeet >= 0)
) STRICT;

CREATE TABLE checklist_answer (${RECORD_COLUMNS},
  businessId TEXT NOT NULL,
  year INTEGER NOT NULL,
  rowType TEXT NOT NULL,
  subjectId TEXT NOT NULL,
  reason TEXT NOT NULL
) STRICT;

CREATE TABLE export_record (${RECORD_COLUMNS},
  businessId TEXT NOT NULL,
  year INTEGER NOT NULL
) STRICT;
`;
