import type { TextLine } from '../textLine';
import { overlapsHorizontally } from './geometry';
import { createRow, type Row } from './groupRows';

const HEADING_PATTERN = /^[a-z /-]{0,24}(total|tax|due|paid|date|placed|ship by|check.?out)( on)?:?$|^date /i;
const AMOUNT_HEADING_PATTERN = /(total|tax|balance|amount|change)( due| paid)?:?$/i;
const ITEM_TABLE_PATTERN = /\b(qty|quantity|description|items?|part|sku|price|rate)\b/i;
const AMOUNT_PATTERN = /^\$? ?[\d,]+\.\d\d$/;
const DATE_PATTERN = /^(\d\d?[/-]\d\d?[/-]\d\d|([a-z]{3,9}[.,]? ){1,2}\d\d?, ?20\d\d)/i;

/** True when `line` is a date, or an amount that has no label of its own in `leftLine`, and `heading` can name it. */
function isValueOf(heading: TextLine, line: TextLine, leftLine: TextLine | undefined): boolean {
  if (DATE_PATTERN.test(line.text)) return !AMOUNT_HEADING_PATTERN.test(heading.text);
  return AMOUNT_PATTERN.test(line.text) && !/[a-z]{2}/i.test(leftLine?.text ?? '');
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
        return heading && isValueOf(heading, line, row.lines[index - 1])
          ? { ...line, text: `${heading.text} ${line.text}` }
          : line;
      }),
    );
  });
}
