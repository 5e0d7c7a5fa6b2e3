import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import {
  createSyncedPhones,
  createSyncingPhone,
  editRecord,
  readFileTree,
  syncInTurn,
} from '../../../test/sync/phones';
import { findRecord } from '../../database/recordStore';
import { disableSync } from '../../workflows/sync/configureSync';

test('a fresh install turns sync on and receives the records', async () => {
  const { containerDirectory, item } = await createSyncedPhones();
  const phone = await createSyncingPhone(containerDirectory);
  await disableSync(phone);
  await renderApp(phone);

  await pressButton('Turn on iCloud sync');
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  await waitUntilSettled();

  expect(screen.getByLabelText('Status, Up to date')).toBeOnTheScreen();
  expect(await findRecord(phone.database, 'item', item.id)).toEqual(item);
});

test('Home says that sync is paused while the owner is signed out', async () => {
  const { first } = await createSyncedPhones();
  first.cloudContainer.faults = { accountToken: null };

  await renderApp(first);

  expect(screen.getByText(/^Sync paused\. Sign in to iCloud/)).toBeOnTheScreen();
});

test('a different account syncs after the owner agrees', async () => {
  const { first } = await createSyncedPhones();
  first.cloudContainer.faults = { accountToken: 'other-account' };
  await renderApp(first, '/sync');

  await pressButton('Sync with this account');
  await pressButton('Upload and sync');

  expect(screen.queryByText(/^Sync paused/)).toBeNull();
});

test('turning sync off offers to remove the iCloud copy', async () => {
  const { containerDirectory, first } = await createSyncedPhones();
  await renderApp(first, '/sync');

  await fireEvent(screen.getByRole('switch', { name: 'Sync with iCloud' }), 'valueChange', false);
  await waitUntilSettled();
  await pressButton('Turn off and remove the iCloud copy');

  expect(readFileTree(containerDirectory)).toEqual({});
});

test('Home leads to a record changed on two devices, and the owner picks a version', async () => {
  const { first, second, item } = await createSyncedPhones();
  await editRecord(first, 'item', item.id, { note: 'Shelves' });
  await editRecord(second, 'item', item.id, { note: 'Paint' });
  await syncInTurn(second, first);
  await renderApp(first);

  await pressButton(/^1 record changed on two devices/);
  await pressButton('Keep, Note: Shelves');

  expect(screen.getByText('Nothing to choose')).toBeOnTheScreen();
  expect((await findRecord(first.database, 'item', item.id)).note).toBe('Shelves');
});
