import { writeDraft } from '../../src/database/draftRepository';
import { loadPageImage } from '../../src/workflows/attachments/openAttachment';
import { readCapture } from '../../src/workflows/capture/readCapture';
import { saveItem } from '../../src/workflows/items/saveItem';
import { buildPdf, insertCapture } from '../captureFixtures';
import { createTestDirectory } from '../createTestServices';
import { buildExpense, insertBusiness, insertExpense, insertRecord, insertTrip } from '../records';
import { insertTemplate } from '../recurringRecords';
import { deleteAndPurgeRecord, editRecord, syncInTurn } from '../sync/phones';
import { createPhoneOnDisk, listMatchingFiles } from './storageInspection';

// The search index stores trigrams, so only a single rare character reveals the marker there.
const MARKER = 'Zanzibar 𠮷';
const MARKER_PATTERN = /Zanzibar|𠮷/iu;

/** Saves an item with a draft and a PDF that has been read and displayed. */
async function insertMarkedItem(services, business, { printedName = 'Zanzibar' } = {}) {
  const [attachment] = await insertCapture(
    services,
    buildPdf({ name: `${MARKER}.pdf`, pages: [[printedName, 'Total $42.00']] }),
  );
  await readCapture(services, attachment.captureId);
  await loadPageImage(services, attachment, 0);
  const fields = buildExpense(services, { business, merchant: 'Zanzibar', note: MARKER });
  await saveItem(services, fields, { captureIds: [attachment.captureId] });
  const draft = { id: fields.id, href: '/item', title: 'expense', businessIds: [business.id], formValues: fields };
  await writeDraft(services.database, draft);
  return fields;
}

async function insertMarkedBusiness(services) {
  const business = await insertBusiness(services, { name: MARKER });
  await insertMarkedItem(services, business, { printedName: 'Summit Print Shop' });
  await insertTrip(services, { business, purpose: MARKER });
  await insertTemplate(services, { business, merchant: MARKER });
  await insertRecord(services, 'event', { businessId: business.id, name: MARKER, year: 2026 });
  // This many items are removed from the search index in bulk.
  for (let index = 0; index < 45; index++) await insertExpense(services, { business, merchant: MARKER });
  return business;
}

const CONTACT_FIELDS = { name: MARKER, company: '', phone: '', email: '', note: MARKER };

describe.each([
  ['an item', 'item', insertMarkedItem],
  [
    'an item whose merchant the owner corrected',
    'item',
    (services, business) => insertMarkedItem(services, business, { printedName: 'Summit Print Shop' }),
  ],
  ['a contact', 'contact', (services) => insertRecord(services, 'contact', CONTACT_FIELDS)],
  ['a trip', 'trip', (services, business) => insertTrip(services, { business, endLabel: MARKER })],
  ['a business', 'business', insertMarkedBusiness],
])('purging %s', (_description, recordType, insertMarkedRecord) => {
  test('removes its text from every file of both phones and of iCloud', async () => {
    const containerDirectory = createTestDirectory();
    const [first, second] = [await createPhoneOnDisk(containerDirectory), await createPhoneOnDisk(containerDirectory)];
    const listMarkedFiles = () =>
      [first.storage.rootDirectory, second.storage.rootDirectory, containerDirectory].map((directory) =>
        listMatchingFiles(directory, MARKER_PATTERN),
      );
    const { id } = await insertMarkedRecord(first, await insertBusiness(first));
    await editRecord(first, recordType, id, {});
    await syncInTurn(first, second);
    expect(listMarkedFiles()).not.toContainEqual([]);

    await deleteAndPurgeRecord(first, recordType, id);
    await syncInTurn(first, second, first);

    expect(listMarkedFiles()).toEqual([[], [], []]);
  });
});
