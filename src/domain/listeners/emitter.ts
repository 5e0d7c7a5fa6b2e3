export type Emitter<Payload> = {
  /** Returns a function that removes `listener`. */
  addListener(listener: (payload: Payload) => void): () => void;
  emit(payload: Payload): void;
};

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  };
}
