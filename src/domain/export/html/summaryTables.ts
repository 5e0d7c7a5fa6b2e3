import { CHECKLIST_ROW_TYPES } from '../../checklist/checklist';
import { groupBy } from '../../collections/groupBy';
import { getMonthName } from '../../dates/calendarDate';
import { sumBy } from '../../money/arithmetic';
import { sumAmounts } from '../../reports/amounts';
import type { ReportCategory } from '../../reports/reportCategories';
import { buildWorksheet, getGroupKey, type WorksheetPart } from '../../reports/worksheet';
import { formatLimit } from '../../tax/exclusions';
import { getTaxLimits } from '../../tax/limits';
import type { BusinessContent, Payment } from '../packageContent';
import { AMOUNT_COLUMNS, createAmountCells, createDateCell, getSectionId } from './recordTables';
import {
  buildTableViews,
  type Column,
  createMoneyCell,
  createOptionalMoneyCell,
  type RowInput,
  type TableView,
} from './tableView';
import { buildRatePeriodTables, buildVehicleTables } from './vehicleTables';

/** Links to the records of the first category that `isMatch` accepts, if the year has any. */
function findRecordsHref(content: BusinessContent, isMatch: (category: ReportCategory) => boolean): string | undefined {
  const { income, expenses, adjustments, excluded } = content.report;
  const total = [...income, ...expenses, ...adjustments, ...excluded].find(({ category }) => isMatch(category));
  return total && `#${getSectionId(content, getGroupKey(content.report, total.category))}`;
}

function listPartRows(content: BusinessContent, part: WorksheetPart): RowInput[] {
  return part.rows.map(({ type, lineNumber, label, amounts, cents, groupKey }) => {
    const href = `#${getSectionId(content, groupKey ?? 'records')}`;
    return { rowStyle: type, cells: [lineNumber, label, ...createAmountCells(amounts ?? {}, cents, href)] };
  });
}

function buildWorksheetTables(content: BusinessContent): TableView[] {
  if (content.ledger.length === 0) return [];
  const { hasScheduleCLines, taxYear } = content.report;
  const parts = buildWorksheet(content.report);
  const columns: Column[] = [[hasScheduleCLines ? 'Line' : '', 'short'], ['Description', 'main'], ...AMOUNT_COLUMNS];
  const mainTables = buildTableViews({
    id: getSectionId(content, 'worksheet'),
    title: hasScheduleCLines ? `${taxYear} Schedule C worksheet` : 'Totals by category',
    note: 'On return is gross, less refunded, less excluded: the deductible or taxable amount.',
    columns,
    rows: parts
      .filter((part) => !part.isSupplement)
      .flatMap((part): RowInput[] => [{ rowStyle: 'part', cells: ['', part.title] }, ...listPartRows(content, part)]),
  });
  const supplementTables = parts
    .filter((part) => part.isSupplement)
    .flatMap((part, index) => {
      const id = getSectionId(content, `worksheet-${index + 2}`);
      return buildTableViews({ id, title: part.title, columns, rows: listPartRows(content, part) });
    });
  return [...mainTables, ...supplementTables];
}

function buildExclusionTables(content: BusinessContent): TableView[] {
  return buildTableViews({
    id: getSectionId(content, 'excluded'),
    title: 'Excluded amounts',
    columns: [
      ['Category', 'main'],
      ['Reason', 'text'],
      ['Excluded', 'number'],
    ],
    rows: content.report.exclusions.map(({ category, reason, excludedCents }) => {
      const href = findRecordsHref(content, ({ id }) => id === category.id);
      return { cells: [category.name, reason, createMoneyCell(excludedCents, href)] };
    }),
  });
}

function buildChecklistTables(content: BusinessContent): TableView[] {
  const rows = [...groupBy(content.checklist, ({ type }) => type)].flatMap(([type, typeRows]): RowInput[] => [
    { rowStyle: 'part', cells: [CHECKLIST_ROW_TYPES[type].title] },
    ...typeRows.map(({ title, caption, reason, amountCents }) => ({
      cells: [
        title,
        { text: caption, captions: reason === null ? [] : [`Owner’s answer: ${reason}`] },
        createOptionalMoneyCell(amountCents),
      ],
    })),
  ]);
  return buildTableViews({
    id: getSectionId(content, 'questions'),
    title: 'Open questions',
    columns: [
      ['Record', 'main'],
      ['Details', 'text'],
      ['Amount', 'number'],
    ],
    rows,
  });
}

