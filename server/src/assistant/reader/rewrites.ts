import { DATES } from './idioms/dates';
import { HABITS_AND_FOOD } from './idioms/habits-and-food';
import type { Idiom } from './idioms/idiom';
import { LEARNER_FORMS } from './idioms/learner-forms';
import { OPENINGS } from './idioms/openings';
import { REDUNDANT_WORDS } from './idioms/redundant-words';
import { SLEEP } from './idioms/sleep';
import { STATISTICS } from './idioms/statistics';
import { STREAKS } from './idioms/streaks';
import { TRAINING } from './idioms/training';
import { STANDARD_FORMS } from './variants';
import { rewriteYesNoQuestion } from './yes-no';

/** Applied in this order. */
const IDIOMS: Idiom[] = [
  OPENINGS,
  REDUNDANT_WORDS,
  LEARNER_FORMS,
  HABITS_AND_FOOD,
  TRAINING,
  STREAKS,
  STATISTICS,
  DATES,
  SLEEP,
].flat();

/** Every word of the text and of a pattern is preceded by a space. */
const WILDCARDS = new Map([
  ['^', '^'],
  ['$', '$'],
  ['#', String.raw` [\d.]+`],
  ['_', String.raw` \S+`],
  ['...', String.raw`(?: \S+)*`],
]);
const WORD_END = '(?= |$)';

function compileSlot(slot: string): string {
  if (slot.endsWith('?')) return `(?:${compileSlot(slot.slice(0, -1))})?`;
  return WILDCARDS.get(slot) ?? ` (?:${slot.replaceAll('/', '|').replace('comma', ',')})`;
}

function compilePattern(pattern: string): string {
  const phrases = pattern.split(', ').map((phrase) => phrase.split(' ').map(compileSlot).join(''));
  return `(?:${phrases.join('|')})${WORD_END}`;
}

function compileIdiom(idiom: Idiom): RegExp {
  const { precededBy, notPrecededBy, words, followedBy, notFollowedBy } = idiom;
  const parts = [
    // Keeps the lookbehinds from running at every character of a long word.
    WORD_END,
    precededBy && `(?<=${compilePattern(precededBy)})`,
    notPrecededBy && `(?<!${compilePattern(notPrecededBy)})`,
    compilePattern(words),
    followedBy && `(?=${compilePattern(followedBy)})`,
    notFollowedBy && `(?!${compilePattern(notFollowedBy)})`,
  ];
  return new RegExp(parts.filter(Boolean).join(''), 'g');
}

const COMPILED_IDIOMS = IDIOMS.map((idiom) => ({
  pattern: compileIdiom(idiom),
  replacement: ` ${idiom.replacement}`,
}));

/** Exempt from spelling correction, since the patterns must see them as typed. */
export const REWRITE_WORDS = new Set([
  ...STANDARD_FORMS.keys(),
  ...IDIOMS.flatMap(({ words }) => words.match(/[a-z]+/g) ?? []),
]);

/** Replaces nonstandard and context-dependent words, so that each phrase has one meaning. */
export function rewriteWords(words: string[]): string[] {
  let text = words.map((word) => ` ${STANDARD_FORMS.get(word) ?? word}`).join('');
  for (const { pattern, replacement } of COMPILED_IDIOMS) {
    text = text.replace(pattern, replacement).replace(/ {2,}/g, ' ').trimEnd();
  }
  return rewriteYesNoQuestion(text.trim()).split(' ').filter(Boolean);
}
