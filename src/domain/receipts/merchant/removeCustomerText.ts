import { overlapsHorizontally } from '../layout/geometry';
import { filterLines, type Row } from '../layout/groupRows';
import type { TextLine } from '../textLine';

const BLOCK_LABEL_PATTERN =
  /^((bill(ed)?|ship(ped)?|sold|deliver|invoice) ?to|(billing|shipping|service) address|(service|prepared) for|recipient)\b/i;
const RECIPIENT_PATTERN = /^(to|cc|received from|client) ?:|^(to|cc) .*<\S+@|^(dear|hi|hello) .*,$/i;
const MAX_BLOCK_ROW_COUNT = 4;
const MAX_LINE_SPACING = 2.5;
const BLOCK_END_PATTERN = /\d\.\d\d$|total/i;

/** Lists `label` and the lines that follow it in its column, up to a blank, a price or a total. */
function listBlockLines(label: TextLine, rowsBelow: Row[]): TextLine[] {
  const blockLines = [label];
  for (const row of rowsBelow) {
    const line = row.lines.find((candidate) => overlapsHorizontally(label, candidate));
    const { y, height } = blockLines.at(-1) ?? label;
    if (!line || line.y - y > height * MAX_LINE_SPACING || BLOCK_END_PATTERN.test(line.text)) break;
    blockLines.push(line);
  }
  return blockLines;
}

/** Removes the customer's name, address and email, which on an invoice look just like the merchant's. */
export function removeCustomerText(rows: Row[]): Row[] {
  const customerLines = new Set(
    rows.flatMap(({ text, lines }, rowIndex) => {
      if (RECIPIENT_PATTERN.test(text)) return lines;
      return lines
        .filter((line) => BLOCK_LABEL_PATTERN.test(line.text))
        .flatMap((label) => listBlockLines(label, rows.slice(rowIndex + 1, rowIndex + 1 + MAX_BLOCK_ROW_COUNT)));
    }),
  );
  return customerLines.size === 0 ? rows : filterLines(rows, (line) => !customerLines.has(line));
}
