import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { AudioRecorder } from '../services/audioRecorder';

// Mono AAC in .m4a, about 0.5 MB a minute. The constructor takes the iOS options at the top level.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  ...RecordingPresets.HIGH_QUALITY.ios,
  numberOfChannels: 1,
  bitRate: 64_000,
};

const KEEP_AWAKE_TAG = 'voice-memo';

// Music that the recording interrupted resumes only when the session is deactivated, which `stop` does not do.
async function endAudioSession(): Promise<void> {
  await setIsAudioActiveAsync(false).catch(console.warn);
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(console.warn);
}

export const audioRecorder: AudioRecorder = {
  async startRecording() {
    if (!(await requestRecordingPermissionsAsync()).granted) return null;
    // iOS rejects allowsRecording without playsInSilentMode.
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    await setIsAudioActiveAsync(true);
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    await recorder.prepareToRecordAsync();
    // A reset of the system's media services points the recorder at a new, empty file, so the URI is read now.
    const { uri } = recorder;
    if (uri === null) throw new Error('recorder.uri must be set after prepareToRecordAsync, got null');
    recorder.record();
    // Auto-Lock would move the app to the background, which ends the recording.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);

    return {
      getStatus() {
        const { isRecording, durationMillis } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis };
      },
      async stopRecording() {
        deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
        await recorder.stop();
        recorder.release();
        await endAudioSession();
        return uri;
      },
    };
  },
};
