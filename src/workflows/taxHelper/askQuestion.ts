import { loadRateTable } from '../../database/mileageRateRepository';
import { getFilingYear } from '../../domain/dates/periods';
import { UserFacingError } from '../../domain/errors/userFacingError';
import {
  buildMessages,
  type Exchange,
  MAX_QUESTION_LENGTH,
  MAX_REPLY_TOKENS,
} from '../../domain/taxHelper/buildMessages';
import { describeModelFailure } from '../../domain/taxHelper/describeModelFailure';
import { findAskedYear } from '../../domain/taxHelper/findAskedYear';
import { buildNote } from '../../domain/taxHelper/referenceNotes';
import { hasTopicKeyword, selectNotes } from '../../domain/taxHelper/selectNotes';
import { buildTopicMessages, findSuggestedNoteId, MAX_TOPIC_TOKENS } from '../../domain/taxHelper/topicPrompt';
import { groupThousands } from '../../domain/text/formatting';
import type { Services } from '../../services/services';

type HelperServices = Pick<Services, 'clock' | 'database' | 'languageModel'>;

type QuestionRequest = {
  question: string;
  /** The earlier exchanges, oldest first. */
  history: Exchange[];
  signal: AbortSignal;
  /** Called before the model starts, and each time the answer grows. */
  onProgress(exchange: Exchange): void;
};

async function requestSuggestedNoteId(
  { languageModel }: HelperServices,
  { question, history, signal }: QuestionRequest,
): Promise<string | undefined> {
  const messages = buildTopicMessages(question, history.at(-1)?.question);
  let reply = '';
  try {
    await languageModel.streamReply({
      messages,
      maxTokens: MAX_TOPIC_TOKENS,
      signal,
      onText: (text) => (reply = text),
    });
  } catch {
    // The suggestion is optional. If the fault persists, the request for the answer reports it.
    return undefined;
  }
  return findSuggestedNoteId(reply);
}

// The mileage rates are all that the helper reads from the database.
async function startExchange(services: HelperServices, request: QuestionRequest): Promise<Exchange> {
  const { question, history, onProgress } = request;
  const today = services.clock.getToday();
  const previous = history.at(-1);
  const year = findAskedYear(question, today) ?? previous?.year ?? getFilingYear(today, 1);
  const exchange = { question, year, notes: [], answer: '' };
  onProgress(exchange);

  const suggestedNoteId = hasTopicKeyword(question) ? undefined : await requestSuggestedNoteId(services, request);
  const definitions = selectNotes(question, { previousNoteId: previous?.notes[0]?.id, suggestedNoteId });
  const rateTable = await loadRateTable(services.database);
  return { ...exchange, notes: definitions.map((definition) => buildNote(definition, { year, today, rateTable })) };
}

async function streamAnswer(
  { clock, languageModel }: HelperServices,
  exchange: Exchange,
  { history, signal, onProgress }: QuestionRequest,
): Promise<Exchange> {
  let answer = '';
  onProgress(exchange);
  await languageModel.streamReply({
    messages: buildMessages(exchange, history, clock.getToday()),
    maxTokens: MAX_REPLY_TOKENS,
    signal,
    onText(text) {
      // The model can emit Markdown's bold markers despite its instructions, and the screen shows plain text.
      answer = text.replaceAll('**', '').trim();
      onProgress({ ...exchange, answer });
    },
  });
  if (answer === '' && !signal.aborted) throw new Error('streamReply completed with an empty reply');
  return { ...exchange, answer };
}

/** Resolves with the answer so far when `signal` aborts. Throws a `UserFacingError` when the model fails. */
export async function askQuestion(services: HelperServices, request: QuestionRequest): Promise<Exchange> {
  if (request.question.length > MAX_QUESTION_LENGTH) {
    throw new UserFacingError(`Keep your question to ${groupThousands(MAX_QUESTION_LENGTH)} characters or fewer.`);
  }
  const exchange = await startExchange(services, request);
  try {
    return await streamAnswer(services, exchange, request).catch((error: unknown) => {
      if (request.history.length === 0) throw error;
      // The history can be what overflowed or what the model refused, so one more attempt omits it.
      return streamAnswer(services, exchange, { ...request, history: [] });
    });
  } catch (error) {
    throw new UserFacingError(describeModelFailure(error), { cause: error });
  }
}
