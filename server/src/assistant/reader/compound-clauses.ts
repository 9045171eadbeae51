import isEqual from 'lodash/isEqual.js';
import { recent } from '../period';
import type { Plan } from '../plan';
import { parseAll, type Parse } from './parse';
import { periodOf } from './scope';
import { COMPARISON_CUES, LINK_CUES, SUPERLATIVES, is, isSubjectWord, type Token } from './tokens';

const LOOKUP_KINDS: Plan['kind'][] = ['statistic', 'baseline', 'countDays', 'countWorkouts'];

/** A filter or an extreme may be meant for both clauses: "my worst night, and my HRV then". */
function isUnfiltered({ days, habit, metric, kind, conditions, take }: Plan): boolean {
  const filtersByHabit = habit !== null && metric !== 'habitAmount' && kind !== 'countDays';
  return !days && !filtersByHabit && !take && conditions.length === 0;
}

/** If `otherClause` names last week, "what is my HRV" could refer to that week or to today. */
function hasAmbiguousPeriod(clause: Token[], otherClause: Token[]): boolean {
  const isBareLookup =
    is(clause[0], 'joint', 'pause') && clause.slice(1).every((token) => is(token, 'metric'));
  const namesOtherDates = otherClause.some(
    (token) => is(token, 'period') && !isEqual(periodOf(token.value), recent(1)),
  );
  return isBareLookup && namesOtherDates;
}

/** A clause inherits the other's period, and the second inherits whatever else it leaves out. */
function shareContext(first: Token[], second: Token[]): Token[][] {
  const inheritTokens = (clause: Token[], source: Token[], type: Token['type']): Token[] =>
    clause.some((token) => token.type === type)
      ? []
      : source.filter((token) => token.type === type);
  const hasOwnSubject = second.some(
    (token) => ['metric', 'habit', 'meal'].includes(token.type) || is(token, 'aspect', 'eat'),
  );
  const isBareStatistic = second.every((token) => is(token, 'stat') || is(token, 'joint'));
  const hasOwnAsk = second.some((token) => is(token, 'ask'));
  return [
    [...first, ...inheritTokens(first, second, 'period')],
    [
      ...second,
      ...(hasOwnSubject ? [] : inheritTokens(second, first, 'activity')),
      ...(isBareStatistic ? first.filter(isSubjectWord) : []),
      ...(hasOwnAsk ? [] : inheritTokens(second, first, 'stat')),
      ...inheritTokens(second, first, 'period'),
    ],
  ];
}

/** "How many runs did I do this week, and how far?", "Average sleep and total protein" */
export function readTwoClauses(tokens: Token[], parse: Parse): Plan[] | null {
  const index = tokens.findIndex((token) => is(token, 'joint', 'and'));
  const [first, second] = [tokens.slice(0, index), tokens.slice(index + 1)];
  const hasExtreme = (clause: Token[]): boolean =>
    clause.some((token) => is(token, 'stat', ...SUPERLATIVES));
  const isRelational = tokens.some(
    (token) =>
      is(token, 'cue', ...COMPARISON_CUES, ...LINK_CUES, 'correlation', 'both') ||
      is(token, 'joint', 'where') ||
      is(token, 'meal'),
  );
  const isFullClause = second.some(
    (token) => ['ask', 'stat', 'period'].includes(token.type) || is(token, 'joint', 'pause'),
  );
  if (index < 1 || isRelational || !isFullClause || hasExtreme(first) !== hasExtreme(second))
    return null;
  if (hasAmbiguousPeriod(first, second) || hasAmbiguousPeriod(second, first)) return null;
  const plans = parseAll(shareContext(first, second), parse);
  const countsDays =
    plans?.some(({ kind }) => kind === 'countDays') && !second.some((token) => is(token, 'ask'));
  const isLookup = (plan: Plan): boolean => LOOKUP_KINDS.includes(plan.kind) && isUnfiltered(plan);
  return plans?.every(isLookup) && !countsDays ? plans : null;
}
