import type { MerchantSpelling } from '../../merchants/merchantIndex';
import type { TextLine } from '../textLine';
import { cleanName } from './cleanName';
import { matchKnownLogo, matchKnownName } from './matchKnownMerchant';

export const LARGE_HEIGHT_RATIO = 1.3;
export const LOGO_HEIGHT_RATIO = 1.5;

/** Text near the top that could be the merchant's name. */
export type HeaderName = {
  name: string;
  /** The alternative when the next row is a descriptor: "Fernwood" for "Fernwood Irish Pub", or the reverse. */
  otherName: string | null;
  printedText: string;
  firstRowIndex: number;
  lastRowIndex: number;
  firstLine: TextLine;
  /** The text height divided by that of the body text. */
  heightRatio: number;
  knownSpelling: MerchantSpelling | null;
  /** True when this text continues or describes the name on the row above. */
  isSecondLine: boolean;
};

export function createHeaderName(
  printedText: string,
  firstLine: TextLine,
  rowIndex: number,
  heightRatio: number,
): HeaderName {
  const name = cleanName(printedText);
  return {
    name,
    otherName: null,
    printedText,
    firstRowIndex: rowIndex,
    lastRowIndex: rowIndex,
    firstLine,
    heightRatio,
    knownSpelling: heightRatio >= LOGO_HEIGHT_RATIO ? matchKnownLogo(name) : matchKnownName(name),
    isSecondLine: false,
  };
}
