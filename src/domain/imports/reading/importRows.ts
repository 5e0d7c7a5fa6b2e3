import type { CalendarDate } from '../../dates/calendarDate';

export type MoneyRow = {
  lineNumber: number;
  date: CalendarDate;
  postDate: CalendarDate | null;
  description: string;
  /** Negative for money out. Never zero. */
  amountCents: number;
  /** The file's own transaction type, as `normalizeKeyword` spells it. */
  type: string;
  category: string;
  note: string;
};

export type TripRow = {
  lineNumber: number;
  date: CalendarDate;
  distanceTenths: number;
  startLabel: string;
  endLabel: string;
  purpose: string;
  category: string;
  vehicle: string;
  parkingAndTollsCents: number;
};

/** A row that is not imported. `reason` is in the owner's words. */
export type OmittedRow = {
  lineNumber: number;
  reason: string;
  /** False for a row that is left out on purpose, such as a pending charge. */
  isUnreadable: boolean;
};

/** The outcome of reading a file. One of `moneyRows` and `tripRows` is empty. */
export type ImportRows = { moneyRows: MoneyRow[]; tripRows: TripRow[]; omittedRows: OmittedRow[] };

const MAX_QUOTED_LENGTH = 40;

export function omitUnreadableRow({ lineNumber }: { lineNumber: number }, reason: string): OmittedRow {
  return { lineNumber, reason, isUnreadable: true };
}

export function omitReadableRow({ lineNumber }: { lineNumber: number }, reason: string): OmittedRow {
  return { lineNumber, reason, isUnreadable: false };
}

export function describeInvalidCell(fieldName: string, cell: string): string {
  if (cell === '') return `The ${fieldName} is missing.`;
  return `The ${fieldName} “${cell.slice(0, MAX_QUOTED_LENGTH)}” can’t be read.`;
}
