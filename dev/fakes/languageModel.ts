import type { LanguageModel, ModelAvailability, ReplyRequest } from '../../src/services/languageModel';

export type FakeLanguageModel = LanguageModel & {
  requests: ReplyRequest[];
  setAvailability(availability: ModelAvailability): void;
  /** Makes the next request reject with `message`. Each call queues one failure. */
  failNextRequest(message: string): void;
};

export const SAMPLE_REPLY =
  'This is a sample reply, not an answer. On an iPhone, Apple Intelligence answers here from the notes below.';

const WORD_INTERVAL_MS = 30;

/** Streams `SAMPLE_REPLY` word by word, whatever the question. */
export function createFakeLanguageModel(): FakeLanguageModel {
  const requests: ReplyRequest[] = [];
  const failureMessages: string[] = [];
  let availability: ModelAvailability = 'available';

  return {
    requests,
    setAvailability: (value) => void (availability = value),
    failNextRequest: (message) => void failureMessages.push(message),
    getAvailability: () => availability,
    async streamReply(request) {
      requests.push(request);
      const failureMessage = failureMessages.shift();
      if (failureMessage !== undefined) throw new Error(failureMessage);

      const words = SAMPLE_REPLY.split(' ');
      for (let wordCount = 1; wordCount <= words.length && !request.signal.aborted; wordCount++) {
        request.onText(words.slice(0, wordCount).join(' '));
        await new Promise((resolve) => setTimeout(resolve, WORD_INTERVAL_MS));
      }
    },
  };
}
