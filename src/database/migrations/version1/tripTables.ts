import { RECORD_COLUMNS } from './columns';

export const TRIP_TABLES = `
CREATE TABLE vehicle (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  inServiceDate TEXT CHECK (inServiceDate IS date(inServiceDate))
) STRICT;

CREATE TABLE trip (${RECORD_COLUMNS},
  businessId TEXT NOT NULL,
  vehicleId TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  distanceTenths INTEGER NOT NULL CHECK (distanceTenths >= 0),
  startLabel TEXT NOT NULL,
  endLabel TEXT NOT NULL,
  purpose TEXT NOT NULL,
  tripType TEXT NOT NULL CHECK (tripType IN ('business', 'commuting', 'personal')),
  source TEXT NOT NULL CHECK (source IN ('manual', 'gps', 'import')),
  status TEXT NOT NULL CHECK (status IN ('review', 'saved')),
  startedAt INTEGER,
  endedAt INTEGER,
  measuredDistanceTenths INTEGER CHECK (measuredDistanceTenths >= 0)
) STRICT;
CREATE INDEX trip_by_business ON trip (businessId, date) WHERE deletedAt IS NULL;
`;
