import { METRICS } from '../data/metrics';
import { isMealMetric, isNightMetric, isWorkoutMetric, type Condition, type Metric } from '../plan';
import { OTHER_UNITS } from '../wording/figures';
import { isOtherUnit, takeActivity, takeSubject } from './subject';
import { Unread, is, isNightSubject, type Token } from './tokens';

type Limit = Omit<Condition, 'keeps'>;

const CLAUSE_BOUNDARIES = [
  'joint',
  'ask',
  'activity',
  'meal',
  'group',
  'period',
  'cue',
  'order',
  'days',
];

/** A number needs an explicit unit for these: it could be hours or minutes, km or miles. */
const AMBIGUOUS_UNITS = ['min', 'km', 'min/km', 'clock'];

/** "6 h 30 min" is normalised to minutes. A duration this long with no metric implies `sleep`. */
const MIN_NIGHT_MINUTES = 240;

function opensClause(token: Token): boolean {
  return CLAUSE_BOUNDARIES.includes(token.type) || is(token, 'stat', 'weekly');
}

function closesClause(token: Token): boolean {
  return opensClause(token) || is(token, 'stat');
}

function takeLimitedMetric(unread: Unread, isWorkout: boolean, isLong: boolean): Metric | null {
  const metric = takeSubject(unread, isWorkout)?.metric;
  if (metric) return metric;
  if (unread.takeOne('habit')) return 'habitAmount';
  // A duration with no metric, as in "nights under 7 hours", implies `sleep`.
  const isNightLength = unread.took('unit', 'hours') || (isLong && unread.took('unit', 'min'));
  return isNightLength ? 'sleep' : null;
}

/** "deep sleep above 60 minutes", "7 hours or more of sleep", "more than 2 coffees" */
function readLimits(clause: Token[], isWorkout: boolean): Limit[] | null {
  const numberIndex = clause.findIndex((token) => is(token, 'number'));
  const unit = clause.slice(numberIndex).find((token) => is(token, 'unit'))?.value;
  const unread = new Unread(clause);
  const op = unread.takeOne('op') ?? unread.takeOne('opAfter');
  const [number, upperBound] = [unread.takeOne('number'), unread.takeOne('upTo')];
  const metric = takeLimitedMetric(unread, isWorkout, Number(number) >= MIN_NIGHT_MINUTES);
  unread.take('stat', 'sum');
  if (!op || number === null || !metric || !unread.isEmpty) return null;
  if (typeof number !== 'number') return [{ metric, op, value: number }];
  if (!unit && AMBIGUOUS_UNITS.includes(METRICS[metric].unit)) return null;
  const unitSize = unit && isOtherUnit(unit) ? OTHER_UNITS[unit].size : 1;
  const limit: Limit = { metric, op, value: number * unitSize };
  return upperBound === null
    ? [limit]
    : [limit, { metric, op: '<=', value: upperBound * unitSize }];
}

function isSleepMetric(metric: Metric): boolean {
  return isNightMetric(metric) && !['hrv', 'rhr', 'recovery'].includes(metric);
}

interface ClauseContext {
  /** The clause, from its opening `joint` token to the token that follows it. */
  phrase: Unread;
  /** Every token outside the clause. */
  outside: Unread;
  followsAfter: boolean;
}

/** Null when the plan's one `activity` cannot express which sport the limit applies to. */
function getWorkoutConditionScope(
  metric: Metric,
  { phrase, outside, followsAfter }: ClauseContext,
): Condition['keeps'] | null {
  const isOnDays = phrase.has('joint', 'onDays');
  const sport = takeActivity(phrase);
  const isOnlySport = (takeActivity(outside) ?? 'any') === (sport ?? 'any');
  const namesDays = isOnDays || phrase.has('ask', 'days') || phrase.has('cue', 'day', 'streak');
  const isTotal =
    METRICS[metric].adds && namesDays && (phrase.has('stat', 'sum') || sport === 'any');
  if (isTotal && !phrase.has('days', 'afterWorkouts')) {
    if (!isOnlySport) return null;
    return followsAfter ? 'nextDay' : 'dayTotal';
  }
  if (!isOnDays) return 'workout';
  if (!sport || sport === 'any') return 'day';
  return outside.has('metric') && isOnlySport ? 'workout' : null;
}

function getConditionScope(metric: Metric, context: ClauseContext): Condition['keeps'] | null {
  if (isWorkoutMetric(metric)) return getWorkoutConditionScope(metric, context);
  const { phrase, outside, followsAfter } = context;
  if (isMealMetric(metric) && outside.has('meal')) {
    return phrase.has('meal') && !outside.has('days', 'withoutMeal') && !outside.has('joint', 'and')
      ? 'meal'
      : null;
  }
  if (!followsAfter || metric === 'habitAmount') return 'day';
  // The morning after a night has that night's date, while the next night has the next date.
  const asksForSleep = outside.take('metric').some(isSleepMetric);
  return isSleepMetric(metric) && !asksForSleep ? 'day' : 'nextDay';
}

/** The index of an "after" that governs the clause starting at `start`, or -1. */
function findAfterIndex(tokens: Token[], start: number): number {
  const index = tokens
    .slice(0, start)
    .findLastIndex((token) => !is(token, 'cue', 'day', 'night') && !is(token, 'joint', 'where'));
  return is(tokens[index], 'cue', 'after') ? index : -1;
}

/** Reads the condition around the number at `index`, and returns it with the remaining tokens. */
export function extractCondition(tokens: Token[], index: number): [Condition[], Token[]] | null {
  const before = tokens.slice(0, index);
  const start = before.findLastIndex(opensClause) + 1;
  const boundaryIndex = tokens.findIndex((token, i) => i > index && closesClause(token));
  const end = boundaryIndex < 0 ? tokens.length : boundaryIndex;
  const limits = readLimits(
    tokens.slice(start, end),
    tokens.some((token) => is(token, 'activity')),
  );
  const metric = limits?.[0]?.metric;
  if (!limits || !metric) return null;

  const jointIndex = before.findLastIndex((token) => is(token, 'joint', 'onDays', 'pause'));
  const afterIndex = findAfterIndex(tokens, start);
  const outside = tokens.toSpliced(start, end - start);
  const phraseStart = Math.max(jointIndex, 0);
  const phraseEnd = is(tokens[end + 1], 'stat', 'sum') ? end + 2 : end + 1;
  const keeps = getConditionScope(metric, {
    phrase: new Unread(tokens.slice(phraseStart, phraseEnd)),
    outside: new Unread(outside),
    followsAfter: afterIndex >= 0,
  });
  if (!keeps) return null;
  // A habit is paired with the next date only for a night metric. Otherwise "after" stays unread.
  const asksForNight = outside.some(isNightSubject);
  const isAfterRead =
    keeps === 'nextDay' || isSleepMetric(metric) || (metric === 'habitAmount' && asksForNight);
  const rest = tokens.filter((token, i) => {
    if (i >= start && i < end) return is(token, 'habit');
    if (i === afterIndex && isAfterRead) return false;
    return !(i === jointIndex && is(token, 'joint', 'onDays'));
  });
  return [limits.map((limit) => ({ ...limit, keeps })), rest];
}
