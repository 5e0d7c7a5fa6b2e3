import { screen } from '@testing-library/react-native';
import { createTestContext, insertExpense, insertRecord } from '../../../test/records';
import { fillField, navigateTo, pressButton, renderApp } from '../../../test/renderApp';

const MARCUS = {
  id: 'marcus',
  name: 'Marcus Bell',
  company: '',
  phone: '(360) 555-0134',
  email: 'marcus@example.com',
  note: '',
};

async function openRoute(url) {
  const { services, business } = await createTestContext();
  await insertRecord(services, 'contact', MARCUS);
  await insertExpense(services, { id: 'expense', business, merchant: 'Harbor Hardware' });
  await renderApp(services, url);
}

test('saves a contact from a scanned business card', async () => {
  await openRoute('/contacts');
  await pressButton('Add a contact');
  await pressButton('Scan a business card');
  await pressButton('Business card');

  await pressButton('Save');

  expect(screen.getByLabelText('Dana Whitfield, Evergreen Mills LLC')).toBeVisible();
});

test('links a contact that is copied from the iPhone in the item editor', async () => {
  await openRoute('/item?id=expense');
  await pressButton('Link contact');
  await pressButton('Copy from iPhone contacts');
  await pressButton('Priya Raman');

  await pressButton('Save');

  expect(screen.getByLabelText('Unlink Priya Raman')).toBeVisible();
});

test('warns of a typed phone number that another contact has', async () => {
  await openRoute('/contact-editor');

  await fillField('Phone', '+1 360 555 0134');

  expect(screen.getByText('Marcus Bell has the same phone number.')).toBeVisible();
});

test('lists an item under the saved contact that it was linked to', async () => {
  await openRoute('/item?id=expense');
  await pressButton('Link contact');
  await pressButton('Choose a saved contact');
  await pressButton(/^Marcus Bell/);
  await pressButton('Save');

  await navigateTo('/contact?id=marcus');

  expect(screen.getByLabelText(/^Harbor Hardware, Mar 3, 2026/)).toBeVisible();
});

test.each([
  ['Call, (360) 555-0134', 'tel:3605550134'],
  ['Email, marcus@example.com', 'mailto:marcus@example.com'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  await openRoute('/contact?id=marcus');

  await pressButton(buttonName);

  expect(screen.getByText(expectedUrl)).toBeVisible();
});

test('shows an edit on the contact’s screen', async () => {
  await openRoute('/contact?id=marcus');
  await pressButton('Edit');
  await fillField('Company', 'Cascade Flour Mill');

  await pressButton('Save');

  expect(screen.getByText('Cascade Flour Mill')).toBeVisible();
});

test('deleting a contact returns to the list', async () => {
  await openRoute('/contacts');
  await pressButton(/^Marcus Bell/);
  await pressButton('Edit');

  await pressButton('Delete contact');

  expect(screen.getByText('No contacts yet')).toBeVisible();
});
