import { medianSorted, rootMeanSquare } from 'simple-statistics';

const PLAUSIBLE_MS = { min: 300, max: 2000 };
const MAX_SHARE_FROM_MEDIAN = 0.3;
const NEIGHBOURS_EACH_SIDE = 5;
const MIN_DIFFERENCES = 20;

export interface Beat {
  /** In seconds. */
  timeSinceSeriesStart: number;
  /** The sensor missed one or more beats before this one. */
  precededByGap: boolean;
}

/** Milliseconds between neighbouring beats. Null stands where there is none to trust. */
type Intervals = readonly (number | null)[];

export function intervalsOf(beats: readonly Beat[]): Intervals {
  return beats.slice(1).map((beat, index) => {
    const previous = beats[index];
    if (!previous || beat.precededByGap) return null;
    return (beat.timeSinceSeriesStart - previous.timeSinceSeriesStart) * 1000;
  });
}

function isPlausible(interval: number | null): interval is number {
  return interval !== null && interval >= PLAUSIBLE_MS.min && interval <= PLAUSIBLE_MS.max;
}

/** Sorted by insertion, the quickest way for so few, since this runs for every beat. */
function sortedNeighbours(intervals: Intervals, index: number): number[] {
  const sorted: number[] = [];
  const last = Math.min(intervals.length - 1, index + NEIGHBOURS_EACH_SIDE);
  for (let at = Math.max(0, index - NEIGHBOURS_EACH_SIDE); at <= last; at++) {
    const neighbour = intervals[at] ?? null;
    if (at === index || !isPlausible(neighbour)) continue;
    let place = sorted.length;
    for (; place > 0; place--) {
      const previous = sorted[place - 1] ?? 0;
      if (previous <= neighbour) break;
      sorted[place] = previous;
    }
    sorted[place] = neighbour;
  }
  return sorted;
}

/** Blanks missed, extra and ectopic beats. One of them can multiply a minute's RMSSD. */
export function withoutArtefacts(intervals: Intervals): Intervals {
  return intervals.map((interval, index) => {
    if (!isPlausible(interval)) return null;
    const neighbours = sortedNeighbours(intervals, index);
    if (neighbours.length === 0) return null;
    const usual = medianSorted(neighbours);
    return Math.abs(interval - usual) <= usual * MAX_SHARE_FROM_MEDIAN ? interval : null;
  });
}

/** Takes no difference across a blank. Null when too few differences remain. */
export function rmssdOf(intervals: Intervals): number | null {
  const differences: number[] = [];
  let previous: number | null = null;
  for (const interval of intervals) {
    if (interval !== null && previous !== null) differences.push(interval - previous);
    previous = interval;
  }
  return differences.length >= MIN_DIFFERENCES ? rootMeanSquare(differences) : null;
}

export function rmssdFromBeats(beats: readonly Beat[]): number | null {
  return rmssdOf(withoutArtefacts(intervalsOf(beats)));
}
