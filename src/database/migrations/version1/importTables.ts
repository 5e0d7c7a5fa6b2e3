import { RECORD_COLUMNS } from './columns';

export const IMPORT_TABLES = `
CREATE TABLE statement_link (${RECORD_COLUMNS},
  itemId TEXT NOT NULL,
  paymentLabelId TEXT NOT NULL,
  formatId TEXT NOT NULL
) STRICT;
CREATE INDEX statement_link_by_item ON statement_link (itemId);

CREATE TABLE personal_merchant (${RECORD_COLUMNS}) STRICT;

CREATE TABLE import_mapping (${RECORD_COLUMNS},
  contentType TEXT NOT NULL CHECK (contentType IN ('statement', 'items', 'trips')),
  columnIndexes TEXT NOT NULL CHECK (json_valid(columnIndexes)),
  outflowMarker TEXT CHECK (outflowMarker IN ('negative', 'positive', 'typeColumn')),
  dateOrder TEXT CHECK (dateOrder IN ('monthFirst', 'dayFirst'))
) STRICT;
`;
