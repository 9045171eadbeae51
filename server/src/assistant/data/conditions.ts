import type { DateRange } from '@dawnline/core/time/days';
import meanBy from 'lodash/meanBy.js';
import round from 'lodash/round.js';
import { resolvePeriod } from '../period';
import { isWorkoutMetric, type Condition } from '../plan';
import { TARGETS } from './metrics';
import { readDays, sourceOf, workoutPoints } from './readings';
import type { Point, Readings, Source } from './readings';
import { within, type UserData } from './user-data';

interface Test extends Readings {
  limit: number;
  /** The rows behind a limit that is the user's own average. */
  limitSources: Source[];
  passes: (point: Point) => boolean;
}

function limitOf(
  data: UserData,
  { metric, value }: Condition,
  range: DateRange,
): Pick<Test, 'limit' | 'limitSources'> {
  if (value === 'average' && !isWorkoutMetric(metric)) {
    const { points, source } = readDays(data, metric, resolvePeriod(null, data.today), range);
    return { limit: meanBy(points, 'value'), limitSources: [source] };
  }
  const target = value === 'target' && TARGETS[metric];
  return { limit: target ? data.settings[target] : Number(value), limitSources: [] };
}

/** The values that a condition looks at, and which of them meet it. */
export function testOf(data: UserData, condition: Condition, range: DateRange): Test {
  const { metric, op } = condition;
  const { limit, limitSources } = limitOf(data, condition, range);
  const passes = ({ value }: Point): boolean => {
    const difference = round(value - limit, 6);
    return difference === 0 ? op.includes('=') : op.startsWith(difference > 0 ? '>' : '<');
  };
  const readings = isWorkoutMetric(metric)
    ? {
        points: workoutPoints(within(data.workouts, range), metric),
        source: sourceOf(data, 'workouts', range),
      }
    : readDays(data, metric, range);
  return { ...readings, limit, limitSources, passes };
}
