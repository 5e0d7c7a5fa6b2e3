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
  return normalizeText(text).match(/[a-z]+|\d+/g) ?? [];
}

// Only the keyword is inflected. Stemming both sides would match "plan" to "plane" and "due" to "dues".
function listInflections(word: string): string[] {
  if (word.endsWith('e')) return [word, `${word}s`, `${word}d`, `${word.slice(0, -1)}ing`];
  const doubled = word + word.slice(-1);
  const plural = /(s|x|ch|sh)$/.test(word) ? `${word}es` : `${word.replace(/([^aeou])y$/, '$1ie')}s`;
  return [word, plural, `${word}ed`, `${word}ing`, `${doubled}ed`, `${doubled}ing`];
}

function buildKeywordPattern(keyword: string): RegExp {
  const wordPatterns = splitWords(keyword).map((word) => `(?:${listInflections(word).join('|')})`);
  return new RegExp(`\\b${wordPatterns.join(' ')}\\b`);
}

function countMatches(questionText: string, keywords: string): number {
  return keywords.split(',').filter((keyword) => buildKeywordPattern(keyword).test(questionText)).length;
}

/** Lists the notes that match `question` at all, best first. */
function rankNotes(question: string): { id: string; score: number }[] {
  const text = splitWords(question).join(' ');
  return NOTE_DEFINITIONS.map(({ id, keywords, weakKeywords }) => ({
    id,
    score: KEYWORD_SCORE * countMatches(text, keywords) + WEAK_KEYWORD_SCORE * countMatches(text, weakKeywords),
  }))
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
  const noteIds: (string | undefined)[] = ranking.filter(({ score }) => score >= bestScore / 2).map(({ id }) => id);
  if (bestScore < KEYWORD_SCORE) noteIds.unshift(suggestedNoteId, previousNoteId);
  else if (BACK_REFERENCE_PATTERN.test(question)) noteIds.push(previousNoteId);
  return [...new Set(noteIds)]
    .flatMap((noteId) => NOTE_DEFINITIONS.filter(({ id }) => id === noteId))
    .slice(0, MAX_NOTE_COUNT);
}
