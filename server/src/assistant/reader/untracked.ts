import { planOf, type Plan } from '../plan';
import { is, type Token } from './tokens';

const LOOKUP_TYPES = [
  'period',
  'before',
  'stat',
  'activity',
  'unit',
  'number',
  'op',
  'opAfter',
  'order',
  'days',
  'joint',
  'group',
];

/** False for any word that could describe a complaint, as "fell" does in "I fell down the steps". */
function isLookupWord(token: Token): boolean {
  return (
    LOOKUP_TYPES.includes(token.type) ||
    is(token, 'untracked', 'fitness') ||
    is(token, 'aspect', 'time', 'distance') ||
    is(token, 'ask', 'amount', 'count', 'days', 'times', 'when') ||
    is(token, 'cue', 'day', 'night', 'habitual', 'target')
  );
}

/** Null unless the question names an untracked metric. Only a plain lookup omits the clinician advice. */
export function readUntracked(tokens: Token[]): Plan | null {
  if (!tokens.some((token) => is(token, 'untracked'))) return null;
  return planOf(tokens.every(isLookupWord) ? 'fitnessNotTracked' : 'notTracked');
}
