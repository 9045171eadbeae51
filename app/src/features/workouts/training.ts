import { mergeWorkouts, type MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { CHRONIC_DAYS, loadStatus, type LoadStatus } from '@dawnline/core/load/training-load';
import { emptySummary, type DailySummary } from '@dawnline/core/summaries/daily-summary';
import {
  addDays,
  isInRange,
  lastDays,
  type DateRange,
  type LocalDate,
} from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type { Sql } from '@/data/database/database';
import { historyStart } from '@/data/store/history-queries';
import { readSettings, recordById, recordsIn } from '@/data/store/record-queries';
import { summariesIn } from '@/data/store/summary-cache';

/** Copies of one workout can carry different dates, when sources disagree on the zone. */
const COPY_MARGIN_DAYS = 2;

/** The four weeks that chronic load covers. */
export interface Training {
  range: DateRange;
  /** Oldest first, and none from before the user's history began. */
  days: DailySummary[];
  latest: DailySummary;
  status: LoadStatus;
  workouts: MergedWorkout[];
}

async function workoutsAround(sql: Sql, { from, to }: DateRange): Promise<MergedWorkout[]> {
  const around = { from: addDays(from, -COPY_MARGIN_DAYS), to: addDays(to, COPY_MARGIN_DAYS) };
  const { maxHr } = await readSettings(sql);
  return mergeWorkouts(await recordsIn(sql, 'workouts', around), maxHr);
}

export async function workoutsIn(sql: Sql, range: DateRange): Promise<MergedWorkout[]> {
  return (await workoutsAround(sql, range)).filter(({ date }) => isInRange(date, range));
}

export async function readTraining(sql: Sql, today: LocalDate, now: Instant): Promise<Training> {
  const range = lastDays(CHRONIC_DAYS, today);
  const start = await historyStart(sql, ['sleep', 'vitals', 'workouts']);
  const summaries = await summariesIn(sql, range, now);
  const latest = summaries.at(-1) ?? emptySummary(today, now);
  return {
    range,
    days: summaries.filter(({ date }) => date >= (start ?? today)),
    latest,
    status: loadStatus(latest, start),
    workouts: await workoutsIn(sql, range),
  };
}

/** The workout that this copy belongs to, also once a fuller copy has taken its place. */
export async function readWorkout(sql: Sql, copyId: string): Promise<MergedWorkout | null> {
  const copy = await recordById(sql, 'workouts', copyId);
  if (!copy) return null;
  const nearby = await workoutsAround(sql, { from: copy.date, to: copy.date });
  return nearby.find(({ copies }) => copies.some(({ id }) => id === copyId)) ?? null;
}
