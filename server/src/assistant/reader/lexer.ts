import type { LocalDate } from '@dawnline/core/time/days';
import xor from 'lodash/xor.js';
import { matchClockLimit } from './clock-limits';
import { buildHabitPhrases, removeHabitQualifiers } from './habit-phrases';
import { normaliseWords } from './normalise';
import { PERIOD_WORDS, periodAt } from './periods';
import { PHRASES, type Phrases } from './phrase-table';
import { REAL_WORDS } from './real-words';
import { REWRITE_WORDS, rewriteWords } from './rewrites';
import { correctWord } from './spelling';
import { CHANGE_CUES, COMPARISON_CUES, is, isSubjectWord, type Token } from './tokens';
import { isUnreadable } from './unreadable';

export interface LexerContext {
  today: LocalDate;
  habits: readonly string[];
  /** By habit name. */
  habitUnits?: ReadonlyMap<string, string | null>;
}

/** The tokens of a phrase, and its word count. */
type Match = [Token[], number];

export const MAX_WORDS = 60;
const MAX_PHRASE_WORDS = 12;
const ASKS_WHEN = /^when (was|did|is|were|do|have|has)\b/;
const OVER_A_LIMIT = /^over (\d|(my (\w+ ){0,2})?(target|goal|budget|limit|average|baseline))/;
const RANGE_PREPOSITIONS = ['from', 'to', 'by', 'through', 'around'];
const STATEMENT_OPENERS = ['i', 'ive', 'im', 'just'];
const QUESTION_WORDS = ['how', 'hows', 'what', 'whats'];
const AUXILIARY_VERBS = ['did', 'do', 'is', 'was', 'am', 'have', 'has'];

function listWords(phrases: Phrases): string[] {
  return [...phrases.keys()].flatMap((phrase) => phrase.split(' '));
}

const KNOWN_WORDS = new Set([...listWords(PHRASES), ...PERIOD_WORDS]);

function getMeaning(word: string): string {
  const tokens = PHRASES.get(word);
  return tokens?.length ? JSON.stringify(tokens) : word;
}

/** A word becomes filler only if it has the same letters, or "cold" would be dropped as "could". */
function correctSpelling(word: string, isKnown: (word: string) => boolean): string {
  if (REWRITE_WORDS.has(word) || REAL_WORDS.has(word)) return word;
  const isCandidate = (candidate: string): boolean =>
    isKnown(candidate) &&
    (PHRASES.get(candidate)?.length !== 0 || xor([...word], [...candidate]).length === 0);
  return correctWord(word, isCandidate, getMeaning);
}

/** Numbers, and words whose meaning depends on an adjacent number. */
function readNumericWord(
  word: string,
  previous: Token | undefined,
  lookahead: string[],
): Token[] | undefined {
  if (/^\d*\.?\d+$/.test(word)) return [{ type: 'number', value: Number(word) }];
  if (/^\d+(st|nd|rd|th)$/.test(word)) return [{ type: 'position', value: parseInt(word, 10) }];
  if (word === 'over' && OVER_A_LIMIT.test(lookahead.join(' '))) return PHRASES.get('above');
  if (!is(previous, 'number')) return undefined;
  if (word === 'min') return PHRASES.get('minutes');
  return word === 'hr' ? PHRASES.get('hours') : undefined;
}

/** A bare "up" or "down" is a direction only after a metric: "is my HRV up", not "HRV up to Friday". */
function isVerbParticle(
  word: string,
  previous: Token | undefined,
  next: string | undefined,
): boolean {
  return (word === 'up' || word === 'down') && (!isSubjectWord(previous) || next === 'to');
}

/** True for "from Monday" and "by 3 January". Outside a comparison, that date is one end of a range. */
function isOpenRange(token: Token | undefined, previousWord: string, head: Token[]): boolean {
  const isNamedDate =
    is(token, 'period') && 'from' in token.value && token.value.from === token.value.to;
  const isCompared = head.some((word) => is(word, 'cue', ...COMPARISON_CUES, ...CHANGE_CUES));
  return isNamedDate && RANGE_PREPOSITIONS.includes(previousWord) && !isCompared;
}

/**
 * True if a question starts at `index`, after a statement with data words: "just woke up, how much
 * REM?". The rules would read that statement's tokens, `head`, as a second subject or a filter.
 */
function followsStatement(words: string[], index: number, head: Token[]): boolean {
  const [firstWord = '', previousWord, word = ''] = [words[0], words[index - 1], words[index]];
  const startsQuestion =
    (QUESTION_WORDS.includes(word) && previousWord !== 'and') ||
    (AUXILIARY_VERBS.includes(word) && previousWord === ',');
  const hasDataWord = head.some(
    (token) => isSubjectWord(token) || ['activity', 'habit', 'meal'].includes(token.type),
  );
  return STATEMENT_OPENERS.includes(firstWord) && startsQuestion && hasDataWord;
}

function matchLongestPhrase(
  lookahead: string[],
  previous: Token | undefined,
  habitPhrases: Phrases,
  today: LocalDate,
): Match | null {
  if (ASKS_WHEN.test(lookahead.join(' '))) return [[{ type: 'ask', value: 'when' }], 1];
  const clockLimit = matchClockLimit(lookahead);
  if (clockLimit) return clockLimit;
  const [period, periodLength] = periodAt(lookahead, today) ?? [];
  for (let length = lookahead.length; length > 0; length--) {
    if (period && periodLength === length) return [[{ type: 'period', value: period }], length];
    const phrase = lookahead.slice(0, length).join(' ');
    if (isVerbParticle(phrase, previous, lookahead[1])) return null;
    const tokens =
      readNumericWord(phrase, previous, lookahead) ??
      habitPhrases.get(phrase) ??
      PHRASES.get(phrase);
    if (tokens) return [tokens, length];
  }
  return null;
}

/** Null unless every word is known. */
export function tokenise(
  question: string,
  { today, habits, habitUnits = new Map() }: LexerContext,
): Token[] | null {
  const inputWords = normaliseWords(question);
  if (inputWords.length > MAX_WORDS) return null;
  const habitPhrases = buildHabitPhrases(habits);
  const habitWords = new Set(listWords(habitPhrases));
  const isKnown = (word: string): boolean => KNOWN_WORDS.has(word) || habitWords.has(word);
  const words = rewriteWords(inputWords.map((word) => correctSpelling(word, isKnown)));
  if (isUnreadable(words)) return null;

  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    if (followsStatement(words, index, tokens)) return null;
    const lookahead = words.slice(index, index + MAX_PHRASE_WORDS);
    const match = matchLongestPhrase(lookahead, tokens.at(-1), habitPhrases, today);
    if (!match) return null;
    const [phraseTokens, wordCount] = match;
    if (isOpenRange(phraseTokens[0], words[index - 1] ?? '', tokens)) return null;
    tokens.push(...phraseTokens);
    index += wordCount;
  }
  return removeHabitQualifiers(tokens, habitUnits);
}
