import type { TextLine } from './textLine';

function getCenterY(line: TextLine): number {
  return line.y + line.height / 2;
}

function isOnSameRow(first: TextLine, second: TextLine): boolean {
  return Math.abs(getCenterY(first) - getCenterY(second)) < Math.min(first.height, second.height) / 2;
}

/** OCR returns a label and its amount as separate lines. Joins them into the printed rows, top to bottom. */
export function buildRows(lines: TextLine[]): string[] {
  const rows: TextLine[][] = [];
  for (const line of [...lines].sort((first, second) => getCenterY(first) - getCenterY(second))) {
    const currentRow = rows.at(-1);
    if (currentRow?.every((other) => isOnSameRow(other, line))) currentRow.push(line);
    else rows.push([line]);
  }
  return rows.map((row) =>
    row
      .sort((first, second) => first.x - second.x)
      .map((line) => line.text)
      .join(' '),
  );
}
