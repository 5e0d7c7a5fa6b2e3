// Each searchable record has one row in `<table>_document`, which the FTS5 table `<table>_search` indexes:
// - `id` is the record's date × IDS_PER_SORT_KEY plus a sequence number. FTS5 returns matches in id order, so a search
//   stops after one page and never sorts.
// - `text` ends in a space, so that every pair of its characters starts a trigram.
// - `tags` holds trigrams that narrow a search inside the index: the end of each business id, and NON_ASCII_TAG.
// A deleted record keeps its document until it is purged. database/matchQuery.ts reads these tables.
//
// Deleting a document securely rewrites one index page per trigram. An edit therefore only moves the old document's
// `recordId` to `replacedRecordId`, where no search finds it, and the document is deleted with the record's history.

export const IDS_PER_SORT_KEY = 10_000_000;

/** Marks a document with a character that the tokenizer may not fold to ASCII. */
export const NON_ASCII_TAG = 'utf';

/** Takes the position of the business id in the document of a record that all businesses share. */
export const SHARED_BUSINESS_TAG = 'all';

/** The SQL expressions, over one row of `tableName`, from which its document is built. */
type DocumentSource = {
  tableName: string;
  /** An update that changes none of these leaves the index alone. */
  indexedValues: string[];
  sortKey: string;
  businessIds: string[];
  texts: string[];
};

const DATE_SORT_KEY = `replace(date, '-', '')`;
const NON_ASCII_PATTERN = '*[^ -~\nÀ-ÅÇ-ÏÑ-ÖÙ-Ýà-åç-ïñ-öù-ý]*';
const ITEM_TEXTS = ['merchant', 'note', 'attendees', 'businessPurpose'];
const ITEM_BUSINESS_IDS = [`allocations ->> '$[0].businessId'`, `allocations ->> '$[1].businessId'`];
const SECOND_PART_CENTS = `allocations ->> '$[1].amountCents'`;
const TRIP_TEXTS = ['startLabel', 'endLabel', 'purpose'];
const CONTACT_TEXTS = ['name', 'company', 'phone', 'email', 'note'];

/** The total and the parts of a split, each as "$42.00" or "$1234.50 $1,234.50". */
const AMOUNTS_TEXT = `(SELECT group_concat(format(iif(value < 100000, '$%d.%02d', '$%d.%02d $%,d.%02d'),
    value / 100, value % 100, value / 100, value % 100), ' ')
  FROM json_each(json_array(amountCents, amountCents - (${SECOND_PART_CENTS}), ${SECOND_PART_CENTS}))
  WHERE value IS NOT NULL)`;

const RECEIPT_TEXT = `(SELECT group_concat(recognizedText, ' ') FROM attachment
  WHERE attachment.itemId = item.id AND attachment.deletedAt IS NULL)`;

const ITEM_SOURCE: DocumentSource = {
  tableName: 'item',
  indexedValues: ['date', 'amountCents', SECOND_PART_CENTS, ...ITEM_BUSINESS_IDS, ...ITEM_TEXTS],
  sortKey: DATE_SORT_KEY,
  businessIds: ITEM_BUSINESS_IDS,
  texts: [...ITEM_TEXTS, AMOUNTS_TEXT, RECEIPT_TEXT],
};

const SOURCES: DocumentSource[] = [
  ITEM_SOURCE,
  {
    tableName: 'trip',
    indexedValues: ['date', 'businessId', ...TRIP_TEXTS],
    sortKey: DATE_SORT_KEY,
    businessIds: ['businessId'],
    texts: TRIP_TEXTS,
  },
  {
    tableName: 'event',
    indexedValues: ['year', 'businessId', 'name'],
    sortKey: 'year',
    businessIds: ['businessId'],
    texts: ['name'],
  },
  {
    tableName: 'contact',
    indexedValues: CONTACT_TEXTS,
    sortKey: '0',
    businessIds: [`'${SHARED_BUSINESS_TAG}'`],
    texts: CONTACT_TEXTS,
  },
];

function buildDocumentInsert({ tableName, sortKey, businessIds, texts }: DocumentSource, recordId: string): string {
  const firstId = `${sortKey} * ${IDS_PER_SORT_KEY}`;
  return `INSERT INTO ${tableName}_document (id, recordId, businessTags, text)
  SELECT
    (SELECT coalesce(max(other.id) + 1, ${firstId}) FROM ${tableName}_document AS other
      WHERE other.id >= ${firstId} AND other.id < ${firstId} + ${IDS_PER_SORT_KEY}),
    id,
    concat(${businessIds.map((businessId) => `substr('__' || (${businessId}), -3)`).join(', ')}),
    replace(replace(concat_ws(' ', ${texts.join(', ')}), '’', ''''), '‘', '''') || ' '
  FROM ${tableName} WHERE id = ${recordId};`;
}

