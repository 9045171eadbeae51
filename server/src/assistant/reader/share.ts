import { followsWorkouts, isWorkoutMetric, planOf, type Plan } from '../plan';
import { isCoherent } from '../plan-coherence';
import { normaliseWords } from './normalise';

const ASKS_SHARE =
  /^(.*?)(?<!\d )(?:%|\b(?:per ?cent|percentage|pct|share|fraction|proportion)) of (?:all )?(?:my |the )?(.+)$/;
const OF_DAYS =
  /^(?:(?:\w+ ){0,2}(?:\w*days|nights|weekends)|(?:(?:this|last|past) )?(?:\d+ weeks|week|month|year))\b/;
const OF_THE_TIME = /^time (?=(?:do|did|am|is|was|have) )(?!.*spen[dt])/;
const OF_ALL_WORKOUTS =
  /^(?:\w+ (?:weeks|months) )?(?:workouts|(?:training )?sessions|activities)\b/;
const TOTAL_DENOMINATOR =
  /^(?:(?:total|overall|daily|weekly|training|workout|exercise) )*(?:time|minutes|hours|duration|distance|km|kilomet\w+|mileage|load|calories?|kcal|protein|carbs|fat)\b/;
const CALORIE_DENOMINATOR = /^(?:total |daily )*(?:calories?|kcal|cals)\b/;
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

/** No plan supports a filtered denominator: "of my runs over 5 km were on weekends". */
function hasFilteredDenominator(
  countPlan: Plan,
  denominatorText: string,
  readPlan: (question: string) => Plan | null,
): boolean {
  if (!PREDICATE.test(denominatorText)) return false;
  const denominatorPlan = readPlan(`how many ${denominatorText.replace(PREDICATE, '')}`);
  if (!denominatorPlan) return false;
  const { days, activity, meal, habit, conditions } = denominatorPlan;
  const filter = countPlan.kind === 'countWorkouts' ? days : (activity ?? meal);
  return filter !== null || habit !== null || conditions.length > 0;
}

/** "What share of my distance was running?" The denominator must not name a sport or a meal. */
function toShareOfTotal(plan: Plan, denominatorText: string): Plan | null {
  const namesPart = plan.activity !== null || (plan.meal !== null && plan.meal !== 'any');
  if (plan.kind !== 'statistic' || !namesPart || !TOTAL_DENOMINATOR.test(denominatorText))
    return null;
  const share: Plan = { ...plan, kind: 'shareOfTotal', stat: null };
  return isCoherent(share) ? share : null;
}

/** "What share of my calories came from protein?" */
function readMacroShare(
  denominatorText: string,
  prefixText: string,
  readPlan: (question: string) => Plan | null,
): Plan | null {
  const plan = CALORIE_DENOMINATOR.test(denominatorText)
    ? readPlan(`how much ${denominatorText.replace(CALORIE_DENOMINATOR, '')} , ${prefixText}`)
    : null;
  const isMacro = plan?.kind === 'statistic' && !plan.meal && MACROS.includes(plan.metric);
  return isMacro ? { ...plan, kind: 'shareOfTotal', stat: null } : null;
}

/** "What share of my nights were under 7 hours?" is parsed as a count, then converted to a share. */
export function readShare(
  question: string,
  readPlan: (question: string) => Plan | null,
): Plan | null {
  const [, prefixText = '', denominatorText] =
    ASKS_SHARE.exec(normaliseWords(question).join(' ')) ?? [];
  if (!denominatorText) return null;
  const macroShare = readMacroShare(denominatorText, prefixText, readPlan);
  if (macroShare) return macroShare;
  const isOfDays =
    OF_DAYS.test(denominatorText.replace(HEAD_ENDS, '')) || OF_THE_TIME.test(denominatorText);
  const ask = isOfDays ? 'how many days' : 'how many';
  const countPlan = readPlan(`${ask} ${denominatorText.replace(OF_THE_TIME, '')} , ${prefixText}`);
  const shareOfTotal = !isOfDays && countPlan && toShareOfTotal(countPlan, denominatorText);
  if (shareOfTotal) return shareOfTotal;
  // Otherwise "what share of nights had deep sleep" would be read as a share of one night.
  if (!countPlan || countPlan.stat)
    return /^(days|nights) (?!sleep)/.test(denominatorText) ? planOf('unclear') : null;
  if (hasFilteredDenominator(countPlan, denominatorText, readPlan)) return planOf('unclear');
  if (isOfDays) {
    return countPlan.kind === 'countDays' && hasOneTest(countPlan)
      ? { ...countPlan, kind: 'shareOfDays' }
      : null;
  }
  // A plan names one sport, which is the whole if there is a filter and the part if there is none.
  const isSportPart = OF_ALL_WORKOUTS.test(denominatorText) && countPlan.activity !== null;
  const isFiltered = countPlan.days !== null || countPlan.conditions.length > 0;
  return countPlan.kind === 'countWorkouts' && isSportPart !== isFiltered
    ? { ...countPlan, kind: 'shareOfWorkouts' }
    : null;
}
