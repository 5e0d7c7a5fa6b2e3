import type { TextLine } from '../textLine';
import { computeMedian, getCenterX } from './geometry';

const MIN_LONG_LINE_LENGTH = 8;
const MIN_LONG_LINE_COUNT = 3;

/** Rotates the boxes of a page that was photographed sideways. `lines` must be in the OCR's reading order. */
export function rotateUpright(lines: TextLine[]): TextLine[] {
  const longLines = lines.filter((line) => line.text.length >= MIN_LONG_LINE_LENGTH);
  const verticalLineCount = longLines.filter((line) => line.height > 2 * line.width).length;
  if (verticalLineCount < Math.max(MIN_LONG_LINE_COUNT, longLines.length / 2)) return lines;

  const centers = longLines.map(getCenterX);
  const middleIndex = Math.floor(centers.length / 2);
  const startsAtLeft = computeMedian(centers.slice(0, middleIndex)) < computeMedian(centers.slice(middleIndex));
  return lines.map(({ text, x, y, width, height }) => ({
    text,
    x: startsAtLeft ? 1 - y - height : y,
    y: startsAtLeft ? x : 1 - x - width,
    width: height,
    height: width,
  }));
}
