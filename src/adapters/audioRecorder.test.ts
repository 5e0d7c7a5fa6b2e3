import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { audioRecorder } from './audioRecorder';

const mockKeepAwakeTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockKeepAwakeTags.delete(tag),
}));

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: {} } },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

beforeEach(() => mockKeepAwakeTags.clear());

/** Like the native recorder, it takes a new file when it is prepared, and records only in a recording audio mode. */
function installNativeRecorder() {
  const recorder = {
    uri: 'file:///unprepared.m4a',
    async prepareToRecordAsync() {
      this.uri = 'file:///prepared.m4a';
    },
    record() {
      const [mode] = setAudioModeAsync.mock.lastCall;
      if (!mode.allowsRecording || !mode.playsInSilentMode) throw new Error('Recording not allowed');
    },
    stop: async () => {},
    release: () => {},
  };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  return recorder;
}

test('returns null when the microphone permission is denied', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await audioRecorder.startRecording()).toBeNull();
});

test('returns the recorded file after a media services reset gives the recorder a new one', async () => {
  const nativeRecorder = installNativeRecorder();
  const recording = await audioRecorder.startRecording();

  nativeRecorder.uri = 'file:///after-reset.m4a';

  expect(await recording.stopRecording()).toBe('file:///prepared.m4a');
});

test('leaves the recording audio mode after a stop', async () => {
  installNativeRecorder();

  await (await audioRecorder.startRecording()).stopRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

test('deactivates the audio session after a stop', async () => {
  installNativeRecorder();

  await (await audioRecorder.startRecording()).stopRecording();

  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('prevents Auto-Lock only while it records', async () => {
  installNativeRecorder();

  const recording = await audioRecorder.startRecording();
  expect(mockKeepAwakeTags.size).toBe(1);

  await recording.stopRecording();
  expect(mockKeepAwakeTags.size).toBe(0);
});
