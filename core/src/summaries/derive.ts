import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { mergeWorkouts } from '../load/merge-workouts';
import { trainingLoadOn } from '../load/training-load';
import { totalNutrients } from '../nutrition/totals';
import type { Drafts } from '../records/collections';
import type { Settings } from '../records/settings';
import { scoreRecovery } from '../recovery/score';
import { resolveNights, type Night } from '../sleep/nights';
import { originKey } from '../sources/providers';
import { datesIn, dayNumber, type DateRange } from '../time/days';
import type { Instant } from '../time/zones';
import { baselineOf, priorValues } from '../vitals/baseline';
import { activeEnergyByDate, hrvHistories, restingHrHistories } from '../vitals/daily-values';
import { baselineNightsOn, readingsOn } from '../vitals/day-reading';
import { MAIN_SLEEP_FIELDS, type DailySummary } from './daily-summary';
import type { SUMMARY_COLLECTIONS, SUMMARY_SETTINGS } from './reach';

export type SummaryRecords = Pick<Drafts, (typeof SUMMARY_COLLECTIONS)[number]>;

export interface SummaryRequest {
  range: DateRange;
  settings: Pick<Settings, (typeof SUMMARY_SETTINGS)[number]>;
  now: Instant;
}

function sleepPart({ asleepMin, main, naps }: Night, prior: number[]): DailySummary['sleep'] {
  return {
    asleepMin,
    baseline: baselineOf(prior),
    main: pick(main, MAIN_SLEEP_FIELDS),
    origins: uniqBy([main, ...naps], originKey).map(({ source, writer }) => ({ source, writer })),
  };
}

/**
 * The summary of every date in the range. The device and the server both call this, and every
 * screen, widget and answer reads its result. Pass the live records of `inputRange(range)`.
 */
export function deriveSummaries(
  { sleep = [], vitals = [], workouts = [], meals = [] }: SummaryRecords,
  { range, settings, now }: SummaryRequest,
): DailySummary[] {
  const nights = resolveNights(sleep);
  const sleepByDay = new Map(
    [...nights].map(([date, night]) => [dayNumber(date), Math.round(night.asleepMin)]),
  );
  const hrv = hrvHistories(vitals, nights);
  const restingHr = restingHrHistories(vitals);
  const energyByDate = activeEnergyByDate(vitals);
  const workoutsByDate = groupBy(mergeWorkouts(workouts, settings.maxHr), 'date');
  const loadByDay = new Map(
    Object.entries(workoutsByDate).map(([date, list]) => [dayNumber(date), sumBy(list, 'load')]),
  );
  const mealsByDate = groupBy(meals, 'date');
  const firstDay = dayNumber(range.from);

  return datesIn(range).map((date, index) => {
    const day = firstDay + index;
    const night = nights.get(date);
    const sleepMin = sleepByDay.get(day) ?? null;
    const hrvReadings = readingsOn(day, hrv, settings.preferredSource);
    const rhrReadings = readingsOn(day, restingHr, settings.preferredSource);
    const recovery = scoreRecovery(hrvReadings[0], rhrReadings[0], sleepMin);
    const eaten = totalNutrients(mealsByDate[date] ?? []);
    const energy = energyByDate.get(date);
    return {
      date,
      sleepMin,
      sleep: night ? sleepPart(night, priorValues(sleepByDay, day)) : null,
      hrv: hrvReadings[0]?.value ?? null,
      rhr: rhrReadings[0]?.value ?? null,
      hrvReadings,
      rhrReadings,
      recovery: recovery?.score ?? null,
      recoveryTerms: recovery?.terms ?? null,
      baselineNights: baselineNightsOn(day, hrv, hrvReadings[0]),
      load: loadByDay.get(day) ?? 0,
      workoutCount: workoutsByDate[date]?.length ?? 0,
      ...trainingLoadOn(day, loadByDay),
      kcalIn: eaten?.kcal ?? null,
      proteinG: eaten?.proteinG ?? null,
      carbsG: eaten?.carbsG ?? null,
      fatG: eaten?.fatG ?? null,
      activeEnergy: energy
        ? { source: energy.source, writer: energy.writer, kcal: energy.value }
        : null,
      computedAt: now,
    };
  });
}
