import { sleepStageSchema, type SleepStage } from '@dawnline/core/records/sleep';
import { hasStages, minutesInAllStages } from '@dawnline/core/sleep/detail';
import type { StageTotals } from '@dawnline/core/sleep/timeline';
import { originKey, type Origin } from '@dawnline/core/sources/providers';
import { baselineOf } from '@dawnline/core/vitals/baseline';

type Totals = StageTotals & Origin;

export interface StageShare {
  stage: SleepStage;
  minutes: number;
  /** Of the time in all stages, awake included. */
  fraction: number;
  /** Null until the same source has staged enough earlier nights. */
  usual: { minutes: number; fraction: number } | null;
}

/** Devices stage sleep differently, so the usual comes only from this sleep's own source. */
export function stageShares(sleep: Totals, priorNights: readonly Totals[] = []): StageShare[] {
  if (!hasStages(sleep)) return [];
  const alike = priorNights.filter(
    (prior) => originKey(prior) === originKey(sleep) && hasStages(prior),
  );
  const total = minutesInAllStages(sleep);
  return sleepStageSchema.options.flatMap((stage) => {
    const minutes = sleep[`${stage}Min`];
    if (minutes === null || (stage === 'unstaged' && Math.round(minutes) === 0)) return [];
    const baseline = baselineOf(alike.flatMap((prior) => prior[`${stage}Min`] ?? []));
    const usual = baseline && { minutes: baseline.mean, fraction: baseline.mean / total };
    return { stage, minutes, fraction: minutes / total, usual };
  });
}
