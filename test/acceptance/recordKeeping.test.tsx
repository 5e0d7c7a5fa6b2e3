import { screen } from '@testing-library/react-native';
import { listLiveRecords } from '../../src/database/recordStore';
import { createTestContext, insertBusiness, insertExpense, insertRefund } from '../records';
import { chooseDate, fillField, navigateTo, pressButton, renderApp } from '../renderApp';

async function switchBusiness(name) {
  await pressButton(/^Switch business/);
  await pressButton(name);
}

describe('acceptance check 3: the same merchant and amount a day later', () => {
  async function enterDuplicate() {
    const { services, business } = await createTestContext();
    await insertExpense(services, {
      business,
      merchant: 'Harbor Hardware',
      date: '2026-03-03',
      amountCents: 4_200,
      note: 'The first',
    });
    await renderApp(services, '/item');
    await fillField('Amount', '42.00');
    await fillField('Merchant', 'harbor hardware');
    await chooseDate('2026-03-04');
    await pressButton('Save');
    return services;
  }

  test('shows a duplicate warning and saves nothing yet', async () => {
    const services = await enterDuplicate();

    expect(screen.getByText('Possible duplicate')).toBeVisible();
    expect(await listLiveRecords(services.database, 'item')).toHaveLength(1);
  });

  test('is saved by Save anyway', async () => {
    const services = await enterDuplicate();

    await pressButton('Save anyway');

    expect(await listLiveRecords(services.database, 'item')).toHaveLength(2);
  });

  test('leads to the first item by Open existing', async () => {
    await enterDuplicate();

    await pressButton('Open existing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('The first');
  });
});

describe('acceptance check 4: a $100 expense split 60/40 with a second business', () => {
  test('shows in Reports as $60 and $40', async () => {
    const { services, business } = await createTestContext();
    await insertBusiness(services, { name: 'Studio' });
    const item = await insertExpense(services, { business, amountCents: 10_000 });
    await renderApp(services, `/item?id=${item.id}`);

    await pressButton('Split');
    await pressButton('Studio');
    await fillField('Percent', '40');
    await pressButton('Save');

    await navigateTo('/reports');
    await switchBusiness('Bakery');
    expect(screen.getByLabelText('Expenses $60.00')).toBeVisible();
    await switchBusiness('Studio');
    expect(screen.getByLabelText('Expenses $40.00')).toBeVisible();
  });
});

describe('acceptance check 5: refunds of an $80 purchase', () => {
  async function addRefund(services, purchase, amountText) {
    await renderApp(services, `/item?id=${purchase.id}`);
    await pressButton('Add refund');
    await fillField('Amount', amountText);
    await pressButton('Save');
  }

  test('a $30 refund makes the category total $50', async () => {
    const { services, business } = await createTestContext();
    await addRefund(services, await insertExpense(services, { business, amountCents: 8_000 }), '30');

    await pressButton('Cancel');
    await navigateTo('/reports');

    expect(screen.getByLabelText(/^Supplies.*\$50\.00/)).toBeVisible();
  });

  test('a further $60 refund is rejected', async () => {
    const { services, business } = await createTestContext();
    const purchase = await insertExpense(services, { business, amountCents: 8_000 });
    await insertRefund(services, { purchase, amountCents: 3_000 });

    await addRefund(services, purchase, '60');

    expect(screen.getByText('Only $50.00 of this purchase is left to refund.')).toBeVisible();
    expect(await listLiveRecords(services.database, 'item')).toHaveLength(2);
  });
});

describe('acceptance check 8: a full card number in the last-four field', () => {
  test.each(['4111111111114242', '4111 1111 1111 4242', '4111-1111-1111-4242'])(
    '%s keeps four digits and warns',
    async (cardNumber) => {
      await renderApp((await createTestContext()).services, '/payment-label');

      await fillField('Last four', cardNumber);

      expect(screen.getByLabelText('Last four')).toHaveDisplayValue('4242');
      expect(screen.getByText(/^Only the last four digits were kept/)).toBeVisible();
    },
  );
});

describe('acceptance check 11: opening a locked business', () => {
  beforeEach(async () => {
    const { services } = await createTestContext();
    const business = await insertBusiness(services, { name: 'Studio', isLocked: true });
    await insertExpense(services, { business, merchant: 'Rainier Camera' });
    await renderApp(services);
    await switchBusiness('Studio (locked)');
  });

  test('prompts for Face ID', () => {
    expect(screen.getByText('Unlock Studio')).toBeVisible();
  });

  test('keeps its data hidden after a cancel, and returns to the switcher', async () => {
    await pressButton('Cancel');

    expect(screen.queryByText('Rainier Camera', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Switch business')).toBeVisible();
  });

  test('shows its data after authentication', async () => {
    await pressButton('Match face');

    expect(screen.getByText('Rainier Camera')).toBeVisible();
  });
});
