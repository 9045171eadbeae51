import { DAY_MIN } from '../data/day-values';
import type { Condition } from '../plan';
import { is, type Meanings, type Token } from './tokens';

type ClockLimit = Meanings['clockLimit'];

const NOON = DAY_MIN / 2;
const EARLIEST_BEDTIME = 19 * 60;
const LATEST_BEDTIME = 4 * 60;

const OPS_BY_PHRASE: Record<string, Condition['op']> = {
  after: '>',
  past: '>',
  'later than': '>',
  before: '<',
  'earlier than': '<',
  by: '<=',
};

const CLOCK_LIMIT = new RegExp(
  String.raw`^(${Object.keys(OPS_BY_PHRASE).join('|')}) (?:(midnight|noon)|(\d{1,2})(?:(?: : |[. ])([0-5]\d))?(?: (a ?m|p ?m|o ?clock))?)(?= |$)`,
);

/** A bare number is an hour only before one of these. "After 2 coffees" is not a time. */
const FOLLOWS_BARE_HOUR = /^(?:$|,|(?:last|this|in|on|over|during|since|yesterday|today|how)\b)/;

/** The limit on a time of day that `words` start with, and its word count. */
export function matchClockLimit(words: string[]): [Token[], number] | null {
  const [phrase, opName = '', namedTime, hour = '', minutes, suffix] =
    CLOCK_LIMIT.exec(words.join(' ')) ?? [];
  const op = OPS_BY_PHRASE[opName];
  if (!phrase || !op || Number(hour) > 24) return null;
  const wordCount = phrase.split(' ').length;
  if (!(namedTime ?? minutes ?? suffix) && !FOLLOWS_BARE_HOUR.test(words[wordCount] ?? ''))
    return null;

  const parsedMinute = Number(hour) * 60 + Number(minutes ?? 0);
  const hasMeridiem = namedTime !== undefined || suffix?.endsWith('m') === true;
  const isAfternoon = namedTime === 'noon' || suffix?.startsWith('p');
  const minute = hasMeridiem
    ? (parsedMinute % NOON) + (isAfternoon ? NOON : 0)
    : parsedMinute % DAY_MIN;
  const isAmbiguous = !hasMeridiem && !hour.startsWith('0') && Number(hour) <= 12;
  return [[{ type: 'clockLimit', value: { op, minute, isAmbiguous } }], wordCount];
}

function toBedtime({ minute, isAmbiguous }: ClockLimit): number {
  if (!isAmbiguous) return minute;
  return minute % NOON <= LATEST_BEDTIME ? minute % NOON : (minute % NOON) + NOON;
}

function toCondition(subject: Token, limit: ClockLimit): Condition | null {
  const { op, minute, isAmbiguous } = limit;
  if (subject.value === 'wakeTime' && is(subject, 'metric'))
    return { metric: 'wakeTime', op, value: minute, keeps: 'day' };
  if (is(subject, 'metric', 'bedtime', 'sleep', 'timeInBed')) {
    const value = toBedtime(limit);
    // "In bed after 8" could describe a late morning.
    const mayBeMorning = subject.value !== 'bedtime' && isAmbiguous && op === '>';
    const isPlausible = value >= EARLIEST_BEDTIME || value <= LATEST_BEDTIME;
    return isPlausible && !mayBeMorning ? { metric: 'bedtime', op, value, keeps: 'day' } : null;
  }
  if (isAmbiguous) return null;
  if (is(subject, 'activity'))
    return { metric: 'workoutStart', op, value: minute, keeps: 'workout' };
  const isMeal = is(subject, 'meal') || is(subject, 'aspect', 'eat');
  return isMeal ? { metric: 'mealTime', op, value: minute, keeps: 'meal' } : null;
}

/** Binds the clock limit at `index` to the nearest subject before it. Null if that has no time of day. */
export function extractClockLimit(tokens: Token[], index: number): [Condition[], Token[]] | null {
  const subjectIndex = tokens
    .slice(0, index)
    .findLastIndex(
      (token) =>
        ['metric', 'activity', 'meal', 'habit'].includes(token.type) || is(token, 'aspect', 'eat'),
    );
  const [subject, limit] = [tokens[subjectIndex], tokens[index]];
  const condition = subject && is(limit, 'clockLimit') && toCondition(subject, limit.value);
  if (!condition) return null;
  const rest = tokens.toSpliced(index, 1);
  if (is(subject, 'metric')) return [[condition], rest.toSpliced(subjectIndex, 1)];
  if (is(subject, 'aspect'))
    return [[condition], rest.with(subjectIndex, { type: 'meal', value: 'any' })];
  return [[condition], rest];
}
