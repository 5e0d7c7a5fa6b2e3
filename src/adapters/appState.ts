import { AppState as NativeAppState } from 'react-native';
import type { AppState, AppStatus } from '../services/appState';

function convertStatus(nativeStatus: string | null | undefined): AppStatus {
  return nativeStatus === 'background' || nativeStatus === 'inactive' ? nativeStatus : 'active';
}

export const appState: AppState = {
  getStatus: () => convertStatus(NativeAppState.currentState),
  addListener(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => listener(convertStatus(status)));
    return () => subscription.remove();
  },
};
