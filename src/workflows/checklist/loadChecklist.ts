import { listUnfiledAttachmentIds, mapAnswerReasons } from '../../database/checklistRepository';
import {
  type ChecklistFinding,
  type ChecklistRow,
  getAnswerId,
  getFindingKey,
  mergeChecklistRows,
} from '../../domain/checklist/checklist';
import { type DateRange, formatDate } from '../../domain/dates/calendarDate';
import { getYearRange, isInRange } from '../../domain/dates/periods';
import { buildBusinessYearHref } from '../../domain/reports/hrefs';
import type { Journal } from '../../domain/reports/journal';
import { formatCount } from '../../domain/text/formatting';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { listDueBills } from '../recurring/listDueBills';
import { loadFiscalYearJournals, type YearRequest } from '../reports/loadJournals';
import { listConflicts } from '../sync/listConflicts';
import { listItemFindings } from './itemFindings';
import { listMileageFindings } from './mileageFindings';

export type ChecklistServices = AccessServices & Pick<Services, 'clock'>;

/** The finding is about the newest receipt, so that an answer does not hide one that arrives later. */
async function listInboxFindings({ database }: ChecklistServices): Promise<ChecklistFinding[]> {
  const attachmentIds = await listUnfiledAttachmentIds(database);
  const subjectId = attachmentIds.at(-1);
  if (subjectId === undefined) return [];
  const title = `${formatCount(attachmentIds.length, 'file')} in the Inbox`;
  return [{ type: 'unfiledInbox', subjectId, title, caption: 'Not in any figure yet', href: '/inbox' }];
}

async function listBillFindings(
  services: ChecklistServices,
  businessId: string,
  range: DateRange,
): Promise<ChecklistFinding[]> {
  const today = services.clock.getToday();
  const bills = await listDueBills(services, [businessId], {
    ...range,
    endDate: today < range.endDate ? today : range.endDate,
  });
  return bills.map(({ templateId, dueDate, title, href }) => ({
    type: 'unrecordedBill',
    subjectId: templateId,
    discriminator: dueDate,
    title,
    caption: `Due ${formatDate(dueDate)}`,
    href,
  }));
}

async function listConflictFindings(
  services: ChecklistServices,
  businessId: string,
  range: DateRange,
): Promise<ChecklistFinding[]> {
  return (await listConflicts(services, [businessId]))
    .filter(({ dates }) => dates.length === 0 || dates.some((date) => isInRange(date, range)))
    .map(({ id, title }) => ({
      type: 'syncConflict',
      subjectId: id,
      title,
      caption: 'No version chosen yet',
      href: '/conflicts',
    }));
}

function listInventoryFindings({ business, year, adjustments }: Journal): ChecklistFinding[] {
  if (adjustments.openingInventoryCents === 0 || adjustments.closingInventoryCents !== null) return [];
  return [
    {
      type: 'missingClosingInventory',
      subjectId: business.id,
      title: `Closing inventory of ${business.name}`,
      caption: 'The change in inventory is not counted without it',
      href: buildBusinessYearHref(business.id, year),
    },
  ];
}

/** Lists the open and the answered rows of the fiscal year that `journal` covers. */
export async function listJournalChecklistRows(services: ChecklistServices, journal: Journal): Promise<ChecklistRow[]> {
  const { database } = services;
  const { id: businessId, fiscalStartMonth } = journal.business;
  const range = getYearRange(journal.year, fiscalStartMonth);
  const findings = [
    ...(await listInboxFindings(services)),
    ...(await listConflictFindings(services, businessId, range)),
    ...(await listItemFindings(database, { businessId, range })),
    ...(await listMileageFindings(database, journal, range)),
    ...(await listBillFindings(services, businessId, range)),
    ...listInventoryFindings(journal),
  ];
  const reasons = await mapAnswerReasons(database, businessId, journal.year);
  return mergeChecklistRows(
    findings.map((finding) => {
      const key = getFindingKey(finding);
      return {
        key,
        businessIds: [businessId],
        reason: reasons.get(getAnswerId(businessId, journal.year, key)) ?? null,
        ...finding,
      };
    }),
  );
}

/** Lists what the accountant would ask about. It leaves out locked businesses. */
export async function loadChecklist(services: ChecklistServices, request: YearRequest): Promise<ChecklistRow[]> {
  const rowLists: ChecklistRow[][] = [];
  for (const journal of await loadFiscalYearJournals(services, request, 'period')) {
    rowLists.push(await listJournalChecklistRows(services, journal));
  }
  return mergeChecklistRows(rowLists.flat());
}
