import { buildStatement } from '../src/domain/imports/statements/statement';
import { buildItemFields, itemFormSchema } from '../src/domain/items/itemForm';
import { loadReconciliation } from '../src/workflows/imports/loadReconciliation';
import { confirmTip, recordRows } from '../src/workflows/imports/statementActions';
import { suggestRowFilings } from '../src/workflows/imports/suggestRowFilings';
import { loadNewItemValues } from '../src/workflows/items/loadNewItemValues';
import { saveItem } from '../src/workflows/items/saveItem';
import { readLines } from './importFixtures';
import { buildSplit, createTestContext, insertBusiness, insertRecord, insertTrip } from './records';
import { insertTemplate, recordDueDate } from './recurringRecords';
import { insertBusinessYear, insertVehicleYear } from './reportRecords';

/** Saves the item form, filled in with a row of the form [date, categoryId, typed amount, other form values]. */
async function submitItemForm(services, business, [date, categoryId, amountCents, otherValues]) {
  const defaults = await loadNewItemValues(services, { businessId: business.id });
  const form = itemFormSchema.parse({ ...defaults, date, categoryId, amountCents, ...otherValues });
  const fields = buildItemFields(services.idGenerator.generateId(), form);
  await saveItem(services, fields);
  return fields.id;
}

async function enterItems(services, bakery, studio) {
  const income = { kind: 'income' };
  const toPat = { contactIds: ['pat'] };
  for (const row of [
    ['2026-01-15', 'loanReceived', '10,000', income],
    ['2026-02-01', 'equipment', '2,400'],
    ['2026-02-02', 'equipment', '4,000'],
    ['2026-03-01', 'materials', '8,000'],
    ['2026-03-31', 'vehicleLoanInterest', '400'],
    ['2026-04-30', 'sales', '30,000', income],
    ['2026-05-02', 'customerRefunds', '250'],
    ['2026-05-03', 'fuel', '900'],
    ['2026-05-04', 'parkingAndTolls', '42.50'],
    ['2026-08-01', 'gifts', '20', toPat],
    ['2026-08-02', 'gifts', '60'],
    ['2026-09-01', 'loanRepayment', '1,200'],
    ['2026-09-01', 'otherInterest', '310'],
    ['2026-09-30', 'vehicleLoanInterest', '380'],
    ['2026-10-02', 'meals', '80', { merchant: 'Olive Garden' }],
    ['2026-12-15', 'ownerDraw', '5,000'],
  ]) {
    await submitItemForm(services, bakery, row);
  }
  await submitItemForm(services, studio, ['2026-11-10', 'sales', '900', income]);
  await submitItemForm(services, studio, ['2026-12-01', 'gifts', '30', toPat]);
}

async function enterRefundedItems(services, bakery, studio) {
  const split = { isSplit: true, splitShare: '40', splitBusinessId: studio.id, splitCategoryId: 'supplies' };
  for (const [purchaseRow, refundDate, refundAmount] of [
    [['2026-02-10', 'meals', '101.01'], '2026-02-12', '20'],
    [['2026-06-20', 'supplies', '500.01', split], '2026-07-05', '100'],
    [['2026-12-30', 'meals', '60'], '2027-01-03', '60'],
  ]) {
    const refund = { kind: 'refund', linkedPurchaseId: await submitItemForm(services, bakery, purchaseRow) };
    await submitItemForm(services, bakery, [refundDate, 'uncategorized', refundAmount, refund]);
  }
}

/** Of the car's 20,000 miles in 2026, the bakery drives 15% and the studio 5%. */
async function enterTrips(services, bakery, studio) {
  await insertVehicleYear(services, { totalMiles: 20_000 });
  for (const [business, date, distanceTenths, tripType = 'business'] of [
    [bakery, '2026-03-10', 12_000],
    [bakery, '2026-05-01', 5_000, 'commuting'],
    [bakery, '2026-06-30', 3_005],
    [bakery, '2026-07-01', 14_995],
    [bakery, '2027-01-04', 1_000],
    [studio, '2026-05-05', 4_000],
    [studio, '2026-09-09', 6_000],
    [studio, '2027-01-05', 500],
  ]) {
    await insertTrip(services, { business, date, distanceTenths, tripType });
  }
}

/** A $90 phone bill, 30% personal, is recorded for October and November but not for December. */
async function enterPhoneBills(services, business) {
  const split = buildSplit(
    { business, amountCents: 6_300, categoryId: 'phoneAndInternet' },
    { business, amountCents: 2_700, categoryId: 'personal' },
  );
  const template = await insertTemplate(services, { ...split, startDate: '2026-10-20' });
  await recordDueDate(services, template, '2026-10-20');
  await recordDueDate(services, template, '2026-11-20');
}

/** The statement adds a $16 tip to a meal, and a payout from which the processor kept $30. */
async function importStatement(services) {
  const paymentLabel = await insertRecord(services, 'payment_label', {
    name: 'Checking',
    accountType: 'bank',
    lastFour: '0012',
  });
  const { file, moneyRows } = await readLines([
    'Date,Description,Debit,Credit',
    '10/03/2026,OLIVE GARDEN 0042 OAKLAND CA,96.00,',
    '10/14/2026,SQUARE INC DEPOSIT,,970.00',
  ]);
  const statement = await buildStatement(moneyRows, { paymentLabel, file });
  const { proposedTips, missingRows } = await loadReconciliation(services, statement);
  await confirmTip(services, statement, proposedTips[0]);
  const [payout] = await suggestRowFilings(services, missingRows);
  await recordRows(services, statement, [{ ...payout, feeCents: 3_000 }]);
}

/** Enters 2026 and the first week of 2027 for a calendar-year bakery and a studio whose year begins in July. */
export async function createTwoBusinessYear() {
  const { services, business: bakery } = await createTestContext({ now: '2027-01-07T12:00:00Z' });
  services.setNow('2027-01-08T12:00:00Z');
  const studio = await insertBusiness(services, { name: 'Studio', fiscalStartMonth: 7 });
  await enterItems(services, bakery, studio);
  await enterRefundedItems(services, bakery, studio);
  await enterTrips(services, bakery, studio);
  await enterPhoneBills(services, bakery);
  await importStatement(services);
  const inventory = { openingInventoryCents: 100_000, closingInventoryCents: 150_000 };
  await insertBusinessYear(services, { business: bakery, homeOfficeSquareFeet: 200, ...inventory });
  await insertBusinessYear(services, { business: studio, homeOfficeSquareFeet: 200 });
  return { services, bakery, studio };
}
