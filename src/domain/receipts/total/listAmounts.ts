import { restoreDigits } from '../ocrConfusions';
import { classifyLabel, type LabelKind } from './classifyLabel';

/** An amount as printed. `cents` is never negative. */
export type PrintedAmount = { cents: number; isNegative: boolean; kind: LabelKind; rowIndex: number };

type AmountMatch = { cents: number; isNegative: boolean; startIndex: number; endIndex: number };

const MAX_DETACHED_LABEL_LENGTH = 24;
const TIP_PERCENT_PATTERN = /(?<![\d.])([12]\d|30)(\.0+)? ?%/;
const NOISY_AMOUNT_PATTERN = /(?<![A-Za-z])[\dOoIl][\dOoIilSB]{0,5}[.,][\dOoIilSB]{2}(?![A-Za-z]{2})/g;
const AMOUNT_PATTERN =
  /(?<!\d|\d[.,/:])(?:(\d{1,2}(?:,\d{3}){2}|\d{1,3}[,.] ?\d{3}|\d{1,7}) ?[.,] ?|\.)(\d\d)(?!\d|[./:]\d| ?%)/g;
/** Whole dollars, or an amount whose decimal point was misread. Only trusted at the end of a row. */
const IRREGULAR_AMOUNT_PATTERN = /(?:\$ ?(\d{1,3},\d{3}|\d{1,6})(?:[ :-](\d\d))?|(?<=[a-z:] )(\d{1,4})[ -](\d\d))$/i;
const LONE_DOLLARS_PATTERN = /^[-+]? ?\$[\d,]+$/;

function matchAmounts(text: string): AmountMatch[] {
  const restoredText = text.replace(NOISY_AMOUNT_PATTERN, (token) => (/\d/.test(token) ? restoreDigits(token) : token));
  return [...restoredText.matchAll(AMOUNT_PATTERN)].map((match) => {
    const [printed, dollars = '', fraction] = match;
    const endIndex = match.index + printed.length;
    const isNegative =
      /(?<!-)[-−(](\$ ?)?$/.test(text.slice(0, match.index)) || /^(-(?!-)| ?CR\b)/.test(text.slice(endIndex));
    return { cents: Number(dollars.replace(/\D/g, '') + fraction), isNegative, startIndex: match.index, endIndex };
  });
}

function matchIrregularAmount(text: string, allowsLoneDollars: boolean): AmountMatch[] {
  const match = IRREGULAR_AMOUNT_PATTERN.exec(text);
  if (!match || match.index > MAX_DETACHED_LABEL_LENGTH) return [];
  if (classifyLabel(text) === 'unknown' && !(allowsLoneDollars && LONE_DOLLARS_PATTERN.test(text))) return [];
  const digits = (match[1] ?? match[3] ?? '').replace(',', '') + (match[2] ?? match[4] ?? '00');
  return [{ cents: Number(digits), isNegative: false, startIndex: match.index, endIndex: text.length }];
}

/** A row such as "18%: Tip 3.60 Total 23.60" shows what could be paid. A lone "18% Gratuity 3.60" was charged. */
function isTipSuggestion(rows: string[], rowIndex: number, amountCount: number): boolean {
  const [previousText = '', text = '', nextText = ''] = [rows[rowIndex - 1], rows[rowIndex], rows[rowIndex + 1]];
  if (amountCount === 2 && /tip.*total/i.test(text)) return true;
  if (!TIP_PERCENT_PATTERN.test(text)) return false;
  return amountCount > 1 || /total/i.test(text) || TIP_PERCENT_PATTERN.test(`${previousText}\n${nextText}`);
}

/** Finds the label of an amount that is alone on its row: the row above or, failing that, below. */
function classifyDetachedLabel(rows: string[], matchesByRow: AmountMatch[][], rowIndex: number): LabelKind {
  const kinds = [rowIndex - 1, rowIndex + 1]
    .filter((index) => matchesByRow[index]?.length === 0)
    .map((index) => rows[index] ?? '')
    .filter((text) => text.length <= MAX_DETACHED_LABEL_LENGTH)
    .map(classifyLabel);
  return kinds.find((kind) => kind !== 'unknown') ?? 'unknown';
}

/** Lists every amount in `rows`, in reading order, with the kind of its label. */
export function listAmounts(rows: string[]): PrintedAmount[] {
  const regularMatches = rows.map(matchAmounts);
  // A payment app shows one amount, without a label or cents.
  const allowsLoneDollars = regularMatches.every((matches) => matches.length === 0);
  const matchesByRow = regularMatches.map((matches, rowIndex) =>
    matches.length > 0 ? matches : matchIrregularAmount(rows[rowIndex] ?? '', allowsLoneDollars),
  );

  return rows.flatMap((text, rowIndex) => {
    const matches = matchesByRow[rowIndex] ?? [];
    function classifyMatch({ startIndex, endIndex }: AmountMatch, matchIndex: number): LabelKind {
      const precedingKind = classifyLabel(text.slice(matches[matchIndex - 1]?.endIndex ?? 0, startIndex));
      if (precedingKind !== 'tax' && isTipSuggestion(rows, rowIndex, matches.length)) return 'informational';
      if (precedingKind !== 'unknown' || matchIndex < matches.length - 1) return precedingKind;
      const otherText = `${text.slice(0, startIndex)} ${text.slice(endIndex)}`;
      return /[a-z]{2}/i.test(otherText)
        ? classifyLabel(otherText)
        : classifyDetachedLabel(rows, matchesByRow, rowIndex);
    }
    return matches.map((match, matchIndex) => ({
      cents: match.cents,
      isNegative: match.isNegative,
      kind: classifyMatch(match, matchIndex),
      rowIndex,
    }));
  });
}

export function filterByKind(amounts: PrintedAmount[], ...kinds: LabelKind[]): PrintedAmount[] {
  return amounts.filter((amount) => kinds.includes(amount.kind));
}
