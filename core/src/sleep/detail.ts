import { rankBy } from '../ranking';
import type { Draft } from '../records/fields';
import type { SleepSession } from '../records/sleep';
import { sourceRank } from '../sources/providers';
import type { Span } from '../time/spans';
import type { StageTotals } from './timeline';

export type Sleep = Draft<SleepSession>;
export type TimedSleep = Sleep & Span;

export function isTimed(sleep: Sleep): sleep is TimedSleep {
  return sleep.start !== null && sleep.end !== null;
}

function stagedMinutes({ deepMin, remMin, lightMin }: StageTotals): number {
  return (deepMin ?? 0) + (remMin ?? 0) + (lightMin ?? 0);
}

export function hasStages(sleep: StageTotals): boolean {
  return stagedMinutes(sleep) > 0;
}

/** What a stage's share is taken of. It includes time awake. */
export function minutesInAllStages(sleep: StageTotals): number {
  return stagedMinutes(sleep) + (sleep.unstagedMin ?? 0) + (sleep.awakeMin ?? 0);
}

function stageKinds({ deepMin, remMin, lightMin }: Sleep): number {
  return [deepMin, remMin, lightMin].filter(Boolean).length;
}

const STAGE_DETAILS = ['timeline', 'totals', 'none'] as const;

/** A timeline of unstaged sleep tells nothing about stages, so it counts as none. */
export function stageDetailOf(sleep: Sleep): (typeof STAGE_DETAILS)[number] {
  if (!hasStages(sleep)) return 'none';
  return sleep.stages?.length ? 'timeline' : 'totals';
}

export const mostDetailedFirst = rankBy<Sleep>(
  (sleep) => STAGE_DETAILS.indexOf(stageDetailOf(sleep)),
  (sleep) => -stageKinds(sleep),
  // To the second, so that rounding in a sum of minutes breaks no tie.
  (sleep) => -Math.round(stagedMinutes(sleep) * 60),
  (sleep) => -Math.round(sleep.asleepMin * 60),
  sourceRank,
  (sleep) => sleep.writer,
  (sleep) => sleep.id,
);
