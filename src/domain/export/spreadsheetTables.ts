import { CHECKLIST_ROW_TYPES } from '../checklist/checklist';
import { getFiscalQuarter } from '../dates/periods';
import { getSection, type Section } from '../reports/reportCategories';
import { ROUNDING_DESCRIPTION } from '../reports/reportRows';
import { getReportLineNumber } from '../reports/worksheet';
import { joinCaption } from '../text/formatting';
import {
  type BusinessContent,
  FILE_PROBLEMS,
  type FileProblems,
  getEventName,
  isFileIncluded,
  type LedgerRow,
  type LoggedTrip,
  type PackageFile,
} from './packageContent';
import { describeTripSource } from './tripSource';

/** A `date` is `YYYY-MM-DD`, `money` is cents, `miles` is tenths, and a `rate` is mills. Text may stand in any column. */
export type ColumnType = 'text' | 'date' | 'money' | 'miles' | 'rate';
export type CellValue = string | number | { packagePath: string } | null;

export type SpreadsheetTable = { columns: { header: string; type: ColumnType; width: number }[]; rows: CellValue[][] };

/** `width` is in characters. */
type Column<Row> = [
  header: string,
  type: ColumnType,
  width: number,
  getValue: (row: Row, content: BusinessContent) => CellValue | undefined,
];

const SECTION_NAMES: Record<Section, string> = {
  income: 'Income',
  expenses: 'Expense',
  mileage: 'Mileage',
  adjustments: 'Year-end',
  excluded: 'Neither',
};

/** The first column of every table names the business. */
function buildTable<Row>(
  businesses: BusinessContent[],
  listRows: (content: BusinessContent) => Row[],
  columns: Column<Row>[],
): SpreadsheetTable {
  const allColumns: Column<Row>[] = [['Business', 'text', 20, (_row, { business }) => business.name], ...columns];
  return {
    columns: allColumns.map(([header, type, width]) => ({ header, type, width })),
    rows: businesses.flatMap((content) =>
      listRows(content).map((row) => allColumns.map((column) => column[3](row, content) ?? null)),
    ),
  };
}

/** Null `problems` means that the spreadsheet is sent without the files. */
function getFileCell(file: PackageFile, problems: FileProblems | null): CellValue {
  if (problems === null) return 'Kept in the app';
  const problem = problems.get(file.packagePath);
  return problem && !isFileIncluded(problem) ? FILE_PROBLEMS[problem] : { packagePath: file.packagePath };
}

export function buildLedgerTable(businesses: BusinessContent[], problems: FileProblems | null): SpreadsheetTable {
  function getReceiptCell({ evidence }: LedgerRow): CellValue {
    const receipt = evidence?.files.find(({ type }) => type !== 'audio');
    return receipt ? getFileCell(receipt, problems) : null;
  }
  return buildTable(businesses, ({ ledger }) => ledger, [
    ['Date', 'date', 12, ({ item }, { report }) => item?.date ?? report.range.endDate],
    ['Description', 'text', 30, (row) => row.description],
    ['Type', 'text', 10, ({ category }) => SECTION_NAMES[getSection(category)]],
    ['Category', 'text', 26, ({ category }) => category.name],
    ['Line', 'text', 8, ({ category }, { report }) => getReportLineNumber(report, category)],
    ['Gross', 'money', 14, (row) => row.grossCents],
    ['Refunded', 'money', 14, (row) => row.refundedCents],
    ['Excluded', 'money', 14, (row) => row.excludedCents],
    ['On return', 'money', 14, (row) => row.deductibleCents],
    ['Reference', 'text', 13, ({ evidence }) => evidence?.reference],
    ['Receipt', 'text', 22, getReceiptCell],
    ['Why excluded', 'text', 40, (row) => row.exclusionReason],
    [
      'Quarter',
      'text',
      11,
      ({ item }, { business }) => item && `Q${getFiscalQuarter(item.date, business.fiscalStartMonth).quarter}`,
    ],
    ['Paid with', 'text', 26, ({ evidence }) => evidence?.paidWith],
    ['Event', 'text', 22, getEventName],
    ['Who', 'text', 26, ({ evidence }) => joinCaption(evidence?.attendees, evidence?.contacts)],
    ['Purpose', 'text', 28, ({ evidence }) => evidence?.businessPurpose],
    ['Note', 'text', 44, ({ evidence }) => joinCaption(evidence?.note, evidence?.splitNote)],
  ]);
}

export function buildFileTable(businesses: BusinessContent[], problems: FileProblems): SpreadsheetTable {
  function describeCheck({ packagePath }: PackageFile): string {
    const problem = problems.get(packagePath);
    return problem ? FILE_PROBLEMS[problem] : 'Unchanged';
  }
  return buildTable(
    businesses,
    ({ evidence }) => evidence.flatMap((item) => item.files.map((file) => ({ item, file }))),
    [
      ['Reference', 'text', 13, ({ item }) => item.reference],
      ['Record', 'text', 48, ({ item }) => item.summary],
      ['File', 'text', 14, ({ file }) => file.label],
      ['Link', 'text', 22, ({ file }) => getFileCell(file, problems)],
      ['Check', 'text', 26, ({ file }) => describeCheck(file)],
      ['Path', 'text', 84, ({ file }) => file.packagePath],
    ],
  );
}

/** A row without `trip` is the rounding difference. */
function listMileageRows({ mileageLog: { trips, roundingCents } }: BusinessContent): Partial<LoggedTrip>[] {
  return roundingCents === 0 ? trips : [...trips, { valueCents: roundingCents }];
}

export function buildMileageTable(businesses: BusinessContent[]): SpreadsheetTable {
  return buildTable(businesses, listMileageRows, [
    ['Date', 'date', 12, ({ trip }) => trip?.date],
    ['From', 'text', 22, ({ trip }) => trip?.startLabel],
    ['To', 'text', 22, ({ trip }) => trip?.endLabel],
    ['Round trip', 'text', 13, ({ trip }) => (trip?.isRoundTrip ? 'Yes' : null)],
    ['Purpose', 'text', 30, ({ trip }) => trip?.purpose ?? ROUNDING_DESCRIPTION],
    ['Miles', 'miles', 10, ({ trip }) => trip?.distanceTenths],
    ['Rate', 'rate', 10, (row) => row.millsPerMile],
    ['Value', 'money', 13, (row) => row.valueCents ?? row.missingValueReason],
    ['Vehicle', 'text', 18, (row) => row.vehicleName],
    ['Source', 'text', 26, ({ trip }) => trip && describeTripSource(trip)],
    ['Entered on', 'date', 14, (row) => row.entryDate],
  ]);
}

export function buildChecklistTable(businesses: BusinessContent[]): SpreadsheetTable {
  return buildTable(businesses, ({ checklist }) => checklist, [
    ['Topic', 'text', 32, ({ type }) => CHECKLIST_ROW_TYPES[type].title],
    ['Record', 'text', 32, (row) => row.title],
    ['Details', 'text', 50, (row) => row.caption],
    ['Amount', 'money', 14, (row) => row.amountCents],
    ['Owner’s answer', 'text', 40, (row) => row.reason],
  ]);
}
