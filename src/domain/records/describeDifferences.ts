import { FIELD_FORMATS } from './fieldFormats';
import type { RecordOf, RecordType } from './recordTypes';

/** The display name of each business, category, event, payment label, vehicle and contact, by id. */
export type NamesById = ReadonlyMap<string, string>;

export type FieldDifference = { label: string; firstValue: string; secondValue: string };

function formatField(record: Record<string, unknown>, field: string, names: NamesById): string {
  const value = record[field] ?? null;
  const formatValue = FIELD_FORMATS[field]?.formatValue ?? String;
  return (value !== null && formatValue(value as never, names)) || 'None';
}

/** Returns the fields of `record` that `describeDifferences` compares. */
export function pickDescribedFields(record: RecordOf<RecordType>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).filter(([field]) => Object.hasOwn(FIELD_FORMATS, field)));
}

/** Lists, in the owner's words, the fields in which two versions of one record differ. */
export function describeDifferences(
  first: RecordOf<RecordType>,
  second: RecordOf<RecordType>,
  names: NamesById,
): FieldDifference[] {
  return Object.entries(FIELD_FORMATS)
    .map(([field, { label }]) => ({
      label,
      firstValue: formatField(first, field, names),
      secondValue: formatField(second, field, names),
    }))
    .filter(({ firstValue, secondValue }) => firstValue !== secondValue);
}
