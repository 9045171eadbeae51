import { addDays, type LocalDate } from '@dawnline/core/time/days';
import round from 'lodash/round.js';
import { mean, sampleCorrelation, sum } from 'simple-statistics';
import { METRICS } from '../data/metrics';
import { valuesOf, type Source } from '../data/readings';
import { measure } from '../data/select';
import { historyStart, type UserData } from '../data/user-data';
import { resolvePeriod } from '../period';
import { isWorkoutMetric, type Metric, type MetricPlan } from '../plan';
import { during } from '../wording/dates';
import { subjectName } from '../wording/phrases';
import { answered, unavailable, type Finding } from './finding';

const MIN_PAIRS = 10;

/** Two-sided 1%. Stricter than usual, since neighbouring days are not independent. */
const CLEAR_Z = 2.58;

interface Side {
  name: string;
  byDate: Map<LocalDate, number>;
  sources: Source[];
}

function sideOf(data: UserData, plan: MetricPlan, partner: Metric): Side {
  const { dates, points, workouts, sources } = measure(data, plan);
  const { adds, during: part } = METRICS[plan.metric];
  const lag = part === 'day' && METRICS[partner].during === 'night' ? 1 : 0;
  const restCountsFrom = adds && isWorkoutMetric(plan.metric) ? historyStart(data) : null;
  const byDate = new Map<LocalDate, number>();
  for (const date of dates) {
    const values = valuesOf(points.filter((point) => point.date === date));
    const rested =
      restCountsFrom && date >= restCountsFrom && !workouts.some((w) => w.date === date);
    if (values.length > 0 || rested) byDate.set(addDays(date, lag), (adds ? sum : mean)(values));
  }
  return { name: subjectName(plan), byDate, sources };
}

/** Pearson's correlation. What happens by day is paired with the night that follows. */
export function findRelation(data: UserData, plan: MetricPlan, otherMetric: Metric): Finding {
  const first = sideOf(data, plan, otherMetric);
  const second = sideOf(data, { ...plan, metric: otherMetric }, plan.metric);
  const shared = [...first.byDate.keys()].filter((date) => second.byDate.has(date));
  const column = ({ byDate }: Side): number[] => shared.flatMap((date) => byDate.get(date) ?? []);
  const both = `your ${first.name} and your ${second.name}`;
  const when = during(resolvePeriod(plan.period, data.today));
  const r = shared.length < MIN_PAIRS ? NaN : sampleCorrelation(column(first), column(second));
  if (!Number.isFinite(r)) {
    return unavailable(
      `There is not enough data to relate ${both} ${when}.`,
      `That takes ${MIN_PAIRS} days with both, and some change in each.`,
    );
  }
  const isClear = Math.abs(r) >= Math.tanh(CLEAR_Z / Math.sqrt(shared.length - 3));
  const direction = r > 0 ? 'together' : 'in opposite directions';
  const isLagged = METRICS[plan.metric].during !== METRICS[otherMetric].during;
  return answered({
    facts: [
      `The correlation between ${both} was ${round(r, 2)} across ${shared.length} days ${when}.`,
      isClear ? `They tended to move ${direction}.` : 'That shows no clear link.',
    ],
    notes: [
      ...(isLagged ? ['Each day is paired with the night after it.'] : []),
      ...(isClear ? ['A link does not show that one causes the other.'] : []),
    ],
    sources: [...first.sources, ...second.sources],
  });
}
