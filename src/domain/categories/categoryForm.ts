import { z } from 'zod';
import { createLimitedTextSchema, MAX_NAME_LENGTH, type RecordFields } from '../records/recordMetadata';
import { LINE_IDS, type LineId, lineIdSchema } from '../tax/scheduleC';
import { BUNDLED_CATEGORIES } from './bundledCategories';
import { type Category, type CategoryRecord, getDeductiblePercent } from './category';
import { buildCategoryCatalog, getCategory, getLineTreatment } from './categoryCatalog';

export const categoryFormSchema = z.object({
  name: createLimitedTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  lineId: lineIdSchema.nullable(),
  percent: z
    .string()
    .trim()
    .regex(/^(100|\d{1,2})%?$/, 'Enter a whole number from 0 to 100.')
    .transform((text) => parseInt(text, 10)),
  fromYear: z
    .string()
    .trim()
    .regex(/^(19|20)\d\d$/, 'Enter a year, like 2026.')
    .transform(Number),
  isArchived: z.boolean(),
});
type CategoryFormValues = z.input<typeof categoryFormSchema>;
export type CategoryFormOutput = z.output<typeof categoryFormSchema>;

/** `category` is null for a new one, and `record` is null until the owner has changed a bundled one. */
export type EditedCategory = { category: Category | null; record: CategoryRecord | null };

export function getCategoryFormValues(category: Category | null, currentYear: number): CategoryFormValues {
  return {
    name: category?.name ?? '',
    lineId: category ? category.lineId : 'otherExpenses',
    percent: String(category ? getDeductiblePercent(category, currentYear) : 100),
    fromYear: String(currentYear),
    isArchived: category?.isArchived ?? false,
  };
}

/** Returns the percent that a new category on `lineId` starts with. */
export function getLinePercent(lineId: LineId, year: number): number {
  return lineId === 'meals' ? getDeductiblePercent(getCategory(buildCategoryCatalog([]), 'meals'), year) : 100;
}

/** A category in use can only move to a line with the same treatment, so that no past total changes. */
export function listAllowedLineIds(category: Category | null): LineId[] {
  if (category === null) return LINE_IDS;
  if (category.lineId === null) return [];
  const originalLineId = (BUNDLED_CATEGORIES.find(({ id }) => id === category.id) ?? category).lineId;
  return LINE_IDS.filter((lineId) => lineId === originalLineId || getLineTreatment(lineId) === category.taxTreatment);
}

export function hasEditablePercent(category: Category | null, lineId: LineId | null): boolean {
  return lineId !== null && (category?.taxTreatment ?? getLineTreatment(lineId)) === 'expense';
}

function buildPercentChanges(
  { category, record }: EditedCategory,
  form: CategoryFormOutput,
  currentYear: number,
): CategoryRecord['percentChanges'] {
  const { percent, fromYear } = form;
  const changes = record?.percentChanges ?? [];
  if (!hasEditablePercent(category, form.lineId)) return changes;
  if (category === null) return [{ fromYear: 0, percent }];
  const isUnchanged = [fromYear, currentYear].every((year) => getDeductiblePercent(category, year) === percent);
  return isUnchanged ? changes : [...changes.filter((change) => change.fromYear < fromYear), { fromYear, percent }];
}

/** For a bundled category, stores only what differs, so that an app update can still correct the rest. */
export function buildCategoryRecord(
  id: string,
  edited: EditedCategory,
  form: CategoryFormOutput,
  currentYear: number,
): RecordFields<CategoryRecord> {
  const bundled = BUNDLED_CATEGORIES.find((category) => category.id === id);
  return {
    id,
    name: form.name === bundled?.name ? null : form.name,
    lineId: form.lineId === bundled?.lineId ? null : form.lineId,
    percentChanges: buildPercentChanges(edited, form, currentYear),
    isArchived: form.isArchived,
  };
}
