import { emptySummary, type DailySummary } from '@dawnline/core/summaries/daily-summary';
import { SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import { lastDays } from '@dawnline/core/time/days';
import { BASELINE_DAYS } from '@dawnline/core/vitals/baseline';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServices, useToday } from '@/data/hooks/use-device';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { recordedMetrics } from '@/data/store/history-queries';
import { recordsIn } from '@/data/store/record-queries';
import { summariesIn } from '@/data/store/summary-cache';
import { readTraining, type Training } from '../workouts/training';
import { isOffered, providedMetrics, type NightMetric } from './today-state';

export interface Morning {
  summary: DailySummary;
  provided: NightMetric[];
  training: Training;
  workouts: 'recorded' | 'noneYet' | 'notAvailable';
}

/** Everything that Today shows, read in one go. Null while there is nothing to show. */
export function useMorning(): UseQueryResult<Morning | null> {
  const today = useToday();
  const { now } = useServices();
  const topics = [...SUMMARY_COLLECTIONS, 'settings', 'connections'];
  return useStoreQuery(['morning', today], topics, async (sql): Promise<Morning | null> => {
    const recorded = await recordedMetrics(sql);
    if (recorded.every((metric) => metric === 'energy')) return null;
    const connections = await recordsIn(sql, 'connections');
    const recent = await summariesIn(sql, lastDays(BASELINE_DAYS + 1, today), now());
    const withoutWorkouts = isOffered('workouts', connections) ? 'noneYet' : 'notAvailable';
    return {
      summary: recent.at(-1) ?? emptySummary(today, now()),
      provided: providedMetrics({ recorded, connections, recent }),
      training: await readTraining(sql, today, now()),
      workouts: recorded.includes('workouts') ? 'recorded' : withoutWorkouts,
    };
  });
}
