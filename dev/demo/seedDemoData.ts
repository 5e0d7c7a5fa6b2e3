import { listLiveRecords, writeRecord } from '../../src/database/recordStore';
import { runWriteTransaction } from '../../src/database/writeTransaction';
import { addToDate, type CalendarDate, createDate, getYear } from '../../src/domain/dates/calendarDate';
import { createClock } from '../../src/domain/dates/clock';
import { ITEM_DEFAULTS } from '../../src/domain/items/item';
import { TRIP_DEFAULTS } from '../../src/domain/trips/trip';
import type { Services } from '../../src/services/services';
import { selectBusiness } from '../../src/workflows/businesses/businessScope';
import { readCapture } from '../../src/workflows/capture/readCapture';
import { storeCapture } from '../../src/workflows/capture/storeCapture';
import { saveItem } from '../../src/workflows/items/saveItem';
import { writeTemporaryFile } from '../fakes/host';
import { drawSampleReceipt } from '../fakes/sampleReceipts';
import { DEMO_BUSINESSES, type DemoBusiness } from './demoBusinesses';
import { seedCapture } from './seedCapture';
import { seedRecords } from './seedRecords';
import { seedRecurring } from './seedRecurring';
import { seedReports } from './seedReports';
import { seedTripDetails } from './seedTripDetails';

type DemoServices = Omit<Services, 'controls'>;

/** The card that the sample receipts print. */
const DEMO_CARD = { id: 'demo-card', name: 'Business Visa', accountType: 'card', lastFour: '4242' } as const;

/** Lists every `intervalDays`-th date, from `offsetDays` before today back to October of the year before last. */
function listDates(today: CalendarDate, offsetDays: number, intervalDays: number): CalendarDate[] {
  const firstDate = createDate(getYear(today) - 2, 10, 1);
  const dates: CalendarDate[] = [];
  for (
    let date = addToDate(today, { days: -offsetDays });
    date >= firstDate;
    date = addToDate(date, { days: -intervalDays })
  ) {
    dates.push(date);
  }
  return dates;
}

/** Returns `services` with the clock set to `date`, so that a record looks as if it was entered on the day. */
function backdateServices(services: DemoServices, date: CalendarDate): DemoServices {
  return { ...services, clock: createClock(() => new Date(`${date}T00:00`).getTime(), 'system') };
}

async function storeReceipt(services: DemoServices, bytes: Uint8Array): Promise<string> {
  const uri = await writeTemporaryFile(services, { name: 'receipt.jpg', bytes });
  const captureId = await storeCapture(services, [{ origin: 'scanner', uri }]);
  await readCapture(services, captureId);
  return captureId;
}

async function seedItems(services: DemoServices, { id: businessId, itemPatterns }: DemoBusiness): Promise<void> {
  for (const [patternIndex, { merchant, categoryId, intervalDays, typicalCents, product }] of itemPatterns.entries()) {
    for (const [dateIndex, date] of listDates(services.clock.getToday(), 2 * patternIndex, intervalDays).entries()) {
      const datedServices = backdateServices(services, date);
      const amountCents = Math.round(typicalCents * (1 + 0.3 * Math.sin(dateIndex * 2.3 + patternIndex + 1)));
      const captureIds = product
        ? [await storeReceipt(datedServices, drawSampleReceipt({ merchant, product, totalCents: amountCents }, date))]
        : [];
      await saveItem(
        datedServices,
        {
          ...ITEM_DEFAULTS,
          id: services.idGenerator.generateId(),
          kind: categoryId === 'sales' ? 'income' : 'expense',
          merchant, date, amountCents, paymentLabelId: product ? DEMO_CARD.id : null, allocations: [{ businessId, categoryId, eventId: null, amountCents }],
        },
        { captureIds },
      );
    }
  }
}

async function seedTrips(services: DemoServices, { id: businessId, tripPatterns }: DemoBusiness): Promise<void> {
  for (const [patternIndex, { intervalDays, ...route }] of tripPatterns.entries()) {
    for (const date of listDates(services.clock.getToday(), 4 * patternIndex, intervalDays)) {
      const fields = { ...TRIP_DEFAULTS, ...route, id: services.idGenerator.generateId(), businessId, date };
      await runWriteTransaction(backdateServices(services, date), (transaction) =>
        writeRecord(transaction, 'trip', fields),
      );
    }
  }
}

/** Fills an empty installation with two businesses and more than a year of records, dated from today. */
export async function seedDemoData(services: DemoServices): Promise<void> {
  if ((await listLiveRecords(services.database, 'business')).length > 0) return;
  await runWriteTransaction(services, (transaction) => writeRecord(transaction, 'payment_label', DEMO_CARD));
for (const business of DEMO_BUSINESSES) {
    const fields = { ...business, fiscalStartMonth: 1, taxIdLastFour: null, isLocked: false };
    await runWriteTransaction(services, (transaction) => writeRecord(transaction, 'business', fields));
    await seedItems(services, business);
    await seedTrips(services, business);
  }
  await seedCapture(services);
  await seedTripDetails(services);
  await seedRecords(services);
  await seedRecurring(services);
  await seedReports(services);
  await selectBusiness(services, 'demo-bakery');
}
