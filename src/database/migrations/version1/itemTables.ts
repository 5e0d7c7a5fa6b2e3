import { RECORD_COLUMNS } from './columns';

const INSERT_ALLOCATIONS = `
  INSERT INTO allocation
    (businessId, date, createdAt, itemId, allocationIndex, kind, categoryId, eventId, amountCents)
  SELECT value ->> 'businessId', NEW.date, NEW.createdAt, NEW.id, key, NEW.kind,
    value ->> 'categoryId', value ->> 'eventId', value ->> 'amountCents'
  FROM json_each(NEW.allocations)
  WHERE NEW.deletedAt IS NULL;`;

export const ITEM_CONTENT_COLUMNS = `
  kind TEXT NOT NULL CHECK (kind IN ('expense', 'income', 'refund')),
  merchant TEXT NOT NULL,
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  allocations TEXT NOT NULL CHECK (json_array_length(allocations) IN (1, 2)),
  paymentLabelId TEXT,
  vehicleId TEXT,
  contactIds TEXT NOT NULL CHECK (json_valid(contactIds)),
  attendees TEXT NOT NULL,
  businessPurpose TEXT NOT NULL,
  note TEXT NOT NULL,
  CHECK ((allocations ->> '$[0].amountCents') + coalesce(allocations ->> '$[1].amountCents', 0) = amountCents)`;

export const ITEM_TABLES = `
CREATE TABLE item (${RECORD_COLUMNS},
  date TEXT NOT NULL CHECK (date IS date(date)),
  linkedPurchaseId TEXT,
  ${ITEM_CONTENT_COLUMNS}
) STRICT;
CREATE INDEX item_by_purchase ON item (linkedPurchaseId) WHERE linkedPurchaseId IS NOT NULL;
CREATE INDEX item_by_merchant ON item (merchant COLLATE NOCASE, date) WHERE deletedAt IS NULL;

CREATE TABLE merchant_alias (${RECORD_COLUMNS},
  businessId TEXT NOT NULL,
  merchant TEXT NOT NULL
) STRICT;

-- The primary key is the order of the lists, and covers a report's date range without a second lookup.
CREATE TABLE allocation (
  businessId TEXT NOT NULL,
  date TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  itemId TEXT NOT NULL,
  allocationIndex INTEGER NOT NULL,
  kind TEXT NOT NULL,
  categoryId TEXT NOT NULL,
  eventId TEXT,
  amountCents INTEGER NOT NULL CHECK (amountCents >= 0),
  PRIMARY KEY (businessId, date, createdAt, itemId, allocationIndex)
) STRICT, WITHOUT ROWID;
CREATE INDEX allocation_by_item ON allocation (itemId);
CREATE INDEX allocation_by_event ON allocation (eventId) WHERE eventId IS NOT NULL;

CREATE TRIGGER allocation_after_item_insert AFTER INSERT ON item BEGIN
  ${INSERT_ALLOCATIONS}
END;
CREATE TRIGGER allocation_after_item_update AFTER UPDATE ON item BEGIN
  DELETE FROM allocation WHERE itemId = OLD.id;
  ${INSERT_ALLOCATIONS}
END;
CREATE TRIGGER allocation_after_item_delete AFTER DELETE ON item BEGIN
  DELETE FROM allocation WHERE itemId = OLD.id;
END;
`;
