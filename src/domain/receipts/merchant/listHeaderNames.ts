import { computeMedian } from '../layout/geometry';
import type { Row } from '../layout/groupRows';
import type { TextLine } from '../textLine';
import { isAddress, isAddressOrPhone } from './addresses';
import { hasWebAddress } from './domains';
import { createHeaderName, type HeaderName } from './headerName';
import { joinHeaderNames } from './joinHeaderNames';
import { isTransactionText } from './textPatterns';

export const MAX_HEADER_ROW_COUNT = 20;
const MAX_NAME_LENGTH = 70;
const MAX_COLUMN_COUNT = 4;
const COLUMN_GAP_IN_CHARACTERS = 3;
const PRICED_ROW_PATTERN = /(?<![\d.])\d+\.\d\d( ?[A-Z])?$/;

type Column = { text: string; firstLine: TextLine };

/** Splits a row at its wide gaps, because an invoice prints the name and a title side by side. */
function splitColumns({ lines }: Row): Column[] {
  const columns: Column[] = [];
  lines.forEach((line, index) => {
    const { text, x } = line;
    const previous = lines[index - 1];
    const column = columns.at(-1);
    const gapInCharacters = previous ? ((x - previous.x - previous.width) * previous.text.length) / previous.width : 0;
    if (column && (gapInCharacters < COLUMN_GAP_IN_CHARACTERS || column.text.endsWith(':')))
      column.text += ` ${text.trim()}`;
    else columns.push({ text: text.trim(), firstLine: line });
  });
  return columns.slice(0, MAX_COLUMN_COUNT);
}

function canBeName({ name, printedText, knownSpelling }: HeaderName): boolean {
  if (hasWebAddress(name) || printedText.startsWith('@')) return false;
  if (knownSpelling) return true;
  if (printedText.endsWith(':')) return false;
  const letterCount = name.replace(/[^\p{L}]/gu, '').length;
  const isMostlyLetters = letterCount >= 2 && letterCount * 2 >= name.replaceAll(' ', '').length;
  return isMostlyLetters && !isAddress(printedText) && !isAddressOrPhone(name) && !isTransactionText(name);
}

/** True when only a price follows a text that is not a chain's name. */
function isPricedItem({ knownSpelling, printedText }: HeaderName, { text }: Row): boolean {
  const remainder = text.slice(text.indexOf(printedText) + printedText.length);
  return !knownSpelling && PRICED_ROW_PATTERN.test(remainder) && !/[a-z]{3}/i.test(remainder);
}

/** Lists the possible names above the first price. A name on two rows is joined. */
export function listHeaderNames(rows: Row[]): HeaderName[] {
  const bodyHeight = computeMedian(rows.flatMap((row) => row.lines.map((line) => line.height)));
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  // The header never ends in the first rows, where an email or an invoice can show its total.
  const endIndex = topRows.findIndex(({ text }, index) => index > 1 && PRICED_ROW_PATTERN.test(text));
  const names = (endIndex < 0 ? topRows : topRows.slice(0, endIndex)).flatMap((row, rowIndex) =>
    splitColumns(row)
      .filter(({ text }) => text.length <= MAX_NAME_LENGTH)
      .map(({ text, firstLine }) => createHeaderName(text, firstLine, rowIndex, firstLine.height / bodyHeight))
      .filter((name) => canBeName(name) && !isPricedItem(name, row)),
  );
  return joinHeaderNames(names);
}
