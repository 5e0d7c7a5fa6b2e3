import type { TextLine } from '../textLine';
import { computeMedian, getCenterX, getCenterY, overlapsHorizontally, sortTopToBottom } from './geometry';

const NEIGHBOR_COUNT = 10;
const SLOPE_STEP_COUNT = 30;
const SLOPE_STEPS_PER_LINE_HEIGHT = 8;
const ALIGNMENT_TOLERANCE_IN_LINE_HEIGHTS = 0.4;
const MIN_TEXT_HEIGHT_RATIO = 0.3;
const HEIGHT_VARIATION_WEIGHT = 3;

type Offset = { deltaX: number; deltaY: number };

/** Lists the offsets between the centers of nearby boxes that could share a row. */
function listNeighborOffsets(lines: TextLine[]): Offset[] {
  const sortedLines = sortTopToBottom(lines);
  return sortedLines.flatMap((line, index) =>
    sortedLines
      .slice(index + 1, index + 1 + NEIGHBOR_COUNT)
      .filter((other) => !overlapsHorizontally(line, other))
      .map((other) => ({ deltaX: getCenterX(other) - getCenterX(line), deltaY: getCenterY(other) - getCenterY(line) })),
  );
}

/** Counts the pairs of boxes that `slope` puts on one row. A near miss counts in part. */
function countAlignedPairs(offsets: Offset[], slope: number, tolerance: number): number {
  let count = 0;
  for (const { deltaX, deltaY } of offsets) {
    const residual = Math.abs(deltaY - slope * deltaX);
    if (residual < tolerance) count += 1 - residual / tolerance;
  }
  return count;
}

/** The box of a slanted line is taller than its text by `slope` times its width. */
function getTextHeight(line: TextLine, slope: number): number {
  return Math.max(line.height - Math.abs(slope) * line.width, line.height * MIN_TEXT_HEIGHT_RATIO);
}

/** Returns the mean relative deviation of the text heights, which is lowest at the true slope. */
function measureHeightVariation(lines: TextLine[], slope: number): number {
  const heights = lines.map((line) => getTextHeight(line, slope));
  const heightSum = heights.reduce((sum, height) => sum + height, 0);
  return heights.reduce((sum, height) => sum + Math.abs(height - heightSum / heights.length), 0) / heightSum;
}

function estimateSlope(lines: TextLine[]): number {
  const lineHeight = computeMedian(lines.map((line) => line.height));
  const offsets = listNeighborOffsets(lines);
  let best = { slope: 0, score: 0 };
  for (let step = 0; step <= SLOPE_STEP_COUNT; step++) {
    const magnitude = (step * lineHeight) / SLOPE_STEPS_PER_LINE_HEIGHT;
    // A slope that pairs each label with the next row's amount aligns as many boxes, but fits their heights worse.
    const heightFit = Math.exp(-HEIGHT_VARIATION_WEIGHT * measureHeightVariation(lines, magnitude));
    const prior = 1 - step / (2 * SLOPE_STEP_COUNT);
    for (const slope of [magnitude, -magnitude]) {
      const pairCount = countAlignedPairs(offsets, slope, lineHeight * ALIGNMENT_TOLERANCE_IN_LINE_HEIGHTS);
      const score = (1 + pairCount) * heightFit * prior;
      if (score > best.score) best = { slope, score };
    }
  }
  return best.slope;
}

/** Moves and shrinks each box to where its text would be on a level page. */
export function removeSkew(lines: TextLine[]): TextLine[] {
  const slope = estimateSlope(lines);
  return lines.map((line) => {
    const height = getTextHeight(line, slope);
    return { ...line, y: getCenterY(line) - slope * (getCenterX(line) - 0.5) - height / 2, height };
  });
}
