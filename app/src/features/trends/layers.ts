import type { Settings } from '@dawnline/core/records/settings';
import type { LocalDate } from '@dawnline/core/time/days';
import type { Trend, TrendPoint } from '@dawnline/core/trends/trend';
import mean from 'lodash/mean.js';
import { CHART_COLORS } from '@/ui/palette';

/** What the user laid over or under the metric. */
export interface Overlays {
  habit: { name: string; dates: ReadonlySet<LocalDate> } | null;
  load: boolean;
}

/** A thin line beside the metric, on the same scale. */
export interface Companion {
  name: 'chronic' | 'target' | 'activeEnergy';
  color: string;
  values: (number | null)[];
}

/** All that a trend's chart draws. */
export interface Layers {
  trend: Trend;
  overlays: Overlays;
  companions: Companion[];
  smoothed: (number | null)[] | null;
}

export function companionsOf({ metric, points }: Trend, { calorieTarget }: Settings): Companion[] {
  const line = (
    name: Companion['name'],
    valueOf: (point: TrendPoint) => number | null,
  ): Companion[] => {
    const values = points.map(valueOf);
    return values.some((value) => value !== null)
      ? [{ name, color: CHART_COLORS[name], values }]
      : [];
  };
  if (metric === 'load') {
    return line('chronic', ({ value, summary }) => (value === null ? null : summary.chronicLoad));
  }
  if (metric !== 'calories') return [];
  return [
    ...line('target', () => calorieTarget),
    ...line('activeEnergy', ({ summary }) => summary.activeEnergy?.kcal ?? null),
  ];
}

const TOP_SCORE = 100;

/** One SD either side of the baseline, within what the metric can be. */
export function bandOf(
  { metric }: Trend,
  { baseline }: TrendPoint,
): [low: number, high: number] | null {
  if (!baseline) return null;
  const high = baseline.mean + baseline.sd;
  return [
    Math.max(0, baseline.mean - baseline.sd),
    metric === 'recovery' ? Math.min(TOP_SCORE, high) : high,
  ];
}

type Placed = TrendPoint & { index: number };

/** The points cut at each change of source, since no line should join values that do not compare. */
export function runsOf({ points }: Trend): Placed[][] {
  const runs: Placed[][] = [[]];
  points.forEach((point, index) => {
    if (point.sourceChanged) runs.push([]);
    runs.at(-1)?.push({ ...point, index });
  });
  return runs;
}

/** A line through more days than this is a scribble, so they become dots around their average. */
const MAX_JOINED_DAYS = 90;
const SMOOTHING_DAYS_EACH_SIDE = 7;

/** Null unless values lie on both sides, so that the line never runs on past its data. */
function averageAround(run: Placed[], place: number): number | null {
  const known = (from: number, to: number): number[] =>
    run.slice(Math.max(0, from), to + 1).flatMap(({ value }) => value ?? []);
  const [first, last] = [place - SMOOTHING_DAYS_EACH_SIDE, place + SMOOTHING_DAYS_EACH_SIDE];
  const isEnclosed = known(first, place).length > 0 && known(place, last).length > 0;
  return isEnclosed ? mean(known(first, last)) : null;
}

/** Null for a range short enough to join its days. */
export function smoothedValues(trend: Trend): Layers['smoothed'] {
  if (trend.points.length <= MAX_JOINED_DAYS) return null;
  return runsOf(trend).flatMap((run) => run.map((_, place) => averageAround(run, place)));
}
