import type { Condition, Metric } from '../plan';
import { takeStat } from './stat';
import { takeSubject } from './subject';
import { inferRankedMetric } from './superlatives';
import { SUPERLATIVES, Unread, is, isSubjectWord, type Token } from './tokens';

/** Inclusive, one-based positions in a ranking. */
export interface Positions {
  from: number;
  to: number;
}

function isSuperlative(token: Token | undefined): boolean {
  return is(token, 'stat', ...SUPERLATIVES);
}

/** True for the 3 of "3 best", "top 3" and "which 3 days", but not of "over 3" or "3 hours". */
function isRankSize(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const isQuantity =
    is(previous, 'op') || ['unit', 'habit', 'opAfter', 'upTo'].includes(next?.type ?? '');
  if (isQuantity || is(previous, 'order') || is(next, 'order')) return false;
  const countsRecords = is(next, 'cue', 'day', 'night') || is(next, 'activity') || is(next, 'meal');
  return (
    isSuperlative(previous) || isSuperlative(next) || (countsRecords && tokens.some(isSuperlative))
  );
}

/** Removes the number of "three best" or "second longest". Null if the question has neither. */
export function extractPositions(tokens: Token[]): [Positions, Token[]] | null {
  for (const [index, token] of tokens.entries()) {
    if (is(token, 'position') && isSuperlative(tokens[index + 1])) {
      return [{ from: token.value, to: token.value }, tokens.toSpliced(index, 1)];
    }
    if (is(token, 'number') && typeof token.value === 'number' && isRankSize(tokens, index)) {
      return [{ from: 1, to: token.value }, tokens.toSpliced(index, 1)];
    }
  }
  return null;
}

function buildExtreme(
  unread: Unread,
  metric: Metric | null,
  keeps: Condition['keeps'],
): Condition | null {
  const stat = metric && takeStat(unread, metric);
  unread.take('cue', 'day', 'night');
  if (!metric || !unread.isEmpty || (stat !== 'max' && stat !== 'min')) return null;
  return { metric, op: '=', value: stat === 'max' ? 'highest' : 'lowest', keeps };
}

/** True for "REM on my longest night" and "REM on the night I slept most". Neither is the longest REM. */
export function selectsNightBySleep(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    if (token.type !== 'metric' || token.value === 'sleep') return false;
    const [next, afterNext] = tokens.slice(index + 1);
    const opensClause = is(next, 'cue', 'day', 'night') || is(next, 'joint', 'where', 'onDays');
    const ranksNight = is(next, 'stat', 'best', 'worst', 'longest', 'shortest');
    return (
      (ranksNight && is(afterNext, 'cue', 'night')) ||
      (opensClause && is(afterNext, 'metric', 'sleep') && isSuperlative(tokens[index + 3]))
    );
  });
}

function findSubjectEnd(tokens: Token[], start: number): number {
  const index = tokens.findIndex((token, i) => i >= start && !isSubjectWord(token));
  return index < 0 ? tokens.length : index;
}

/**
 * Reads a superlative that selects a record for another metric: "heart rate on my longest run",
 * "HRV on my best night", "sleep on the day my HRV was lowest".
 */
export function extractExtreme(tokens: Token[]): [Condition, Token[]] | null {
  const index = tokens.findLastIndex(isSuperlative);
  if (index < 0 || tokens.some((token) => is(token, 'habit') || is(token, 'meal'))) return null;
  // "Longest workout by sport" has one extreme for each group.
  if (tokens.slice(index).some((token) => is(token, 'group'))) return null;
  const subjectEnd = findSubjectEnd(tokens, index + 1);
  const subjectStart = tokens.slice(0, index).findLastIndex((token) => !isSubjectWord(token)) + 1;
  const precedesActivity = is(tokens[subjectEnd], 'activity');
  const precedesDay = is(tokens[subjectEnd], 'cue', 'day', 'night');
  const opener = tokens[subjectStart - 1];
  const followsDay = is(opener, 'joint', 'where', 'onDays') || is(opener, 'cue', 'day', 'night');
  if (!(precedesActivity || precedesDay || followsDay)) return null;

  const start = precedesActivity || precedesDay ? index : subjectStart;
  const unread = new Unread(tokens.slice(start, subjectEnd + (precedesDay ? 1 : 0)));
  const metric =
    takeSubject(unread, precedesActivity)?.metric ?? inferRankedMetric(unread, precedesActivity);
  const condition = buildExtreme(unread, metric, precedesActivity ? 'workout' : 'day');
  return condition && [condition, tokens.toSpliced(start, subjectEnd - start)];
}
