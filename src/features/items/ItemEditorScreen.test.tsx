import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { openHome, scanSample } from '../../../test/homeActions';
import {
  buildSplit,
  createTestContext,
  insertExpense,
  insertReceipt,
  insertRecord,
  insertRefund,
} from '../../../test/records';
import { fillField, pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import { writeDraft } from '../../database/draftRepository';
import { listLiveRecords } from '../../database/recordStore';
import { parseReceipt } from '../../domain/receipts/parseReceipt';

test('says where an item was saved', async () => {
  await openHome();
  await scanSample('Harbor Hardware');
  await pressButton('Save');

  expect(screen.getByText('Saved to Bakery · Q4 2026')).toBeVisible();
});

test('Undo removes a saved item from the totals', async () => {
  await openHome();
  await scanSample('Harbor Hardware');
  await pressButton('Save');
  await pressButton('Undo');

  expect(screen.getByLabelText('Expenses $0.00')).toBeVisible();
});

test('removes the highlight from a field that the owner edits', async () => {
  await openHome();
  await scanSample('Harbor Hardware');
  await fillField('Amount', '43');

  expect(screen.getByLabelText('Amount')).not.toHaveProp('accessibilityHint');
});

test('keeps the image of an unreadable receipt, and proposes no date', async () => {
  await openHome();
  await scanSample('Blank paper');

  expect(screen.getByText(/^Couldn't read this receipt/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open receipt page 1' })).toBeVisible();
  expect(screen.getByLabelText('Date, Choose')).toBeVisible();
});

test('Save without a date opens the calendar', async () => {
  const { services } = await createTestContext();
  const { captureId } = await insertReceipt(services, {
    proposal: { ...parseReceipt([], '2026-10-15'), totalCents: 500 },
  });
  await renderApp(services, `/item?captureId=${captureId}`);

  await pressButton('Save');

  expect(screen.getByLabelText('Yesterday')).toBeVisible();
});

test('a late OCR result fills only the fields that the owner has not typed in', async () => {
  let finishRecognition;
  const recognitionGate = new Promise((resolve) => (finishRecognition = resolve));
  await openHome((services) => ({
    ...services,
    textRecognizer: { recognizeText: (uri) => recognitionGate.then(() => services.textRecognizer.recognizeText(uri)) },
  }));
  await scanSample('Harbor Hardware');
  await fillField('Amount', '17');

  finishRecognition();
  await waitUntilSettled();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('17');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Harbor Hardware');
});

