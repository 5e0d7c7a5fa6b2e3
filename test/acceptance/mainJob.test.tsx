import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { PROPOSED_VALUE_HINT } from '../../src/ui/fields/FieldRow';
import { createTestServices } from '../createTestServices';
import { createTestContext, insertExpense, insertReceipt } from '../records';
import { chooseDate, fillField, navigateTo, pressButton, renderApp } from '../renderApp';

describe('acceptance check 1: a fresh install', () => {
  test('shows "Create your first business" and no records', async () => {
    await renderApp(createTestServices());

    expect(screen.getByRole('button', { name: 'Create your first business' })).toBeVisible();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('needs only a name to reach Home', async () => {
    await renderApp(createTestServices());

    await pressButton('Create your first business');
    await fillField('Name', 'Bakery');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Switch business, Bakery' })).toBeVisible();
  });
});

describe('acceptance check 2: scanning a clear receipt', () => {
  beforeEach(async () => {
    const { services } = await createTestContext({ now: '2026-08-20T12:00:00Z' });
    await renderApp(services);
    await pressButton('Scan');
    await pressButton('Harbor Hardware');
  });

  test('shows the merchant, date and amount highlighted', () => {
    const fields = [
      screen.getByDisplayValue('Harbor Hardware'),
      screen.getByLabelText('Date, Aug 20, 2026'),
      screen.getByDisplayValue('42.00'),
    ];

    for (const field of fields) expect(field).toHaveProp('accessibilityHint', PROPOSED_VALUE_HINT);
  });

  test('lists the saved item under its quarter', async () => {
    await pressButton('Save');
    await navigateTo('/records');

    expect(screen.getAllByRole('heading', { name: 'Q3 2026' })[0]).toBeVisible();
    expect(screen.getByRole('button', { name: /^Harbor Hardware, Aug 20.*\$42\.00$/ })).toBeVisible();
  });
});

describe('acceptance check 6: a manual trip', () => {
  test('of 10 miles on 2025-05-01 is worth $7.00', async () => {
    const { services } = await createTestContext({ now: '2025-06-01T12:00:00Z' });
    await renderApp(services, '/trips');

    await pressButton('Enter miles');
    await fillField('Miles', '10');
    await chooseDate('2025-05-01');
    await fillField('To', 'Market');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Market, May 1.*\$7\.00$/ })).toBeVisible();
  });
});

describe('acceptance check 10: the year-end package', () => {
  async function sharePackage() {
    const { services, business } = await createTestContext();
    await insertReceipt(services, { item: await insertExpense(services, { business, date: '2026-03-03' }) });
    await renderApp(services, '/reports');
    await pressButton('Send to accountant');
    await pressButton('Share package');
    return unzipSync(services.deliveredFiles[0].bytes);
  }

  test('holds the index, spreadsheet, mileage log, summary and four quarter directories', async () => {
    const quarterDirectories = [1, 2, 3, 4].map((quarter) => `receipts/Bakery/Q${quarter}/`);

    expect(Object.keys(await sharePackage())).toEqual(
      expect.arrayContaining(['index.html', 'ledger.xlsx', 'mileage-log.csv', 'summary.pdf', ...quarterDirectories]),
    );
  });

  test('has an index that links its receipt and refers to nothing outside the package', async () => {
    const files = await sharePackage();

    const html = strFromU8(files['index.html']).replaceAll('&#x2F;', '/');
    const targets = [...html.matchAll(/(?:href|src)="([^"#]+)/g)].map((match) => match[1]);

    expect(targets).toContainEqual(expect.stringMatching(/^receipts\/Bakery\/Q1\/.*\.jpg$/));
    expect(Object.keys(files)).toEqual(expect.arrayContaining(targets));
  });
});
