import { PermissionDeniedError } from '../../domain/errors/userFacingError';
import { MAX_MEMO_DURATION_MS } from '../../domain/voiceMemos/voiceMemo';
import type { AppState } from '../../services/appState';
import type { Recording } from '../../services/audioRecorder';
import type { Services } from '../../services/services';
import type { SourceFile } from '../capture/convertFile';

const STATUS_INTERVAL_MS = 250;

type RecordingOptions = {
  /** Aborting stops the recording and keeps it. */
  stopSignal: AbortSignal;
  onProgress(durationMs: number): void;
};

/** Resolves on Stop, an interruption, the duration limit or a move to the background, where iOS may end the process. */
function waitUntilFinished(
  appState: AppState,
  recording: Recording,
  { stopSignal, onProgress }: RecordingOptions,
): Promise<void> {
  return new Promise((resolve) => {
    const interval = setInterval(checkStatus, STATUS_INTERVAL_MS);
    const removeAppStateListener = appState.addListener(checkStatus);
    stopSignal.addEventListener('abort', checkStatus);
    checkStatus();

    function checkStatus(): void {
      const { isRecording, durationMs } = recording.getStatus();
      onProgress(durationMs);
      const isInterrupted = !isRecording || appState.getStatus() === 'background';
      if (!stopSignal.aborted && !isInterrupted && durationMs < MAX_MEMO_DURATION_MS) return;
      clearInterval(interval);
      removeAppStateListener();
      stopSignal.removeEventListener('abort', checkStatus);
      resolve();
    }
  });
}

/** Records until it is stopped or interrupted, and returns the file for `storeCapture`. */
export async function recordVoiceMemo(
  services: Pick<Services, 'appState' | 'audioRecorder'>,
  options: RecordingOptions,
): Promise<SourceFile> {
  const recording = await services.audioRecorder.startRecording();
  if (recording === null) {
    throw new PermissionDeniedError('Microphone access is off. Turn it on in Settings, or write a note instead.');
  }
  await waitUntilFinished(services.appState, recording, options);
  // The recorder reports a duration of 0 once it has stopped.
  const durationMs = Math.max(0, Math.round(recording.getStatus().durationMs));
  return { origin: 'recorder', uri: await recording.stopRecording(), durationMs };
}
