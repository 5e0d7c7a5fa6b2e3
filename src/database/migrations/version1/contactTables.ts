import { RECORD_COLUMNS } from './columns';

const INSERT_ITEM_CONTACTS = `
  INSERT INTO item_contact (contactId, itemId) SELECT DISTINCT value, NEW.id FROM json_each(NEW.contactIds);`;

const DELETE_ITEM_CONTACTS = `
  DELETE FROM item_contact WHERE contactId IN (SELECT value FROM json_each(OLD.contactIds)) AND itemId = OLD.id;`;

export const CONTACT_TABLES = `
CREATE TABLE contact (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  company TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;

-- An index of item.contactIds, which SQLite cannot build on a JSON array.
CREATE TABLE item_contact (
  contactId TEXT NOT NULL,
  itemId TEXT NOT NULL,
  PRIMARY KEY (contactId, itemId)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER item_contact_after_item_insert AFTER INSERT ON item WHEN NEW.contactIds <> '[]' BEGIN
  ${INSERT_ITEM_CONTACTS}
END;
CREATE TRIGGER item_contact_after_item_update AFTER UPDATE ON item WHEN NEW.contactIds <> OLD.contactIds BEGIN
  ${DELETE_ITEM_CONTACTS}
  ${INSERT_ITEM_CONTACTS}
END;
CREATE TRIGGER item_contact_after_item_delete AFTER DELETE ON item BEGIN
  ${DELETE_ITEM_CONTACTS}
END;
`;
