import { createAudioPlayer } from 'expo-audio';
import { audioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async () => {},
}));

function installNativePlayer() {
  const player = { addListener: jest.fn(() => ({ remove() {} })), play: jest.fn(), pause() {}, release() {} };
  createAudioPlayer.mockReturnValue(player);
  return player;
}

test.each([
  [
    { error: null, didJustFinish: false, currentTime: 1.5 },
    { state: 'playing', positionMs: 1_500 },
  ],
  [{ error: null, didJustFinish: true, currentTime: 5 }, { state: 'ended' }],
  [{ error: 'Cannot Open', didJustFinish: false, currentTime: 0 }, { state: 'failed' }],
])('maps the native status %j to %j', (nativeStatus, expectedStatus) => {
  const player = installNativePlayer();
  const onStatus = jest.fn();
  audioPlayer.startPlayback('file:///memo.m4a', onStatus);
  const [, emitStatus] = player.addListener.mock.lastCall;

  emitStatus(nativeStatus);

  expect(onStatus).toHaveBeenCalledWith(expectedStatus);
});

test('does not play a player that was released while the audio mode was being set', async () => {
  const player = installNativePlayer();
  const stopPlayback = audioPlayer.startPlayback('file:///memo.m4a', () => {});

  stopPlayback();
  await new Promise(setImmediate);

  expect(player.play).not.toHaveBeenCalled();
});
