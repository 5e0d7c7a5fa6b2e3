import { type CalendarDate, formatDate } from '../dates/calendarDate';
import { sumBy } from '../money/arithmetic';
import type { ChatMessage } from './chatMessage';
import type { ReferenceNote } from './referenceNotes';

export const MAX_QUESTION_LENGTH = 1_000;
export const MAX_REPLY_TOKENS = 500;

// The model's 4,096 tokens cover the input and the reply, at three to four English characters each (Apple TN3193).
export const MAX_INPUT_LENGTH = 8_000;

/** One question, the notes selected for it, and as much of the answer as has arrived. */
export type Exchange = { question: string; year: number; notes: ReferenceNote[]; answer: string };

const INSTRUCTIONS = [
  'You explain US federal tax rules to the owner of a small business.',
  'Answer in plain words, in at most five sentences, without Markdown.',
  'Take every rate, limit, date and line number from the reference notes. Never supply one from memory.',
  'If the notes do not answer the question, or are for another tax year, say so and suggest asking an accountant.',
  'You cannot see the owner’s records. You give general information, not advice.',
].join(' ');

function formatNotes(notes: ReferenceNote[]): string {
  if (notes.length === 0) return 'No reference note covers this question.';
  return ['Reference notes:', ...notes.map((note) => `${note.title} (tax year ${note.taxYear}): ${note.text}`)].join(
    '\n',
  );
}

function countCharacters(messages: ChatMessage[]): number {
  return sumBy(messages, ({ content }) => content.length);
}

/** Builds the model's input, with as many of the latest exchanges of `history` as fit in `MAX_INPUT_LENGTH`. */
export function buildMessages({ question, notes }: Exchange, history: Exchange[], today: CalendarDate): ChatMessage[] {
  const messages: ChatMessage[] = [
    { role: 'system', content: `${INSTRUCTIONS} Today is ${formatDate(today)}.\n\n${formatNotes(notes)}` },
    { role: 'user', content: question },
  ];
  for (const exchange of history.filter(({ answer }) => answer !== '').reverse()) {
    const pair: ChatMessage[] = [
      { role: 'user', content: exchange.question },
      { role: 'assistant', content: exchange.answer },
    ];
    if (countCharacters(messages) + countCharacters(pair) > MAX_INPUT_LENGTH) break;
    messages.splice(1, 0, ...pair);
  }
  return messages;
}
