import { DAY_MIN } from '../data/day-values';
import { METRICS, TARGETS } from '../data/metrics';
import { isDayMetric, isNightMetric, isWorkoutMetric, type Plan } from '../plan';
import { mergesTwoClauses, mergesTwoSides } from './ambiguity';
import {
  CHANGE_CUES,
  COMPARISON_CUES,
  SUPERLATIVES,
  is,
  isDaytimeSubject,
  isNightSubject,
  isSubjectWord,
  type Token,
} from './tokens';

function isReferenceCue(token: Token | undefined): boolean {
  return is(token, 'cue', 'versus') || is(token, 'op', '>', '<');
}

/** "Does sleep affect my pace?" asks about the next day, but plans pair a day with the next night. */
function reversesCause(tokens: Token[], { kind, habit }: Plan): boolean {
  if (kind !== 'relation' && !habit) return false;
  return tokens.some((token, index) => {
    const [head, tail] = [tokens.slice(0, index), tokens.slice(index + 1)];
    if (is(token, 'cue', 'cause')) {
      const cause = head.findLast((word) => isNightSubject(word) || isDaytimeSubject(word));
      return isNightSubject(cause) && tail.some(isDaytimeSubject);
    }
    // "Do I train more when my recovery is high?"
    const comparesDaytime =
      head.some(isDaytimeSubject) &&
      !head.some(isNightSubject) &&
      head.some((word) => is(word, 'cue', ...COMPARISON_CUES, ...CHANGE_CUES));
    const opensCause = is(token, 'joint', 'where', 'onDays') || is(token, 'cue', 'after');
    return opensCause && comparesDaytime && tail.some(isNightSubject);
  });
}

/** In "is my HRV low compared to yesterday", yesterday is the reference and not the subject. */
function swapsReferencePeriod(tokens: Token[], { kind, otherPeriod }: Plan): boolean {
  const periods = tokens.filter((token) => is(token, 'period'));
  const [period] = periods;
  if (!period || periods.length > 1 || 'ends' in period.value) return false;
  const index = tokens.indexOf(period);
  if (otherPeriod) return !tokens.slice(0, index).some(isReferenceCue);
  const isOneSided = ['baseline', 'explainMetric', 'explainRecovery'].includes(kind);
  return isOneSided && index > 1 && isReferenceCue(tokens[index - 1]);
}

/** "Longest workout by sport" asks for an extreme of single records, not a ranking of totals. */
function ranksGroupsInsteadOfRecords(tokens: Token[], plan: Plan): boolean {
  const { metric, stat, groupBy, rank } = plan;
  if (!metric || stat || !rank || !groupBy || groupBy === 'day') return false;
  const superlativeIndex = tokens.findIndex((token) => is(token, 'stat', ...SUPERLATIVES));
  const groupIndex = tokens.findIndex(
    (token) => is(token, 'group') || (is(token, 'stat', 'weekly') && isNightMetric(metric)),
  );
  const ranksOneWorkout =
    isWorkoutMetric(metric) &&
    (metric === 'workoutMaxHr' ||
      is(tokens[superlativeIndex], 'stat', 'longest', 'shortest', 'hardest', 'easiest'));
  return ranksOneWorkout || (superlativeIndex >= 0 && groupIndex > superlativeIndex + 1);
}

/** The word after "how many" is what is asked for: "how many calories over 2000" counts no days. */
function countsAnotherSubject(tokens: Token[], { kind, metric }: Plan): boolean {
  const index = tokens.findIndex((token) => is(token, 'ask', 'count', 'amount'));
  if (index < 0) return false;
  const [subject, next] = tokens.slice(index + 1);
  if (is(subject, 'unit')) return kind.startsWith('count');
  if (is(subject, 'habit')) return kind === 'statistic' && metric !== 'habitAmount';
  return is(subject, 'activity') && !is(next, 'cue', 'day', 'night') && kind === 'countDays';
}

/** "Did my heart rate go above 180?" could test a workout's peak or its average. */
function guessesHeartRateStatistic(tokens: Token[], { conditions }: Plan): boolean {
  return (
    conditions.some(({ metric }) => metric === 'workoutAvgHr') &&
    tokens.some((token, index) => is(token, 'aspect', 'pulse') && is(tokens[index + 1], 'op'))
  );
}

