import { listLiveRecords, writeRecord } from '../../src/database/recordStore';
import { runWriteTransaction } from '../../src/database/writeTransaction';
import { addToDate } from '../../src/domain/dates/calendarDate';
import type { Services } from '../../src/services/services';
import { storeCapture } from '../../src/workflows/capture/storeCapture';
import { writeTemporaryFile } from '../fakes/host';
import { drawSampleReceipt } from '../fakes/sampleReceipts';

type DemoServices = Omit<Services, 'controls'>;

const INBOX_RECEIPTS = [
  { merchant: 'Paper Trail Supply', product: 'Cake boxes', totalCents: 8_640, ageDays: 6 },
  { merchant: 'Capitol Fuel', product: 'Unleaded', totalCents: 5_112, ageDays: 3 },
  { merchant: 'Valley Creamery', product: 'Butter and cream', totalCents: 21_375, ageDays: 1 },
];

const CONTACTS = [
  {
    name: 'Marcus Bell',
    company: 'Cascade Flour Mill',
    phone: '(360) 555-0134',
    email: 'marcus@example.com',
    note: 'Delivers on Tuesdays.',
  },
  { name: 'Elena Ortiz', company: 'Juniper Cafe', phone: '(360) 555-0178', email: 'elena@example.com', note: '' },
  { name: 'Tom Nakamura', company: 'Eastside Kitchens', phone: '(360) 555-0109', email: '', note: '' },
];

async function seedInbox(services: DemoServices): Promise<void> {
  for (const { ageDays, ...receipt } of INBOX_RECEIPTS) {
    const bytes = drawSampleReceipt(receipt, addToDate(services.clock.getToday(), { days: -ageDays }));
    const uri = await writeTemporaryFile(services, { name: 'receipt.jpg', bytes });
    await storeCapture(services, [{ origin: 'scanner', uri }]);
  }
}

/** Links each contact to the items whose merchant is its company. */
function seedContacts(services: DemoServices): Promise<void> {
  return runWriteTransaction(services, async (transaction) => {
    const items = await listLiveRecords(transaction.database, 'item');
    for (const fields of CONTACTS) {
      const contact = await writeRecord(transaction, 'contact', { ...fields, id: services.idGenerator.generateId() });
      for (const item of items.filter(({ merchant }) => merchant === contact.company)) {
        await writeRecord(transaction, 'item', { ...item, contactIds: [contact.id] });
      }
    }
  });
}

/** Call it after the items are seeded. */
export async function seedCapture(services: DemoServices): Promise<void> {
  await seedInbox(services);
  await seedContacts(services);
}
