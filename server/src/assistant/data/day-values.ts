import { minutesInAllStages } from '@dawnline/core/sleep/detail';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { minuteOfDayAt } from '@dawnline/core/time/zones';
import type { DayMetric } from '../plan';

type Read = (summary: DailySummary) => number | null | undefined;
type Stage = 'deep' | 'rem' | 'light' | 'awake';

function minutesIn(stage: Stage): Read {
  return ({ sleep }) => sleep?.main[`${stage}Min`];
}

/** Of the whole main sleep, time awake included. With a stage unknown, so is the whole. */
function shareOf(stage: Stage): Read {
  return ({ sleep }) => {
    const minutes = sleep?.main[`${stage}Min`];
    if (!sleep || minutes == null) return null;
    const { awakeMin, remMin, lightMin, deepMin } = sleep.main;
    const stages = [awakeMin, remMin, lightMin, deepMin];
    return stages.includes(null) ? null : (100 * minutes) / minutesInAllStages(sleep.main);
  };
}

function clockAt(edge: 'start' | 'end'): Read {
  return ({ sleep }) => {
    const [instant, offset] = [sleep?.main[edge], sleep?.main[`${edge}OffsetMin`]];
    return instant == null || offset == null ? null : minuteOfDayAt(instant, offset);
  };
}

/** HRV and resting heart rate are read by series instead. */
export const DAY_VALUES: Record<Exclude<DayMetric, 'hrv' | 'rhr'>, Read> = {
  recovery: ({ recovery }) => recovery,
  sleep: ({ sleep }) => sleep?.asleepMin,
  deep: minutesIn('deep'),
  rem: minutesIn('rem'),
  light: minutesIn('light'),
  awake: minutesIn('awake'),
  deepShare: shareOf('deep'),
  remShare: shareOf('rem'),
  lightShare: shareOf('light'),
  awakeShare: shareOf('awake'),
  efficiency: ({ sleep }) => sleep?.main.efficiency && sleep.main.efficiency * 100,
  bedtime: clockAt('start'),
  wakeTime: clockAt('end'),
  timeInBed: ({ sleep }) => {
    const { start, end } = sleep?.main ?? {};
    return start == null || end == null ? null : (end - start) / MINUTE_MS;
  },
  naps: ({ sleep }) =>
    sleep && sleep.asleepMin > sleep.main.asleepMin ? sleep.asleepMin - sleep.main.asleepMin : null,
  load: ({ load }) => load,
  acuteLoad: ({ acuteLoad }) => acuteLoad,
  chronicLoad: ({ chronicLoad }) => chronicLoad,
  loadRatio: ({ acuteLoad, chronicLoad }) => (chronicLoad > 0 ? acuteLoad / chronicLoad : null),
  workoutCount: ({ workoutCount }) => workoutCount,
  caloriesEaten: ({ kcalIn }) => kcalIn,
  protein: ({ proteinG }) => proteinG,
  carbs: ({ carbsG }) => carbsG,
  fat: ({ fatG }) => fatG,
  activeEnergy: ({ activeEnergy }) => activeEnergy?.kcal,
};

export const DAY_MIN = 24 * 60;

/** Where the clock face is cut so that these times run on: 00:30 then comes after 23:30. */
export function clockOrigin(minutes: readonly number[]): number {
  const sorted = [...minutes].sort((a, b) => a - b);
  const gaps = sorted.map((minute, i) => (minute - (sorted.at(i - 1) ?? 0) + DAY_MIN) % DAY_MIN);
  return sorted[gaps.indexOf(Math.max(...gaps))] ?? 0;
}
