import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import type { AudioPlayer } from '../services/audioPlayer';

export const audioPlayer: AudioPlayer = {
  startPlayback(uri, onStatus) {
    const player = createAudioPlayer({ uri });
    let isReleased = false;
    const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish, currentTime }) => {
      if (error) onStatus({ state: 'failed' });
      else if (didJustFinish) onStatus({ state: 'ended' });
      else onStatus({ state: 'playing', positionMs: 1_000 * currentTime });
    });
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
      // The recorder deactivates audio when it stops, and `play` does nothing until it is active again.
      .then(() => setIsAudioActiveAsync(true))
      .then(() => {
        if (!isReleased) player.play();
      })
      .catch(() => onStatus({ state: 'failed' }));

    return () => {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.release();
    };
  },
};
