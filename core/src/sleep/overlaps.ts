import { clusterSpans, lengthOf, overlapOf } from '../time/spans';
import { mostDetailedFirst, type TimedSleep } from './detail';

function isDwarfedBy(sleep: TimedSleep, other: TimedSleep): boolean {
  return lengthOf(sleep) * 2 < lengthOf(other) && overlapOf(sleep, other) > 0;
}

/** Of sessions that overlap, keeps the most detailed whole. A fragment never beats a full night. */
export function withoutOverlaps(sessions: readonly TimedSleep[]): TimedSleep[] {
  const kept: TimedSleep[] = [];
  for (const cluster of clusterSpans(sessions)) {
    let open = cluster.sort(mostDetailedFirst);
    for (;;) {
      const winner = open.find((sleep) => !open.some((other) => isDwarfedBy(sleep, other)));
      if (!winner) break;
      kept.push(winner);
      open = open.filter((sleep) => sleep !== winner && overlapOf(sleep, winner) === 0);
    }
  }
  return kept.sort((a, b) => a.start - b.start);
}
