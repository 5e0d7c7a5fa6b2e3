import { BUNDLED_CATEGORIES } from '../categories/bundledCategories';
import { getDeductiblePercent } from '../categories/category';
import type { MileageRate } from '../mileage/rates';
import { formatCents } from '../money/amounts';
import type { TaxLimits } from '../tax/limits';
import { getLineNumber, type LineId } from '../tax/scheduleC';

/** The tables that a note takes its figures from. */
type NoteContext = {
  /** The year whose rules the note states. */
  taxYear: number;
  /** The year of the question, the year being filed and the current year, for mileage rates and due dates. */
  calendarYears: number[];
  limits: TaxLimits;
  rateTable: MileageRate[];
};

export type NoteSource = { name: string; url: string };

export type NoteDefinition = {
  id: string;
  title: string;
  source: NoteSource;
  /** Comma-separated words and phrases, any one of which puts a question on this topic. */
  keywords: string;
  /** Comma-separated things, brands and phrases by which an owner names this topic. Together they count as one keyword. */
  everydayTerms: string;
  /** Comma-separated words and phrases that only hint at the topic. */
  weakKeywords: string;
  buildText(context: NoteContext): string;
};

export function citePublication(publicationNumber: number, chapter?: number): NoteSource {
  return {
    name: `IRS Publication ${publicationNumber}${chapter ? `, chapter ${chapter}` : ''}`,
    url: `https://www.irs.gov/publications/p${publicationNumber}`,
  };
}

/** "line 24b" */
export function formatLineNumber(lineId: LineId, taxYear: number): string {
  return `line ${getLineNumber(lineId, taxYear)}`;
}

/** "50%". It ignores the owner's overrides, because a note attributes its figures to the IRS. */
export function formatDeductiblePercent(categoryId: string, taxYear: number): string {
  const category = BUNDLED_CATEGORIES.find(({ id }) => id === categoryId);
  if (!category) throw new RangeError(`categoryId must be the id of a bundled category, got ${categoryId}`);
  return `${getDeductiblePercent(category, taxYear)}%`;
}

/** "$2,500" */
export function formatLimit(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}
