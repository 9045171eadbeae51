import { METRICS } from '../data/metrics';
import { isWorkoutMetric, type Condition, type Plan } from '../plan';
import { OTHER_UNITS } from '../wording/figures';
import { isOtherUnit, takeActivity, takeSubject } from './subject';
import { Unread, is, type Token } from './tokens';

/** The parts of a question where word order matters, and the tokens left over. */
export interface Clauses extends Pick<Plan, 'conditions' | 'take'> {
  rest: Token[];
}

function opensClause(token: Token): boolean {
  return (
    ['joint', 'ask', 'activity', 'period', 'cue', 'order', 'days'].includes(token.type) ||
    is(token, 'stat', 'weekly')
  );
}

function closesClause(token: Token): boolean {
  return opensClause(token) || is(token, 'stat');
}

/** Bare, these could be hours or minutes, and kilometres or miles. */
const NEEDS_UNIT = ['min', 'km', 'clock'];

/** "deep sleep above 60 minutes", "7 hours or more of sleep" */
function conditionsOf(clause: Token[], isWorkout: boolean, isOfDay: boolean): Condition[] | null {
  const at = clause.findIndex((token) => is(token, 'number'));
  const unit = clause.slice(at).find((token) => is(token, 'unit'))?.value;
  const unread = new Unread(clause);
  const op = unread.takeOne('op') ?? unread.takeOne('opAfter');
  const [number, upTo] = [unread.takeOne('number'), unread.takeOne('upTo')];
  // Hours of nothing named, as in "nights under 7 hours", are of sleep.
  const metric =
    takeSubject(unread, isWorkout)?.metric ?? (unread.took('unit', 'hours') && 'sleep');
  if (metric === 'recovery' && unit === '%') unread.take('unit', '%');
  if (!op || number === null || !metric || metric === 'habitAmount' || !unread.isEmpty) return null;
  const keeps = isWorkoutMetric(metric) && !isOfDay ? 'workout' : 'day';
  if (typeof number !== 'number') return [{ metric, op, value: number, keeps }];
  if (!unit && NEEDS_UNIT.includes(METRICS[metric].unit)) return null;
  const size = unit && isOtherUnit(unit) ? OTHER_UNITS[unit].size : 1;
  const condition: Condition = { metric, op, value: number * size, keeps };
  return upTo === null ? [condition] : [condition, { ...condition, op: '<=', value: upTo * size }];
}

/** A plan tests workouts one by one, so it would miss a day whose workouts pass only together. */
function limitsDayTotal({ metric }: Condition, clause: Token[]): boolean {
  const unread = new Unread(clause);
  const isOfDays =
    unread.has('joint', 'onDays') ||
    unread.has('ask', 'days') ||
    unread.has('cue', 'day', 'streak');
  const isTotal = unread.has('stat', 'sum') || takeActivity(unread) === 'any';
  return isOfDays && isTotal && isWorkoutMetric(metric) && METRICS[metric].adds;
}

function cutCondition(tokens: Token[], at: number): [Condition[], Token[]] | null {
  const before = tokens.slice(0, at);
  const start = before.findLastIndex(opensClause) + 1;
  const closer = tokens.findIndex((token, index) => index > at && closesClause(token));
  const end = closer < 0 ? tokens.length : closer;
  const joint = before.findLastIndex((token) => is(token, 'joint', 'onDays', 'pause'));
  const isOfDay = is(before[joint], 'joint', 'onDays');
  // A day's condition has no sport of its own, so "on days I ran 5 km" cannot be planned.
  const sport = isOfDay ? takeActivity(new Unread(before.slice(joint))) : null;
  if (sport && sport !== 'any') return null;
  const isWorkout = tokens.some((token) => is(token, 'activity'));
  const conditions = conditionsOf(tokens.slice(start, end), isWorkout, isOfDay);
  const clause = tokens.slice(Math.max(joint, 0), is(tokens[end], 'activity') ? end + 1 : end);
  if (conditions?.some((condition) => limitsDayTotal(condition, clause))) return null;
  const kept = tokens.filter((_, i) => (i < start || i >= end) && !(isOfDay && i === joint));
  return conditions && [conditions, kept];
}

/** Null if a number is neither part of a condition nor counts the first or last few. */
export function readClauses(tokens: Token[]): Clauses | null {
  const clauses: Clauses = { conditions: [], take: null, rest: tokens };
  for (;;) {
    const { rest } = clauses;
    const at = rest.findIndex((token) => is(token, 'number'));
    const number = rest[at];
    if (!is(number, 'number')) return clauses;
    const orderAt = is(rest[at + 1], 'order') ? at + 1 : at - 1;
    const order = rest[orderAt];
    if (is(order, 'order') && typeof number.value === 'number' && !clauses.take) {
      clauses.take = { end: order.value, count: number.value };
      clauses.rest = rest.toSpliced(Math.min(at, orderAt), 2);
      continue;
    }
    const cut = cutCondition(rest, at);
    if (!cut) return null;
    clauses.conditions.push(...cut[0]);
    clauses.rest = cut[1];
  }
}
