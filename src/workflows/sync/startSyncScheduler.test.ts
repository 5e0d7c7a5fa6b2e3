import { createSyncedPhones, editRecord } from '../../../test/sync/phones';
import { disableSync, enableSync } from './configureSync';
import { startSyncScheduler } from './startSyncScheduler';

const MS_PER_HOUR = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts the scheduler, and waits until its backoff has reached the maximum. */
async function startIdleScheduler() {
  const { first: phone, item } = await createSyncedPhones();
  const stopScheduler = startSyncScheduler(phone);
  await jest.advanceTimersByTimeAsync(600_000);
  return { phone, item, stopScheduler, listFiles: jest.spyOn(phone.cloudContainer, 'listFiles') };
}

test('syncs at launch, and retries a failure with exponential backoff', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { first } = await createSyncedPhones();
  const attemptTimes = [];
  first.cloudContainer.listFiles = async () => {
    attemptTimes.push(Date.now());
    throw new Error('injected failure');
  };

  startSyncScheduler(first);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(attemptTimes).toEqual([0, 2_000, 6_000, 14_000, 30_000]);
});

test('syncs on foreground', async () => {
  const { phone, listFiles } = await startIdleScheduler();

  phone.appState.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listFiles).toHaveBeenCalled();
});

test('uploads two quick edits once, two seconds after the last', async () => {
  const { phone, item } = await startIdleScheduler();
  const uploadFile = jest.spyOn(phone.cloudContainer, 'uploadFile');

  await editRecord(phone, 'item', item.id, { note: 'First' });
  await jest.advanceTimersByTimeAsync(1_000);
  await editRecord(phone, 'item', item.id, { note: 'Second' });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('syncs as soon as sync is turned on', async () => {
  const { phone, listFiles } = await startIdleScheduler();
  await disableSync(phone);
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

  await enableSync(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(listFiles).toHaveBeenCalled();
});

test('does not sync after it is stopped', async () => {
  const { stopScheduler, listFiles } = await startIdleScheduler();

  stopScheduler();
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

  expect(listFiles).not.toHaveBeenCalled();
});
