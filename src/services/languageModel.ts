import type { ChatMessage } from '../domain/taxHelper/chatMessage';

/** `unavailable` covers an ineligible iPhone, Apple Intelligence turned off, and a model that is still downloading. */
export type ModelAvailability = 'available' | 'unsupportedOs' | 'unavailable';

export type ReplyRequest = {
  /** The whole conversation, because the model keeps no state. The last message must be the user's. */
  messages: ChatMessage[];
  maxTokens: number;
  signal: AbortSignal;
  /** Called with the whole reply so far. */
  onText(text: string): void;
};

/** The on-device language model. */
export type LanguageModel = {
  getAvailability(): ModelAvailability;
  /** Resolves when the reply is complete or `signal` aborts. Rejects with the system's description of a failure. */
  streamReply(request: ReplyRequest): Promise<void>;
};
