import type { SFSymbol } from 'expo-symbols';
import { z } from 'zod';
import { createLimitedTextSchema, MAX_LINE_LENGTH } from '../records/recordMetadata';

type RowTypeDefinition = { title: string; symbol: SFSymbol; suggestedReasons: string[] };

/** In display order. An answer stores the key, so a key never changes. */
// prettier-ignore
export const CHECKLIST_ROW_TYPES = {
  unfiledInbox: { title: 'Unfiled receipts', symbol: 'tray', suggestedReasons: ['Not for this year', 'Not for this business'] },
  syncConflict: { title: 'Changed on two phones', symbol: 'arrow.triangle.2.circlepath', suggestedReasons: ['The current version is right'] },
  missingRate: { title: 'Miles without a rate', symbol: 'dollarsign.circle', suggestedReasons: ['My accountant will apply the rate'] },
  missingOdometer: { title: 'Odometer readings', symbol: 'speedometer', suggestedReasons: ['Not written down', 'Sent separately'] },
  missingClosingInventory: { title: 'Inventory', symbol: 'shippingbox', suggestedReasons: ['Not counted', 'Sent separately'] },
  unreviewedTrip: { title: 'Trips to review', symbol: 'car', suggestedReasons: ['Not a business trip'] },
  unrecordedBill: { title: 'Recurring bills not recorded', symbol: 'repeat', suggestedReasons: ['Not paid', 'Already entered by hand'] },
  excessRefund: { title: 'Refunds beyond their purchase', symbol: 'arrow.uturn.backward', suggestedReasons: ['Ask my accountant'] },
  possibleDuplicate: { title: 'Possible duplicates', symbol: 'doc.on.doc', suggestedReasons: ['Not a duplicate'] },
  uncategorized: { title: 'No category', symbol: 'questionmark.circle', suggestedReasons: ['Ask my accountant'] },
  incompleteTrip: { title: 'Trips without purpose or destination', symbol: 'mappin', suggestedReasons: ['I don’t remember'] },
  missingReceipt: { title: 'Missing receipts', symbol: 'doc.viewfinder', suggestedReasons: ['Receipt lost', 'No receipt was given', 'On the bank statement'] },
} satisfies Record<string, RowTypeDefinition>;

export type ChecklistRowType = keyof typeof CHECKLIST_ROW_TYPES;

/** Something in a business's year that an accountant would ask about. */
export type ChecklistFinding = {
  type: ChecklistRowType;
  /** The record that the finding is about. */
  subjectId: string;
  /** Tells apart the findings of one type about one record, such as the due dates of a bill. */
  discriminator?: string;
  title: string;
  caption: string;
  amountCents?: number;
  /** Opens the fix. */
  href: string;
};

export type ChecklistRow = ChecklistFinding & {
  key: string;
  businessIds: string[];
  /** The owner's answer. Null while the row is open. */
  reason: string | null;
};

export function getFindingKey({ type, subjectId, discriminator = '' }: ChecklistFinding): string {
  return `${type}:${subjectId}:${discriminator}`;
}

/** It holds only ids and dates, so it needs no hash. */
export function getAnswerId(businessId: string, year: number, findingKey: string): string {
  return `${businessId}:${year}:${findingKey}`;
}

/** Joins the rows that several businesses share, such as the Inbox, and orders all rows by type. */
export function mergeChecklistRows(rows: ChecklistRow[]): ChecklistRow[] {
  const rowsByKey = new Map<string, ChecklistRow>();
  for (const row of rows) {
    const other = rowsByKey.get(row.key);
    rowsByKey.set(row.key, other ? joinRows(other, row) : row);
  }
  const types = Object.keys(CHECKLIST_ROW_TYPES);
  return [...rowsByKey.values()].sort((first, second) => types.indexOf(first.type) - types.indexOf(second.type));
}

function joinRows(first: ChecklistRow, second: ChecklistRow): ChecklistRow {
  return {
    ...first,
    amountCents: first.amountCents === undefined ? undefined : first.amountCents + (second.amountCents ?? 0),
    businessIds: [...first.businessIds, ...second.businessIds],
    reason: second.reason === null ? null : first.reason,
  };
}

export const checklistAnswerFormSchema = z.object({
  reason: createLimitedTextSchema(MAX_LINE_LENGTH).min(1, 'Enter a reason, or choose one above.'),
});
