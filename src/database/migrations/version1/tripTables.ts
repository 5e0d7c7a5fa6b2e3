import { RECORD_COLUMNS } from './columns';

export const TRIP_TABLES = `
CREATE TABLE vehicle (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  inServiceDate TEXT CHECK (inServiceDate IS date(inServiceDate)),
  isArchived INTEGER NOT NULL CHECK (isArchived IN (0, 1))
) STRICT;

CREATE TABLE vehicle_year (${RECORD_COLUMNS},
  vehicleId TEXT NOT NULL,
  year INTEGER NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('standard', 'actual')),
  startOdometerMiles INTEGER CHECK (startOdometerMiles >= 0),
  endOdometerMiles INTEGER CHECK (endOdometerMiles >= 0),
  isAvailableOffDuty INTEGER CHECK (isAvailableOffDuty IN (0, 1)),
  hasOtherPersonalVehicle INTEGER CHECK (hasOtherPersonalVehicle IN (0, 1)),
  hasEvidence INTEGER CHECK (hasEvidence IN (0, 1)),
  isEvidenceWritten INTEGER CHECK (isEvidenceWritten IN (0, 1))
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
  isRoundTrip INTEGER NOT NULL CHECK (isRoundTrip IN (0, 1)),
  source TEXT NOT NULL CHECK (source IN ('manual', 'gps', 'import')),
  status TEXT NOT NULL CHECK (status IN ('review', 'saved')),
  startedAt INTEGER,
  endedAt INTEGER,
  measuredDistanceTenths INTEGER CHECK (measuredDistanceTenths >= 0),
  gapSeconds INTEGER NOT NULL CHECK (gapSeconds >= 0),
  gapDistanceTenths INTEGER NOT NULL CHECK (gapDistanceTenths >= 0),
  startLatitude REAL,
  startLongitude REAL,
  endLatitude REAL,
  endLongitude REAL
) STRICT;
CREATE INDEX trip_by_business ON trip (businessId, date, createdAt, id) WHERE deletedAt IS NULL;
CREATE INDEX trip_in_review ON trip (businessId, status) WHERE deletedAt IS NULL AND status = 'review';

CREATE TABLE running_trip (
  id TEXT PRIMARY KEY,
  businessId TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  startedAt INTEGER NOT NULL,
  distanceState TEXT NOT NULL CHECK (json_valid(distanceState)),
  locationPermission TEXT NOT NULL CHECK (locationPermission IN ('precise', 'approximate', 'denied')),
  stopPromptAt INTEGER NOT NULL,
  activityUpdatedAt INTEGER NOT NULL
) STRICT;
-- A unique index on a constant admits one row.
CREATE UNIQUE INDEX running_trip_singleton ON running_trip ((0));
`;
