import { addDays, type LocalDate } from '@dawnline/core/time/days';
import round from 'lodash/round.js';
import { mean, sampleCorrelation, sum } from 'simple-statistics';
import { METRICS } from '../data/metrics';
import { datesWithout, valuesOf, getWorkoutPoints, type Source } from '../data/readings';
import { measure } from '../data/select';
import { habitNamed, historyStart, type UserData } from '../data/user-data';
import { resolvePeriod } from '../period';
import { isWorkoutMetric, type Metric, type MetricPlan, type WorkoutMetric } from '../plan';
import { during } from '../wording/dates';
import { counted } from '../wording/figures';
import { activityName, subjectName } from '../wording/phrases';
import { answered, unavailable, type Finding } from './finding';

const MIN_PAIRS = 10;

/** Two-sided 1%. Stricter than usual, since neighbouring days are not independent. */
const CLEAR_Z = 2.58;

interface DailySeries {
  byDate: Map<LocalDate, number>;
  sources: Source[];
}

function readDailySeries(data: UserData, plan: MetricPlan, otherMetric: Metric): DailySeries {
  const habit = plan.metric === 'habitAmount' ? habitNamed(data, plan.habit) : undefined;
  const { range, dates, points, workouts, sources } = measure(data, {
    ...plan,
    habit: habit?.name ?? null,
  });
  const zeroDates = habit ? datesWithout(data, habit, range) : [];
  const { adds, during: part } = METRICS[plan.metric];
  const lag = part === 'day' && METRICS[otherMetric].during === 'night' ? 1 : 0;
  const restCountsFrom = adds && isWorkoutMetric(plan.metric) ? historyStart(data) : null;
  const byDate = new Map<LocalDate, number>();
  for (const date of dates) {
    const values = valuesOf(points.filter((point) => point.date === date));
    const isRestDay =
      restCountsFrom && date >= restCountsFrom && !workouts.some((w) => w.date === date);
    if (values.length > 0 || isRestDay || zeroDates.includes(date))
      byDate.set(addDays(date, lag), (adds ? sum : mean)(values));
  }
  return { byDate, sources };
}

interface Pairs {
  values: [number, number][];
  noun: string;
  sources: Source[];
}

function pairByDate(data: UserData, plan: MetricPlan, otherMetric: Metric): Pairs {
  const first = readDailySeries(data, plan, otherMetric);
  const second = readDailySeries(data, { ...plan, metric: otherMetric }, plan.metric);
  const values = [...first.byDate].flatMap(([date, value]): Pairs['values'] => {
    const otherValue = second.byDate.get(date);
    return otherValue === undefined ? [] : [[value, otherValue]];
  });
  return { values, noun: 'day', sources: [...first.sources, ...second.sources] };
}

function pairByWorkout(data: UserData, plan: MetricPlan, metrics: WorkoutMetric[]): Pairs {
  const { workouts, sources } = measure(data, plan);
  const values = workouts.flatMap((workout): Pairs['values'] => {
    const [first, second] = metrics.flatMap((metric) => getWorkoutPoints([workout], metric));
    return first && second ? [[first.value, second.value]] : [];
  });
  return { values, noun: activityName(plan.activity), sources };
}

/** Pearson's correlation. A daytime metric is paired with the following night. */
export function findRelation(data: UserData, plan: MetricPlan, otherMetric: Metric): Finding {
  const { values, noun, sources } =
    isWorkoutMetric(plan.metric) && isWorkoutMetric(otherMetric)
      ? pairByWorkout(data, plan, [plan.metric, otherMetric])
      : pairByDate(data, plan, otherMetric);
  const subjectNames = `your ${subjectName(plan)} and your ${subjectName({ ...plan, metric: otherMetric })}`;
  const when = during(resolvePeriod(plan.period, data.today));
  const correlation =
    values.length < MIN_PAIRS
      ? NaN
      : sampleCorrelation(
          values.map(([x]) => x),
          values.map(([, y]) => y),
        );
  if (!Number.isFinite(correlation)) {
    return unavailable(
      `There is not enough data to relate ${subjectNames} ${when}.`,
      `That takes ${counted(MIN_PAIRS, noun)} with both, and some change in each.`,
    );
  }
  const isClear = Math.abs(correlation) >= Math.tanh(CLEAR_Z / Math.sqrt(values.length - 3));
  const direction = correlation > 0 ? 'together' : 'in opposite directions';
  const isLagged = METRICS[plan.metric].during !== METRICS[otherMetric].during;
  return answered({
    facts: [
      `The correlation between ${subjectNames} was ${round(correlation, 2)} across ${counted(values.length, noun)} ${when}.`,
      isClear ? `They tended to move ${direction}.` : 'That shows no clear link.',
    ],
    notes: [
      ...(isLagged ? ['Each day is paired with the night after it.'] : []),
      ...(isClear ? ['A link does not show that one causes the other.'] : []),
    ],
    sources,
  });
}