function buildDocumentUpdate(source: DocumentSource, recordId: string): string {
  return `UPDATE ${source.tableName}_document SET recordId = NULL, replacedRecordId = recordId WHERE recordId = ${recordId};
  ${buildDocumentInsert(source, recordId)}`;
}

function buildDocumentsDelete({ tableName }: DocumentSource, recordId: string): string {
  return `DELETE FROM ${tableName}_document WHERE recordId = ${recordId} OR replacedRecordId = ${recordId};`;
}

function buildSearchIndex(source: DocumentSource): string {
  const { tableName, indexedValues } = source;
  const documents = `${tableName}_document`;
  const index = `${tableName}_search`;
  return `
CREATE TABLE ${documents} (
  id INTEGER PRIMARY KEY,
  recordId TEXT UNIQUE,
  replacedRecordId TEXT,
  businessTags TEXT NOT NULL,
  text TEXT NOT NULL,
  tags TEXT AS (businessTags || iif(text GLOB '${NON_ASCII_PATTERN}', '${NON_ASCII_TAG}', ''))
) STRICT;
CREATE INDEX ${documents}_by_replaced_record ON ${documents} (replacedRecordId) WHERE replacedRecordId IS NOT NULL;
CREATE VIRTUAL TABLE ${index} USING fts5(
  text, tags, content = '${documents}', content_rowid = 'id', columnsize = 0, tokenize = 'trigram remove_diacritics 1'
);
INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 1);

CREATE TRIGGER ${index}_after_document_insert AFTER INSERT ON ${documents} BEGIN
  INSERT INTO ${index} (rowid, text, tags) VALUES (NEW.id, NEW.text, NEW.tags);
END;
CREATE TRIGGER ${index}_after_document_delete AFTER DELETE ON ${documents} BEGIN
  INSERT INTO ${index} (${index}, rowid, text, tags) VALUES ('delete', OLD.id, OLD.text, OLD.tags);
END;

CREATE TRIGGER ${documents}_after_insert AFTER INSERT ON ${tableName} BEGIN
  ${buildDocumentInsert(source, 'NEW.id')}
END;
CREATE TRIGGER ${documents}_after_update AFTER UPDATE ON ${tableName}
WHEN ${indexedValues.map((value) => `OLD.${value} IS NOT NEW.${value}`).join(' OR ')} BEGIN
  ${buildDocumentUpdate(source, 'NEW.id')}
END;
CREATE TRIGGER ${documents}_after_delete AFTER DELETE ON ${tableName} BEGIN
  ${buildDocumentsDelete(source, 'OLD.id')}
END;
CREATE TRIGGER ${documents}_after_history_delete AFTER DELETE ON record_history
WHEN OLD.recordType = '${tableName}' BEGIN
  DELETE FROM ${documents} WHERE replacedRecordId = OLD.recordId;
END;`;
}

/** Builds the condition that the `OLD` or `NEW` attachment contributes text to the document of an item. */
function buildIndexedCondition(row: 'OLD' | 'NEW'): string {
  return `(${row}.itemId IS NOT NULL AND ${row}.deletedAt IS NULL AND ${row}.recognizedText IS NOT NULL)`;
}

export const SEARCH_TABLES = `
-- The filters test these for each listed item without reading a whole row.
CREATE INDEX attachment_receipt_by_item ON attachment (itemId, deletedAt, type) WHERE deletedAt IS NULL;
CREATE INDEX item_id_by_payment_label ON item (paymentLabelId, id) WHERE paymentLabelId IS NOT NULL;
${SOURCES.map(buildSearchIndex).join('\n')}

CREATE TRIGGER item_document_after_attachment_insert AFTER INSERT ON attachment
WHEN ${buildIndexedCondition('NEW')} BEGIN
  ${buildDocumentUpdate(ITEM_SOURCE, 'NEW.itemId')}
END;
CREATE TRIGGER item_document_after_attachment_update AFTER UPDATE ON attachment
WHEN (${buildIndexedCondition('OLD')} OR ${buildIndexedCondition('NEW')})
  AND (OLD.itemId, OLD.deletedAt, OLD.recognizedText) IS NOT (NEW.itemId, NEW.deletedAt, NEW.recognizedText) BEGIN
  -- Text that leaves an item is deleted at once, because a later purge of the attachment could not find it.
  ${buildDocumentsDelete(ITEM_SOURCE, `iif(${buildIndexedCondition('OLD')}, OLD.itemId, NULL)`)}
  ${buildDocumentUpdate(ITEM_SOURCE, 'NEW.itemId')}
  ${buildDocumentUpdate(ITEM_SOURCE, 'nullif(OLD.itemId, NEW.itemId)')}
END;
CREATE TRIGGER item_document_after_attachment_delete AFTER DELETE ON attachment
WHEN ${buildIndexedCondition('OLD')} BEGIN
  ${buildDocumentsDelete(ITEM_SOURCE, 'OLD.itemId')}
  ${buildDocumentInsert(ITEM_SOURCE, 'OLD.itemId')}
END;
`;
