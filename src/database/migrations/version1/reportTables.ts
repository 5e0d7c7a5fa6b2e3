import { RECORD_COLUMNS } from './columns';

export const REPORT_TABLES = `
CREATE TABLE business_year (${RECORD_COLUMNS},
  businessId TEXT NOT NULL,
  year INTEGER NOT NULL,
  openingInventoryCents INTEGER CHECK (openingInventoryCents >= 0),
  closingInventoryCents INTEGER CHECK (closingInventoryCents >= 0),
  homeOfficeSquareFeet INTEGER CHECK (homeOfficeSquareFeet >= 0),
  homeOfficeMonthCount INTEGER NOT NULL CHECK (homeOfficeMonthCount BETWEEN 1 AND 12)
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
  year INTEGER NOT NULL,
  exportedAt INTEGER NOT NULL,
  incomeCents INTEGER NOT NULL,
  estimatedDeductionCents INTEGER NOT NULL
) STRICT;

-- With the calendar year first, a year's rows are already in the order in which a report groups them.
CREATE INDEX allocation_by_year ON allocation
  (substr(date, 1, 4), businessId, categoryId, kind, substr(date, 1, 7), date, amountCents);
CREATE INDEX allocation_refund_by_date ON allocation (businessId, kind, date, categoryId, amountCents)
  WHERE kind = 'refund';
CREATE INDEX trip_business_distance ON trip
  (substr(date, 1, 4), businessId, vehicleId, substr(date, 1, 7), date, distanceTenths, deletedAt)
  WHERE deletedAt IS NULL AND status = 'saved' AND tripType = 'business';
`;
