import { MIN_BASELINE_VALUES } from '@dawnline/core/vitals/baseline';
import upperFirst from 'lodash/upperFirst.js';
import { METRICS, TARGETS } from '../data/metrics';
import { readDays } from '../data/readings';
import type { Measured } from '../data/select';
import { dataRange, summaryOn, within, type UserData } from '../data/user-data';
import { WEEKDAYS, resolvePeriod } from '../period';
import { isDayMetric, isNightMetric, isWorkoutMetric, type MetricPlan, type Plan } from '../plan';
import { whenText } from '../wording/dates';
import { counted } from '../wording/figures';
import { describeFilters } from '../wording/filters';
import { activityName, getMealName, quoted, subjectName } from '../wording/phrases';
import { unavailable, type Finding } from './finding';

function whyMissing(data: UserData, { metric }: MetricPlan): string[] {
  if (!isDayMetric(metric)) return [];
  const isMeasured = METRICS[metric].during === 'night' || metric === 'activeEnergy';
  if (!isMeasured || readDays(data, metric, dataRange(data.today)).points.length > 0) return [];
  const { baselineNights } = summaryOn(data, data.today);
  return metric === 'recovery' && baselineNights > 0
    ? [`Building baseline (${baselineNights}/${MIN_BASELINE_VALUES}).`]
    : [`${upperFirst(METRICS[metric].name)}: Not available from your sources.`];
}

export function noData(data: UserData, plan: MetricPlan): Finding {
  const when = whenText(resolvePeriod(plan.period, data.today), data.today, plan.metric);
  const filters = describeFilters(plan, data.settings);
  if (plan.metric === 'naps') {
    return unavailable(`No nap was recorded${filters} ${when}.`);
  }
  if (plan.meal) return unavailable(`You logged no ${getMealName(plan.meal)}${filters} ${when}.`);
  if (plan.metric === 'habitAmount') {
    return unavailable(`You logged no ${quoted(plan.habit ?? '')}${filters} ${when}.`);
  }
  return unavailable(
    `There is no data for your ${subjectName(plan)}${filters} ${when}.`,
    ...whyMissing(data, plan),
  );
}

/** Says how much of the period a figure rests on, unless that is all of it. */
export function coverageNotes(plan: MetricPlan, { points, dates, workouts }: Measured): string[] {
  if (plan.meal)
    return points.length > 1 ? [`Based on ${counted(points.length, getMealName(plan.meal))}.`] : [];
  const [total, noun] = isWorkoutMetric(plan.metric)
    ? [workouts.length, activityName(plan.activity)]
    : [plan.take?.count ?? dates.length, METRICS[plan.metric].during];
  if (points.length < total) {
    const share = `${points.length} of ${counted(total, noun)}`;
    if (plan.metric === 'habitAmount') return [`You logged it on ${share}.`];
    if (plan.metric !== 'naps') return [`Based on the ${share} with data.`];
    return [points.length > 0 ? `You napped on ${share}.` : 'No nap was recorded.'];
  }
  return isWorkoutMetric(plan.metric) && total > 0 && plan.take?.count !== total
    ? [`Based on ${counted(total, noun)}.`]
    : [];
}

const INDOOR_TWINS = new Map<Plan['activity'], Plan['activity']>([
  ['run', 'treadmill'],
  ['ride', 'indoorRide'],
]);

/** Someone asking about runs may also mean the treadmill, which is its own type. */
function twinNotes(data: UserData, { activity, period }: Plan): string[] {
  const twin = INDOOR_TWINS.get(activity);
  const { length } = within(data.workouts, resolvePeriod(period, data.today)).filter(
    ({ type }) => type === twin,
  );
  return twin && length > 0 ? [`This leaves out ${counted(length, activityName(twin))}.`] : [];
}

function openDayNotes(data: UserData, { metric, conditions, period }: Plan): string[] {
  const { from, to } = resolvePeriod(period, data.today);
  const isOfFood = [metric, ...conditions.map((c) => c.metric)].some((m) => m && m in TARGETS);
  const hasOpenDay = from < to && to === data.today && summaryOn(data, to).kcalIn !== null;
  return isOfFood && hasOpenDay ? ['Today has only the meals logged so far.'] : [];
}

const WITHOUT_HABIT =
  'A day counts as without it only after its first entry, and if you logged something that day.';

const SKIPPED_MEAL_NOTE = 'This counts the days before today on which you logged another meal.';

const NIGHT_DATE = 'A night is dated by the morning on which it ends.';

const STAGE_SHARE_NOTE = 'A share is of the whole night, time awake included.';

/** What a reader could wrongly assume to be counted. */
export function getScopeNotes(data: UserData, plan: Plan): string[] {
  const countsZeros = plan.conditions.some(
    ({ metric, op }) => metric === 'habitAmount' && op.startsWith('<'),
  );
  const habitNotes =
    countsZeros || [plan.days, plan.otherDays].includes('withoutHabit') ? [WITHOUT_HABIT] : [];
  const mealNotes = plan.days === 'withoutMeal' && plan.meal !== 'any' ? [SKIPPED_MEAL_NOTE] : [];
  const namesWeekday =
    plan.groupBy === 'weekday' || WEEKDAYS.some((weekday) => weekday === plan.days);
  const hasNightMetric = [plan.metric, ...plan.conditions.map(({ metric }) => metric)].some(
    isNightMetric,
  );
  const dateNotes =
    plan.metric === 'bedtime' || (namesWeekday && hasNightMetric) ? [NIGHT_DATE] : [];
  return [
    ...twinNotes(data, plan),
    ...openDayNotes(data, plan),
    ...habitNotes,
    ...mealNotes,
    ...dateNotes,
    ...(plan.metric?.endsWith('Share') ? [STAGE_SHARE_NOTE] : []),
  ];
}
