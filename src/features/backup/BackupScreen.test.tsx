import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { navigateTo, pressButton, renderApp } from '../../../test/renderApp';
import { createBackupBytes, createPhoneWithReceipt } from '../../../test/sync/backups';
import { deleteAndPurgeRecord } from '../../../test/sync/phones';
import { findLiveRecord } from '../../database/recordStore';

test('Settings shows the date of a saved backup', async () => {
  const { services } = await createPhoneWithReceipt();
  await renderApp(services, '/backup');

  await pressButton('Save a backup');
  await navigateTo('/settings');

  expect(screen.getByText('Last backup Oct 15, 2026')).toBeOnTheScreen();
});

test('a fresh install restores a backup from its first screen', async () => {
  const bytes = await createBackupBytes((await createPhoneWithReceipt()).services);
  const services = createTestServices();
  services.filesToChoose.push({ name: 'backup.zip', bytes });
  await renderApp(services);

  for (const name of ['Restore a backup', 'Choose a backup', 'Restore this backup', 'Done']) await pressButton(name);

  expect(screen.getByText('Harbor Hardware')).toBeOnTheScreen();
});

test('the owner brings back a record that was deleted since the backup', async () => {
  const { services, item } = await createPhoneWithReceipt();
  services.filesToChoose.push({ name: 'backup.zip', bytes: await createBackupBytes(services) });
  await deleteAndPurgeRecord(services, 'item', item.id);
  await renderApp(services, '/restore');

  await pressButton('Choose a backup');
  await fireEvent(screen.getByRole('switch', { name: 'Bring back 1 deleted record' }), 'valueChange', true);
  await pressButton('Restore this backup');

  expect(await findLiveRecord(services.database, 'item', item.id)).not.toBeNull();
});
