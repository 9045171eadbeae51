import { median, rootMeanSquare } from 'simple-statistics';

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

/** Blanks missed, extra and ectopic beats. One of them can multiply a minute's RMSSD. */
export function withoutArtefacts(intervals: Intervals): Intervals {
  return intervals.map((interval, index) => {
    if (!isPlausible(interval)) return null;
    const neighbours = intervals
      .slice(Math.max(0, index - NEIGHBOURS_EACH_SIDE), index)
      .concat(intervals.slice(index + 1, index + 1 + NEIGHBOURS_EACH_SIDE))
      .filter(isPlausible);
    if (neighbours.length === 0) return null;
    const usual = median(neighbours);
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
