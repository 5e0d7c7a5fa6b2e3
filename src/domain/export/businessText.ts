import { ENTITY_TYPES } from '../businesses/business';
import { formatDateRange } from '../dates/calendarDate';
import { formatMiles } from '../mileage/miles';
import { joinCaption } from '../text/formatting';
import type { BusinessContent } from './packageContent';

/** The last is the deductible amount of an expense, or the taxable amount of income. */
export const AMOUNT_HEADERS = ['Gross', 'Refunded', 'Excluded', 'On return'];

/** Returns the lines that stand beneath the name of a business. */
export function describeBusiness({ business, report }: BusinessContent): string[] {
  const { entityType, ownerName, taxIdLastFour, lineOfBusiness } = business;
  return [
    joinCaption(formatDateRange(report.range), ENTITY_TYPES[entityType].name, 'Cash basis'),
    joinCaption(ownerName, lineOfBusiness, taxIdLastFour && `Tax ID ending ${taxIdLastFour}`),
  ].filter(Boolean);
}

/** Lists what a reader must know before trusting the figures of a business. */
export function listNotices({ ledger, mileageLog, report }: BusinessContent): string[] {
  const { unratedDistanceTenths } = report.mileage;
  return [
    ledger.length === 0 &&
      mileageLog.trips.length === 0 &&
      'No income, expenses or business trips were recorded for this year.',
    unratedDistanceTenths > 0 &&
      `Incomplete. Rate needed: ${formatMiles(unratedDistanceTenths)} business miles have no value yet.`,
    report.missingOdometers.length > 0 &&
      'Incomplete. Some vehicle costs are left out, because odometer readings are missing.',
  ].filter((notice) => notice !== false);
}
