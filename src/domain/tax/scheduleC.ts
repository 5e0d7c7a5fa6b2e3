import { z } from 'zod';

type LineDefinition = {
  name: string;
  /** The line number on the forms before any `renumbering`. */
  number: string;
  /** Later line numbers, oldest first. */
  renumbering?: { fromYear: number; number: string }[];
};

const LINES = {
  grossReceipts: { number: '1', name: 'Gross receipts' },
  returns: { number: '2', name: 'Returns and allowances' },
  otherIncome: { number: '6', name: 'Other income' },
  advertising: { number: '8', name: 'Advertising' },
  carAndTruck: { number: '9', name: 'Car and truck' },
  commissions: { number: '10', name: 'Commissions and fees' },
  contractLabor: { number: '11', name: 'Contract labor' },
  depletion: { number: '12', name: 'Depletion' },
  depreciation: { number: '13', name: 'Depreciation' },
  employeeBenefits: { number: '14', name: 'Employee benefits' },
  insurance: { number: '15', name: 'Insurance' },
  mortgageInterest: { number: '16a', name: 'Mortgage interest' },
  vehicleLoanInterest: { number: '16b', name: 'Vehicle loan interest' },
  otherInterest: { number: '16b', name: 'Other interest', renumbering: [{ fromYear: 2026, number: '16c' }] },
  legalAndProfessional: { number: '17', name: 'Legal and professional' },
  officeExpense: { number: '18', name: 'Office expense' },
  pension: { number: '19', name: 'Pension and profit sharing' },
  equipmentRent: { number: '20a', name: 'Rent: vehicles and equipment' },
  propertyRent: { number: '20b', name: 'Rent: other property' },
  repairs: { number: '21', name: 'Repairs and maintenance' },
  supplies: { number: '22', name: 'Supplies' },
  taxesAndLicenses: { number: '23', name: 'Taxes and licenses' },
  travel: { number: '24a', name: 'Travel' },
  meals: { number: '24b', name: 'Deductible meals' },
  utilities: { number: '25', name: 'Utilities' },
  wages: { number: '26', name: 'Wages' },
  energyEfficientBuildings: {
    number: '27b',
    name: 'Energy-efficient buildings',
    renumbering: [{ fromYear: 2025, number: '27a' }],
  },
  otherExpenses: { number: '27a', name: 'Other expenses', renumbering: [{ fromYear: 2025, number: '27b' }] },
  purchases: { number: '36', name: 'Purchases' },
  productionLabor: { number: '37', name: 'Cost of labor' },
  materials: { number: '38', name: 'Materials and supplies' },
  otherGoodsCosts: { number: '39', name: 'Other costs' },
} satisfies Record<string, LineDefinition>;

/** Names a Schedule C line by its meaning, because line numbers change between tax years. */
export type LineId = keyof typeof LINES;

export const LINE_IDS = Object.keys(LINES) as LineId[];
export const lineIdSchema = z.enum(LINE_IDS);

/** Adds the lines that come from a business's whole-year figures. No category can be put on them. */
const REPORT_LINES = {
  ...LINES,
  homeOffice: { number: '30', name: 'Business use of home' },
  openingInventory: { number: '35', name: 'Opening inventory' },
  closingInventory: { number: '41', name: 'Closing inventory' },
} satisfies Record<string, LineDefinition>;

export type ReportLineId = keyof typeof REPORT_LINES;

export function getLineNumber(lineId: ReportLineId, taxYear: number): string {
  const line: LineDefinition = REPORT_LINES[lineId];
  return (line.renumbering?.findLast(({ fromYear }) => fromYear <= taxYear) ?? line).number;
}

export function getLineName(lineId: ReportLineId): string {
  return REPORT_LINES[lineId].name;
}

/** "Line 8 Advertising" */
export function formatLine(lineId: ReportLineId | null, taxYear: number): string {
  return lineId === null ? 'Not on Schedule C' : `Line ${getLineNumber(lineId, taxYear)} ${getLineName(lineId)}`;
}
