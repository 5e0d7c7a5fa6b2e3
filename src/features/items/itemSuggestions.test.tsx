import { screen } from '@testing-library/react-native';
import { buildPdf } from '../../../test/captureFixtures';
import { openHome, scanSample } from '../../../test/homeActions';
import { setAppStatuses } from '../../../test/privacy/screenInspection';
import { createTestContext, insertBusiness, insertExpense, insertReceipt, insertRecord } from '../../../test/records';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { listDrafts } from '../../database/draftRepository';
import { listLiveRecords } from '../../database/recordStore';
import { parseReceipt } from '../../domain/receipts/parseReceipt';
import { selectBusiness } from '../../workflows/businesses/businessScope';

describe('suggestions', () => {
  test('a receipt from a known merchant is filed in two taps outside the camera', async () => {
    const { services, business } = await createTestContext();
    const card = await insertRecord(services, 'payment_label', { name: 'Visa', accountType: 'card', lastFour: '4242' });
    await insertExpense(services, { business, merchant: 'Harbor Hardware', categoryId: 'repairs' });
    await renderApp(services);

    await scanSample('Harbor Hardware');
    await pressButton('Save');

    expect((await listLiveRecords(services.database, 'item')).find(({ date }) => date === '2026-10-15')).toMatchObject({
      paymentLabelId: card.id,
      allocations: [{ categoryId: 'repairs', amountCents: 4_200 }],
    });
  });

  test('a corrected merchant name is proposed at the next scan', async () => {
    await openHome();
    await scanSample('Harbor Hardware');
    await fillField('Merchant', 'Harbor');
    await pressButton('Save');

    await scanSample('Harbor Hardware');

    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Harbor');
  });

  async function openReceiptWithRunnerUp() {
    const { services } = await createTestContext();
    const { captureId } = await insertReceipt(services, {
      proposal: { ...parseReceipt([], '2026-10-15'), totalCents: 500, otherTotalsCents: [650] },
    });
    await renderApp(services, `/item?captureId=${captureId}`);
  }

  test('a runner-up amount is one tap away', async () => {
    await openReceiptWithRunnerUp();

    await pressButton('Use $6.50');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6.50');
  });

  test.each([
    [{ foreignCurrency: 'EUR' }, /^This receipt is in EUR/],
    [{ showsCardNumber: true }, /^This photo shows a full card number/],
  ])('a receipt with %j says so', async (proposalFields, expectedNotice) => {
    const { services } = await createTestContext();
    const { captureId } = await insertReceipt(services, {
      proposal: { ...parseReceipt([], '2026-10-15'), ...proposalFields },
    });

    await renderApp(services, `/item?captureId=${captureId}`);

    expect(screen.getByText(expectedNotice)).toBeVisible();
  });

  test('a return receipt proposes a refund', async () => {
    const { services } = await createTestContext();
    const { captureId } = await insertReceipt(services, {
      proposal: { ...parseReceipt([], '2026-10-15'), isReturn: true },
    });

    await renderApp(services, `/item?captureId=${captureId}`);

    expect(screen.getByRole('radio', { name: 'Refund' })).toBeChecked();
  });

  test('a suggested category is withdrawn when the merchant changes', async () => {
    await openHome();
    await pressButton('Add expense');
    await fillField('Merchant', 'Chevron');
    expect(screen.getByLabelText(/^Category, Gas/)).toBeVisible();

    await fillField('Merchant', 'Corner Florist');

    expect(screen.getByLabelText('Category, Choose')).toBeVisible();
  });

  test('no suggestion replaces the category that the editor was opened with', async () => {
    const { services } = await createTestContext();
    await renderApp(services, '/item?categoryId=parkingAndTolls');

    await fillField('Merchant', 'Hilton');

    expect(screen.getByLabelText(/^Category, Parking/)).toBeVisible();
  });

  test('Save names a suggested business that is not the selected one', async () => {
    const { services, business } = await createTestContext();
    await insertExpense(services, { business: await insertBusiness(services, { name: 'Studio' }) });
    await selectBusiness(services, business.id);
    await renderApp(services, '/item');

    await fillField('Merchant', 'Harbor Hardware');

    expect(screen.getByRole('button', { name: 'Save · Studio' })).toBeVisible();
  });

  test('a receipt that is added after the amount still proposes its date', async () => {
    const { services } = await createTestContext();
    await renderApp(services, '/item');
    await fillField('Amount', '42');
    // The sample receipt prints the clock's date.
    services.setNow('2026-09-30T12:00:00Z');

    for (const name of ['Add receipt', /^Scan/, 'Harbor Hardware']) await pressButton(name);

    expect(screen.getByLabelText(/^Date, Sep 30, 2026/)).toBeVisible();
  });

  test('a receipt without a date that is added to a blank form is not dated today', async () => {
    const { services } = await createTestContext();
    services.filesToChoose.push(buildPdf({ pages: [['Summit Print Shop', 'Total $270.00']] }));
    await renderApp(services, '/item');

    for (const name of ['Add receipt', 'Choose files']) await pressButton(name);

    expect(screen.getByLabelText('Date, Choose')).toBeVisible();
  });

  test('the category picker lists the most used category first', async () => {
    const { services, business } = await createTestContext();
    for (const categoryId of ['office', 'wages', 'wages']) await insertExpense(services, { business, categoryId });
    await renderApp(services, '/item');

    await pressButton(/^Category/);

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^Wages/);
  });
});

describe('after a relock', () => {
  async function insertUnlockedClinic() {
    const { services } = await createTestContext();
    const clinic = await insertBusiness(services, { name: 'Clinic', isLocked: true });
    services.unlockedBusinessIds.add(clinic.id);
    return { services: { ...services, authenticator: { authenticate: async () => 'cancelled' } }, clinic };
  }

  test('the form stays behind the gate of its suggested business', async () => {
    const { services, clinic } = await insertUnlockedClinic();
    await insertExpense(services, { business: clinic, merchant: 'Cascade Medical' });
    await renderApp(services, '/item');
    await fillField('Merchant', 'Cascade Medical');

    await setAppStatuses(services, 'background', 'active');

    expect(screen.getByText('Clinic is locked')).toBeVisible();
  });

  test('Cancel keeps the draft, and does not offer to discard it', async () => {
    const { services, clinic } = await insertUnlockedClinic();
    await renderApp(services, `/item?businessId=${clinic.id}`);
    await fillField('Amount', '12');
    await setAppStatuses(services, 'background', 'active');

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
    expect(await listDrafts(services.database, [clinic.id])).toMatchObject([{ formValues: { amountCents: '12' } }]);
  });
});
