import { UserFacingError } from '../../errors/userFacingError';
import { groupThousands } from '../../text/formatting';

export const MAX_FILE_SIZE_BYTES = 10_000_000;
export const MAX_ROW_COUNT = 50_000;

/** How many rows from the top of a file are searched for its header. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** One CSV record or OFX transaction. */
export type TableRow = {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
  /** Why the row could not be split into cells, in the owner's words. */
  syntaxError?: string;
};

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  throw new UserFacingError(`This file is over ${MAX_FILE_SIZE_BYTES / 1e6} MB. Export a shorter date range.`);
}

export function createRowLimitError(): UserFacingError {
  return new UserFacingError(`This file has over ${groupThousands(MAX_ROW_COUNT)} rows. Export a shorter date range.`);
}

/** Composes accents, and reduces each run of whitespace and control characters to one space. */
export function cleanCell(text: string): string {
  const spaced = text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  return /[^ -~]/.test(spaced) ? spaced.normalize('NFC') : spaced;
}

/** Returns an empty string for a column that is not mapped or that `row` lacks. */
export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Reduces a header or keyword to lower-case words: "Trans. Date" is "trans date", and "Amount (USD)" is "amount". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|\busd\b/g, ' ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}
