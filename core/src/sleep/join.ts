import groupBy from 'lodash/groupBy.js';
import { rankBy } from '../ranking';
import type { StageSpan } from '../records/sleep';
import { originKey } from '../sources/providers';
import { MINUTE_MS } from '../time/days';
import { clusterSpans, lengthOf } from '../time/spans';
import { stageDetailOf, type TimedSleep } from './detail';
import { withoutOverlaps } from './overlaps';
import { SESSION_GAP_MS, efficiencyOf } from './stitch';
import { flattenStages, stageTotals, type StageTotals } from './timeline';

/** Null where the session does not say at which instants it was asleep. */
function timelineOf(sleep: TimedSleep): StageSpan[] | null {
  if (sleep.stages?.length) return sleep.stages;
  const isAllUnstaged =
    stageDetailOf(sleep) === 'none' && lengthOf(sleep) / MINUTE_MS - sleep.asleepMin < 1;
  return isAllUnstaged ? [{ stage: 'unstaged', start: sleep.start, end: sleep.end }] : null;
}

function addKnown(a: number | null, b: number | null): number | null {
  return a === null ? b : a + (b ?? 0);
}

function unstagedMinutes(sleep: TimedSleep): number | null {
  return stageDetailOf(sleep) === 'none' ? sleep.asleepMin : sleep.unstagedMin;
}

function addTotals(a: TimedSleep, b: TimedSleep): StageTotals {
  return {
    asleepMin: a.asleepMin + b.asleepMin,
    awakeMin: addKnown(a.awakeMin, b.awakeMin),
    remMin: addKnown(a.remMin, b.remMin),
    lightMin: addKnown(a.lightMin, b.lightMin),
    deepMin: addKnown(a.deepMin, b.deepMin),
    unstagedMin: addKnown(unstagedMinutes(a), unstagedMinutes(b)),
  };
}

function joinPair(earlier: TimedSleep, later: TimedSleep): TimedSleep {
  const { end, endOffsetMin, date } = later.end > earlier.end ? later : earlier;
  const timeline = flattenStages([earlier, later].flatMap((sleep) => timelineOf(sleep) ?? []));
  // A source's own totals are finer than its timeline, so they stand unless the pieces overlap.
  const totals = later.start < earlier.end ? stageTotals(timeline) : addTotals(earlier, later);
  return {
    ...earlier,
    ...totals,
    end,
    endOffsetMin,
    date,
    efficiency: efficiencyOf(totals.asleepMin, { start: earlier.start, end }),
    stages: timeline.length > 0 ? timeline : null,
  };
}

const earliestFirst = rankBy<TimedSleep>(
  (sleep) => sleep.start,
  (sleep) => sleep.id,
);

function joinCluster(cluster: TimedSleep[]): TimedSleep {
  // Without timelines, overlapping pieces cannot be united instant by instant.
  const pieces = cluster.every(timelineOf) ? cluster : withoutOverlaps(cluster);
  return pieces.sort(earliestFirst).reduce(joinPair);
}

/** Makes one session of each writer's records that overlap or lie close together. */
export function joinPieces(sessions: readonly TimedSleep[]): TimedSleep[] {
  return Object.values(groupBy(sessions, originKey)).flatMap((ofWriter) =>
    clusterSpans(ofWriter, SESSION_GAP_MS).map(joinCluster),
  );
}
