import type { TextLine } from '../textLine';

export function getCenterX(line: TextLine): number {
  return line.x + line.width / 2;
}

export function getCenterY(line: TextLine): number {
  return line.y + line.height / 2;
}

export function sortTopToBottom(lines: TextLine[]): TextLine[] {
  return [...lines].sort((first, second) => getCenterY(first) - getCenterY(second));
}

/** True when the boxes share so much of their width that they cannot be on one printed row. */
export function overlapsHorizontally(first: TextLine, second: TextLine): boolean {
  const overlap = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  return overlap > Math.min(first.width, second.width) / 2;
}

/** Returns the lower median of `values`, or 0 when there are none. */
export function computeMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0;
}
