import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import uniqWith from 'lodash/uniqWith.js';
import type { Plan } from '../plan';
import { parseAll, type Parse } from './parse';
import { periodOf } from './scope';
import { STAGES } from './subject';
import { COMPARISON_CUES, is, isSubjectWord, type Token } from './tokens';

/** A class of words that can be listed with "and", each item making a question of its own. */
interface Slot {
  isItem: (token: Token | undefined) => boolean;
  /** The only fields in which the items' plans may differ. */
  fields: (keyof Plan)[];
  /** False where "and" could mean that all items hold together. */
  isDistributive: (plan: Plan) => boolean;
}

const MEASURE_KINDS: Plan['kind'][] = [
  'statistic',
  'trend',
  'compare',
  'baseline',
  'usual',
  'habitEffect',
  'listValues',
];
const COUNT_KINDS: Plan['kind'][] = ['statistic', 'countDays', 'countWorkouts', 'countMeals'];

const SLOTS: Slot[] = [
  {
    isItem: isSubjectWord,
    fields: ['metric', 'stat', 'unit'],
    isDistributive: ({ kind }) => MEASURE_KINDS.includes(kind),
  },
  {
    isItem: (token) => isSubjectWord(token) || is(token, 'ask', 'amount', 'count'),
    fields: ['metric', 'stat', 'unit'],
    // "My highest HRV, and how long did I sleep?" does not ask for the longest sleep.
    isDistributive: ({ kind, stat }) => kind === 'statistic' && stat !== 'min' && stat !== 'max',
  },
  {
    isItem: (token) => is(token, 'stat'),
    fields: ['stat', 'metric'],
    isDistributive: ({ kind }) => kind === 'statistic',
  },
  {
    isItem: (token) => is(token, 'activity'),
    fields: ['activity'],
    isDistributive: ({ kind }) => kind === 'countWorkouts',
  },
  {
    isItem: (token) => is(token, 'meal'),
    fields: ['meal'],
    isDistributive: ({ kind }) => kind === 'statistic' || kind === 'countMeals',
  },
  {
    isItem: (token) => is(token, 'habit'),
    fields: ['habit'],
    isDistributive: ({ kind, metric }) => metric === 'habitAmount' || kind === 'habitEffect',
  },
  {
    isItem: (token) => is(token, 'period'),
    fields: ['period', 'stat'],
    isDistributive: ({ kind }) => COUNT_KINDS.includes(kind),
  },
  {
    isItem: (token) => is(token, 'days'),
    fields: ['days'],
    isDistributive: ({ kind }) => COUNT_KINDS.includes(kind),
  },
];

function isSeparator(token: Token | undefined): boolean {
  return is(token, 'joint', 'and', 'pause') || is(token, 'cue', ...COMPARISON_CUES);
}

function splitAtSeparators(tokens: Token[]): Token[][] {
  const items: Token[][] = [[]];
  for (const token of tokens) {
    if (isSeparator(token)) items.push([]);
    else items.at(-1)?.push(token);
  }
  return items.filter((item) => item.length > 0);
}

/** In a list of periods, "last week" is the week before this one. */
function toContrastedPeriod(token: Token): Token {
  const period = is(token, 'period') && 'previous' in token.value && periodOf(token.value, true);
  return period ? { type: 'period', value: period } : token;
}

/** One token sequence for each item of the slot's first list. Empty if there is no such list. */
function expandList(tokens: Token[], { isItem }: Slot): Token[][] {
  const start = tokens.findIndex(isItem);
  if (start < 0) return [];
  const stopIndex = tokens.findIndex(
    (token, index) => index > start && !isItem(token) && !isSeparator(token),
  );
  const end = tokens.slice(0, stopIndex < 0 ? undefined : stopIndex).findLastIndex(isItem) + 1;
  const items = splitAtSeparators(tokens.slice(start, end));
  return items.length > 1
    ? items.map((item) => tokens.toSpliced(start, end - start, ...item.map(toContrastedPeriod)))
    : [];
}

function readSlot(tokens: Token[], slot: Slot, parse: Parse): Plan[] | null {
  const plans = parseAll(expandList(tokens, slot), parse);
  if (!plans?.every(slot.isDistributive)) return null;
  const isContrast = tokens.some((token) => is(token, 'cue', ...COMPARISON_CUES));
  // "The difference between" two measures is not each one's change over time.
  const periodCount = tokens.filter((token) => is(token, 'period')).length;
  const impliesPeriod = ({ kind, otherPeriod }: Plan): boolean =>
    kind === 'trend' || (otherPeriod !== null && periodCount < 2);
  if (isContrast && plans.some(impliesPeriod)) return null;
  // In "deep and REM percentage", "percentage" applies to both stages.
  const asksForShare = tokens.some((token) => is(token, 'unit', '%'));
  if (asksForShare && plans.some(({ metric }) => STAGES.some((stage) => stage === metric)))
    return null;
  const isCombined =
    tokens.some((token) => is(token, 'stat', 'sum')) && !slot.fields.includes('metric');
  const distinctSharedFields = uniqWith(
    plans.map((plan) => omit(plan, slot.fields)),
    isEqual,
  );
  return !isCombined && distinctSharedFields.length === 1 ? plans : null;
}

/** "Minimum and maximum HRV", "HRV, sleep and recovery today", "runs this week vs last week" */
export function readList(tokens: Token[], parse: Parse): Plan[] | null {
  return SLOTS.map((slot) => readSlot(tokens, slot, parse)).find(Boolean) ?? null;
}
