import { listLiveRecords } from '../../database/recordStore';
import { mapSettlements } from '../../database/recurringRepository';
import { addToDate, type CalendarDate, type DateRange } from '../../domain/dates/calendarDate';
import { getItemBusinessIds, getItemTitle, type ItemKind } from '../../domain/items/item';
import { sumBy } from '../../domain/money/arithmetic';
import { findNextDueDate, listOpenDueDates, type Settlement } from '../../domain/recurring/dueDates';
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

type VisibleBill = { summary: BillSummary; template: RecurringTemplate; settlements: Settlement[] };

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

async function listVisibleBills(
  services: AccessServices,
  businessIds: string[],
  startDate?: CalendarDate,
): Promise<VisibleBill[]> {
  const visibleBusinessIds = await listVisibleBusinessIds(services);
  const templates = (await listLiveRecords(services.database, 'recurring_template')).filter((template) =>
    getItemBusinessIds(template).some((id) => businessIds.includes(id) && visibleBusinessIds.includes(id)),
  );
  const templateIds = templates.map(({ id }) => id);
  const settlementsByTemplateId = await mapSettlements(services.database, templateIds, startDate);
  return templates.map((template) => ({
    summary: summarizeTemplate(template, visibleBusinessIds),
    template,
    settlements: settlementsByTemplateId.get(template.id) ?? [],
  }));
}

function expandDueBills(
  { summary, template, settlements }: VisibleBill,
  range: { startDate?: CalendarDate; endDate: CalendarDate },
): DueBill[] {
  return listOpenDueDates(template, settlements, range).map((dueDate) => ({
    ...summary,
    dueDate,
    href: buildDueDateHref(template.id, dueDate),
  }));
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
  return (await listVisibleBills(services, businessIds, range.startDate))
    .flatMap((bill) => expandDueBills(bill, range))
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/** Loads the bills of the selected businesses. A bill with a reminder counts as due from the day of that reminder. */
export async function loadRecurringOverview(
  services: AccessServices & Pick<Services, 'clock'>,
): Promise<RecurringOverview> {
  const today = services.clock.getToday();
  const bills = await listVisibleBills(services, (await loadBusinessScope(services)).businessIds);
  return {
    dueBills: bills
      .flatMap((bill) =>
        expandDueBills(bill, { endDate: addToDate(today, { days: bill.template.reminderDaysBefore ?? 0 }) }),
      )
      .sort((first, second) => compareDates(first.dueDate, second.dueDate)),
    scheduledBills: bills
      .map(({ summary, template, settlements }) => ({
        ...summary,
        frequency: template.frequency,
        reminderDaysBefore: template.reminderDaysBefore,
        nextDueDate: findNextDueDate(template, settlements, today),
      }))
      .sort((first, second) => compareDates(first.nextDueDate, second.nextDueDate)),
  };
}
