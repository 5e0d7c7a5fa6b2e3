import { overlapsHorizontally } from '../layout/geometry';
import { endsWithBusinessType, hasBusinessType, isOnlyBusinessType } from './businessTypes';
import { formatName } from './formatName';
import { createHeaderName, type HeaderName, LARGE_HEIGHT_RATIO } from './headerName';
import { isSentence } from './textPatterns';

const MAX_TAGLINE_HEIGHT_RATIO = 0.75;
const MAX_TITLE_HEIGHT_DIFFERENCE = 0.15;

function isOneWord({ name }: HeaderName): boolean {
  return !name.includes(' ');
}

/** True for two rows in the same large type, of which one cannot stand alone. */
function isOneTitle(upper: HeaderName, lower: HeaderName): boolean {
  return (
    /^[A-Z]/.test(lower.name) &&
    Math.min(upper.heightRatio, lower.heightRatio) >= LARGE_HEIGHT_RATIO &&
    Math.abs(1 - upper.heightRatio / lower.heightRatio) <= MAX_TITLE_HEIGHT_DIFFERENCE &&
    (isOneWord(upper) || isOneWord(lower) || endsWithBusinessType(lower.name))
  );
}

/** True when the wording and the type size show that `lower` is the second line of a name that `upper` begins. */
function continuesName(upper: HeaderName, lower: HeaderName): boolean {
  if (isSentence(lower.name) || lower.name.toLowerCase().includes(upper.name.toLowerCase())) return false;
  if (/(&|\b(and|of|the)|^(el|la|le|los|las))$/i.test(upper.printedText) || /^(&|and\b)/i.test(lower.printedText))
    return true;
  if ((hasBusinessType(upper.name) && !isOneWord(upper)) || /[#,]|\d\d|\b\d\b/.test(lower.printedText)) return false;
  const isTagline = lower.heightRatio < upper.heightRatio * MAX_TAGLINE_HEIGHT_RATIO;
  if (isTagline && upper.name.length >= lower.name.length) return false;
  if (/['’]s$/i.test(upper.name) && !/['’]s\b/i.test(lower.name) && endsWithBusinessType(lower.name)) return true;
  return isOnlyBusinessType(lower.name) || isOneTitle(upper, lower);
}

function joinPair(upper: HeaderName, lower: HeaderName): HeaderName {
  const separator = /\w-$/.test(upper.printedText) ? '' : ' ';
  const text = formatName(upper.printedText) + separator + formatName(lower.printedText);
  return {
    ...createHeaderName(text, upper.firstLine, upper.firstRowIndex, upper.heightRatio),
    lastRowIndex: lower.lastRowIndex,
  };
}

/** Returns the name that begins with `upper`, or null if `lower` neither continues nor describes it. */
function combinePair(upper: HeaderName, lower: HeaderName): HeaderName | null {
  const joined = joinPair(upper, lower);
  const spelling = joined.knownSpelling;
  if (spelling) {
    if (spelling === upper.knownSpelling || spelling === lower.knownSpelling) return null;
    // Below a row that names the chain by itself, the rest is a descriptor.
    return spelling.merchant === upper.knownSpelling?.merchant ? { ...upper, otherName: spelling.text } : joined;
  }
  const isDescriptor = isOnlyBusinessType(lower.name) && !hasBusinessType(upper.name);
  if (continuesName(upper, lower)) return { ...joined, otherName: isDescriptor ? upper.name : null };
  return isDescriptor ? { ...upper, otherName: joined.name } : null;
}

/** Extends each of `names` that continues on the next row, and marks that row. */
export function joinHeaderNames(names: HeaderName[]): HeaderName[] {
  const secondLines = new Set<HeaderName>();
  return names.map((upper) => {
    const nextRowNames = names.filter(({ firstRowIndex }) => firstRowIndex === upper.lastRowIndex + 1);
    const lower = nextRowNames.find(({ firstLine }) => overlapsHorizontally(firstLine, upper.firstLine));
    const combined = lower ? combinePair(upper, lower) : null;
    if (lower && combined) secondLines.add(lower);
    return { ...(combined ?? upper), isSecondLine: secondLines.has(upper) };
  });
}
