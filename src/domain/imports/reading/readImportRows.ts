import { mapInBatches, type ProgressListener } from '../../collections/batchProgress';
import { UserFacingError } from '../../errors/userFacingError';
import { type ColumnMapping, listQuantityColumns } from './columns';
import { parseDateCell } from './dateCells';
import type { ImportFile } from './importFile';
import {
  describeInvalidCell,
  type ImportRows,
  type MoneyRow,
  omitReadableRow,
  type OmittedRow,
  omitUnreadableRow,
  type TripRow,
} from './importRows';
import { createMoneyRowReader, findRowCurrency } from './moneyRowReader';
import { findForeignCurrency, formatCurrencyName } from './numberCells';
import { findMappingQuestion } from './proposeMapping';
import { getCell, type TableRow } from './table';
import { hasShiftedCells, isDatedSummaryRow, selectTableBody } from './tableBody';
import { createTripRowReader } from './tripRowReader';

/** Refuses a file that is wholly in another currency or in kilometers. */
function assertSupportedUnit(header: string[], rows: TableRow[], { contentType, columnIndexes }: ColumnMapping): void {
  const titles = listQuantityColumns(contentType, columnIndexes)
    .map((index) => header[index])
    .join(' ');
  if (contentType === 'trips') {
    if (/\bkms?\b|kilomet/i.test(titles)) throw new UserFacingError('This file is in kilometers. Export it in miles.');
    return;
  }

  const [firstRow] = rows.filter((row) => !row.syntaxError);
  const isForeign = firstRow && rows.every((row) => row.syntaxError || findRowCurrency(row, columnIndexes));
  const currency = findForeignCurrency(titles) ?? (isForeign ? findRowCurrency(firstRow, columnIndexes) : null);
  if (currency) {
    throw new UserFacingError(`This file is in ${formatCurrencyName(currency)}. Only US dollars can be imported.`);
  }
}

/**
 * Reads `file` as `mapping` says. Returns null while `findMappingQuestion` has a question. Throws a `UserFacingError`
 * for a file that no answer would help.
 */
export async function readImportRows(
  file: ImportFile,
  mapping: ColumnMapping,
  onProgress?: ProgressListener,
): Promise<ImportRows | null> {
  const { bodyRows, laterTable } = selectTableBody(file, mapping);
  assertSupportedUnit(file.header, bodyRows, mapping);
  if (bodyRows.length === 0) throw new UserFacingError('This file has no rows to import. Check its date range.');
  if (findMappingQuestion(file, mapping)) return null;

  const dateOrder = mapping.dateOrder ?? 'monthFirst';
  const readDatedRow =
    mapping.contentType === 'trips'
      ? createTripRowReader(bodyRows, mapping.columnIndexes)
      : createMoneyRowReader(bodyRows, { ...mapping, dateOrder }, file.layout);

  function readRow(row: TableRow): MoneyRow | TripRow | OmittedRow {
    if (row.syntaxError) return omitUnreadableRow(row, row.syntaxError);
    if (hasShiftedCells(row, file.header, mapping)) return omitUnreadableRow(row, 'It has too many columns.');
    if (isDatedSummaryRow(row, mapping)) return omitReadableRow(row, 'A balance or total, not a transaction.');
    const dateCell = getCell(row, mapping.columnIndexes.date);
    const date = parseDateCell(dateCell, dateOrder);
    return date ? readDatedRow(row, date) : omitUnreadableRow(row, describeInvalidCell('date', dateCell));
  }

  const rows = await mapInBatches(bodyRows, readRow, onProgress);
  if (laterTable) rows.push(laterTable);
  return {
    moneyRows: rows.filter((row) => 'amountCents' in row),
    tripRows: rows.filter((row) => 'distanceTenths' in row),
    omittedRows: rows.filter((row) => 'reason' in row),
  };
}
