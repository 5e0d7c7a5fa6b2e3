import type { TextLine } from '../src/domain/receipts/textLine';

/** A centered text, a label with an amount at the right, or a centered text that is `scale` times as tall. */
export type RowContent = string | [label: string, amount: string] | { text: string; scale: number };

const CHARACTER_WIDTH = 0.018;
const TEXT_HEIGHT = 0.015;
const ROW_GAP = 0.005;

/** Returns the OCR lines of a level page that has `rows`. */
export function layOutTextLines(rows: RowContent[]): TextLine[] {
  let nextY = ROW_GAP;
  return rows.flatMap((row) => {
    const y = nextY;
    const height = TEXT_HEIGHT * (typeof row === 'object' && 'scale' in row ? row.scale : 1);
    nextY += height + ROW_GAP;
    function createLine(text: string, alignment: number): TextLine {
      const width = Math.min(1, text.length * CHARACTER_WIDTH);
      return { text, x: (1 - width) * alignment, y, width, height };
    }
    if (Array.isArray(row)) return [createLine(row[0], 0), createLine(row[1], 1)];
    return [createLine(typeof row === 'string' ? row : row.text, 0.5)];
  });
}
