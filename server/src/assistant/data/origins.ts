import { ACUTE_DAYS, CHRONIC_DAYS } from '@dawnline/core/load/training-load';
import { makerOf } from '@dawnline/core/sources/makers';
import type { Origin, Provider } from '@dawnline/core/sources/providers';
import { originsOn } from '@dawnline/core/summaries/origins';
import { addDays, type DateRange } from '@dawnline/core/time/days';
import type { DayMetric } from '../plan';
import { dataRange, within, type UserData } from './user-data';

/** Who made the records behind a metric on these dates, through every score derived from them. */
export function originsOf(
  data: UserData,
  metric: DayMetric | 'workouts',
  range: DateRange,
): Origin[] {
  const days = within(data.summaries, range);
  const workoutsOver = (windowDays: number): Origin[] =>
    originsOf(data, 'workouts', { ...range, from: addDays(range.from, 1 - windowDays) });
  switch (metric) {
    case 'hrv':
    case 'rhr':
    case 'recovery':
      return days.flatMap((day) => originsOn(day, metric));
    case 'workouts':
    case 'workoutCount':
    case 'load':
      return within(data.workouts, range);
    case 'acuteLoad':
      return workoutsOver(ACUTE_DAYS);
    case 'chronicLoad':
    case 'loadRatio':
      return workoutsOver(CHRONIC_DAYS);
    case 'activeEnergy':
      return days.flatMap(({ activeEnergy }) => activeEnergy ?? []);
    case 'caloriesEaten':
    case 'protein':
    case 'carbs':
    case 'fat':
      return [];
    default:
      return days.flatMap((day) => originsOn(day, 'sleep'));
  }
}

/** Whether any of these is kept from the model, by the user's choice or the operator's. */
export function isAnyWithheld(
  origins: readonly Origin[],
  data: UserData,
  withheldByOperator: readonly Provider[],
): boolean {
  const withheld = new Set<Provider | null>([
    ...data.settings.withheldSources,
    ...withheldByOperator,
  ]);
  const isWithheld = (origin: Origin): boolean =>
    withheld.has(origin.source) || withheld.has(makerOf(origin));
  if (origins.some(isWithheld)) return true;

  // intervals.icu relays wellness without naming its maker, who may be a withheld one.
  if (!origins.some((origin) => makerOf(origin) === 'intervals' && !origin.writer)) return false;
  const everyOrigin = [
    ...originsOf(data, 'sleep', dataRange(data.today)),
    ...data.workouts.flatMap(({ copies }) => copies),
    ...data.summaries
      .flatMap(({ hrvReadings, rhrReadings }) => [...hrvReadings, ...rhrReadings])
      .map(({ series }) => series),
  ];
  return data.providers.some((provider) => withheld.has(provider)) || everyOrigin.some(isWithheld);
}
