export type Recording = {
  /** `isRecording` turns false, without an event, when the system interrupts the recording for a call. */
  getStatus(): { isRecording: boolean; durationMs: number };
  /** Finishes the temporary file and returns its URI, also after an interruption. Call it once. */
  stopRecording(): Promise<string>;
};

export type AudioRecorder = {
  /** Returns null when the microphone permission is denied. */
  startRecording(): Promise<Recording | null>;
};
