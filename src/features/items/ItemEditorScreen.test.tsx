import { screen } from '@testing-library/react-native';
import { createTestContext, insertExpense, insertReceipt } from '../../../test/records';
import { fillField, pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';

async function openHome(overrideServices = (services) => services) {
  const context = await createTestContext();
  await renderApp(overrideServices(context.services));
  return context;
}

async function scanSample(name) {
  await pressButton('Scan');
  await pressButton(name);
}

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
