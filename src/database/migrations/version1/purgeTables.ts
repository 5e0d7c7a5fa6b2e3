const RECORD_TABLE_NAMES = [
  'attachment',
  'business',
  'business_year',
  'category',
  'checklist_answer',
  'contact',
  'event',
  'export_record',
  'import_mapping',
  'item',
  'merchant_alias',
  'mileage_rate',
  'payment_label',
  'personal_merchant',
  'recurring_occurrence',
  'recurring_template',
  'statement_link',
  'trip',
  'vehicle',
  'vehicle_year',
];

function buildDeletionIndex(tableName: string): string {
  return `CREATE INDEX ${tableName}_by_deletion ON ${tableName} (deletedAt, id) WHERE deletedAt IS NOT NULL;`;
}

export const PURGE_TABLES = `
${RECORD_TABLE_NAMES.map(buildDeletionIndex).join('\n')}
CREATE INDEX checklist_answer_by_subject_id ON checklist_answer (subjectId);

-- The files that are being created or removed. Each is deleted unless its attachment exists, also after a crash.
CREATE TABLE pending_file (path TEXT PRIMARY KEY, attachmentId TEXT NOT NULL) STRICT, WITHOUT ROWID;
`;
