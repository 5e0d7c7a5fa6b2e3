import { addToDate } from '../../src/domain/dates/calendarDate';
import { ITEM_DEFAULTS } from '../../src/domain/items/item';
import type { Services } from '../../src/services/services';
import { saveTemplate } from '../../src/workflows/recurring/saveTemplate';

// prettier-ignore
const DEMO_BILLS = [
  { businessId: 'demo-bakery', merchant: 'Northwest Mobile', categoryId: 'phoneAndInternet', amountCents: 6_500, frequency: 'monthly', startOffsetDays: -34, reminderDaysBefore: null },
  { businessId: 'demo-bakery', merchant: 'Evergreen Mutual', categoryId: 'insurance', amountCents: 31_200, frequency: 'quarterly', startOffsetDays: 1, reminderDaysBefore: 2 },
  { businessId: 'demo-bakery', merchant: 'County food permit', categoryId: 'taxesAndLicenses', amountCents: 42_000, frequency: 'yearly', startOffsetDays: 68, reminderDaysBefore: 14 },
  { businessId: 'demo-studio', merchant: 'Pier Street Studios', categoryId: 'rent', amountCents: 60_000, frequency: 'monthly', startOffsetDays: 12, reminderDaysBefore: 3 },
] as const;

/** Adds four recurring bills, of which one is overdue twice and one is due tomorrow. */
export async function seedRecurring(services: Omit<Services, 'controls'>): Promise<void> {
  for (const { businessId, categoryId, startOffsetDays, ...bill } of DEMO_BILLS) {
    await saveTemplate(services, {
      ...ITEM_DEFAULTS,
      ...bill,
      id: services.idGenerator.generateId(),
      kind: 'expense',
      allocations: [{ businessId, categoryId, eventId: null, amountCents: bill.amountCents }],
      startDate: addToDate(services.clock.getToday(), { days: startOffsetDays }),
      endDate: null,
    });
  }
}
