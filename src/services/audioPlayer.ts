type PlaybackStatus = { state: 'playing'; positionMs: number } | { state: 'ended' | 'failed' };

export type AudioPlayer = {
  /** Plays `uri` from its start. Returns a function that stops and releases the player, which the caller must call. */
  startPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): () => void;
};
