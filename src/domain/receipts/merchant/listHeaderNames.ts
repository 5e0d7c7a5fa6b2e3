import type { MerchantSpelling } from '../../merchants/merchantIndex';
import { computeMedian } from '../layout/geometry';
import type { Row } from '../layout/groupRows';
import type { TextLine } from '../textLine';
import { isAddress, isAddressOrPhone } from './addresses';
import { endsWithBusinessType, hasBusinessType, isOnlyBusinessType } from './businessTypes';
import { cleanName } from './cleanName';
import { hasWebAddress } from './domains';
import { formatName } from './formatName';
import { matchKnownLogo, matchKnownName } from './matchKnownMerchant';
import { isSentence, isTransactionText } from './textPatterns';

export const MAX_HEADER_ROW_COUNT = 20;
export const LOGO_HEIGHT_RATIO = 1.5;
const MAX_TAGLINE_HEIGHT_RATIO = 0.75;
const MAX_NAME_LENGTH = 70;
const MAX_COLUMN_COUNT = 4;
const COLUMN_GAP_IN_CHARACTERS = 3;
const MIN_TITLE_HEIGHT_RATIO = 1.3;
const MAX_TITLE_HEIGHT_DIFFERENCE = 0.15;
const PRICED_ROW_PATTERN = /(?<![\d.])\d+\.\d\d( ?[A-Z])?$/;

/** Text near the top that could be the merchant's name. */
export type HeaderName = {
  name: string;
  printedText: string;
  firstRowIndex: number;
  lastRowIndex: number;
  /** The text height divided by that of the body text. */
  heightRatio: number;
  firstLine: TextLine;
  knownSpelling: MerchantSpelling | null;
};

type Column = { text: string; firstLine: TextLine };

/** Splits a row at its wide gaps, because an invoice prints the name and a title side by side. */
function splitColumns({ lines }: Row): Column[] {
  const columns: Column[] = [];
  lines.forEach((line, index) => {
    const { text, x } = line;
    const previous = lines[index - 1];
    const column = columns.at(-1);
    const gapInCharacters = previous ? ((x - previous.x - previous.width) * previous.text.length) / previous.width : 0;
    if (column && gapInCharacters < COLUMN_GAP_IN_CHARACTERS) column.text += ` ${text.trim()}`;
    else columns.push({ text: text.trim(), firstLine: line });
  });
  return columns.slice(0, MAX_COLUMN_COUNT);
}

function canBeName({ name, printedText, knownSpelling }: HeaderName): boolean {
  if (hasWebAddress(name)) return false;
  if (knownSpelling) return true;
  if (printedText.endsWith(':')) return false;
  const letterCount = name.replace(/[^\p{L}]/gu, '').length;
  const isMostlyLetters = letterCount >= 2 && letterCount * 2 >= name.replaceAll(' ', '').length;
  return isMostlyLetters && !isAddress(printedText) && !isAddressOrPhone(name) && !isTransactionText(name);
}

function matchSpelling(name: string, heightRatio: number): MerchantSpelling | null {
  return heightRatio >= LOGO_HEIGHT_RATIO ? matchKnownLogo(name) : matchKnownName(name);
}

/** True when `lower` is the second line of a name that `upper` begins. */
function continuesName(upper: HeaderName, lower: HeaderName): boolean {
  if (lower.firstRowIndex !== upper.lastRowIndex + 1) return false;
  const joinedSpelling = matchSpelling(`${upper.name} ${lower.name}`, upper.heightRatio);
  // Below a row that names the chain by itself, the rest is a descriptor.
  if (joinedSpelling)
    return [upper, lower].every(({ knownSpelling }) => knownSpelling?.merchant !== joinedSpelling.merchant);
  if (isSentence(lower.name) || lower.name.toLowerCase().includes(upper.name.toLowerCase())) return false;
  if (/(&|\b(and|of|the)|^(el|la|le|los|las))$/i.test(upper.printedText) || /^(&|and\b)/i.test(lower.printedText))
    return true;
  const isOneWord = !upper.name.includes(' ');
  if ((hasBusinessType(upper.name) && !isOneWord) || /[\d,]/.test(lower.printedText)) return false;
  const isTagline = lower.heightRatio < upper.heightRatio * MAX_TAGLINE_HEIGHT_RATIO;
  if (isTagline && upper.name.length >= lower.name.length) return false;
  if (/['’]s$/i.test(upper.name) && !/['’]s\b/i.test(lower.name) && endsWithBusinessType(lower.name)) return true;
  const isOneTitle =
    /^[A-Z]/.test(lower.name) &&
    Math.min(upper.heightRatio, lower.heightRatio) >= MIN_TITLE_HEIGHT_RATIO &&
    Math.abs(1 - upper.heightRatio / lower.heightRatio) <= MAX_TITLE_HEIGHT_DIFFERENCE;
  return isOnlyBusinessType(lower.name) || (isOneTitle && (isOneWord || endsWithBusinessType(lower.name)));
}

function createHeaderName({ text: printedText, firstLine }: Column, rowIndex: number, heightRatio: number): HeaderName {
  const name = cleanName(printedText);
  const knownSpelling = matchSpelling(name, heightRatio);
  return { name, printedText, firstRowIndex: rowIndex, lastRowIndex: rowIndex, heightRatio, firstLine, knownSpelling };
}

/** Lists the possible names above the first price and the customer's address. A name on two rows is joined. */
export function listHeaderNames(rows: Row[]): HeaderName[] {
  const bodyHeight = computeMedian(rows.flatMap((row) => row.lines.map((line) => line.height)));
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const endIndex = topRows.findIndex(({ text }, index) => index > 1 && PRICED_ROW_PATTERN.test(text));
  const names = (endIndex < 0 ? topRows : topRows.slice(0, endIndex)).flatMap((row, rowIndex) =>
    splitColumns(row)
      .filter(({ text }) => text.length <= MAX_NAME_LENGTH)
      .map((column) => createHeaderName(column, rowIndex, column.firstLine.height / bodyHeight))
      .filter(canBeName),
  );

  return names.map((upper, index) => {
    const lower = names[index + 1];
    if (!lower || !continuesName(upper, lower)) return upper;
    const column = {
      text: `${formatName(upper.printedText)} ${formatName(lower.printedText)}`,
      firstLine: upper.firstLine,
    };
    return {
      ...createHeaderName(column, upper.firstRowIndex, upper.heightRatio),
      lastRowIndex: lower.lastRowIndex,
    };
  });
}
