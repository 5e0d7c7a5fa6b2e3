import { act, screen } from '@testing-library/react-native';
import { buildPdf, buildReceiptPhoto, buildTextFile, insertCapture } from '../../../test/captureFixtures';
import { createTestContext } from '../../../test/records';
import { pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import { listLiveRecords } from '../../database/recordStore';
import { getStoredFileUri } from '../../workflows/files/storedFiles';

async function openEditor(file = buildReceiptPhoto()) {
  const { services } = await createTestContext();
  const [attachment] = await insertCapture(services, file);
  await renderApp(services, `/item?captureId=${attachment.captureId}`);
  return { services, attachment };
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitUntilSettled();
}

test('Save files an added photo and a voice memo with the receipt', async () => {
  const { services } = await openEditor();
  services.filesToChoose.push(buildReceiptPhoto({ merchant: 'Juniper Cafe' }));
  await pressButton('Add receipt');
  await pressButton('Choose photos');
  await pressButton('Record voice memo');
  await pressButton('Stop recording');

  await pressButton('Save');

  const [{ id: itemId }] = await listLiveRecords(services.database, 'item');
  expect(await listLiveRecords(services.database, 'attachment')).toMatchObject([{ itemId }, { itemId }, { itemId }]);
});

test('steps to the next page of a PDF', async () => {
  await openEditor(buildPdf({ pages: [['Summit Print Shop'], ['Total $270.00']] }));
  await pressButton('Open receipt page 1');

  await pressButton('Next page');

  expect(screen.getByText('Receipt · Page 2 of 2')).toBeVisible();
});

test('shares the rotated image under the name of the imported file', async () => {
  const photo = buildReceiptPhoto({ name: 'lunch.png' });
  const { services } = await openEditor(photo);
  await pressButton('Open receipt page 1');

  await pressButton('Rotate');
  await pressButton('Share');

  expect(services.deliveredFiles).toMatchObject([{ name: 'lunch.jpg' }]);
  expect(services.deliveredFiles[0].bytes).not.toEqual(photo.bytes);
});

test('removes an attachment', async () => {
  await openEditor();
  await pressButton('Open receipt page 1');

  await pressButton('Remove');

  expect(screen.queryByLabelText('Open receipt page 1')).toBeNull();
});

test('the values of a removed receipt give way to those of its replacement', async () => {
  const { services } = await openEditor(buildReceiptPhoto({ merchant: 'Harbor Hardware', totalCents: 4_200 }));
  for (const name of ['Open receipt page 1', 'Remove']) await pressButton(name);
  services.filesToChoose.push(buildReceiptPhoto({ merchant: 'Juniper Cafe', totalCents: 900 }));

  for (const name of ['Add receipt', 'Choose photos']) await pressButton(name);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9.00');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Juniper Cafe');
});

test('Save is disabled while a receipt is being stored', async () => {
  const { services } = await openEditor();
  services.filesToChoose.push(buildReceiptPhoto());
  jest.spyOn(services.imageProcessor, 'convertToJpeg').mockReturnValue(new Promise(() => {}));

  for (const name of ['Add receipt', 'Choose photos']) await pressButton(name);

  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('opens an unknown file in the system viewer', async () => {
  await openEditor(buildTextFile('invoice.docx'));
  await pressButton('Open receipt page 1, Not a photo or PDF');

  await pressButton('Open file');

  expect(screen.getByText('On an iPhone, Quick Look opens')).toBeVisible();
});

test('says that a file is missing', async () => {
  const { services } = await createTestContext();
  const [{ captureId, filePath }] = await insertCapture(services, buildReceiptPhoto());
  await services.fileStorage.deletePath(getStoredFileUri(services.fileStorage, filePath));

  await renderApp(services, `/item?captureId=${captureId}`);

  expect(screen.getByText('File missing')).toBeVisible();
});

test('a memo that a call interrupts is kept and plays', async () => {
  const { services } = await openEditor();
  await pressButton('Record voice memo');
  await advanceTime(5_000);

  services.audioRecorder.interruptRecording();
  await advanceTime(500);
  await pressButton('Play voice memo');
  await advanceTime(2_000);

  expect(screen.getByText('0:02 of 0:05')).toBeVisible();
});

test('a memo that a full disk rejects is stored by Try again', async () => {
  const { services } = await openEditor();
  jest.spyOn(services.fileStorage, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Record voice memo');
  await pressButton('Stop recording');

  await pressButton('Try again');

  expect(screen.getByLabelText('Play voice memo')).toBeVisible();
});

test('playback stops when a recording starts', async () => {
  const { services } = await openEditor(buildTextFile('memo.m4a'));
  const stopPlayback = jest.fn();
  jest.spyOn(services.audioPlayer, 'startPlayback').mockReturnValue(stopPlayback);
  await pressButton('Play voice memo');

  await pressButton('Record voice memo');

  expect(stopPlayback).toHaveBeenCalled();
});

test('deletes a voice memo', async () => {
  await openEditor(buildTextFile('memo.m4a'));

  await pressButton('Delete voice memo');

  expect(screen.queryByLabelText('Play voice memo')).toBeNull();
});
