import type { SleepSession, SleepStage, StageSpan } from '../records/sleep';
import { MINUTE_MS } from '../time/days';
import { lengthOf } from '../time/spans';

/** Where spans overlap, the first of these takes the instant. */
const STAGE_PRIORITY: SleepStage[] = ['deep', 'rem', 'light', 'awake', 'unstaged'];

function zeroPerStage(): Record<SleepStage, number> {
  return { awake: 0, rem: 0, light: 0, deep: 0, unstaged: 0 };
}

/** An ordered timeline in which each instant counts once, and like neighbours are joined. */
export function flattenStages(spans: readonly StageSpan[]): StageSpan[] {
  const edges: { at: number; stage: SleepStage; step: number }[] = [];
  for (const { stage, start, end } of spans) {
    if (start < end) edges.push({ at: start, stage, step: 1 }, { at: end, stage, step: -1 });
  }
  edges.sort((a, b) => a.at - b.at);

  const open = zeroPerStage();
  const timeline: StageSpan[] = [];
  let since = 0;
  for (const edge of edges) {
    const stage = edge.at > since && STAGE_PRIORITY.find((candidate) => open[candidate] > 0);
    if (stage) {
      const previous = timeline.at(-1);
      if (previous?.stage === stage && previous.end === since) previous.end = edge.at;
      else timeline.push({ stage, start: since, end: edge.at });
    }
    open[edge.stage] += edge.step;
    since = edge.at;
  }
  return timeline;
}

export type StageTotals = Pick<SleepSession, 'asleepMin' | `${SleepStage}Min`>;

/** Minutes per stage of a flat timeline. One with no staged sleep has no stage totals, not zeros. */
export function stageTotals(timeline: readonly StageSpan[]): StageTotals {
  const ms = zeroPerStage();
  for (const span of timeline) ms[span.stage] += lengthOf(span);
  const stagedMs = ms.rem + ms.light + ms.deep;
  const known = (stageMs: number): number | null =>
    stagedMs > 0 || stageMs > 0 ? stageMs / MINUTE_MS : null;
  return {
    asleepMin: (stagedMs + ms.unstaged) / MINUTE_MS,
    awakeMin: known(ms.awake),
    remMin: known(ms.rem),
    lightMin: known(ms.light),
    deepMin: known(ms.deep),
    unstagedMin: ms.unstaged > 0 ? ms.unstaged / MINUTE_MS : null,
  };
}
