import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertReceipt,
  insertTrip,
} from '../../../test/records';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { exportYear } from '../../workflows/export/exportYear';
import { getStoredFileUri } from '../../workflows/files/storedFiles';

let services;
let business;
let lunch;

beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2027-01-08T12:00:00Z' }));
  await insertIncome(services, { business, date: '2026-06-10', amountCents: 1_000_00 });
  lunch = await insertExpense(services, {
    business,
    merchant: 'Juniper Cafe',
    categoryId: 'meals',
    date: '2026-06-12',
    amountCents: 90_00,
  });
});

describe('Reports', () => {
  test('opens on last year in January, with each month of the chart labelled', async () => {
    await renderApp(services, '/reports');

    expect(screen.getByRole('button', { name: 'June 2026, $1,000.00 income, $90.00 expenses' })).toBeVisible();
  });

  test('lists the records of a month that is chosen from the chart’s list', async () => {
    await renderApp(services, '/reports');

    await pressButton('Month, All months');
    await fireEvent.press(screen.getByRole('checkbox', { name: /^May 2026/ }));
    await pressButton('Expenses $0.00');

    expect(screen.getByText('May 1 – May 31, 2026')).toBeVisible();
  });

  test('lists the records behind a figure of the chosen quarter', async () => {
    await renderApp(services, '/reports');

    await pressButton('Q2');
    await pressButton('Estimated deduction, $45.00');

    expect(screen.getByText('Apr 1 – Jun 30, 2026')).toBeVisible();
    expect(
      screen.getByRole('button', { name: /^Juniper Cafe, Jun 12, 2026.*Part of \$90\.00, \$45\.00$/ }),
    ).toBeVisible();
  });

  test('shows a corporation’s categories without Schedule C lines', async () => {
    await insertBusiness(services, { ...business, entityType: 'sCorporation' });

    await renderApp(services, '/reports');

    expect(screen.getByRole('button', { name: 'Business meals, $45.00 deducted, $90.00' })).toBeVisible();
  });

  test('leads from "Rate needed" to the rates of that year', async () => {
    await insertTrip(services, { business, date: '2027-01-04' });
    await renderApp(services, '/reports?year=2027');

    await pressButton('Add rate');

    expect(screen).toHavePathnameWithParams('/mileage-rates?year=2027');
  });

  test('adds a home office to the estimate', async () => {
    await renderApp(services, '/reports');

    await pressButton(/^Inventory and home office/);
    await fillField('Square feet', '100');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Estimated deduction, $545.00' })).toBeVisible();
  });

  test('lists what changed after an export', async () => {
    await exportYear(
      services,
      { businessIds: [business.id], year: 2026, format: 'spreadsheet', destination: 'shareSheet' },
      {},
    );
    services.setNow('2027-02-01T12:00:00Z');
    await insertExpense(services, { business, merchant: 'Late Hardware', date: '2026-12-30' });
    await renderApp(services, '/reports');

    await pressButton('Exported Jan 8, 2027, Changed since then');

    expect(screen.getByRole('button', { name: /^Late Hardware, Dec 30, 2026 · Added/ })).toBeVisible();
  });
});

test('a reason closes a row of the checklist', async () => {
  await renderApp(services, '/checklist');

  await pressButton('Explain Juniper Cafe');
  await pressButton('Receipt lost');

  expect(screen.getByText(/nothing left to check/)).toBeVisible();
});

describe('Export', () => {
  test('saves last year’s spreadsheet despite an open checklist row, and shows its size', async () => {
    await renderApp(services, '/export');

    await pressButton(/^Spreadsheet only/);
    await pressButton('Save to Files');

    expect(screen.getByText(/^Saved Bakery-2026-tax-records\.xlsx \(\d+ KB\)/)).toBeVisible();
  });

  test('can be cancelled while it runs', async () => {
    services.zipArchiver.zipDirectory = (_directoryUri, _zipUri, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('ERR_CANCELLED'))));
    await renderApp(services, '/export');
    await pressButton('Share package');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Share package' })).toBeVisible();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('names a missing receipt', async () => {
    const { filePath } = await insertReceipt(services, { item: lunch, recognizedText: '' });
    await services.fileStorage.deletePath(getStoredFileUri(services.fileStorage, filePath));
    await renderApp(services, '/export');

    await pressButton('Share package');
    await pressButton('See which');

    expect(screen.getByLabelText('Juniper Cafe, Jun 12, 2026, $90.00, Bakery · Missing from the phone')).toBeVisible();
  });

  test('includes a locked business once it is unlocked', async () => {
    await insertBusiness(services, { name: 'Studio', isLocked: true });
    services.authenticator.authenticate = async () => 'authenticated';
    await renderApp(services, '/export');

    await pressButton('Studio, Unlock to include it');

    expect(screen.getByRole('checkbox', { name: /^Studio/ })).toBeChecked();
  });
});
