import { RECORD_COLUMNS } from './columns';

export const IMPORT_TABLES = `
CREATE TABLE statement_link (${RECORD_COLUMNS},
  itemId TEXT NOT NULL,
  paymentLabelId TEXT NOT NULL
) STRICT;
CREATE INDEX statement_link_by_item ON statement_link (itemId);

CREATE TABLE personal_merchant (${RECORD_COLUMNS}) STRICT;

CREATE TABLE import_mapping (${RECORD_COLUMNS},
  columnIndexes TEXT NOT NULL CHECK (json_valid(columnIndexes))
) STRICT;
`;
