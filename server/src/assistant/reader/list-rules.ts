import { METRICS } from '../data/metrics';
import {
  MAX_RANK,
  isWorkoutMetric,
  planOf,
  type GroupBy,
  type MetricPlan,
  type Plan,
  type Stat,
} from '../plan';
import { takeMeasure } from './measure';
import { takePeriod, type Reading, type Rule } from './scope';
import { getSeriesInterval } from './series';
import { takeStat } from './stat';
import { DISTANCE_SPORTS, takeSubject } from './subject';
import { SUPERLATIVES, type Unread } from './tokens';

/** "Most km in a day" and "highest weekly mileage" rank totals, not single workouts. */
function takeImpliedGroup(reading: Reading, measure: MetricPlan): GroupBy | null {
  const { unread } = reading;
  const { metric, meal } = measure;
  const interval = getSeriesInterval(reading, measure);
  if (interval) {
    unread.take('stat', 'daily', 'weekly');
    return interval;
  }
  if (!unread.has('stat', ...SUPERLATIVES)) return null;
  if (unread.took('stat', 'weekly')) return 'week';
  const hasManyPerDay = (isWorkoutMetric(metric) || meal === 'snack') && METRICS[metric].adds;
  if (!hasManyPerDay || !unread.has('stat', 'min', 'max', 'top')) return null;
  return unread.took('stat', 'daily') || unread.has('cue', 'day') ? 'day' : null;
}

function takeAggregate(unread: Unread): Stat | null {
  return (['mean', 'median', 'sum'] as const).find((stat) => unread.took('stat', stat)) ?? null;
}

/** "My three best nights", "Which weekday do I sleep most?", "Protein each day this week" */
export const readValueList: Rule = (reading) => {
  const { unread, positions } = reading;
  const hasWorkoutSubject = unread.has('activity') || unread.has('group', 'sport');
  const namesMeasure =
    unread.has('metric') ||
    unread.has('aspect') ||
    unread.has('unit') ||
    unread.has('ask', 'amount') ||
    unread.has('stat', 'longest', 'shortest', 'hardest', 'easiest', 'fastest', 'slowest');
  if (unread.has('group', 'sport')) unread.add({ type: 'activity', value: 'any' });
  if (unread.has('group', 'meal')) unread.add({ type: 'meal', value: 'any' });
  const measure = takeMeasure(reading, hasWorkoutSubject ? 'workoutDuration' : null);
  if (!measure) return null;

  const isHabitual = unread.has('cue', 'habitual') || unread.has('stat', 'mean');
  const ranksMealTypes =
    measure.meal === 'any' && isHabitual && !positions && unread.has('stat', ...SUPERLATIVES);
  const groupBy =
    unread.takeOne('group') ?? (ranksMealTypes ? 'meal' : takeImpliedGroup(reading, measure));
  const isListed = unread.took('ask', 'list') && (namesMeasure || positions !== null);
  if (!(groupBy ?? positions) && !isListed) return null;

  const stat = groupBy && takeAggregate(unread);
  const order = takeStat(unread, measure.metric);
  if (order !== 'min' && order !== 'max' && order !== null) return null;
  if (positions && !order) return null;
  const rank = order && {
    order,
    ...(positions ?? { from: 1, to: groupBy === 'day' ? 1 : MAX_RANK }),
  };
  const asksCount = unread.took('ask', 'count', 'times');
  unread.take('ask', 'when', 'amount');
  unread.take('cue', 'parts');
  const plan: Plan = { ...measure, kind: 'listValues', stat, groupBy, rank };
  if (!hasWorkoutSubject || namesMeasure) return plan;
  // "My top 3 workouts" names no metric to rank by.
  if (!groupBy) return null;
  if (asksCount || groupBy === 'weekday' || groupBy === 'sport') return { ...plan, metric: null };
  return DISTANCE_SPORTS.includes(plan.activity) ? { ...plan, metric: 'workoutDistance' } : plan;
};

/** "What was the biggest drop in my HRV?" */
export const readLargestChange: Rule = ({ unread }) => {
  const isRise = unread.took('cue', 'rise');
  const isDrop = !isRise && unread.took('cue', 'drop');
  const isChange = isRise || isDrop || unread.took('cue', 'change');
  const subject = takeSubject(unread, false);
  if (!isChange || !subject || !unread.took('stat', 'max')) return null;
  unread.take('stat', 'daily');
  unread.take('ask', 'when');
  const plan = planOf('largestChange', { ...subject, period: takePeriod(unread) });
  if (isRise) return { ...plan, stat: 'max' };
  return isDrop ? { ...plan, stat: 'min' } : plan;
};
