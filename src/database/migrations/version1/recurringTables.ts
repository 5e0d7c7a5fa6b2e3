import { RECORD_COLUMNS } from './columns';
import { ITEM_CONTENT_COLUMNS } from './itemTables';

const SCHEDULE_COLUMNS = `
  frequency TEXT NOT NULL CHECK (frequency IN ('monthly', 'quarterly', 'yearly')),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate))`;

export const RECURRING_TABLES = `
CREATE TABLE recurring_template (${RECORD_COLUMNS},
  ${SCHEDULE_COLUMNS},
  endDate TEXT CHECK (endDate IS date(endDate)),
  reminderDaysBefore INTEGER CHECK (reminderDaysBefore BETWEEN 0 AND 14),
  ${ITEM_CONTENT_COLUMNS}
) STRICT;

CREATE TABLE recurring_occurrence (${RECORD_COLUMNS},
  templateId TEXT NOT NULL,
  dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
  itemId TEXT,
  ${SCHEDULE_COLUMNS}
) STRICT;
CREATE INDEX recurring_occurrence_by_template ON recurring_occurrence
  (templateId, dueDate, itemId, startDate, frequency, deletedAt);
CREATE INDEX recurring_occurrence_by_item ON recurring_occurrence (itemId) WHERE itemId IS NOT NULL;
`;