function buildEquipmentTables(content: BusinessContent): TableView[] {
  const isEquipment = ({ taxTreatment }: ReportCategory): boolean => taxTreatment === 'equipment';
  const rows = content.ledger.filter(({ category }) => isEquipment(category));
  const href = findRecordsHref(content, isEquipment);
  const total = sumAmounts(rows);
  const limit = formatLimit(getTaxLimits(content.report.taxYear).deMinimisCents);
  return buildTableViews({
    id: getSectionId(content, 'equipment'),
    title: 'Equipment',
    note: `Purchases up to ${limit} are deducted, which needs the de minimis safe harbor election. Larger ones are excluded, for you to depreciate.`,
    columns: [['Date', 'short'], ['Description', 'main'], ...AMOUNT_COLUMNS],
    rows: rows.map((row) => ({
      cells: [
        createDateCell(row.item?.date),
        { text: row.description, captions: row.evidence?.note ? [row.evidence.note] : [] },
        ...createAmountCells(row, row.deductibleCents, href),
      ],
    })),
    totalCells: ['', 'Total', ...createAmountCells(total, total.deductibleCents, href)],
  });
}

function buildContractorTables(content: BusinessContent): TableView[] {
  const href = findRecordsHref(content, ({ lineId }) => lineId === 'contractLabor');
  return content.contractorYears.flatMap(({ year, totals }) => {
    const threshold = formatLimit(getTaxLimits(year).form1099NecThresholdCents);
    return buildTableViews({
      id: getSectionId(content, `contractors-${year}`),
      title: `Contractors, calendar ${year}`,
      note: `Contract labor and professional fees. Form 1099-NEC starts at ${threshold}, not counting card payments. The app does not know which payees are corporations or were paid through a payment network.`,
      columns: [
        ['Payee', 'main'],
        ['By card', 'number'],
        ['Not by card', 'number'],
        ['1099-NEC', 'number'],
      ],
      rows: totals.map(({ payee, cardCents, directCents, needsForm }) => ({
        cells: [
          { text: payee, href },
          createOptionalMoneyCell(cardCents),
          createMoneyCell(directCents),
          needsForm ? 'Yes' : 'No',
        ],
      })),
    });
  });
}

function buildPaymentTables(
  content: BusinessContent,
  categoryId: string,
  text: { title: string; note: string },
  payments: Payment[],
): TableView[] {
  const href = findRecordsHref(content, ({ id }) => id === categoryId);
  const totalCents = sumBy(payments, (payment) => payment.amountCents);
  return buildTableViews({
    ...text,
    id: getSectionId(content, categoryId),
    columns: [
      ['Date', 'short'],
      ['Paid to', 'main'],
      ['Amount', 'number'],
    ],
    rows: payments.map(({ date, payee, amountCents }) => ({
      cells: [createDateCell(date), payee, createMoneyCell(amountCents)],
    })),
    totalCells: ['', 'Total', createMoneyCell(totalCents, href)],
  });
}

function buildOwnerPaymentTables(content: BusinessContent): TableView[] {
  const firstMonth = getMonthName(content.business.fiscalStartMonth);
  const taxText = {
    title: 'Estimated tax payments',
    note: `A payment made in ${firstMonth} is listed with the year before.`,
  };
  const premiumText = {
    title: 'Owner’s health premiums',
    note: 'For the owner’s own return. They are not in the business’s expenses.',
  };
  const premiums = content.ledger.flatMap(({ category, item, description, excludedCents }) =>
    item && category.id === 'ownHealthPremiums'
      ? [{ date: item.date, payee: description, amountCents: excludedCents }]
      : [],
  );
  return [
    ...buildPaymentTables(content, 'estimatedTax', taxText, content.estimatedTaxPayments),
    ...buildPaymentTables(content, 'ownHealthPremiums', premiumText, premiums),
  ];
}

/** Builds the tables of one business that both the index and the printed summary show. */
export function buildSummaryTables(content: BusinessContent): TableView[] {
  return [
    ...buildWorksheetTables(content),
    ...buildExclusionTables(content),
    ...buildRatePeriodTables(content),
    ...buildVehicleTables(content),
    ...buildEquipmentTables(content),
    ...buildContractorTables(content),
    ...buildOwnerPaymentTables(content),
    ...buildChecklistTables(content),
  ];
}
