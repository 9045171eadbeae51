import type { LocalDate } from '@dawnline/core/time/days';
import { wordsOf } from './normalise';
import { PERIOD_WORDS, periodAt } from './periods';
import { corrected } from './spelling';
import { is, type Meanings, type Token } from './tokens';
import { FILLER, HABIT_SYNONYMS, VOCABULARY, expand } from './vocabulary';

const MAX_WORDS = 60;
const MAX_PHRASE_WORDS = 12;
const ASKS_IN_GENERAL =
  /^(whats|what is|what are)(?!.* (my|i|me|the|today\w*|yesterday\w*|last|past|this)\b)/;

const OVER_A_LIMIT = /^over (\d|(my (\w+ )?)?(target|goal|budget|average|baseline))/;

type Phrases = Map<string, Token[]>;

const PHRASES: Phrases = new Map([
  ...expand(FILLER).map((phrase): [string, Token[]] => [phrase, []]),
  ...Object.entries(VOCABULARY).flatMap(([type, meanings]) =>
    Object.entries(meanings).flatMap(([value, phrases]) =>
      expand(phrases).map((phrase): [string, Token[]] => [phrase, [{ type, value } as Token]]),
    ),
  ),
]);

/** Wordings that say the same as some other words. */
const PARAPHRASES = {
  ',': ['what'],
  'how long': ['how much', 'time'],
  'how far': ['how much', 'distance'],
  'furthest, farthest': ['max', 'distance'],
  'overtraining, overdoing it, training too much/hard': ['load', 'too high'],
  'than average, to/with/vs/against my average': ['usual'],
  'per workout/session': ['average', 'workout'],
  'per run': ['average', 'run'],
  'a day': ['daily'],
  'latest bedtime, latest i went to bed': ['max', 'bedtime'],
  'latest wake/wakeup up? time?, latest i woke/got up': ['max', 'wake time'],
  'go/going/went to bed later/earlier': ['bedtime', 'vs'],
  'wake/waking/woke/get up later/earlier': ['wake time', 'vs'],
  'what did/have i eat/eaten': ['what', 'food', 'breakdown'],
  'what time': ['what', 'which day', 'time'],
  'what time did i sleep': ['bedtime'],
  'last time': ['last'],
  stages: ['sleep', 'breakdown'],
  'macros, nutrition, nutrients': ['food', 'breakdown'],
  'how many min': ['how many', 'minutes'],
  'average/avg/mean heart rate variability': ['mean', 'hrv'],
  'max/maximum/peak/highest heart rate variability': ['max', 'hrv'],
  'more/higher/longer or less/lower/shorter': ['vs'],
  'what/which night/nights': ['which day', 'night'],
};
for (const [wordings, parts] of Object.entries(PARAPHRASES)) {
  const tokens = parts.flatMap((part) => PHRASES.get(part) ?? []);
  for (const phrase of expand(wordings)) PHRASES.set(phrase, tokens);
}

/** The metric that these words name, with nothing else said. */
export function metricNamed(phrase: string): Meanings['metric'] | null {
  const [token, more] = PHRASES.get(phrase.replace(/^sleep (?=eff)| sleep$/, '')) ?? [];
  return is(token, 'metric') && !more ? token.value : null;
}

function wordsIn(phrases: Phrases): string[] {
  return [...phrases.keys()].flatMap((phrase) => phrase.split(' '));
}

const KNOWN_WORDS = new Set([...wordsIn(PHRASES), ...PERIOD_WORDS]);

const SYNONYM_GROUPS = HABIT_SYNONYMS.map(expand);

/** A habit may take over the name of a sport or of something untracked, but no other word. */
function habitPhrases(habits: readonly string[]): Phrases {
  const own = habits.map((name) => [wordsOf(name).join(' '), name] as const);
  const synonyms = SYNONYM_GROUPS.flatMap((group) => {
    const name = own.find(([phrase]) => group.includes(phrase))?.[1];
    const near = own.filter(([phrase]) => phrase.split(' ').some((word) => group.includes(word)));
    const meant = name ?? (near.length === 1 ? near[0]?.[1] : group[0]);
    return group.map((phrase) => [phrase, meant ?? phrase] as const);
  });
  const isFree = (phrase: string): boolean =>
    PHRASES.get(phrase)?.some(({ type }) => type === 'activity' || type === 'untracked') ?? true;
  return new Map(
    [...synonyms, ...own]
      .filter(([phrase]) => isFree(phrase))
      .map(([phrase, value]) => [phrase, [{ type: 'habit', value }]]),
  );
}

/** Words whose meaning depends on a number beside them. */
function besideNumber(
  word: string,
  previous: Token | undefined,
  ahead: string[],
): Token[] | undefined {
  if (/^\d*\.?\d+$/.test(word)) return [{ type: 'number', value: Number(word) }];
  if (word === 'over' && OVER_A_LIMIT.test(ahead.join(' '))) return PHRASES.get('above');
  if (!is(previous, 'number')) return undefined;
  if (word === 'min') return PHRASES.get('minutes');
  return word === 'hr' ? PHRASES.get('hours') : undefined;
}

/** Null unless every word is known. */
export function tokenise(
  question: string,
  { today, habits }: { today: LocalDate; habits: readonly string[] },
): Token[] | null {
  const typed = wordsOf(question);
  if (typed.length > MAX_WORDS || ASKS_IN_GENERAL.test(typed.join(' '))) return null;
  const ofHabits = habitPhrases(habits);
  const habitWords = new Set(wordsIn(ofHabits));
  const words = typed.map((word) =>
    corrected(word, (w) => KNOWN_WORDS.has(w) || habitWords.has(w)),
  );

  const tokens: Token[] = [];
  const longestAt = (ahead: string[]): [Token[], number] | null => {
    const period = periodAt(ahead, today);
    for (let length = ahead.length; length > 0; length--) {
      if (period?.[1] === length) return [[{ type: 'period', value: period[0] }], length];
      const phrase = ahead.slice(0, length).join(' ');
      const meaning =
        besideNumber(phrase, tokens.at(-1), ahead) ?? ofHabits.get(phrase) ?? PHRASES.get(phrase);
      if (meaning) return [meaning, length];
    }
    return null;
  };
  for (let at = 0; at < words.length;) {
    const isOpeningWhen =
      words[at] === 'when' && /^(was|did|is|were|do)$/.test(words[at + 1] ?? '');
    const found: ReturnType<typeof longestAt> = isOpeningWhen
      ? [[{ type: 'ask', value: 'when' }], 1]
      : longestAt(words.slice(at, at + MAX_PHRASE_WORDS));
    if (!found) return null;
    tokens.push(...found[0]);
    at += found[1];
  }
  return tokens;
}
