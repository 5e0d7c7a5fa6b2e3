export type TripActivityContent = {
  /** Null when the trip's business has a lock. */
  progress: { startedAt: number; milesText: string } | null;
  /** The route that a tap on the activity opens. */
  href: string;
  /** The route that its Stop button opens. */
  stopHref: string;
  /** Without an update by this instant, the activity marks its miles as out of date. */
  staleAt: number;
};

/** The Live Activity of the running trip, on the Lock Screen and in the Dynamic Island. Every method can reject. */
export type TripActivity = {
  hasActivity(): Promise<boolean>;
  /** Rejects in the background, and when Live Activities are turned off. */
  startActivity(content: TripActivityContent): Promise<void>;
  /** Does nothing when no activity exists. */
  updateActivity(content: TripActivityContent): Promise<void>;
  /** Does nothing when no activity exists. */
  endActivity(): Promise<void>;
};