test('a denied camera permission offers Settings', async () => {
  await openHome();
  await scanSample('Deny camera access');

  expect(screen.getByText(/^Camera access is off/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('shows the problem with an amount beside the field', async () => {
  await openHome();
  await pressButton('Add expense');
  await fillField('Amount', '12,34');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use a period before the cents, like 12.34.');
});

test('replaces a pasted line break in the merchant with a space', async () => {
  await openHome();
  await pressButton('Add expense');

  await fillField('Merchant', 'Harbor\r\nHardware');

  expect(screen.getByLabelText('Merchant').props.value).toBe('Harbor Hardware');
});

test('asks before discarding typed text', async () => {
  await openHome();
  await pressButton('Add expense');
  await fillField('Amount', '12');
  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('Home shows an edit after the editor closes', async () => {
  const { services, business } = await createTestContext();
  await insertExpense(services, { business, amountCents: 4_200 });
  await renderApp(services);

  await pressButton(/^Harbor Hardware/);
  await fillField('Amount', '50');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Harbor Hardware.*\$50\.00$/ })).toBeVisible();
});

test('opens a stored receipt for zooming', async () => {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business });
  await insertReceipt(services, { item });
  await renderApp(services, `/item?id=${item.id}`);

  await pressButton('Open receipt page 1');

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeVisible();
});

describe('drafts', () => {
  async function killAppWhileTyping(noteText) {
    const { services } = await openHome();
    await pressButton('Add expense');
    await fillField('Amount', '12');
    await pressButton('Add note');
    await fillField('Note', noteText);
    await screen.unmount();
    await renderApp(createTestServices({ storage: services.storage }));
  }

  test('a half-filled editor survives a relaunch, without a full card number', async () => {
    await killAppWhileTyping('Card 4111 1111 1111 1111');

    await pressButton('Unsaved expense');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Card •••• 1111');
  });

  test('a restored draft still gets a suggestion for a blank field', async () => {
    const { services } = await createTestContext();
    const draft = { id: 'draft', href: '/item?', title: 'expense', businessIds: [], formValues: { amountCents: '12' } };
    await writeDraft(services.database, draft);
    await renderApp(services, '/item');

    await fillField('Merchant', 'Chevron');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
    expect(screen.getByLabelText(/^Category, Gas/)).toBeVisible();
  });

  test('a draft counts in no total', async () => {
    await killAppWhileTyping('Flour');

    expect(screen.getByLabelText('Expenses $0.00')).toBeVisible();
  });

  test.each([[['Save']], [['Cancel', 'Discard']]])('a draft is gone after %j', async (buttonNames) => {
    await killAppWhileTyping('Flour');
    await pressButton('Unsaved expense');

    for (const name of buttonNames) await pressButton(name);

    expect(screen.getByRole('button', { name: 'Scan' })).toBeVisible();
    expect(screen.queryByText('Unsaved expense')).toBeNull();
  });
});

test('an earlier version can be restored from the history', async () => {
  const { services, business } = await createTestContext();
  const { id } = await insertExpense(services, { business, amountCents: 4_200 });
  await insertExpense(services, { id, business, amountCents: 9_900 });
  await renderApp(services, `/item?id=${id}`);

  await pressButton(/^History/);
  await pressButton('Use this version');
  await pressButton('Save');

  expect(await listLiveRecords(services.database, 'item')).toMatchObject([{ amountCents: 4_200 }]);
});

test('a refund is linked through a searchable picker that shows what is still refundable', async () => {
  const { services, business } = await createTestContext();
  const purchase = await insertExpense(services, {
    business,
    merchant: 'Rainier Camera',
    amountCents: 8_000,
    categoryId: 'equipment',
  });
  await insertRefund(services, { purchase, amountCents: 3_000 });
  await renderApp(services, '/item?kind=refund');

  await fillField('Amount', '10');
  await pressButton(/^Linked purchase/);
  await fillField('Search purchases', 'rainier');
  await pressButton('Rainier Camera, Mar 3, 2026 · $50.00 refundable');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Rainier Camera, Oct 15 · Refund · Equipment, −$10.00' })).toBeVisible();
});

test.each([
  ['choosing no purchase', [/^Linked purchase/, 'No linked purchase']],
  ['changing its type and back', ['Expense', 'Refund']],
])('a refund that is unlinked by %s keeps the split of its purchase', async (_action, buttonNames) => {
  const { services, business } = await createTestContext();
  const split = buildSplit({ business, amountCents: 6_000 }, { business, amountCents: 2_000, categoryId: 'office' });
  const purchase = await insertExpense(services, split);
  await renderApp(services, `/item?purchaseId=${purchase.id}`);
  await fillField('Amount', '40');

  for (const name of [...buttonNames, 'Save']) await pressButton(name);

  const refund = (await listLiveRecords(services.database, 'item')).find(({ kind }) => kind === 'refund');
  expect(refund).toMatchObject({
    linkedPurchaseId: null,
    allocations: [{ amountCents: 3_000 }, { amountCents: 1_000, categoryId: 'office' }],
  });
});

test('a vehicle cost can be filed under an archived vehicle', async () => {
  const { services, business } = await createTestContext();
  const van = await insertRecord(services, 'vehicle', { name: 'Van', inServiceDate: null, isArchived: true });
  const expense = await insertExpense(services, { business, categoryId: 'vehicleRepairs' });
  await renderApp(services, `/item?id=${expense.id}`);

  await pressButton('Vehicle, My car');
  await pressButton('Van, Archived');
  await pressButton('Save');

  expect(await listLiveRecords(services.database, 'item')).toMatchObject([{ vehicleId: van.id }]);
});

test('saving keeps a change that arrived in another field while the editor was open', async () => {
  const { services, business } = await createTestContext();
  const { id } = await insertExpense(services, { business, amountCents: 4_200 });
  await renderApp(services, `/item?id=${id}`);
  await fillField('Merchant', 'Typed here');
  await act(() => insertExpense(services, { id, business, amountCents: 9_900 }));
  await waitUntilSettled();

  await pressButton('Save');

  expect(await listLiveRecords(services.database, 'item')).toMatchObject([
    { merchant: 'Typed here', amountCents: 9_900 },
  ]);
});
