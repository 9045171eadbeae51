import type { Workout } from '../records/workout';
import { daysBetween, type LocalDate } from '../time/days';

export const ACUTE_DAYS = 7;
export const CHRONIC_DAYS = 28;
export const INTENSITY_WITHOUT_HR = 0.6;

export function workoutLoad(
  { durationMin, avgHr }: Pick<Workout, 'durationMin' | 'avgHr'>,
  maxHrSetting: number,
): number {
  return durationMin * (avgHr ? avgHr / maxHrSetting : INTENSITY_WITHOUT_HR);
}

export interface TrainingLoad {
  acuteLoad: number;
  chronicLoad: number;
}

/** Both windows include `day`. The map is keyed by day number. */
export function trainingLoadOn(day: number, loadByDay: ReadonlyMap<number, number>): TrainingLoad {
  const sumOver = (days: number): number => {
    let sum = 0;
    for (let back = 0; back < days; back++) sum += loadByDay.get(day - back) ?? 0;
    return sum;
  };
  return {
    acuteLoad: sumOver(ACUTE_DAYS),
    chronicLoad: (sumOver(CHRONIC_DAYS) / CHRONIC_DAYS) * ACUTE_DAYS,
  };
}

export type LoadStatus = 'building' | 'resting' | 'easing' | 'steady' | 'rising' | 'spiking';

/**
 * The last week against the last four.
 * `historyStart` is the date of the user's first sleep, vital or workout record.
 */
export function loadStatus(
  { date, acuteLoad, chronicLoad }: TrainingLoad & { date: LocalDate },
  historyStart: LocalDate | null,
): LoadStatus {
  if (historyStart === null || daysBetween(historyStart, date) + 1 < CHRONIC_DAYS) {
    return 'building';
  }
  if (acuteLoad === 0) return 'resting';
  const ratio = acuteLoad / chronicLoad;
  if (ratio < 0.8) return 'easing';
  if (ratio <= 1.3) return 'steady';
  return ratio <= 1.5 ? 'rising' : 'spiking';
}
