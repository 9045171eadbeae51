import { NIGHT_MARGIN_DAYS, resolveNights, type Night } from '@dawnline/core/sleep/nights';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { addDays, lastDays, type LocalDate } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { BASELINE_DAYS } from '@dawnline/core/vitals/baseline';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Sql } from '@/data/database/database';
import { useServices } from '@/data/hooks/use-device';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { historyStart, lastDateBefore } from '@/data/store/history-queries';
import { recordsIn } from '@/data/store/record-queries';
import { summariesIn } from '@/data/store/summary-cache';
import { stageShares, type StageShare } from './stage-shares';

export interface NightView {
  night: Night | null;
  /** Of the main sleep. Empty where its source gave no stages. */
  shares: StageShare[];
  usualAsleepMin: number | null;
  /** The seven dates that end with this one. */
  week: DailySummary[];
  /** The dates of the first sleep on record, and of the last before this date. */
  first: LocalDate | null;
  earlier: LocalDate | null;
}

async function readNight(sql: Sql, date: LocalDate, now: Instant): Promise<NightView> {
  const around = { from: addDays(date, -NIGHT_MARGIN_DAYS), to: addDays(date, NIGHT_MARGIN_DAYS) };
  const night = resolveNights(await recordsIn(sql, 'sleep', around)).get(date) ?? null;
  const summaries = night ? await summariesIn(sql, lastDays(BASELINE_DAYS + 1, date), now) : [];
  const prior = summaries.slice(0, -1).flatMap(({ sleep }) => sleep?.main ?? []);
  return {
    night,
    shares: night ? stageShares(night.main, prior) : [],
    usualAsleepMin: summaries.at(-1)?.sleep?.baseline?.mean ?? null,
    week: summaries.slice(-7),
    first: await historyStart(sql, ['sleep']),
    earlier: await lastDateBefore(sql, 'sleep', date),
  };
}

/** The night before stays on screen until this one is read, so that stepping never flickers. */
export function useNight(date: LocalDate): UseQueryResult<NightView> {
  const { now } = useServices();
  return useStoreQuery(['night', date], ['sleep'], (sql) => readNight(sql, date, now()), {
    placeholderData: keepPreviousData,
  });
}
