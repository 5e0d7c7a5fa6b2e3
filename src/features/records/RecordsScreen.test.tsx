import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { fillField, pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import { listItems } from '../../workflows/items/listItems';
import { purgeDeletedRecord } from '../../workflows/recentlyDeleted/purgeDeletedRecords';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
  await insertExpense(services, { business, merchant: 'Harbor Hardware', amountCents: 4_200, eventId: 'fair' });
  await insertExpense(services, { business, merchant: 'Flour Mill', amountCents: 900, date: '2026-08-01' });
});

function insertEvent(owner) {
  return insertRecord(services, 'event', { id: 'fair', businessId: owner.id, name: 'Spring fair', year: 2026 });
}

describe('search', () => {
  test('groups the results by type, with their count and total', async () => {
    await insertTrip(services, { business, endLabel: 'Harbor' });
    await renderApp(services, '/records');

    await fillField('Search records', 'harb');

    expect(await screen.findByText('1 result · $42.00 out')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Harbor, Trip/ })).toBeVisible();
    expect(screen.queryByText('Flour Mill')).toBeNull();
  });

  test('does not render the list for a keystroke', async () => {
    await insertReceipt(services, { item: await insertExpense(services, { business, merchant: 'Depot' }) });
    // A row reads this property on each render, to resolve its thumbnail.
    const readDirectoryUri = jest.fn().mockReturnValue(services.fileStorage.documentsDirectoryUri);
    Object.defineProperty(services.fileStorage, 'documentsDirectoryUri', { get: readDirectoryUri });
    await renderApp(services, '/records');
    readDirectoryUri.mockClear();

    for (const text of ['d', 'de', 'dep']) await fireEvent.changeText(screen.getByLabelText('Search records'), text);

    expect(readDirectoryUri).not.toHaveBeenCalled();
    await waitUntilSettled();
    expect(readDirectoryUri).toHaveBeenCalled();
  });

  test('says that it leaves out a locked business', async () => {
    const locked = await insertBusiness(services, { name: 'Studio', isLocked: true });
    await insertExpense(services, { business: locked, merchant: 'Camera shop' });
    await renderApp(services, '/records');

    await fillField('Search records', 'camera');

    expect(screen.getByText('Nothing matches')).toBeVisible();
    expect(screen.getByText(/Studio.*left out/)).toBeVisible();
  });
});

describe('filters', () => {
  test('a quarter without a year selects the latest such quarter', async () => {
    await renderApp(services, '/records');

    await pressButton(/^Quarter/);
    await pressButton('Q3');

    expect(screen.getByText('1 record · $9.00 out')).toBeVisible();
  });

  test('an amount range narrows the list', async () => {
    await renderApp(services, '/records');

    await pressButton(/^Amount/);
    await fillField('At least', '10');
    await pressButton('Apply');

    expect(screen.getByText('1 record · $42.00 out')).toBeVisible();
  });
});

describe('selection', () => {
  beforeEach(async () => {
    await renderApp(services, '/records');
    await pressButton('Select');
    await pressButton('Select all');
  });

  test('Undo returns the records that were deleted together', async () => {
    await pressButton('Delete');
    expect(screen.getByText('No records yet')).toBeVisible();

    await pressButton('Undo');

    expect(screen.getAllByRole('button', { name: /^(Harbor Hardware|Flour Mill)/ })).toHaveLength(2);
  });

  test('is cleared by a search, which hides selected records', async () => {
    await fillField('Search records', 'flour');

    expect(screen.getByText('0 selected')).toBeVisible();
  });
});

describe('events', () => {
  test('a long press moves a record to a new event', async () => {
    await renderApp(services, '/records');

    await fireEvent(screen.getByRole('button', { name: /^Flour Mill/ }), 'longPress');
    await pressButton('Move to event');
    await fillField('Event name', 'Bake sale');
    await pressButton('New event “Bake sale”');
    await pressButton('Events');

    expect(screen.getByRole('button', { name: /^Bake sale, 1 record\s\$9.00 out/ })).toBeVisible();
  });

  test('an event can be renamed', async () => {
    await insertEvent(business);
    await renderApp(services, '/event-editor?id=fair');

    await fillField('Name', 'Fall fair');
    await pressButton('Save');

    expect(await services.database.selectFrom('event').select('name').execute()).toEqual([{ name: 'Fall fair' }]);
  });

  test('deleting an event keeps its records', async () => {
    await insertEvent(business);
    await renderApp(services, '/events');

    await pressButton(/^Spring fair/);
    await pressButton('Event options');
    await pressButton('Delete event');

    expect(screen.getByText('No events yet')).toBeVisible();
    expect((await listItems(services, {})).entries).toHaveLength(2);
  });

  test('a link to the event of a locked business shows only the lock', async () => {
    await insertEvent(await insertBusiness(services, { name: 'Studio', isLocked: true }));

    await renderApp(services, '/event?id=fair');

    expect(screen.getByRole('button', { name: /^Unlock/ })).toBeVisible();
    expect(screen.queryByText(/Spring fair|\$/)).toBeNull();
  });
});

test('a record whose business is gone can be moved to another one', async () => {
  const studio = await insertBusiness(services, { name: 'Studio', deletedAt: 1 });
  await purgeDeletedRecord(services, 'business', studio.id);
  await insertExpense(services, { business: studio, merchant: 'Camera shop' });
  await renderApp(services, '/unassigned');

  await pressButton(/^Camera shop/);
  await pressButton('Move to Bakery');

  expect(screen.getByText('Every record belongs to a business.')).toBeVisible();
});
