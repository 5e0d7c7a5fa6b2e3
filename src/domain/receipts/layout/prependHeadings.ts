import type { TextLine } from '../textLine';
import { overlapsHorizontally } from './geometry';
import { createRow, type Row } from './groupRows';

const HEADING_PATTERN = /^[a-z /-]{0,24}(total|tax|due|paid|date|placed|ship by|check.?out|drop.?off)( on)?:?$|^date /i;
const ITEM_TABLE_PATTERN = /\b(qty|quantity|description|items?|price|rate)\b/i;
const AMOUNT_PATTERN = /^\$? ?[\d,]+\.\d\d$/;
const DATE_PATTERN = /^(\d\d?[/-]\d\d?[/-]\d\d|([a-z]{3,9}[.,]? ){1,2}\d\d?, ?20\d\d)/i;

/** True for a date, or for an amount without a label of its own in `leftLine`. */
function isUnlabelledValue({ text }: TextLine, leftLine: TextLine | undefined): boolean {
  return DATE_PATTERN.test(text) || (AMOUNT_PATTERN.test(text) && !/[a-z]{2}/i.test(leftLine?.text ?? ''));
}

/** Lists the labels in `row` that have no value to their right, if one of them names a date or a total. */
function listHeadings(row: Row | undefined): TextLine[] {
  if (!row || ITEM_TABLE_PATTERN.test(row.text)) return [];
  const labels = row.lines.filter(({ text }, index) => !/\d/.test(text + (row.lines[index + 1]?.text ?? '')));
  return labels.some(({ text }) => HEADING_PATTERN.test(text)) ? labels : [];
}

/** An invoice prints a label above its date or amount. Copies it in front of the value, where the later steps read labels. */
export function prependHeadings(rows: Row[]): Row[] {
  return rows.map((row, rowIndex) => {
    const headings = listHeadings(rows[rowIndex - 1]);
    if (headings.length === 0) return row;
    return createRow(
      row.lines.map((line, index) => {
        const heading = headings.find((candidate) => overlapsHorizontally(candidate, line));
        return heading && isUnlabelledValue(line, row.lines[index - 1])
          ? { ...line, text: `${heading.text} ${line.text}` }
          : line;
      }),
    );
  });
}
