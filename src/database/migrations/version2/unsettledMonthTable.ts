// `unsettled_month` holds, for each recurring template, the first due month that has no settlement of its own. No earlier
// due date is open, so Home starts there instead of reading every settlement. It is only a lower bound:
// domain/recurring/dueDates.ts decides which due dates are open.

/** A settlement that was made under another start month is ignored, because it may cover an adjacent month instead. */
const HAS_SETTLEMENT = `EXISTS (
  SELECT 1 FROM recurring_occurrence AS occurrence
  WHERE occurrence.templateId = template.id AND occurrence.deletedAt IS NULL
    AND occurrence.dueDate >= firstDay AND occurrence.dueDate < date(firstDay, '+1 month')
    AND substr(occurrence.startDate, 1, 7) = substr(template.startDate, 1, 7)
    AND (itemId IS NULL OR EXISTS (SELECT 1 FROM item WHERE item.id = itemId AND item.deletedAt IS NULL))
)`;

const PERIOD = `CASE template.frequency WHEN 'monthly' THEN '+1 month' WHEN 'quarterly' THEN '+3 months' ELSE '+1 year' END`;

/** Builds the statement that recomputes the rows of `templateIds`, which is an SQL list or subquery. */
function buildRefresh(templateIds: string): string {
  return `INSERT INTO unsettled_month SELECT * FROM computed_unsettled_month WHERE templateId IN (${templateIds})
  ON CONFLICT (templateId) DO UPDATE SET firstDay = excluded.firstDay;`;
}

function buildItemRefresh(itemId: string): string {
  return buildRefresh(`SELECT templateId FROM recurring_occurrence WHERE itemId = ${itemId}`);
}

export const UNSETTLED_MONTH_TABLE = `
CREATE TABLE unsettled_month (templateId TEXT PRIMARY KEY, firstDay TEXT NOT NULL) STRICT, WITHOUT ROWID;

CREATE VIEW computed_unsettled_month (templateId, firstDay) AS
SELECT template.id, (
  WITH RECURSIVE due_month (firstDay) AS (
    SELECT date(template.startDate, 'start of month')
    UNION ALL
    SELECT date(firstDay, ${PERIOD}) FROM due_month WHERE ${HAS_SETTLEMENT}
  )
  SELECT max(firstDay) FROM due_month
) FROM recurring_template AS template;

${buildRefresh('SELECT id FROM recurring_template')}

CREATE TRIGGER unsettled_month_after_template_insert AFTER INSERT ON recurring_template BEGIN
  ${buildRefresh('NEW.id')}
END;
CREATE TRIGGER unsettled_month_after_template_update AFTER UPDATE ON recurring_template BEGIN
  ${buildRefresh('NEW.id')}
END;
CREATE TRIGGER unsettled_month_after_template_delete AFTER DELETE ON recurring_template BEGIN
  DELETE FROM unsettled_month WHERE templateId = OLD.id;
END;

CREATE TRIGGER unsettled_month_after_occurrence_insert AFTER INSERT ON recurring_occurrence BEGIN
  ${buildRefresh('NEW.templateId')}
END;
CREATE TRIGGER unsettled_month_after_occurrence_update AFTER UPDATE ON recurring_occurrence BEGIN
  ${buildRefresh('OLD.templateId, NEW.templateId')}
END;
CREATE TRIGGER unsettled_month_after_occurrence_delete AFTER DELETE ON recurring_occurrence BEGIN
  ${buildRefresh('OLD.templateId')}
END;

CREATE TRIGGER unsettled_month_after_item_insert AFTER INSERT ON item
WHEN EXISTS (SELECT 1 FROM recurring_occurrence WHERE itemId = NEW.id) BEGIN
  ${buildItemRefresh('NEW.id')}
END;
CREATE TRIGGER unsettled_month_after_item_update AFTER UPDATE ON item WHEN OLD.deletedAt IS NOT NEW.deletedAt BEGIN
  ${buildItemRefresh('NEW.id')}
END;
CREATE TRIGGER unsettled_month_after_item_delete AFTER DELETE ON item BEGIN
  ${buildItemRefresh('OLD.id')}
END;
`;
