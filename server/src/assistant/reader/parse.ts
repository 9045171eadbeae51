import type { LocalDate } from '@dawnline/core/time/days';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import { isDayMetric, planSchema, type Condition, type Plan } from '../plan';
import { isCoherent } from '../plan-coherence';
import { markRecordCounts } from './ambiguity';
import { readClauses, type Clauses } from './clauses';
import { resolveDayKinds } from './day-kinds';
import { resolveDayParts } from './day-parts';
import { tokenise, type LexerContext } from './lexer';
import { normaliseLimits } from './limits';
import { isMisreading } from './misreadings';
import { resolveNightDates } from './nights';
import { extractExtreme, selectsNightBySleep } from './ranks';
import { RULES } from './rules';
import { isOneDay, periodOf } from './scope';
import { fitsOneWorkout } from './statistic-rule';
import { Unread, is, type Token } from './tokens';
import { readUntracked } from './untracked';

export interface ReaderContext extends LexerContext {
  previous: Plan | null;
}

const RECORD_WORDS =
  /\b(?:data|stats|numbers|readings?|entries|measurements|values|record(?:s|ed)?|track(?:ed)?|log(?:ged)?|missing)\b/i;

const LIST_REQUEST_WORDS = /\b(?:show|list|display|give|see|what were)\b/i;

/** "Did I sleep over 7 hours last night?" is answered by that night's value. */
function toValueQuestion(clauses: Clauses, today: LocalDate): Clauses {
  const [condition, secondCondition] = clauses.conditions;
  const [periodToken, extraToken] = clauses.rest.filter(
    (token) => !is(token, 'joint', 'where', 'pause') && !is(token, 'habit'),
  );
  const isSingleDay = is(periodToken, 'period') && isOneDay(periodOf(periodToken.value), today);
  if (!condition || secondCondition || extraToken || !isSingleDay) return clauses;
  if (condition.metric === 'habitAmount') return { ...clauses, conditions: [] };
  if (!isDayMetric(condition.metric)) return clauses;
  return {
    ...clauses,
    conditions: [],
    rest: [{ type: 'metric', value: condition.metric }, ...clauses.rest],
  };
}

/** The number in "Why is my score 62?" quotes the displayed value, and is not a limit. */
function removeQuotedScore(tokens: Token[]): Token[] {
  const [ask, metric, number] = tokens;
  const isQuoted =
    is(ask, 'ask', 'why') && is(metric, 'metric', 'recovery', 'hrv') && is(number, 'number');
  return isQuoted ? tokens.toSpliced(2, 1) : tokens;
}

function applyRules(
  question: string,
  tokens: Token[],
  extremes: Condition[],
  { today, previous }: ReaderContext,
): Plan | null {
  const clauses = readClauses(
    resolveDayKinds(normaliseLimits(markRecordCounts(removeQuotedScore(tokens)))),
  );
  if (!clauses) return null;
  const { rest, take, positions, conditions: limits } = toValueQuestion(clauses, today);
  // An extreme is taken over the whole period, so it cannot be combined with another filter.
  if (extremes.length > 0 && (limits.length > 0 || take)) return null;
  const conditions = [...extremes, ...limits];
  const mentionsRecords = RECORD_WORDS.test(question);
  const requestsList = LIST_REQUEST_WORDS.test(question);
  for (const rule of RULES) {
    const unread = new Unread(rest);
    const plan = rule({
      unread,
      conditions,
      take,
      positions,
      mentionsRecords,
      requestsList,
      today,
      previous,
    });
    unread.take('joint', 'and', 'pause', 'where', 'about');
    unread.take('cue', 'habitual', 'night', 'day');
    if (!plan || !unread.isEmpty || isMisreading(tokens, rest, plan)) continue;
    const usesClauses =
      conditions.every((condition) => plan.conditions.includes(condition)) &&
      (!take || plan.take === take) &&
      (!positions || plan.rank?.to === positions.to);
    if (usesClauses && isCoherent(plan) && planSchema.safeParse(plan).success) return plan;
  }
  return null;
}

function applyRulesWithExtreme(
  question: string,
  tokens: Token[],
  context: ReaderContext,
): Plan | null {
  const extreme = extractExtreme(tokens);
  if (!extreme) return null;
  const [condition, remainingTokens] = extreme;
  const plan = applyRules(question, remainingTokens, [condition], { ...context, previous: null });
  if (plan?.kind !== 'statistic' && plan?.kind !== 'listWorkouts') return null;
  const isSingleRecord = [null, 'workoutDays', 'afterWorkouts'].includes(plan.days);
  const isPlainValue = !plan.metric || !plan.stat || fitsOneWorkout(plan.stat, plan.metric);
  return isSingleRecord && isPlainValue ? plan : null;
}

/** The plan of `tokens`, which are all or part of `question`. Null unless one rule reads every token. */
export function parseTokens(
  question: string,
  tokens: Token[],
  context: ReaderContext,
): Plan | null {
  const nightTokens = resolveNightDates(tokens, context.today, context.previous);
  const datedTokens = nightTokens && resolveDayParts(nightTokens);
  if (!datedTokens) return null;
  const resolvedTokens = is(datedTokens[0], 'joint', 'and')
    ? datedTokens.with(0, { type: 'joint', value: 'about' })
    : datedTokens;
  const untrackedPlan = readUntracked(resolvedTokens);
  if (untrackedPlan) return untrackedPlan;
  const plan = selectsNightBySleep(resolvedTokens)
    ? null
    : applyRules(question, resolvedTokens, [], context);
  return plan ?? applyRulesWithExtreme(question, resolvedTokens, context);
}

/** Retries `readTokens` without `context.habits`, since a habit named "Yoga" shadows the sport. */
export function readWithEachLexicon<T>(
  question: string,
  context: ReaderContext,
  readTokens: (tokens: Token[]) => T | null,
): T | null {
  for (const habits of [context.habits, []]) {
    const tokens = tokenise(question, { ...context, habits });
    const result = tokens && readTokens(tokens);
    if (result) return result;
  }
  return null;
}

export type Parse = (tokens: Token[]) => Plan | null;

/** Null unless there are several `parts` and each has a plan of its own. */
export function parseAll(parts: Token[][], parse: Parse): Plan[] | null {
  const plans = uniqWith(parts.map(parse), isEqual).filter((plan) => plan !== null);
  return plans.length > 1 && plans.length === parts.length ? plans : null;
}
