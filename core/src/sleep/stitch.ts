import type { StageSpan } from '../records/sleep';
import { MINUTE_MS } from '../time/days';
import { clusterSpans, lengthOf, type Span } from '../time/spans';
import { flattenStages, stageTotals, type StageTotals } from './timeline';

/** One writer's pieces at most this far apart are one session. */
export const SESSION_GAP_MS = 60 * MINUTE_MS;

export interface StitchedSleep extends Span, StageTotals {
  efficiency: number;
  stages: StageSpan[];
}

export function efficiencyOf(asleepMin: number, span: Span): number {
  return Math.min(1, (asleepMin * MINUTE_MS) / lengthOf(span));
}

/** The session that these spans make, or null when there is no sleep in them. */
export function sleepFromStages(spans: readonly StageSpan[]): StitchedSleep | null {
  const stages = flattenStages(spans);
  const totals = stageTotals(stages);
  const [first] = stages;
  const last = stages.at(-1);
  if (!first || !last || totals.asleepMin === 0) return null;
  const span = { start: first.start, end: last.end };
  return { ...span, ...totals, efficiency: efficiencyOf(totals.asleepMin, span), stages };
}

/** One writer's raw pieces as sessions, each with the pieces that made it. Leave in-bed time out. */
export function stitchSleep<Piece extends StageSpan>(
  pieces: readonly Piece[],
): { sleep: StitchedSleep; pieces: Piece[] }[] {
  return clusterSpans(pieces, SESSION_GAP_MS).flatMap((cluster) => {
    const sleep = sleepFromStages(cluster);
    return sleep ? [{ sleep, pieces: cluster }] : [];
  });
}
