import type { TextLine } from '../textLine';
import { getCenterY, overlapsHorizontally, sortTopToBottom } from './geometry';
import { removeSkew } from './removeSkew';
import { rotateUpright } from './rotateUpright';

const MAX_ROW_SPREAD_IN_LINE_HEIGHTS = 0.9;
const MAX_LINES_PER_ROW = 40;

/** One printed row. `lines` run from left to right, and `text` joins them. */
export type Row = { text: string; lines: TextLine[] };

function fitsOneRow(lines: TextLine[]): boolean {
  if (lines.length > MAX_LINES_PER_ROW) return false;
  const centers = lines.map(getCenterY);
  const meanHeight = lines.reduce((sum, line) => sum + line.height, 0) / lines.length;
  return (
    Math.max(...centers) - Math.min(...centers) <= meanHeight * MAX_ROW_SPREAD_IN_LINE_HEIGHTS &&
    lines.every((line, index) => lines.slice(index + 1).every((other) => !overlapsHorizontally(line, other)))
  );
}

/** Returns the index of the line below the widest vertical gap. */
function findSplitIndex(sortedLines: TextLine[]): number {
  const centers = sortedLines.map(getCenterY);
  let widest = { index: Math.floor(centers.length / 2), gap: 0 };
  centers.forEach((center, index) => {
    const gap = center - (centers[index - 1] ?? center);
    if (gap > widest.gap) widest = { index, gap };
  });
  return widest.index;
}

export function createRow(lines: TextLine[]): Row {
  const sortedLines = [...lines].sort((first, second) => first.x - second.x);
  return { text: sortedLines.map((line) => line.text.trim()).join(' '), lines: sortedLines };
}

/** Keeps the lines that pass `predicate`, and the rows that still have a line. */
export function filterLines(rows: Row[], predicate: (line: TextLine) => boolean): Row[] {
  return rows.map(({ lines }) => createRow(lines.filter(predicate))).filter(({ lines }) => lines.length > 0);
}

/** Groups the lines of one page into rows, top to bottom, by splitting at the widest gap until each part is a row. */
export function groupRows(lines: TextLine[]): Row[] {
  const nonBlankLines = lines.filter((line) => line.text.trim() !== '');
  const pendingGroups = [sortTopToBottom(removeSkew(rotateUpright(nonBlankLines)))];
  const rows: Row[] = [];
  for (let group = pendingGroups.pop(); group?.length; group = pendingGroups.pop()) {
    if (group.length === 1 || fitsOneRow(group)) {
      rows.push(createRow(group));
    } else {
      const splitIndex = findSplitIndex(group);
      pendingGroups.push(group.slice(splitIndex), group.slice(0, splitIndex));
    }
  }
  return rows;
}