/** "Did I eat over 700 g of protein this week?" may limit the total, which no condition tests. */
function testsDaysInsteadOfTotal(tokens: Token[], { kind, conditions }: Plan): boolean {
  const namesDays = tokens.some((token) => is(token, 'ask') || is(token, 'cue', 'day', 'night'));
  const mayBeTotal = conditions.some(
    ({ metric, value }) => typeof value === 'number' && (metric in TARGETS || value > DAY_MIN),
  );
  return kind === 'countDays' && !namesDays && mayBeTotal;
}

/** "When do I run?" asks for a routine, not for dates. */
function listsDatesInsteadOfRoutine(tokens: Token[], { kind }: Plan): boolean {
  return kind === 'listDays' && tokens.some((token) => is(token, 'cue', 'habitual'));
}

/** In "my longest run, and what was the pace?", the first question would become only a filter. */
function reducesQuestionToFilter(tokens: Token[], { kind, conditions }: Plan): boolean {
  const hasExtreme = conditions.some(({ value }) => value === 'highest' || value === 'lowest');
  const jointIndex = tokens.findIndex((token) => is(token, 'joint', 'and'));
  return (
    kind === 'statistic' &&
    hasExtreme &&
    jointIndex > 0 &&
    tokens.slice(jointIndex).some(isSubjectWord)
  );
}

/** "What time was my longest run?" asks for a time of day. */
function omitsTimeOfDay(tokens: Token[], { metric }: Plan): boolean {
  const asksForTime = tokens.some(
    (token, index) => is(token, 'ask', 'when') && is(tokens[index + 1], 'aspect', 'time'),
  );
  return asksForTime && metric !== null && METRICS[metric].unit !== 'clock';
}

/** "Does eating later affect my sleep?" compares times of day, so `plan` needs a clock metric. */
function omitsClockComparison(tokens: Token[], plan: Plan): boolean {
  const metrics = [plan.metric, plan.otherMetric, ...plan.conditions.map(({ metric }) => metric)];
  return (
    tokens.some((token) => is(token, 'cue', 'clockComparative')) &&
    !metrics.some((metric) => metric && METRICS[metric].unit === 'clock')
  );
}

/** "How consistent is my training?" may be about its frequency, not its duration. */
function guessesSpreadMetric(tokens: Token[], { metric, stat }: Plan): boolean {
  return metric === 'workoutDuration' && stat === 'sd' && !tokens.some(isSubjectWord);
}

/** "Was last night my best sleep?" and "when did I have coffee today?" cannot choose among one date. */
function selectsFromOneDate(tokens: Token[], { kind, metric, stat, meal, period }: Plan): boolean {
  if (!period) return false;
  const isOneDate = 'days' in period ? period.days === 1 : period.from === period.to;
  const ranksDates = isDayMetric(metric) && !meal && (stat === 'min' || stat === 'max');
  const asksForValue = tokens.some((token) => is(token, 'joint', 'pause'));
  return isOneDate && ((ranksDates && !asksForValue) || kind === 'listDays');
}

/** "Days I drank and slept under 7 hours" could pair the habit with the night before or after it. */
function guessesHabitNight(_: Token[], { metric, habit, conditions }: Plan): boolean {
  return (
    !metric && habit !== null && conditions.some((condition) => isNightMetric(condition.metric))
  );
}

const QUESTION_CHECKS = [
  reversesCause,
  swapsReferencePeriod,
  ranksGroupsInsteadOfRecords,
  countsAnotherSubject,
  guessesHeartRateStatistic,
  testsDaysInsteadOfTotal,
  listsDatesInsteadOfRoutine,
  reducesQuestionToFilter,
  omitsTimeOfDay,
  omitsClockComparison,
  guessesSpreadMetric,
  selectsFromOneDate,
  guessesHabitNight,
];

/**
 * Rules consume tokens in any order. True if the order of `tokens` gives them a meaning that `plan`
 * lacks. `remainingTokens` is `tokens` without its conditions, ranks and counts.
 */
export function isMisreading(tokens: Token[], remainingTokens: Token[], plan: Plan): boolean {
  return (
    mergesTwoSides(remainingTokens, plan) ||
    mergesTwoClauses(remainingTokens, plan) ||
    QUESTION_CHECKS.some((check) => check(tokens, plan))
  );
}
