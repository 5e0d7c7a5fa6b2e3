import { createURL } from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';
import type { TripActivity, TripActivityContent } from '../services/tripActivity';
import { renderTripActivity, type TripActivityProps } from './tripActivityLayout';

const factory = createLiveActivity('TripActivity', renderTripActivity);

function convertContent({ progress, stopHref }: TripActivityContent): TripActivityProps {
  return { progress: progress ?? undefined, stopUrl: createURL(stopHref) };
}

// An activity outlives the process, so each method asks the system for the instances.
export const tripActivity: TripActivity = {
  hasActivity: async () => factory.getInstances().length > 0,

  async startActivity(content) {
    factory.start(convertContent(content), createURL(content.href), new Date(content.staleAt));
  },

  async updateActivity(content) {
    for (const activity of factory.getInstances()) {
      await activity.update(convertContent(content), new Date(content.staleAt));
    }
  },

  async endActivity() {
    for (const activity of factory.getInstances()) await activity.end('immediate');
  },
};
