import minBy from 'lodash/minBy.js';

/** A stretch of the x axis that reads out as one value. A single point has `from` equal to `to`. */
export interface ScrubStop {
  from: number;
  to: number;
}

export function nearestStop(stops: readonly ScrubStop[], x: number): number | null {
  const nearest = minBy(stops, ({ from, to }) => Math.max(from - x, x - to, 0));
  return nearest ? stops.indexOf(nearest) : null;
}

/** Where a key moves the cursor. Undefined for a key that means nothing to a chart. */
export function stopAfterKey(
  key: string,
  index: number | null,
  count: number,
): number | null | undefined {
  const last = count - 1;
  const back = index === null ? last : Math.max(index - 1, 0);
  const forward = index === null ? 0 : Math.min(index + 1, last);
  const moves: Record<string, number | null> = {
    ArrowLeft: back,
    ArrowDown: back,
    ArrowRight: forward,
    ArrowUp: forward,
    Home: 0,
    End: last,
    Escape: null,
  };
  return moves[key];
}
