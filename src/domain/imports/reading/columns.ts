import type { z } from 'zod';
import type { importMappingSchema } from '../importRecords';

/**
 * The header names of each field, as `normalizeKeyword` spells them, best first. A column serves one field, and the
 * fields claim their columns in this order.
 */
// prettier-ignore
const HEADER_NAMES = {
  date: [
    'transaction date', 'trans date', 'date', 'purchase date', 'expense date', 'trip date', 'date paid', 'start date',
    'timestamp', 'posting date', 'posted date', 'post date', 'date posted', 'effective date',
  ],
  postDate: ['post date', 'posted date', 'posting date', 'clearing date'],
  description: [
    'merchant', 'merchant name', 'vendor', 'payee', 'paid to', 'store', 'description', 'transaction description',
    'name', 'details', 'item', 'memo',
  ],
  debit: ['debit', 'debits', 'debit amount', 'amount debit', 'withdrawal', 'withdrawals', 'money out', 'expense', 'expenses'],
  credit: ['credit', 'credits', 'credit amount', 'amount credit', 'deposit', 'deposits', 'money in', 'income'],
  amount: ['amount', 'transaction amount', 'amount paid', 'total', 'total amount', 'price', 'cost'],
  type: ['transaction type', 'debit credit', 'credit debit', 'credit debit indicator', 'income expense', 'type'],
  status: ['status'],
  currency: ['currency', 'currency code'],
  originalCurrency: ['original currency'],
  originalAmount: ['original amount'],
  category: ['category', 'category name'],
  miles: ['miles', 'total miles', 'business miles', 'miles driven', 'distance', 'mileage'],
  startLabel: ['from', 'start location', 'origin', 'start'],
  endLabel: ['to', 'end location', 'destination', 'stop', 'end'],
  purpose: ['purpose', 'business purpose', 'reason'],
  vehicle: ['vehicle', 'car'],
  parking: ['parking'],
  tolls: ['tolls'],
  note: ['comment', 'comments', 'notes', 'note', 'memo', 'description'],
};

export type ColumnField = keyof typeof HEADER_NAMES;
export type ColumnIndexes = Partial<Record<ColumnField, number>>;
export type HeaderOverrides = Partial<Record<ColumnField, string[]>>;

type StoredMapping = z.infer<typeof importMappingSchema>;
export type ContentType = StoredMapping['contentType'];
export type OutflowMarker = NonNullable<StoredMapping['outflowMarker']>;
export type DateOrder = NonNullable<StoredMapping['dateOrder']>;

/** How to read a file. A null field is a question that the owner has to answer. */
export type ColumnMapping = Pick<StoredMapping, 'contentType' | 'outflowMarker' | 'dateOrder'> & {
  columnIndexes: ColumnIndexes;
};

const KNOWN_HEADER_NAMES = new Set(Object.values(HEADER_NAMES).flat());

export function isKnownHeaderName(headerName: string): boolean {
  return KNOWN_HEADER_NAMES.has(headerName);
}

export function matchColumns(headerNames: string[], overrides: HeaderOverrides = {}): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  for (const [field, names] of Object.entries({ ...HEADER_NAMES, ...overrides }) as [ColumnField, string[]][]) {
    const claimedIndexes = Object.values(indexes);
    const columnIndex = names
      .map((name) => headerNames.indexOf(name))
      .find((index) => index >= 0 && !claimedIndexes.includes(index));
    if (columnIndex !== undefined) indexes[field] = columnIndex;
  }

  // A pair of columns states the direction, so it wins. Beside an amount, a lone "Expense" column holds text.
  const { debit, credit, amount, ...otherIndexes } = indexes;
  if (debit !== undefined && credit !== undefined) return { ...otherIndexes, debit, credit };
  return amount === undefined ? indexes : { ...otherIndexes, amount };
}

/** Maps `field` to `columnIndex`, or to no column. One amount column excludes the debit and credit columns. */
export function assignColumn(indexes: ColumnIndexes, field: ColumnField, columnIndex: number | null): ColumnIndexes {
  const excludedFields: Partial<Record<ColumnField, string[]>> = {
    amount: ['debit', 'credit'],
    debit: ['amount'],
    credit: ['amount'],
  };
  const otherEntries = Object.entries(indexes).filter(([otherField]) => otherField !== field);
  if (columnIndex === null) return Object.fromEntries(otherEntries);
  const retainedEntries = otherEntries.filter(
    ([otherField, index]) => index !== columnIndex && !excludedFields[field]?.includes(otherField),
  );
  return { ...Object.fromEntries(retainedEntries), [field]: columnIndex };
}

/** Returns the columns that hold the amount or the miles of a row. */
export function listQuantityColumns(contentType: ContentType, indexes: ColumnIndexes): number[] {
  const columns = contentType === 'trips' ? [indexes.miles] : [indexes.amount, indexes.debit, indexes.credit];
  return columns.filter((index) => index !== undefined);
}

/** Returns the first field that `contentType` needs and that has no column. */
export function findUnmappedField(contentType: ContentType, indexes: ColumnIndexes): ColumnField | null {
  if (indexes.date === undefined) return 'date';
  if (listQuantityColumns(contentType, indexes).length === 0) return contentType === 'trips' ? 'miles' : 'amount';
  return contentType !== 'trips' && indexes.description === undefined ? 'description' : null;
}

/** Proposes what a file of no known layout holds. The preview lets the owner change it. */
export function guessContentType(headerNames: string[], indexes: ColumnIndexes): ContentType {
  const hasMerchants = ['merchant', 'vendor', 'paid to', 'store'].some((name) => headerNames.includes(name));
  if (indexes.miles !== undefined && !hasMerchants) return 'trips';
  const hasBankColumn = headerNames.some((name) => /\b(balance|bal|post|posted|posting|debit|reference)\b/.test(name));
  return !hasBankColumn && (hasMerchants || indexes.category !== undefined) ? 'items' : 'statement';
}
