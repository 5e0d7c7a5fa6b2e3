import { listLiveRecords } from '../../database/recordStore';
import { mapSettlements, mapUnsettledPeriods } from '../../database/recurringRepository';
import { addToDate, type CalendarDate, type DateRange } from '../../domain/dates/calendarDate';
import { getItemBusinessIds, getItemTitle, type ItemKind } from '../../domain/items/item';
import { sumBy } from '../../domain/money/arithmetic';
import { findNextDueDate, listOpenDueDates } from '../../domain/recurring/dueDates';
import { buildDueDateHref, type RecurringTemplate } from '../../domain/recurring/recurringTemplate';
import type { Services } from '../../services/services';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';

/** What a list may show of a template. `businessIds` and `amountCents` omit the part of a locked business. */
export type BillSummary = {
  templateId: string;
  kind: ItemKind;
  title: string;
  businessIds: string[];
  amountCents: number;
};

export type DueBill = BillSummary & { dueDate: CalendarDate; href: string };

export type ScheduledBill = BillSummary &
  Pick<RecurringTemplate, 'frequency' | 'reminderDaysBefore'> & { nextDueDate: CalendarDate | null };

export type RecurringOverview = { dueBills: DueBill[]; scheduledBills: ScheduledBill[] };

type VisibleBill = { summary: BillSummary; template: RecurringTemplate };

function summarizeTemplate(template: RecurringTemplate, visibleBusinessIds: string[]): BillSummary {
  const visibleParts = template.allocations.filter(({ businessId }) => visibleBusinessIds.includes(businessId));
  return {
    templateId: template.id,
    kind: template.kind,
    title: getItemTitle(template),
    businessIds: visibleParts.map(({ businessId }) => businessId),
    amountCents: sumBy(visibleParts, ({ amountCents }) => amountCents),
  };
}

async function listVisibleBills(services: AccessServices, businessIds: string[]): Promise<VisibleBill[]> {
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  return (await listLiveRecords(services.database, 'recurring_template'))
    .filter((template) =>
      getItemBusinessIds(template).some((id) => businessIds.includes(id) && visibleBusinessIds.includes(id)),
    )
    .map((template) => ({ summary: summarizeTemplate(template, visibleBusinessIds), template }));
}

function buildDueBills(summary: BillSummary, dueDates: CalendarDate[]): DueBill[] {
  return dueDates.map((dueDate) => ({ ...summary, dueDate, href: buildDueDateHref(summary.templateId, dueDate) }));
}

/** Orders dates ascending, with null last. */
function compareDates(first: CalendarDate | null, second: CalendarDate | null): number {
  if (first === second) return 0;
  return second === null || (first !== null && first < second) ? -1 : 1;
}

/** Lists the due dates within `range` that are neither recorded nor skipped, oldest first. */
export async function listDueBills(
  services: AccessServices,
  businessIds: string[],
  range: DateRange,
): Promise<DueBill[]> {
  const bills = await listVisibleBills(services, businessIds);
  const templateIds = bills.map(({ template }) => template.id);
  const settlementsByTemplateId = await mapSettlements(services.database, templateIds, range.startDate);
  return bills
    .flatMap(({ summary, template }) =>
      buildDueBills(summary, listOpenDueDates(template, settlementsByTemplateId.get(template.id) ?? [], range)),
    )
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/** Loads the bills of the selected businesses. A bill with a reminder counts as due from the day of that reminder. */
export async function loadRecurringOverview(
  services: AccessServices & Pick<Services, 'clock'>,
): Promise<RecurringOverview> {
  const today = services.clock.getToday();
  const { businessIds } = await loadBusinessScope(services);
  const visibleBills = await listVisibleBills(services, businessIds);
  const templateIds = visibleBills.map(({ template }) => template.id);
  const periodsByTemplateId = await mapUnsettledPeriods(services.database, templateIds);
  const bills = visibleBills.flatMap((bill) => {
    const period = periodsByTemplateId.get(bill.template.id);
    return period ? [{ ...bill, ...period }] : [];
  });
  return {
    dueBills: bills
      .flatMap(({ summary, template, startDate, settlements }) => {
        const endDate = addToDate(today, { days: template.reminderDaysBefore ?? 0 });
        return buildDueBills(summary, listOpenDueDates(template, settlements, { startDate, endDate }));
      })
      .sort((first, second) => compareDates(first.dueDate, second.dueDate)),
    scheduledBills: bills
      .map(({ summary, template, startDate, settlements }) => ({
        ...summary,
        frequency: template.frequency,
        reminderDaysBefore: template.reminderDaysBefore,
        nextDueDate: findNextDueDate(template, settlements, startDate > today ? startDate : today),
      }))
      .sort((first, second) => compareDates(first.nextDueDate, second.nextDueDate)),
  };
}
