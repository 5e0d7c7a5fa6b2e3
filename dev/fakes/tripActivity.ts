import type { TripActivity, TripActivityContent } from '../../src/services/tripActivity';

export type FakeTripActivity = TripActivity & {
  /** Returns what the Lock Screen would show, or null when there is no activity. */
  getContent(): TripActivityContent | null;
};

export function createFakeTripActivity(): FakeTripActivity {
  let currentContent: TripActivityContent | null = null;
  return {
    getContent: () => currentContent,
    hasActivity: async () => currentContent !== null,
    startActivity: async (content) => void (currentContent = content),
    async updateActivity(content) {
      if (currentContent !== null) currentContent = content;
    },
    endActivity: async () => void (currentContent = null),
  };
}
