import fc from 'fast-check';
import { createTestContext, insertExpense, insertRecord } from '../../test/records';
import { insertTemplate } from '../../test/recurringRecords';
import { createDate } from '../domain/dates/calendarDate';
import { listOpenDueDates } from '../domain/recurring/dueDates';
import { listSettlements, mapUnsettledPeriods } from './recurringRepository';

const TEMPLATE_ID = 'rent';
const ITEM_ID = 'payment';
const OCCURRENCE_ID = '2026-08-01';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

function writeTemplate(fields = {}) {
  return insertTemplate(services, { business, id: TEMPLATE_ID, ...fields });
}

function writeItem(fields = {}) {
  return insertExpense(services, { business, id: ITEM_ID, ...fields });
}

function writeOccurrence({ dueDate = '2026-08-01', ...fields } = {}) {
  const defaults = { templateId: TEMPLATE_ID, itemId: ITEM_ID, startDate: '2026-08-01', frequency: 'monthly' };
  return insertRecord(services, 'recurring_occurrence', { ...defaults, id: dueDate, dueDate, ...fields });
}

async function loadUnsettledPeriod() {
  return (await mapUnsettledPeriods(services.database, [TEMPLATE_ID])).get(TEMPLATE_ID);
}

test.each([
  ['template', [writeItem, writeOccurrence, writeTemplate]],
  ['occurrence', [writeTemplate, writeItem, writeOccurrence]],
  ['item', [writeOccurrence, writeTemplate, writeItem]],
])('the unsettled period starts after a recorded month whose %s arrives last', async (_recordName, writeSteps) => {
  for (const writeStep of writeSteps) await writeStep();

  expect((await loadUnsettledPeriod()).startDate).toBe('2026-09-01');
});

describe('after August is recorded, the unsettled period', () => {
  function deleteRow(tableName, id) {
    return services.database.deleteFrom(tableName).where('id', '=', id).execute();
  }

  beforeEach(async () => {
    await writeTemplate();
    await writeItem();
    await writeOccurrence();
  });

  test.each([
    ['item is deleted', () => writeItem({ deletedAt: 1 })],
    ['item is purged', () => deleteRow('item', ITEM_ID)],
    ['occurrence is deleted', () => writeOccurrence({ deletedAt: 1 })],
    ['occurrence is purged', () => deleteRow('recurring_occurrence', OCCURRENCE_ID)],
  ])('includes August again when the %s', async (_description, removeRecord) => {
    await removeRecord();

    expect((await loadUnsettledPeriod()).startDate).toBe('2026-08-01');
  });

  test.each([
    [{ startDate: '2026-08-20' }, '2026-09-01'],
    [{ startDate: '2026-05-01' }, '2026-05-01'],
    [{ frequency: 'quarterly' }, '2026-11-01'],
    [{ frequency: 'yearly' }, '2027-08-01'],
  ])('follows the edit %j to %s', async (fields, expectedStartDate) => {
    await writeTemplate(fields);

    expect((await loadUnsettledPeriod()).startDate).toBe(expectedStartDate);
  });

  test('is removed with the template', async () => {
    await deleteRow('recurring_template', TEMPLATE_ID);

    expect(await loadUnsettledPeriod()).toBeUndefined();
  });
});

test('the unsettled period omits the settlements that are too old to cover it', async () => {
  const schedule = { startDate: '2017-08-01', frequency: 'yearly' };
  await writeTemplate(schedule);

  for (let year = 2017; year <= 2026; year++) {
    await writeOccurrence({ ...schedule, dueDate: createDate(year, 8, 1), itemId: null });
  }

  expect(await loadUnsettledPeriod()).toMatchObject({ settlements: [{ dueDate: '2026-08-01' }] });
});

test('the unsettled period gives the same open due dates as all of the settlements', async () => {
  await writeItem();
  const endDate = '2027-12-31';
  const scheduleArbitrary = fc.oneof(
    fc.constant({}),
    fc.record({ startDate: fc.constantFrom('2026-07-31', '2026-08-31', '2026-09-01') }),
    fc.record({ frequency: fc.constantFrom('quarterly', 'yearly') }),
  );
  const occurrenceArbitrary = fc.tuple(scheduleArbitrary, fc.constantFrom(null, ITEM_ID, 'unsynced-item'));
  const occurrencesArbitrary = fc.array(occurrenceArbitrary, { minLength: 4, maxLength: 4 });

  const property = fc.asyncProperty(scheduleArbitrary, occurrencesArbitrary, async (templateSchedule, occurrences) => {
    const template = await writeTemplate(templateSchedule);
    for (const [index, [schedule, itemId]] of occurrences.entries()) {
      await writeOccurrence({ ...schedule, itemId, dueDate: createDate(2026, 7 + index, 1) });
    }
    const { startDate, settlements } = await loadUnsettledPeriod();

    expect(listOpenDueDates(template, settlements, { startDate, endDate })).toEqual(
      listOpenDueDates(template, await listSettlements(services.database, TEMPLATE_ID), { endDate }),
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
