import { encode } from 'jpeg-js';
import type { TextLine } from '../../src/domain/receipts/textLine';
import { GLYPH_HEIGHT, listGlyphDots } from './dotMatrixFont';

/** A centered text, or a label at the left with an amount at the right. */
export type PrintedRow = string | [label: string, amount: string];

type PrintedText = { text: string; x: number; y: number; dotSize: number };

const IMAGE_WIDTH = 384;
const MARGIN = 20;
const ROW_HEIGHT = 24;
const DOTS_PER_CHARACTER = 6;
const RECORDED_LINES_PATTERN = /<lines>(.*)<\/lines>/;

function measureWidth(text: string, dotSize: number): number {
  return text.length * DOTS_PER_CHARACTER * dotSize;
}

function layOutRow(row: PrintedRow, rowIndex: number): PrintedText[] {
  const y = MARGIN + (rowIndex === 0 ? 0 : (rowIndex + 0.5) * ROW_HEIGHT);
  if (typeof row !== 'string') {
    return [
      { text: row[0], x: MARGIN, y, dotSize: 2 },
      { text: row[1], x: IMAGE_WIDTH - MARGIN - measureWidth(row[1], 2), y, dotSize: 2 },
    ];
  }
  const dotSize = rowIndex === 0 && measureWidth(row, 3) < IMAGE_WIDTH ? 3 : 2;
  return row === '' ? [] : [{ text: row, x: Math.max(0, (IMAGE_WIDTH - measureWidth(row, dotSize)) / 2), y, dotSize }];
}

function drawText(pixels: Uint8Array, { text, x, y, dotSize }: PrintedText): void {
  for (const [characterIndex, character] of [...text].entries()) {
    for (const [dotX, dotY] of listGlyphDots(character)) {
      const left = x + (characterIndex * DOTS_PER_CHARACTER + dotX) * dotSize;
      for (let offsetY = 0; offsetY < dotSize; offsetY++) {
        const start = 4 * ((y + dotY * dotSize + offsetY) * IMAGE_WIDTH + left);
        pixels.fill(0x30, start, start + 4 * dotSize);
      }
    }
  }
}

/** Draws `rows` as a till receipt. The JPEG's comment records the lines and boxes that the fake OCR returns. */
export function drawReceiptImage(rows: PrintedRow[]): Uint8Array {
  const height = 2 * MARGIN + rows.length * ROW_HEIGHT;
  const pixels = new Uint8Array(4 * IMAGE_WIDTH * height).fill(0xf6);
  const texts = rows.flatMap(layOutRow);
  texts.forEach((text) => drawText(pixels, text));

  const lines = texts.map(({ text, x, y, dotSize }): TextLine => ({
    text,
    x: x / IMAGE_WIDTH,
    y: y / height,
    width: measureWidth(text, dotSize) / IMAGE_WIDTH,
    height: (GLYPH_HEIGHT * dotSize) / height,
  }));
  const image = {
    data: pixels,
    width: IMAGE_WIDTH,
    height,
    comments: [`<lines>${encodeURIComponent(JSON.stringify(lines))}</lines>`],
  };
  return new Uint8Array(encode(image, 70).data);
}

/** Returns the lines that `drawReceiptImage` recorded in `imageBytes`, and none for any other image. */
export function readRecordedLines(imageBytes: Uint8Array): TextLine[] {
  const encodedLines = RECORDED_LINES_PATTERN.exec(new TextDecoder().decode(imageBytes))?.[1];
  return encodedLines ? (JSON.parse(decodeURIComponent(encodedLines)) as TextLine[]) : [];
}
