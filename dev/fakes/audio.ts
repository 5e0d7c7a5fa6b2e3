import type { AudioPlayer } from '../../src/services/audioPlayer';
import type { AudioRecorder } from '../../src/services/audioRecorder';
import { type Host, writeTemporaryFile } from './host';

const STATUS_INTERVAL_MS = 500;

export type FakeAudioRecorder = AudioRecorder & {
  /** Pauses the current recording without an event, as an incoming call does. */
  interruptRecording(): void;
};

/** A recorder without a microphone. Its file holds only the duration in milliseconds, as text. */
export function createFakeAudioRecorder(host: Host): FakeAudioRecorder {
  let interruptedAtMs: number | null = null;
  return {
    async startRecording() {
      const startedAtMs = Date.now();
      const getDurationMs = (): number => (interruptedAtMs ?? Date.now()) - startedAtMs;
      interruptedAtMs = null;
      return {
        getStatus: () => ({ isRecording: interruptedAtMs === null, durationMs: getDurationMs() }),
        stopRecording: () =>
          writeTemporaryFile(host, { name: 'recording.m4a', bytes: new TextEncoder().encode(String(getDurationMs())) }),
      };
    },
    interruptRecording() {
      interruptedAtMs = Date.now();
    },
  };
}

/** Plays a file of the fake recorder silently for its duration, and fails on any other file. */
export function createFakeAudioPlayer({ fileStorage }: Host): AudioPlayer {
  return {
    startPlayback(uri, onStatus) {
      const startedAtMs = Date.now();
      const interval = setInterval(async () => {
        const durationMs = Number(new TextDecoder().decode(await fileStorage.readFile(uri)));
        const positionMs = Date.now() - startedAtMs;
        if (Number.isNaN(durationMs)) onStatus({ state: 'failed' });
        else onStatus(positionMs < durationMs ? { state: 'playing', positionMs } : { state: 'ended' });
      }, STATUS_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
