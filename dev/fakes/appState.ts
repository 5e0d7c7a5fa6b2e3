import { createEmitter } from '../../src/domain/listeners/emitter';
import type { AppState, AppStatus } from '../../src/services/appState';

export type FakeAppState = AppState & { setStatus(status: AppStatus): void };

export function createFakeAppState(): FakeAppState {
  const { addListener, emit } = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    addListener,
    getStatus: () => currentStatus,
    setStatus(status) {
      currentStatus = status;
      emit(status);
    },
  };
}
