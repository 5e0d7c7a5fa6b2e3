import { normalizeText } from '../text/normalization';
import type { NoteDefinition } from './noteDefinition';
import { NOTE_DEFINITIONS } from './referenceNotes';

const MAX_NOTE_COUNT = 3;
const KEYWORD_SCORE = 3;
const WEAK_KEYWORD_SCORE = 1;
const BACK_REFERENCE_PATTERN = /\b(it|that|those|them|what about|what if)\b/i;

type SelectionHints = {
  /** The best note of the question before. */
  previousNoteId?: string;
  /** The note that the language model chose for a question that names no topic. */
  suggestedNoteId?: string;
};

function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replaceAll("'", '')
      .match(/[a-z]+|\d+/g) ?? []
  );
}

// Only the keyword is inflected. Stemming both sides would match "plan" to "plane" and "due" to "dues".
function listInflections(word: string): string[] {
  // "added" is no form of "ad", nor "feed" of "fee".
  if (word.length <= 2) return [word];
  if (word.endsWith('ee')) return [word, `${word}s`];
  if (word.endsWith('e')) return [word, `${word}s`, `${word}d`, `${word.slice(0, -1)}ing`];
  const doubled = word + word.slice(-1);
  const plural = /(s|x|ch|sh)$/.test(word) ? `${word}es` : `${word.replace(/([^aeou])y$/, '$1ie')}s`;
  return [word, plural, `${word}ed`, `${word}ing`, `${doubled}ed`, `${doubled}ing`];
}

function containsKeyword(questionWords: string[], keyword: string): boolean {
  const inflectionsByWord = splitWords(keyword).map(listInflections);
  return questionWords.some((_, startIndex) =>
    inflectionsByWord.every((inflections, offset) => inflections.includes(questionWords[startIndex + offset] ?? '')),
  );
}

function scoreNote({ keywords, everydayTerms, weakKeywords }: NoteDefinition, questionWords: string[]): number {
  const countMatches = (terms: string): number =>
    terms.split(',').filter((term) => containsKeyword(questionWords, term)).length;
  // Otherwise a list of things, such as "flour, sugar and eggs", would outscore what is asked about them.
  const everydayCount = Math.min(countMatches(everydayTerms), 1);
  return KEYWORD_SCORE * (countMatches(keywords) + everydayCount) + WEAK_KEYWORD_SCORE * countMatches(weakKeywords);
}

/** Lists the notes that match `question` at all, best first. */
function rankNotes(question: string): { id: string; score: number }[] {
  const questionWords = splitWords(question);
  return NOTE_DEFINITIONS.map((note) => ({ id: note.id, score: scoreNote(note, questionWords) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}

export function hasTopicKeyword(question: string): boolean {
  return rankNotes(question).some(({ score }) => score >= KEYWORD_SCORE);
}

/**
 * Selects the notes that fit `question`, best first. The hints come first when `question` names no topic. When it names
 * one but also refers back, the previous note comes last.
 */
export function selectNotes(
  question: string,
  { previousNoteId, suggestedNoteId }: SelectionHints = {},
): NoteDefinition[] {
  const ranking = rankNotes(question);
  const bestScore = ranking[0]?.score ?? 0;
  const minScore = Math.min(bestScore / 2, KEYWORD_SCORE);
  const noteIds: (string | undefined)[] = ranking.filter(({ score }) => score >= minScore).map(({ id }) => id);
  if (bestScore < KEYWORD_SCORE) noteIds.unshift(suggestedNoteId, previousNoteId);
  else if (BACK_REFERENCE_PATTERN.test(question)) noteIds.push(previousNoteId);
  return [...new Set(noteIds)]
    .flatMap((noteId) => NOTE_DEFINITIONS.filter(({ id }) => id === noteId))
    .slice(0, MAX_NOTE_COUNT);
}
