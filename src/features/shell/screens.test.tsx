import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { fireEvent, isHiddenFromAccessibility, render, screen, within } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { createTestContext, insertExpense, insertReceipt, insertRecord, insertTrip } from '../../../test/records';
import { insertTemplate } from '../../../test/recurringRecords';
import { pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import { createRunningTripContext } from '../../../test/tripFixtures';
import { addToDate } from '../../domain/dates/calendarDate';
import { DEFAULT_VEHICLE } from '../../domain/vehicles/vehicle';
import { deleteRecord } from '../../workflows/records/deleteRecord';

const STATEMENT_ROW_QUERY = 'id=row&kind=expense&date=2026-03-09&amountCents=-900&paymentLabelId=card&formatId=ofx';

/** The name of each route file, its query string, and a text that the loaded screen shows. */
const ROUTES = [
  ['index', '', 'Harbor Hardware'],
  ['records', '', 'Harbor Hardware'],
  ['trips', '', 'Market'],
  ['reports', '', 'Supplies'],
  ['more', '', 'Bakery'],
  ['about', '', 'Privacy'],
  ['backup', '', 'Last backup'],
  ['business', 'id=bakery', 'Delete business'],
  ['business-year', 'businessId=bakery&year=2026', 'Inventory'],
  ['categories', '', 'Supplies'],
  ['category', 'id=meals', 'Deductible'],
  ['checklist', 'year=2026', 'Unfiled receipts'],
  ['conflicts', '', 'Nothing to choose'],
  ['contact', 'id=marcus', 'Harbor Hardware'],
  ['contact-editor', 'id=marcus', 'Delete contact'],
  ['contacts', '', 'Marcus Bell'],
  ['event', 'id=fair', 'Harbor Hardware'],
  ['event-editor', 'id=fair', '2026'],
  ['events', '', 'Spring fair'],
  ['export', '', 'Full package'],
  ['export-changes', '', 'No changes'],
  ['figure', 'year=2026', 'Harbor Hardware'],
  ['import', '', 'Choose a file'],
  ['inbox', '', 'Review'],
  ['inbox-review', '', 'Save'],
  ['item', 'id=purchase', 'Add refund'],
  ['mileage-rate', 'date=2026-01-01', 'Save'],
  ['mileage-rates', '', '70¢'],
  ['payment-label', 'id=card', 'Delete card'],
  ['payment-labels', '', 'Visa'],
  ['recently-deleted', '', 'Flour Mill'],
  ['recurring', '', 'Eastside Kitchens'],
  ['recurring-due', 'templateId=rent&dueDate=2026-01-01', 'Save'],
  ['recurring-template', 'id=rent', 'Due dates'],
  ['restore', '', 'Choose a backup'],
  ['running-trip', '', 'Stop'],
  ['settings', '', 'Bookkeeping'],
  ['statement-row', STATEMENT_ROW_QUERY, 'Save'],
  ['stop-trip', 'id=delivery', 'Delete trip'],
  ['sync', '', 'Sync with iCloud'],
  ['tax-helper', '', 'Ask about business taxes'],
  ['trip', 'id=delivery', 'Delete trip'],
  ['unassigned', '', 'All set'],
  ['vehicle', '', 'Save'],
  ['vehicle-year', `vehicleId=${DEFAULT_VEHICLE.id}&year=2026`, 'Odometer'],
  ['vehicles', '', 'My car'],
  ['+not-found', '', 'Go to Home'],
];

async function createPopulatedServices() {
  const { services, business } = await createRunningTripContext({ id: 'bakery' });
  await insertRecord(services, 'event', { id: 'fair', businessId: business.id, name: 'Spring fair', year: 2026 });
  await insertRecord(services, 'payment_label', { id: 'card', name: 'Visa', accountType: 'card', lastFour: '4242' });
  await insertRecord(services, 'contact', {
    id: 'marcus',
    name: 'Marcus Bell',
    company: '',
    phone: '360-555-0134',
    email: '',
    note: '',
  });
  const item = await insertExpense(services, { id: 'purchase', business, eventId: 'fair', contactIds: ['marcus'] });
  await insertReceipt(services, { item });
  await insertReceipt(services);
  await insertTrip(services, { id: 'delivery', business });
  await insertTemplate(services, { id: 'rent', business, startDate: '2026-01-01', frequency: 'yearly' });
  await insertExpense(services, { id: 'deleted', business, merchant: 'Flour Mill' });
  await deleteRecord(services, 'item', 'deleted');
  return services;
}

/** Lists the host elements that VoiceOver reaches and that respond to a tap, typed text or a toggle. */
function listControls() {
  return screen.container
    .queryAll(
      ({ type, props }) => type === 'TextInput' || type === 'RCTSwitch' || Boolean(props.onClick ?? props.onPress),
    )
    .filter((element) => !isHiddenFromAccessibility(element));
}

function describeControl(element) {
  const { type, props } = element;
  return {
    // iOS gives a text input its role.
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel ?? within(element).queryAllByText(/\S/)[0]?.props.children,
  };
}

describe('accessibility', () => {
  test('ROUTES lists every route file', () => {
    const routeNames = readdirSync('src/app', { recursive: true })
      .filter((path) => path.endsWith('.tsx'))
      .map((path) => basename(path, '.tsx'))
      .filter((name) => name !== '_layout');

    expect(ROUTES.map(([name]) => name).sort()).toEqual(routeNames.sort());
  });

  test.each(ROUTES)('every control of %s has a role and a label', async (name, queryString, expectedText) => {
    await renderApp(await createPopulatedServices(), name === 'index' ? '/' : `/${name}?${queryString}`);
    await screen.findAllByText(expectedText);

    const controls = listControls().map(describeControl);

    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  });

  test('the check detects a bare Pressable', async () => {
    await render(<Pressable onPress={jest.fn()} />);

    expect(listControls().map(describeControl)).toEqual([{ role: undefined, label: undefined }]);
  });
});

describe('Home', () => {
  test('starts a trip in one tap', async () => {
    const { services } = await createTestContext();
    await renderApp(services);

    await pressButton('Start trip');

    expect(screen.getByRole('button', { name: 'Stop trip' })).toBeVisible();
  });

  test('leads to last year’s totals in one tap through April 15', async () => {
    const { services, business } = await createTestContext({ now: '2027-04-15T12:00:00Z' });
    await insertExpense(services, { business, date: '2026-03-03', amountCents: 4_200 });
    await renderApp(services);

    await pressButton('2026 totals and export');

    expect(screen.getByLabelText('Expenses $42.00')).toBeVisible();
  });
});

describe.each([
  ['/records', (services, fields, title) => insertExpense(services, { ...fields, merchant: title })],
  ['/trips', (services, fields, title) => insertTrip(services, { ...fields, endLabel: title })],
])('%s with more rows than one page', (href, insertRow) => {
  const ROW_COUNT = 110;

  beforeEach(async () => {
    const { services, business } = await createTestContext();
    for (let index = 0; index < ROW_COUNT; index++) {
      await insertRow(services, { business, date: addToDate('2026-09-30', { days: -index }) }, `Row ${index + 1}`);
    }
    await renderApp(services, href);
  });

  async function scrollToEnd() {
    const [list] = screen.container
      .queryAll(({ type, props }) => type === 'RCTScrollView' && !props.horizontal)
      .filter((element) => !isHiddenFromAccessibility(element));
    await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 100_000 } } });
    await waitUntilSettled();
  }

  test('mounts only the rows near the viewport', () => {
    expect(screen.getAllByText(/^Row \d+$/).length).toBeLessThan(25);
  });

  test('loads the last page by scrolling', async () => {
    for (let pageIndex = 0; pageIndex < 3; pageIndex++) await scrollToEnd();

    expect(screen.getByText(`Row ${ROW_COUNT}`)).toBeOnTheScreen();
  });
});

test('a row of Records shows the stored thumbnail instead of the full image', async () => {
  const { services, business } = await createTestContext();
  const { thumbnailPath } = await insertReceipt(services, { item: await insertExpense(services, { business }) });
  await renderApp(services, '/records');

  const imageSources = screen.container
    .queryAll(({ props }) => Boolean(props.source))
    .flatMap(({ props }) => props.source);

  expect(imageSources).toEqual([{ uri: expect.stringContaining(thumbnailPath) }]);
});
