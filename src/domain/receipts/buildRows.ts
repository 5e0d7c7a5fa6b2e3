import { groupRows } from './layout/groupRows';
import type { TextLine } from './textLine';

/** OCR returns a label and its amount as separate lines. Joins them into the printed rows, top to bottom. */
export function buildRows(lines: TextLine[]): string[] {
  return groupRows(lines).map((row) => row.text);
}
