import { listCaptureAttachments } from '../../src/database/attachmentRepository';
import { listLiveRecords, writeRecord } from '../../src/database/recordStore';
import { runWriteTransaction, type WriteTransaction } from '../../src/database/writeTransaction';
import type { Attachment } from '../../src/domain/attachments/attachment';
import { addToDate, type CalendarDate, createDate, getYear } from '../../src/domain/dates/calendarDate';
import { ITEM_DEFAULTS, type ItemFields } from '../../src/domain/items/item';
import { TRIP_DEFAULTS } from '../../src/domain/trips/trip';
import type { Services } from '../../src/services/services';
import { selectBusiness } from '../../src/workflows/businesses/businessScope';
import { readCapture } from '../../src/workflows/capture/readCapture';
import { storeCapture } from '../../src/workflows/capture/storeCapture';
import { writeTemporaryFile } from '../fakes/host';
import { drawSampleReceipt } from '../fakes/sampleReceipts';
import { DEMO_BUSINESSES, type DemoBusiness } from './demoBusinesses';
import { seedCapture } from './seedCapture';
import { seedRecords } from './seedRecords';
import { seedRecurring } from './seedRecurring';
import { seedReports } from './seedReports';
import { seedTripDetails } from './seedTripDetails';

type DemoServices = Omit<Services, 'controls'>;
type DemoItem = { fields: ItemFields; product: string | undefined };

/** The card that the sample receipts print. */
const DEMO_CARD = { id: 'demo-card', name: 'Visa', accountType: 'card', lastFour: '4242' } as const;

const DEMO_ACCOUNT = { id: 'demo-account', name: 'Checking', accountType: 'bank', lastFour: '7310' } as const;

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

/** Returns `transaction` with its time set to `date`, so that a record looks as if it was entered on the day. */
function backdateTransaction(transaction: WriteTransaction, date: CalendarDate): WriteTransaction {
  return { ...transaction, nowMs: new Date(`${date}T00:00`).getTime() };
}

function buildItems({ clock, idGenerator }: DemoServices, { id: businessId, itemPatterns }: DemoBusiness): DemoItem[] {
  return itemPatterns.flatMap(({ merchant, categoryId, intervalDays, typicalCents, product }, patternIndex) =>
    listDates(clock.getToday(), 2 * patternIndex, intervalDays).map((date, dateIndex): DemoItem => {
      const amountCents = Math.round(typicalCents * (1 + 0.3 * Math.sin(dateIndex * 2.3 + patternIndex + 1)));
      return {
        product,
        fields: {
          ...ITEM_DEFAULTS,
          id: idGenerator.generateId(),
          kind: categoryId === 'sales' ? 'income' : 'expense',
          merchant,
          date,
          amountCents,
          paymentLabelId: product ? DEMO_CARD.id : null,
          allocations: [{ businessId, categoryId, eventId: null, amountCents }],
        },
      };
    }),
  );
}

/** Returns the pages of the item's receipt. Drawing is slow, so an item from before last year has none. */
async function storeReceipt(services: DemoServices, { fields, product }: DemoItem): Promise<Attachment[]> {
  const { id: itemId, merchant, amountCents, date } = fields;
  if (!product || getYear(date) < getYear(services.clock.getToday()) - 1) return [];
  const bytes = drawSampleReceipt({ merchant, product, totalCents: amountCents }, date);
  const uri = await writeTemporaryFile(services, { name: 'receipt.jpg', bytes });
  const captureId = await storeCapture(services, [{ origin: 'scanner', uri }]);
  await readCapture(services, captureId);
  return (await listCaptureAttachments(services.database, captureId)).map((page) => ({ ...page, itemId }));
}

async function seedItems(services: DemoServices, business: DemoBusiness): Promise<void> {
  const items = buildItems(services, business);
  const receipts = await Promise.all(items.map((item) => storeReceipt(services, item)));
  await runWriteTransaction(services, async (transaction) => {
    for (const { fields } of items) await writeRecord(backdateTransaction(transaction, fields.date), 'item', fields);
    for (const page of receipts.flat()) await writeRecord(transaction, 'attachment', page);
  });
}

function seedTrips(services: DemoServices, { id: businessId, tripPatterns }: DemoBusiness): Promise<void> {
  return runWriteTransaction(services, async (transaction) => {
    for (const [patternIndex, { intervalDays, ...route }] of tripPatterns.entries()) {
      for (const date of listDates(services.clock.getToday(), 4 * patternIndex, intervalDays)) {
        const fields = { ...TRIP_DEFAULTS, ...route, id: services.idGenerator.generateId(), businessId, date };
        await writeRecord(backdateTransaction(transaction, date), 'trip', fields);
      }
    }
  });
}

/** Fills an empty installation with two businesses and more than a year of records, dated from today. */
export async function seedDemoData(services: DemoServices): Promise<void> {
  if ((await listLiveRecords(services.database, 'business')).length > 0) return;
  for (const label of [DEMO_CARD, DEMO_ACCOUNT]) {
    await runWriteTransaction(services, (transaction) => writeRecord(transaction, 'payment_label', label));
  }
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
