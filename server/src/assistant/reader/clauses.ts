import type { Condition, Plan } from '../plan';
import { extractClockLimit } from './clock-limits';
import { extractCondition } from './conditions';
import { extractPositions, type Positions } from './ranks';
import { COMPARISON_CUES, is, type Token } from './tokens';

/** The parts of a question where word order matters, and the tokens left over. */
export interface Clauses extends Pick<Plan, 'conditions' | 'take'> {
  positions: Positions | null;
  rest: Token[];
}

/** Parses the number at `index` as `Plan.take`: "my last 3", "my 2 most recent". */
function extractTake(tokens: Token[], index: number): [Plan['take'], Token[]] | null {
  const orderIndex = is(tokens[index + 1], 'order') ? index + 1 : index - 1;
  const [order, number] = [tokens[orderIndex], tokens[index]];
  if (!is(order, 'order') || !is(number, 'number') || typeof number.value !== 'number') return null;
  // "My last 5 km run" is one run.
  if (is(tokens[index + 1], 'unit')) return null;
  return [
    { end: order.value, count: number.value },
    tokens.toSpliced(Math.min(index, orderIndex), 2),
  ];
}

/** "Over 7 hours versus under 7 hours" is one condition set against its complement. */
function removeComplement(conditions: Condition[], rest: Token[]): Condition[] {
  const [first, second, third] = conditions;
  if (!first || !second || third || !rest.some((token) => is(token, 'cue', ...COMPARISON_CUES)))
    return conditions;
  const hasOppositeOps =
    [first, second].some(({ op }) => op.startsWith('<')) &&
    [first, second].some(({ op }) => op.startsWith('>'));
  const isComplement =
    first.metric === second.metric && first.value === second.value && hasOppositeOps;
  return isComplement ? [first] : conditions;
}

/** Null if a number is not part of a condition, a rank, or a count of the first or last few. */
export function readClauses(tokens: Token[]): Clauses | null {
  const [positions, unranked] = extractPositions(tokens) ?? [null, tokens];
  const clauses: Clauses = { conditions: [], take: null, positions, rest: unranked };
  for (;;) {
    const { rest, conditions } = clauses;
    const index = rest.findIndex((token) => is(token, 'number') || is(token, 'clockLimit'));
    if (index < 0) return { ...clauses, conditions: removeComplement(conditions, rest) };
    const taken = clauses.take ? null : extractTake(rest, index);
    if (taken) {
      [clauses.take, clauses.rest] = taken;
      continue;
    }
    const extracted = is(rest[index], 'number')
      ? extractCondition(rest, index)
      : extractClockLimit(rest, index);
    if (!extracted) return null;
    const [newConditions, remainingTokens] = extracted;
    conditions.push(...newConditions);
    clauses.rest = remainingTokens;
  }
}
