import { addToDate, getYear } from '../../src/domain/dates/calendarDate';
import type { Services } from '../../src/services/services';
import { deleteEntries, moveEntriesToNewEvent } from '../../src/workflows/items/editEntries';
import { listItems } from '../../src/workflows/items/listItems';

const DEMO_EVENTS = [
  { name: 'Makers fair', businessId: 'demo-bakery', ageDays: 20, categoryIds: ['sales', 'materials', 'supplies'] },
  { name: 'Street food festival', businessId: 'demo-bakery', ageDays: 150, categoryIds: ['sales', 'materials'] },
  { name: 'Nguyen wedding', businessId: 'demo-studio', ageDays: 60, categoryIds: ['sales', 'contractors', 'meals'] },
];

/** Files some of the seeded items under events, and moves one with a receipt to Recently Deleted. */
export async function seedRecords(services: Omit<Services, 'controls'>): Promise<void> {
  for (const { name, businessId, ageDays, categoryIds } of DEMO_EVENTS) {
    const endDate = addToDate(services.clock.getToday(), { days: -ageDays });
    const range = { startDate: addToDate(endDate, { days: -16 }), endDate };
    const { entries } = await listItems(services, { businessId, range });
    const eventEntries = entries.filter((entry) => categoryIds.includes(entry.categoryId));
    const event = { id: services.idGenerator.generateId(), businessId, name, year: getYear(endDate) };
    await moveEntriesToNewEvent(services, eventEntries, event);
  }
  const { entries } = await listItems(services, {
    businessId: 'demo-bakery',
    categoryId: 'supplies',
    hasReceipt: true,
  });
  await deleteEntries(services, entries.slice(2, 3));
}
