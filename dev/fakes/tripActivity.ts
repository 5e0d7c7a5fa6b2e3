import type { AppState } from '../../src/services/appState';
import type { TripActivity, TripActivityContent } from '../../src/services/tripActivity';

export type FakeTripActivity = TripActivity & {
  /** Returns what the Lock Screen would show, or null when there is no activity. */
  getContent(): TripActivityContent | null;
};

export function createFakeTripActivity(appState: AppState): FakeTripActivity {
  let currentContent: TripActivityContent | null = null;
  return {
    getContent: () => currentContent,
    hasActivity: async () => currentContent !== null,
    async startActivity(content) {
      if (appState.getStatus() === 'background') throw new Error('startActivity requires the foreground');
      currentContent = content;
    },
    async updateActivity(content) {
      if (currentContent !== null) currentContent = content;
    },
    endActivity: async () => void (currentContent = null),
  };
}
