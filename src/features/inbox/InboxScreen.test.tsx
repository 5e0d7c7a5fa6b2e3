import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPdf, buildReceiptPhoto, buildTextFile, insertCapture } from '../../../test/captureFixtures';
import { createTestContext } from '../../../test/records';
import { fillField, pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import { listLiveRecords } from '../../database/recordStore';
import { navigateBack } from '../shell/navigateBack';

/** Opens the Inbox with one receipt for each of `merchants`, in the order of the list. */
async function openInbox(...merchants) {
  const { services } = await createTestContext();
  for (const merchant of merchants.toReversed()) await insertCapture(services, buildReceiptPhoto({ merchant }));
  await renderApp(services, '/inbox');
  return services;
}

async function shareFiles(services, ...files) {
  await act(() => services.appState.setStatus('background'));
  for (const file of files) await services.sharedFiles.receiveFile(file);
  await act(() => services.appState.setStatus('active'));
  await waitUntilSettled();
}

test('Home counts the files that were shared before launch and after it', async () => {
  const { services } = await createTestContext();
  await services.sharedFiles.receiveFile(buildPdf());
  await renderApp(services);

  await shareFiles(services, buildReceiptPhoto());

  expect(screen.getByLabelText('Inbox, 2 waiting')).toBeVisible();
});

test('lists each page of a scanned stack with its merchant and amount', async () => {
  await openInbox();
  await pressButton('Scan receipts');
  await pressButton('Stack of three');
  await pressButton('3 separate receipts');

  expect(screen.getByLabelText('Juniper Cafe, Oct 15, 2026, $36.75')).toBeVisible();
  expect(screen.getByLabelText('Review all 3')).toBeVisible();
});

test('reads the total from the second page of one scanned receipt', async () => {
  await openInbox();
  await pressButton('Scan receipts');
  await pressButton('Two-page invoice');
  await pressButton('One receipt');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('270.00');
});

test('lists a library photo that follows a damaged one', async () => {
  const services = await openInbox();
  services.filesToChoose.push(buildTextFile('photo.jpg'), buildReceiptPhoto({ merchant: 'Juniper Cafe' }));

  await pressButton('Add from Photos');

  expect(screen.getByLabelText('Receipt, Damaged file')).toBeVisible();
  expect(screen.getByText('Juniper Cafe')).toBeVisible();
});

test('a second tap does not open a second picker', async () => {
  const services = await openInbox();
  const pickPhotos = jest.spyOn(services.photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));

  await pressButton('Add from Photos');
  await pressButton('Add from Photos');

  expect(pickPhotos).toHaveBeenCalledTimes(1);
});

test('says why a password-protected PDF from Files is not read', async () => {
  const services = await openInbox();
  services.filesToChoose.push(buildPdf({ isEncrypted: true }));

  await pressButton('Add from Files');

  expect(screen.getByText(/^This PDF is password-protected/)).toBeVisible();
});

test('opens one of two shared statements, and then offers the other', async () => {
  const services = await openInbox();
  const rows = 'Date,Description,Amount\n03/03/2026,Harbor Hardware,-42.00';

  await shareFiles(services, buildTextFile('Card #1.csv', rows), buildTextFile('Card #2.csv', rows));
  expect(screen).toHavePathname('/import');
  expect(services.dialogs.getOpenDialog()).toBeUndefined();
  await act(navigateBack);
  await waitUntilSettled();

  expect(screen.getAllByText(/\.csv is ready to import/)).toHaveLength(1);
});

test('the VoiceOver action of the swipe deletes a row', async () => {
  await openInbox('Juniper Cafe');

  const [row] = screen.container.queryAll(({ props }) => props.accessibilityActions?.[0]?.label === 'Delete');
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await waitUntilSettled();

  expect(screen.getByText('Files shared to the app appear here.')).toBeVisible();
});

test('separates the pages of a capture, and reads each one', async () => {
  const { services } = await createTestContext();
  await insertCapture(services, buildReceiptPhoto(), buildReceiptPhoto({ merchant: 'Juniper Cafe', totalCents: 900 }));
  await renderApp(services, '/inbox');
  await pressButton('Edit');
  await pressButton(/^Options for/);

  await pressButton('Separate into 2 receipts');

  expect(screen.getByLabelText(/^Juniper Cafe, \$9\.00/)).toBeVisible();
});

test('names a shared file that a full disk rejects', async () => {
  const services = await openInbox();
  jest.spyOn(services.fileStorage, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await shareFiles(services, buildPdf({ name: 'invoice.pdf' }));

  expect(screen.getByText(/^invoice\.pdf: Your iPhone is out of storage/)).toBeVisible();
});

test('Save and next files a stack at one tap each', async () => {
  const services = await openInbox('Juniper Cafe', 'Harbor Hardware');
  await pressButton('Review all 2');

  await pressButton('Save and next');
  expect(screen.container.queryAll(({ props }) => props.title === '2 of 2')).toHaveLength(1);
  await pressButton('Save');

  const items = await listLiveRecords(services.database, 'item');
  expect(items.map((item) => item.merchant).sort()).toEqual(['Harbor Hardware', 'Juniper Cafe']);
  expect(screen.getByText('No receipts to file')).toBeVisible();
});

test('Skip keeps typed text', async () => {
  await openInbox('Juniper Cafe');
  await pressButton('Review');
  await fillField('Amount', '17');

  await pressButton('Skip');
  await pressButton('Done');
  await pressButton(/^Juniper Cafe/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('17');
});
