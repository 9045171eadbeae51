import type { WorkoutType } from '@dawnline/core/records/workout';
import type { RecoveryBand } from '@dawnline/core/recovery/score';
import type { Period } from '../period';
import { isNightMetric } from '../plan';
import type { Condition, DayKind, DayMetric, GroupBy, MealFilter, Stat } from '../plan';

/** What each class of word can mean. */
export interface Meanings {
  metric: DayMetric;
  /** Names a metric only together with other words. */
  aspect: 'time' | 'distance' | 'pulse' | 'meanPulse' | 'peakPulse' | 'pace' | 'burn' | 'eat';
  unit: 'hours' | 'min' | 'km' | 'miles' | 'metres' | '%' | 'kcal' | 'bpm' | 'ms' | 'g';
  activity: WorkoutType | 'any';
  meal: MealFilter;
  group: GroupBy;
  stat:
    | Exclude<Stat, 'latest'>
    | 'best'
    | 'worst'
    | 'longest'
    | 'shortest'
    | 'earliest'
    | 'hardest'
    | 'easiest'
    | 'fastest'
    | 'slowest'
    | 'top';
  order: 'first' | 'last';
  op: Condition['op'];
  /** Follows its number: "or more". */
  opAfter: Condition['op'];
  days: DayKind;
  ask:
    | 'amount'
    | 'count'
    | 'days'
    | 'times'
    | 'when'
    | 'list'
    | 'how'
    | 'why'
    | 'overview'
    | 'advice'
    | 'whether'
    | 'since';
  cue:
    | 'change'
    | 'trend'
    | 'rise'
    | 'drop'
    | 'ratio'
    | 'relative'
    | 'both'
    | 'complement'
    | 'versus'
    | 'comparative'
    | 'lengthComparative'
    | 'clockComparative'
    | 'usual'
    | 'target'
    | 'judged'
    | 'link'
    | 'cause'
    | 'correlation'
    | 'habits'
    | 'parts'
    | 'habitual'
    | 'night'
    | 'day'
    | 'not'
    | 'free'
    | 'after'
    | 'streak'
    | 'left'
    | 'effort';
  band: RecoveryBand;
  /** `rolling` is a span of hours that ends now, and so starts partway through a date. */
  dayPart: 'morning' | 'evening' | 'night' | 'rolling';
  /** The span before the one in hand. */
  before: 'same' | 'day' | 'night' | 'week';
  joint: 'and' | 'or' | 'pause' | 'where' | 'onDays' | 'about';
  /** An untracked metric. A `body` metric may be part of a symptom report. */
  untracked: 'fitness' | 'body';
  habit: string;
  number: Condition['value'];
  /** The upper end of "between". */
  upTo: number;
  /** A one-based rank: the 2 of "second longest". */
  position: number;
  /** "after 11 pm". `isAmbiguous` is true when the time could be either am or pm. */
  clockLimit: { op: Condition['op']; minute: number; isAmbiguous: boolean };
  /**
   * `previous` is that many days: the latest, or those before when set against another period.
   * `ends` is a range, or its first and last day when a difference is asked for.
   * `night` is the date on which a night ends.
   */
  period:
    Period | { night: Period } | { previous: number } | { ends: { from: string; to: string } };
}

export const CHANGE_CUES = ['change', 'trend', 'rise', 'drop'] as const;

export const COMPARATIVES = ['comparative', 'lengthComparative', 'clockComparative'] as const;

export const COMPARISON_CUES = ['versus', ...COMPARATIVES] as const;

/** A `cause` has its cause before it and its effect after it. A `link` has no direction. */
export const LINK_CUES = ['link', 'cause'] as const;

export const SUPERLATIVES = [
  'min',
  'max',
  'top',
  'best',
  'worst',
  'longest',
  'shortest',
  'earliest',
  'hardest',
  'easiest',
  'fastest',
  'slowest',
] as const;

export type Token = { [T in keyof Meanings]: { type: T; value: Meanings[T] } }[keyof Meanings];

export function is<T extends keyof Meanings>(
  token: Token | undefined,
  type: T,
  ...values: Meanings[T][]
): token is Extract<Token, { type: T }> {
  return token?.type === type && (values.length === 0 || values.includes(token.value as never));
}

/** True for a word that is part of a metric's name. */
export function isSubjectWord(token: Token | undefined): boolean {
  return is(token, 'metric') || is(token, 'aspect') || is(token, 'unit');
}

export function isNightSubject(token: Token | undefined): boolean {
  return is(token, 'metric') && isNightMetric(token.value);
}

/** True for a word that names a habit, a workout, food or another metric of the waking hours. */
export function isDaytimeSubject(token: Token): boolean {
  if (is(token, 'metric')) return !isNightMetric(token.value);
  return (
    ['habit', 'activity', 'meal'].includes(token.type) ||
    is(token, 'aspect', 'eat', 'burn', 'distance', 'pace', 'peakPulse') ||
    is(token, 'unit', 'kcal', 'km', 'miles')
  );
}

/** The tokens that a rule has yet to account for. A reading stands only if none is left. */
export class Unread {
  constructor(private tokens: Token[]) {}

  get isEmpty(): boolean {
    return this.tokens.length === 0;
  }

  /** Adds a token that other words imply. */
  add(token: Token): void {
    this.tokens = [...this.tokens, token];
  }

  has<T extends keyof Meanings>(type: T, ...values: Meanings[T][]): boolean {
    return this.tokens.some((token) => is(token, type, ...values));
  }

  countTokens(type: keyof Meanings): number {
    return this.tokens.filter((token) => is(token, type)).length;
  }

  /** True if a token of `type` is directly before or after one that satisfies `predicate`. */
  hasAdjacent(type: keyof Meanings, predicate: (token: Token | undefined) => boolean): boolean {
    return this.tokens.some(
      (token, index) =>
        is(token, type) && [this.tokens[index - 1], this.tokens[index + 1]].some(predicate),
    );
  }

  /** Removes the matching tokens and gives their distinct meanings, in order. */
  take<T extends keyof Meanings>(type: T, ...values: Meanings[T][]): Meanings[T][] {
    const taken = this.tokens.filter((token) => is(token, type, ...values));
    this.tokens = this.tokens.filter((token) => !is(token, type, ...values));
    return [...new Set(taken.map((token: Token) => token.value as Meanings[T]))];
  }

  /** Removes the first meaning only, so that a second one stays unread. */
  takeOne<T extends keyof Meanings>(type: T): Meanings[T] | null {
    const first: Token | undefined = this.tokens.find((token) => is(token, type));
    return first ? (this.take(type, first.value as Meanings[T])[0] ?? null) : null;
  }

  took<T extends keyof Meanings>(type: T, ...values: Meanings[T][]): boolean {
    return this.take(type, ...values).length > 0;
  }
}
