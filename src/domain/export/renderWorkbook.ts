import writeXlsxFile, {
  type Cell,
  type FileContent,
  type Row,
  type Sheet,
} from 'write-excel-file/universal-single-thread';
import { formatDate } from '../dates/calendarDate';
import { buildWorksheet, type WorksheetRow } from '../reports/worksheet';
import { ESTIMATE_DISCLAIMER } from '../tax/disclaimer';
import { AMOUNT_HEADERS, describeBusiness, listNotices } from './businessText';
import type { BusinessContent, FileProblems, PackageContent } from './packageContent';
import {
  buildChecklistTable,
  buildFileTable,
  buildLedgerTable,
  buildMileageTable,
  type CellValue,
  type ColumnType,
  type SpreadsheetTable,
} from './spreadsheetTables';

/** A negative amount is in parentheses and zero is a dash, as accountants write them. */
const MONEY_FORMAT = '"$"#,##0.00_)_);("$"#,##0.00)_);"-"_)_)';
const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: '#EAE8E2' } as const;
const LINK_STYLE = { textColor: '#2450C8', textDecoration: { underline: true } } as const;

/** A string cell is never evaluated, so the owner's text needs no escaping. */
function createCell(value: CellValue, type: ColumnType | undefined): Cell {
  if (value === null || value === '') return null;
  if (typeof value === 'object')
    return { formula: `HYPERLINK("${value.packagePath}","Open")`, value: 'Open', ...LINK_STYLE };
  // The library converts a Date in UTC.
  if (type === 'date') return { value: new Date(`${value}T00:00:00Z`), format: 'mm/dd/yyyy', align: 'left' };
  if (typeof value === 'string') return value;
  if (type === 'money') return { value: value / 100, format: MONEY_FORMAT };
  return type === 'miles' ? { value: value / 10, format: '#,##0.0' } : { value: value / 1_000, format: '$0.000' };
}

function createTableSheet(sheet: string, { columns, rows }: SpreadsheetTable): Sheet<FileContent> {
  // The indent keeps a right-aligned header clear of its filter button.
  const headerRow: Row = columns.map(({ header, type }) =>
    type === 'text' || type === 'date'
      ? { value: header, ...HEADER_STYLE }
      : { value: header, align: 'right', indent: 2, ...HEADER_STYLE },
  );
  return {
    sheet,
    data: [headerRow, ...rows.map((row) => row.map((value, index) => createCell(value, columns[index]?.type)))],
    columns: columns.map(({ width }) => ({ width })),
    autoFilter: { from: { row: 1, column: 1 }, to: { row: rows.length + 1, column: columns.length } },
    orientation: 'landscape',
    stickyRowsCount: 1,
  };
}

function createWorksheetRow({ type, lineNumber, label, amounts, cents }: WorksheetRow): Row {
  const style = {
    line: {},
    detail: { textColor: '#585F6C', fontStyle: 'italic' },
    total: { fontWeight: 'bold' },
  } as const;
  const amountCells = [amounts?.grossCents, amounts?.refundedCents, amounts?.excludedCents, cents].map((amountCents) =>
    amountCents === undefined ? null : { value: amountCents / 100, format: MONEY_FORMAT, ...style[type] },
  );
  return [
    { value: lineNumber, ...style[type] },
    { value: label, indent: type === 'detail' ? 1 : 0, align: 'left', ...style[type] },
    ...amountCells,
  ];
}

function createSummaryRows(content: BusinessContent): Row[] {
  return [
    [{ value: content.business.name, fontWeight: 'bold', fontSize: 15, height: 30 }],
    ...[...describeBusiness(content), ...listNotices(content)].map((text) => [text]),
    ...buildWorksheet(content.report).flatMap(({ title, rows }): Row[] => [
      [],
      [null, { value: title, fontWeight: 'bold', textColor: '#2450C8' }],
      ...rows.map(createWorksheetRow),
    ]),
    [],
  ];
}

function createSummarySheet({ businesses, preparedOn }: PackageContent): Sheet<FileContent> {
  const headerRow: Row = [
    ...['Line', 'Description'].map((value) => ({ value, ...HEADER_STYLE })),
    ...AMOUNT_HEADERS.map((value) => ({ value, align: 'right' as const, indent: 1, ...HEADER_STYLE })),
  ];
  return {
    sheet: 'Summary',
    data: [
      headerRow,
      ...businesses.flatMap(createSummaryRows),
      [`Prepared ${formatDate(preparedOn)}.`],
      [ESTIMATE_DISCLAIMER],
    ],
    columns: [6, 42, 15, 15, 15, 15].map((width) => ({ width })),
    orientation: 'landscape',
    stickyRowsCount: 1,
  };
}

/** With null `problems`, the workbook is sent without the package and has no links. */
export async function renderWorkbook(content: PackageContent, problems: FileProblems | null): Promise<Uint8Array> {
  const { businesses } = content;
  const sheets = [
    createSummarySheet(content),
    createTableSheet('Ledger', buildLedgerTable(businesses, problems)),
    createTableSheet('Mileage', buildMileageTable(businesses)),
    ...(problems ? [createTableSheet('Receipts', buildFileTable(businesses, problems))] : []),
    createTableSheet('Open questions', buildChecklistTable(businesses)),
  ];
  return new Uint8Array(await writeXlsxFile(sheets, { fontFamily: 'Calibri', fontSize: 11 }).toArrayBuffer());
}
