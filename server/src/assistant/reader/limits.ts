import { recoveryBand, type RecoveryBand } from '@dawnline/core/recovery/score';
import range from 'lodash/range.js';
import { is, type Token } from './tokens';

const AT_LEAST: Token = { type: 'op', value: '>=' };
const SCORES = range(101);

/** Whether the question picks out days, to count them or to find the last or a run of them. */
export function picksDays(tokens: Token[]): boolean {
  const namesDays = tokens.some((token) => is(token, 'cue', 'day', 'night'));
  return tokens.some(
    (token) =>
      is(token, 'ask', 'days', 'times', 'when', 'since') ||
      is(token, 'cue', 'streak') ||
      (namesDays && is(token, 'ask', 'count')),
  );
}

/** "between 7 and 8 hours" */
function withBounds(tokens: Token[]): Token[] {
  const at = tokens.findIndex(
    (token, i) => is(token, 'joint', 'and') && is(tokens[i + 1], 'number'),
  );
  const [low, joint, high] = tokens.slice(at + 1);
  if (at < 0 || !low || !is(joint, 'joint', 'and') || !is(high, 'number')) return tokens;
  return tokens.toSpliced(at, 4, AT_LEAST, low, { type: 'upTo', value: Number(high.value) });
}

function scoresIn(band: RecoveryBand): Token[] {
  const scores = SCORES.filter((score) => recoveryBand(score) === band);
  const [low, high] = [Math.min(...scores), Math.max(...scores)];
  const bounds: Record<RecoveryBand, Token[]> = {
    red: [
      { type: 'op', value: '<=' },
      { type: 'number', value: high },
    ],
    amber: [AT_LEAST, { type: 'number', value: low }, { type: 'upTo', value: high }],
    green: [AT_LEAST, { type: 'number', value: low }],
  };
  return [{ type: 'metric', value: 'recovery' }, ...bounds[band]];
}

/** "Above average", "my target" and "green" are limits when days are picked, and else a judgement. */
function withYardsticks(tokens: Token[]): Token[] {
  const isLimit = picksDays(tokens);
  return tokens.flatMap((token, at): Token | Token[] => {
    if (is(token, 'band'))
      return isLimit ? scoresIn(token.value) : { type: 'cue', value: 'judged' };
    if (isLimit && is(token, 'cue', 'target')) return { type: 'number', value: 'target' };
    const isAverage = token.value === 'mean' || token.value === 'usual';
    if (!isAverage || !is(tokens[at - 1], 'op')) return token;
    return isLimit ? { type: 'number', value: 'average' } : { type: 'cue', value: 'usual' };
  });
}

/** To "get 8 hours" or "get 100 g" is to get at least that. */
function withImpliedOp(tokens: Token[]): Token[] {
  const at = tokens.findIndex(
    (token, i) =>
      is(token, 'number') && (token.value === 'target' || is(tokens[i + 1], 'unit', 'hours', 'g')),
  );
  const isOpen = !tokens.some(({ type }) => ['op', 'opAfter', 'activity'].includes(type));
  const isAsked = picksDays(tokens) || (at === 0 && is(tokens.at(-1), 'period'));
  return at >= 0 && isOpen && isAsked ? tokens.toSpliced(at, 0, AT_LEAST) : tokens;
}

/** Spells out every way of naming a limit as a sign and a number. */
export function withPlainLimits(tokens: Token[]): Token[] {
  return withImpliedOp(withYardsticks(withBounds(tokens)));
}
