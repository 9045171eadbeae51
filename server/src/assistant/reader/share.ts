import { followsWorkouts, isWorkoutMetric, planOf, type Plan } from '../plan';
import { isCoherent } from '../plan-coherence';
import { wordsOf } from './normalise';

const ASKS_SHARE =
  /^(.*?)(?<!\d )(?:%|\b(?:per ?cent|percentage|pct|share|fraction|proportion)) of (?:all )?(?:my |the )?(.+)$/;
const OF_DAYS =
  /^(?:(?:\w+ ){0,2}(?:\w*days|nights|weekends)|(?:(?:this|last|past) )?(?:\d+ weeks|week|month|year))\b/;
const OF_THE_TIME = /^time (?=(?:do|did|am|is|was|have) )(?!.*spen[dt])/;
const OF_ALL_WORKOUTS =
  /^(?:\w+ (?:weeks|months) )?(?:workouts|(?:training )?sessions|activities)\b/;
const OF_A_TOTAL =
  /^(?:(?:total|overall|daily|weekly|training|workout|exercise) )*(?:time|minutes|hours|duration|distance|km|kilomet\w+|mileage|load|calories?|kcal|protein|carbs|fat)\b/;
const OF_CALORIES = /^(?:total |daily )*(?:calories?|kcal|cals)\b/;
const MACROS: Plan['metric'][] = ['protein', 'carbs', 'fat'];
const PREDICATE = / (?:were|was|are|is|fell|fall) .*/;
const HEAD_ENDS = / (?:on|at|in|were|was|are) .*/;

/** With two tests, as in "of the days I ran, did I drink", either could be the whole. */
function hasOneTest({ activity, days, habit, meal, conditions }: Plan): boolean {
  const tests = new Set<string>(
    conditions
      .filter(({ keeps }) => keeps !== 'meal')
      .map(({ metric }) => (isWorkoutMetric(metric) ? 'workouts' : metric)),
  );
  if (activity || followsWorkouts(days)) tests.add('workouts');
  if (habit) tests.add('habitAmount');
  if (meal) tests.add('meal');
  return tests.size <= 1;
}

/** The whole of a share cannot be filtered, as it is in "of my runs over 5 km were on weekends". */
function hasFilteredWhole(
  count: Plan,
  whole: string,
  read: (question: string) => Plan | null,
): boolean {
  const wholePlan = PREDICATE.test(whole) && read(`how many ${whole.replace(PREDICATE, '')}`);
  if (!wholePlan) return false;
  const { days, activity, meal, habit, conditions } = wholePlan;
  const filter = count.kind === 'countWorkouts' ? days : (activity ?? meal);
  return filter !== null || habit !== null || conditions.length > 0;
}

/** "What share of my distance was running?" The whole must not itself name a sport or a meal. */
function toShareOfTotal(plan: Plan, whole: string): Plan | null {
  const namesPart = plan.activity !== null || (plan.meal !== null && plan.meal !== 'any');
  if (plan.kind !== 'statistic' || !namesPart || !OF_A_TOTAL.test(whole)) return null;
  const share: Plan = { ...plan, kind: 'shareOfTotal', stat: null };
  return isCoherent(share) ? share : null;
}

/** "What share of my calories came from protein?" */
function readMacroShare(
  whole: string,
  before: string,
  read: (question: string) => Plan | null,
): Plan | null {
  const plan = OF_CALORIES.test(whole)
    ? read(`how much ${whole.replace(OF_CALORIES, '')} , ${before}`)
    : null;
  const isMacro = plan?.kind === 'statistic' && !plan.meal && MACROS.includes(plan.metric);
  return isMacro ? { ...plan, kind: 'shareOfTotal', stat: null } : null;
}

/** "What share of my nights were under 7 hours?" is read as "how many", and then set against the whole. */
export function readShare(question: string, read: (question: string) => Plan | null): Plan | null {
  const [, before = '', whole] = ASKS_SHARE.exec(wordsOf(question).join(' ')) ?? [];
  if (!whole) return null;
  const macroShare = readMacroShare(whole, before, read);
  if (macroShare) return macroShare;
  const isOfDays = OF_DAYS.test(whole.replace(HEAD_ENDS, '')) || OF_THE_TIME.test(whole);
  const ask = isOfDays ? 'how many days' : 'how many';
  const count = read(`${ask} ${whole.replace(OF_THE_TIME, '')} , ${before}`);
  const ofTotal = !isOfDays && count && toShareOfTotal(count, whole);
  if (ofTotal) return ofTotal;
  // Otherwise "what share of nights had deep sleep" would be read as a share of one night.
  if (!count || count.stat)
    return /^(days|nights) (?!sleep)/.test(whole) ? planOf('unclear') : null;
  if (hasFilteredWhole(count, whole, read)) return planOf('unclear');
  if (isOfDays) {
    return count.kind === 'countDays' && hasOneTest(count)
      ? { ...count, kind: 'shareOfDays' }
      : null;
  }
  // A plan names one sport, which is the whole if there is a filter and the part if there is none.
  const isSportPart = OF_ALL_WORKOUTS.test(whole) && count.activity !== null;
  const isFiltered = count.days !== null || count.conditions.length > 0;
  return count.kind === 'countWorkouts' && isSportPart !== isFiltered
    ? { ...count, kind: 'shareOfWorkouts' }
    : null;
}
