import { SAMPLE_REPLY } from '../../../dev/fakes/languageModel';
import { createTestContext, insertExpense, insertRecord } from '../../../test/records';
import { askQuestion } from './askQuestion';

const QUESTION = 'Can I write off lunch with a client?';

let services, business;

beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2027-01-08T12:00:00Z' }));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function sendQuestion(question, options = {}) {
  const { signal } = new AbortController();
  const request = { question, history: [], signal, onProgress() {}, ...options };
  const [exchange] = await Promise.all([askQuestion(services, request), jest.runAllTimersAsync()]);
  return exchange;
}

function createExchange(question, answer = 'Yes.') {
  return { question, answer, year: 2026, notes: [] };
}

function getLastPrompt() {
  return services.languageModel.requests
    .at(-1)
    .messages.map(({ content }) => content)
    .join('\n');
}

function listLastQuestions() {
  const { messages } = services.languageModel.requests.at(-1);
  return messages.filter(({ role }) => role === 'user').map(({ content }) => content);
}

test('puts the selected note in the prompt', async () => {
  const { notes } = await sendQuestion(QUESTION);

  expect(getLastPrompt()).toContain(`Business meals (tax year 2026): ${notes[0].text}`);
});

test('asks the model for the topic of a question without a keyword', async () => {
  jest
    .spyOn(services.languageModel, 'streamReply')
    .mockImplementationOnce(async ({ onText }) => onText('Topic: business meals.'));

  const { notes } = await sendQuestion('We had dumplings with a buyer');

  expect(notes).toMatchObject([{ id: 'meals' }]);
});

test('still answers when the request for a topic fails', async () => {
  services.languageModel.failNextRequest('GenerationError error -1');

  expect(await sendQuestion('We had dumplings with a buyer')).toMatchObject({ answer: SAMPLE_REPLY, notes: [] });
});

test('uses a mileage rate that the owner entered', async () => {
  await insertRecord(services, 'mileage_rate', { effectiveFrom: '2027-01-01', millsPerMile: 775 });

  await sendQuestion('What is the mileage rate this year?');

  expect(getLastPrompt()).toContain('The rate for 2027 is 77.5¢');
});

test('puts none of the owner’s records in the prompt', async () => {
  await insertExpense(services, { business, categoryId: 'meals', merchant: 'Juniper Cafe' });

  await sendQuestion(QUESTION);

  expect(getLastPrompt()).not.toMatch(/Bakery|Juniper/);
});

test('a follow-up keeps the year of the question before', async () => {
  const firstExchange = await sendQuestion('Who needed a 1099 in 2025?');

  const { notes } = await sendQuestion('Even by check?', { history: [firstExchange] });

  expect(notes[0]).toMatchObject({ id: 'contractors', taxYear: 2025 });
});

test('drops the oldest exchanges that do not fit in the context window', async () => {
  const history = ['first', 'second', 'third', 'fourth'].map((question) => createExchange(question, 'x'.repeat(3_000)));

  await sendQuestion(QUESTION, { history });

  expect(listLastQuestions()).toEqual(['third', 'fourth', QUESTION]);
});

test('retries once without the history after a failure', async () => {
  services.languageModel.failNextRequest('Exceeded model context window size');

  const { answer } = await sendQuestion(QUESTION, { history: [createExchange('first')] });

  expect(listLastQuestions()).toEqual([QUESTION]);
  expect(answer).toBe(SAMPLE_REPLY);
});

test('an abort keeps the answer so far', async () => {
  const controller = new AbortController();

  const exchange = await sendQuestion(QUESTION, {
    signal: controller.signal,
    onProgress: ({ answer }) => answer === 'This is' && controller.abort(),
  });

  expect(exchange.answer).toBe('This is');
});

test.each([
  ['Exceeded model context window size', 'Try a shorter question.'],
  ['Detected content likely to be unsafe', 'The helper wouldn’t answer that.'],
  ['Apple Intelligence model is not available', 'Apple Intelligence isn’t ready.'],
  ['GenerationError error -1', 'The helper couldn’t answer just now.'],
])('explains "%s" as "%s"', async (description, expectedMessage) => {
  services.languageModel.failNextRequest(description);

  await expect(sendQuestion(QUESTION)).rejects.toThrow(expectedMessage);
});

test('treats an empty reply as a failure', async () => {
  jest.spyOn(services.languageModel, 'streamReply').mockResolvedValue();

  await expect(sendQuestion(QUESTION)).rejects.toThrow('The helper couldn’t answer just now.');
});

test('refuses a question of more than 1,000 characters', async () => {
  await expect(sendQuestion('x'.repeat(1_001))).rejects.toThrow('Keep your question to 1,000 characters or fewer.');
});
