import { createTestServices } from '../../../test/createTestServices';
import { PermissionDeniedError } from '../../domain/errors/userFacingError';
import { recordVoiceMemo } from './recordVoiceMemo';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startMemo(services) {
  const stopController = new AbortController();
  return {
    stopController,
    memo: recordVoiceMemo(services, { stopSignal: stopController.signal, onProgress: () => {} }),
  };
}

test('a call ends the recording and keeps what was recorded', async () => {
  const services = createTestServices();
  const { memo } = startMemo(services);
  await jest.advanceTimersByTimeAsync(3_000);

  services.audioRecorder.interruptRecording();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await memo).toMatchObject({ origin: 'recorder', durationMs: 3_000 });
});

test('a move to the background ends the recording without waiting for a timer', async () => {
  const services = createTestServices();
  const { memo } = startMemo(services);
  await jest.advanceTimersByTimeAsync(3_100);

  services.appState.setStatus('background');

  expect((await memo).durationMs).toBe(3_100);
});

test('a recording stops by itself after ten minutes', async () => {
  const { memo } = startMemo(createTestServices());
  await jest.advanceTimersByTimeAsync(0);

  jest.advanceTimersByTime(600_000);

  expect((await memo).durationMs).toBe(600_000);
});

test('a stop during the permission prompt ends the recording at once', async () => {
  const { memo, stopController } = startMemo(createTestServices());

  stopController.abort();

  expect((await memo).durationMs).toBe(0);
});

test('a denied microphone permission is a PermissionDeniedError', async () => {
  const { memo } = startMemo({ ...createTestServices(), audioRecorder: { startRecording: async () => null } });

  await expect(memo).rejects.toThrow(PermissionDeniedError);
});
