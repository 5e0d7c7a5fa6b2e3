import { normalizeText } from '../text/normalization';
import type { ChatMessage } from './chatMessage';
import { NOTE_DEFINITIONS } from './referenceNotes';

export const MAX_TOPIC_TOKENS = 30;

/** Asks the model which note fits `question`. It knows what no keyword list can, such as that an F-150 is a truck. */
export function buildTopicMessages(question: string, previousQuestion: string | undefined): ChatMessage[] {
  const instructions = [
    'Choose the tax topic that best fits the last question of a small-business owner.',
    'Reply with exactly one line of this list, and nothing else:',
    ...NOTE_DEFINITIONS.map(({ title }) => title),
    'None of these',
  ];
  const context = previousQuestion === undefined ? '' : `Earlier question: ${previousQuestion}\n`;
  return [
    { role: 'system', content: instructions.join('\n') },
    { role: 'user', content: `${context}Last question: ${question}` },
  ];
}

/** Returns the id of the note whose title is in `reply`. */
export function findSuggestedNoteId(reply: string): string | undefined {
  return NOTE_DEFINITIONS.find(({ title }) => normalizeText(reply).includes(normalizeText(title)))?.id;
}
