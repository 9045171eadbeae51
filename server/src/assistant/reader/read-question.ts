import type { LocalDate } from '@dawnline/core/time/days';
import { isCoherent, isWorkoutMetric, planOf, planSchema, type Plan } from '../plan';
import { readClauses, type Clauses } from './clauses';
import { withDayKinds } from './day-kinds';
import { metricNamed, tokenise } from './lexer';
import { withPlainLimits } from './limits';
import { withNightsDated } from './nights';
import { wordsOf } from './normalise';
import { RULES } from './rules';
import { isOneDay, periodOf } from './scope';
import { shareAsked } from './share';
import { Unread, is, type Token } from './tokens';

interface ReaderContext {
  today: LocalDate;
  habits: readonly string[];
  previous: Plan | null;
}

/** "Did I sleep over 7 hours last night?" is answered by that night's value. */
function asValueQuestion(clauses: Clauses, today: LocalDate): Clauses {
  const {
    conditions: [condition, another],
    rest: [when, more],
  } = clauses;
  const isOfOneDay = is(when, 'period') && isOneDay(periodOf(when.value), today);
  if (!condition || another || more || !isOfOneDay || isWorkoutMetric(condition.metric))
    return clauses;
  return { ...clauses, conditions: [], rest: [{ type: 'metric', value: condition.metric }, when] };
}

/** The number in "Why is my score 62?" only repeats the card. */
function withoutQuotedScore(tokens: Token[]): Token[] {
  const [ask, metric, number] = tokens;
  const isQuoted =
    is(ask, 'ask', 'why') && is(metric, 'metric', 'recovery', 'hrv') && is(number, 'number');
  return isQuoted ? tokens.toSpliced(2, 1) : tokens;
}

function planFrom(tokens: Token[], { today, previous }: ReaderContext): Plan | null {
  if (tokens.some((token) => is(token, 'untracked'))) return planOf('notTracked');
  const continues = is(tokens[0], 'joint', 'and');
  const opened = continues ? tokens.with(0, { type: 'joint', value: 'about' }) : tokens;
  const clauses = readClauses(withDayKinds(withPlainLimits(withoutQuotedScore(opened))));
  if (!clauses) return null;
  const { conditions, take, rest } = asValueQuestion(clauses, today);
  for (const rule of RULES) {
    const unread = new Unread(rest);
    const plan = rule({ unread, conditions, take, today, previous });
    unread.take('joint', 'and', 'pause', 'where', 'about');
    unread.take('cue', 'habitual', 'night', 'day');
    if (!plan || !unread.isEmpty) continue;
    const usesClauses =
      conditions.every((condition) => plan.conditions.includes(condition)) &&
      (!take || plan.take === take);
    if (usesClauses && isCoherent(plan) && planSchema.safeParse(plan).success) return plan;
  }
  return null;
}

const ASKS_MEANING =
  /^(?:what (?:does|do) (?:the )?(.+) (?:mean|stand for)|(?:whats|what is|define|meaning of) (.+))$/;

/** "What is HRV?", "What does REM mean?" */
function definitionAsked(question: string): Plan | null {
  const [, meant, named] = ASKS_MEANING.exec(wordsOf(question).join(' ')) ?? [];
  const metric = metricNamed(meant?.replace(/^my /, '') ?? named ?? '');
  if (metric) return planOf('define', { metric });
  // This "mean" is no average.
  return meant ? planOf('unclear') : null;
}

function planAsked(question: string, context: ReaderContext): Plan | null {
  // A habit called "Yoga" hides the sport, so the second try is without the user's habits.
  for (const habits of [context.habits, []]) {
    const tokens = tokenise(question, { ...context, habits });
    const dated = tokens && withNightsDated(tokens, context.today, context.previous);
    const plan = dated && planFrom(dated, context);
    if (plan) return plan;
  }
  return null;
}

/** The built-in reader. It gives a plan only when one rule accounts for every word. */
export function readQuestion(question: string, context: ReaderContext): Plan {
  const read = (text: string): Plan | null => planAsked(text, context);
  return (
    definitionAsked(question) ?? shareAsked(question, read) ?? read(question) ?? planOf('unclear')
  );
}
