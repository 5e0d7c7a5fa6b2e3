import { omitLiveRecords } from '../../database/importRepository';
import { findLiveRecord, markRecordDeleted, type WritableFields, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import type { ProgressListener } from '../../domain/collections/batchProgress';
import type { Match } from '../../domain/imports/statements/matching';
import { addTipToItem, buildRowItems, type RowEntry } from '../../domain/imports/statements/rowItems';
import type { Statement, StatementRow } from '../../domain/imports/statements/statement';
import { formatCents } from '../../domain/money/amounts';
import { formatCount } from '../../domain/text/formatting';
import type { AccessServices } from '../businesses/businessAccess';
import { writeItem } from '../items/writeItem';
import { getLiveRecord } from '../records/loadRecord';
import { assertChangesUnlocked } from '../records/saveRecord';
import type { UndoableResult } from '../records/undoChanges';
import { createBatchWrites, runBatchWrites } from './batchWrites';
import { assertPaymentLabelUnlocked } from './loadReconciliation';

type StatementServices = WriteServices & AccessServices;
type StatementSource = Pick<Statement, 'paymentLabelId' | 'formatId'>;

function buildLink(
  { paymentLabelId, formatId }: StatementSource,
  rowId: string,
  itemId: string,
): WritableFields<'statement_link'> {
  return { id: rowId, itemId, paymentLabelId, formatId };
}

export async function writeStatementLink(
  transaction: WriteTransaction,
  source: StatementSource,
  { rowId, itemId }: { rowId: string; itemId: string },
): Promise<void> {
  await writeRecord(transaction, 'statement_link', buildLink(source, rowId, itemId));
}

/** Runs `operation` in one transaction under the business lock. It returns the confirmation for the owner. */
function runStatementAction(
  services: StatementServices,
  { paymentLabelId }: StatementSource,
  operation: (transaction: WriteTransaction) => Promise<string>,
): Promise<UndoableResult> {
  const { unlockedBusinessIds } = services;
  return runWriteTransaction(services, async (transaction) => {
    await assertPaymentLabelUnlocked({ database: transaction.database, unlockedBusinessIds }, paymentLabelId);
    const message = await operation(transaction);
    await assertChangesUnlocked(transaction, unlockedBusinessIds);
    return { message, changes: transaction.changes };
  });
}

/** Marks the items of `matches` as reconciled. The items themselves are not edited. */
export function confirmMatches(
  services: StatementServices,
  source: StatementSource,
  matches: Match[],
  onProgress?: ProgressListener,
): Promise<UndoableResult> {
  return runStatementAction(services, source, async (transaction) => {
    const links = matches.map(({ row, item }) => buildLink(source, row.id, item.id));
    await runBatchWrites(createBatchWrites(transaction, 'statement_link', links), onProgress);
    return `${formatCount(matches.length, 'record')} reconciled`;
  });
}

/** Raises the item to the amount of the charge, and marks it as reconciled. */
export function confirmTip(services: StatementServices, source: StatementSource, tip: Match): Promise<UndoableResult> {
  return runStatementAction(services, source, async (transaction) => {
    const item = await getLiveRecord(transaction.database, 'item', tip.item.id);
    const chargeCents = -tip.row.amountCents;
    await writeItem(transaction, addTipToItem(item, chargeCents));
    await writeStatementLink(transaction, source, { rowId: tip.row.id, itemId: item.id });
    return `${formatCents(chargeCents - item.amountCents)} tip added`;
  });
}

export function removeMatch(
  services: StatementServices,
  source: StatementSource,
  rowId: string,
): Promise<UndoableResult> {
  return runStatementAction(services, source, async (transaction) => {
    const link = await findLiveRecord(transaction.database, 'statement_link', rowId);
    if (link) await markRecordDeleted(transaction, 'statement_link', link);
    return 'Match removed';
  });
}

/** Records missing rows as reconciled items. */
export function recordRows(
  services: StatementServices,
  source: StatementSource,
  entries: RowEntry[],
  onProgress?: ProgressListener,
): Promise<UndoableResult> {
  return runStatementAction(services, source, async (transaction) => {
    const items = entries.flatMap((entry) => buildRowItems(entry, source.paymentLabelId));
    // An item that was undone and then restored is live without its link. It keeps its edits and regains the link.
    const newItems = await omitLiveRecords(transaction.database, 'item', items);
    const links = items.map(({ id }) => buildLink(source, id, id));
    await runBatchWrites(
      [...createBatchWrites(transaction, 'item', newItems), ...createBatchWrites(transaction, 'statement_link', links)],
      onProgress,
    );
    return `${formatCount(items.length, 'record')} added`;
  });
}

/** Dismisses the merchant of `row` on this and every later statement, or offers it again. */
export function setMerchantPersonal(
  services: StatementServices,
  source: StatementSource,
  { row, isPersonal }: { row: StatementRow; isPersonal: boolean },
): Promise<UndoableResult> {
  return runStatementAction(services, source, async (transaction) => {
    const deletedAt = isPersonal ? null : transaction.nowMs;
    await writeRecord(transaction, 'personal_merchant', { id: row.personalMerchantId, deletedAt });
    return `${row.merchant || 'This'} is ${isPersonal ? 'personal from now on' : 'no longer personal'}`;
  });
}
