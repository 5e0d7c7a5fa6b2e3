import { type ColumnIndexes, type ColumnMapping, findUnmappedField, guessContentType, matchColumns } from './columns';
import { detectDateOrder, isAmbiguousDateCell } from './dateCells';
import { detectOutflowMarker } from './direction';
import type { ImportFile } from './importFile';
import { getCell, normalizeKeyword } from './table';

/** Enough rows to tell the sign of a file. */
const SIGN_SAMPLE_ROW_COUNT = 2_000;

/** What the owner has to answer before a file can be read. */
type MappingQuestion = { topic: 'columns' | 'dateOrder' | 'outflowMarker'; message: string };

/** Proposes how to read `file`. The sign and date order of `remembered` hold only where the rows agree with them. */
export function proposeMapping(file: ImportFile, remembered: Partial<ColumnMapping> | null = null): ColumnMapping {
  const { layout, rows } = file;
  const headerNames = file.header.map(normalizeKeyword);
  const columnIndexes = remembered?.columnIndexes ?? matchColumns(headerNames, layout?.headerOverrides);

  const dateCells = rows.flatMap((row) => [getCell(row, columnIndexes.date), getCell(row, columnIndexes.postDate)]);
  // No known layout writes 03.04.2026. Such a file was saved again under another region's settings.
  const hasDottedDates = dateCells.some((cell) => /^\d\d?\./.test(cell));
  const layoutDateOrder = layout?.hasUnknownDateOrder || hasDottedDates ? null : 'monthFirst';
  return {
    contentType: remembered?.contentType ?? layout?.contentType ?? guessContentType(headerNames, columnIndexes),
    columnIndexes,
    dateOrder: detectDateOrder(dateCells, layout ? layoutDateOrder : (remembered?.dateOrder ?? null)),
    outflowMarker: detectOutflowMarker(rows.slice(0, SIGN_SAMPLE_ROW_COUNT), columnIndexes, {
      layoutMarker: layout?.outflowSign,
      rememberedMarker: remembered?.outflowMarker,
    }),
  };
}

/** Applies the owner's choice of columns. The date order and the sign are detected anew if their column changed. */
export function changeColumns(file: ImportFile, mapping: ColumnMapping, columnIndexes: ColumnIndexes): ColumnMapping {
  const proposed = proposeMapping(file, { contentType: mapping.contentType, columnIndexes });
  const retainedDateOrder = columnIndexes.date === mapping.columnIndexes.date ? mapping.dateOrder : null;
  const retainedMarker = columnIndexes.amount === mapping.columnIndexes.amount ? mapping.outflowMarker : null;
  return {
    ...proposed,
    dateOrder: retainedDateOrder ?? proposed.dateOrder,
    outflowMarker: retainedMarker ?? proposed.outflowMarker,
  };
}

export function needsOutflowMarker({ contentType, columnIndexes }: ColumnMapping): boolean {
  return contentType !== 'trips' && columnIndexes.amount !== undefined;
}

/** Returns a date of `file` that shows the owner what the order of day and month changes. */
function findExampleDateCell(file: ImportFile, { columnIndexes }: ColumnMapping): string {
  const exampleRow = file.rows.find((row) => isAmbiguousDateCell(getCell(row, columnIndexes.date))) ?? file.rows[0];
  return exampleRow ? getCell(exampleRow, columnIndexes.date) : '';
}

export function findMappingQuestion(file: ImportFile, mapping: ColumnMapping): MappingQuestion | null {
  const unmappedField = findUnmappedField(mapping.contentType, mapping.columnIndexes);
  if (unmappedField) return { topic: 'columns', message: `Which column holds the ${unmappedField}?` };
  if (mapping.dateOrder === null) {
    const message = `Does the month or the day come first in dates like ${findExampleDateCell(file, mapping)}?`;
    return { topic: 'dateOrder', message };
  }
  if (needsOutflowMarker(mapping) && mapping.outflowMarker === null) {
    return { topic: 'outflowMarker', message: 'Are purchases positive or negative amounts in this file?' };
  }
  return null;
}
