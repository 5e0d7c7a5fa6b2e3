import { RECORD_COLUMNS } from './columns';

export const CONTACT_TABLES = `
CREATE TABLE contact (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  company TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;
`;
