import type { Instant } from './zones';

export interface Span {
  start: Instant;
  end: Instant;
}

export function lengthOf(span: Span): number {
  return span.end - span.start;
}

/** Milliseconds that two spans share. Spans that only touch share none. */
export function overlapOf(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

/** Groups spans in time order, starting a new group after a gap longer than `maxGapMs`. */
export function clusterSpans<T extends Span>(spans: readonly T[], maxGapMs = 0): T[][] {
  const clusters: T[][] = [];
  let current: T[] = [];
  let reach = -Infinity;
  for (const span of [...spans].sort((a, b) => a.start - b.start || a.end - b.end)) {
    if (span.start - reach > maxGapMs) clusters.push((current = []));
    current.push(span);
    reach = Math.max(reach, span.end);
  }
  return clusters;
}
