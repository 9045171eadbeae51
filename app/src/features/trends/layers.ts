import type { Settings } from '@dawnline/core/records/settings';
import type { LocalDate } from '@dawnline/core/time/days';
import type { Trend, TrendPoint } from '@dawnline/core/trends/trend';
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

export type Placed = TrendPoint & { index: number };

/** The points cut at each change of source, since no line should join values that do not compare. */
export function runsOf({ points }: Trend): Placed[][] {
  const runs: Placed[][] = [[]];
  points.forEach((point, index) => {
    if (point.sourceChanged) runs.push([]);
    runs.at(-1)?.push({ ...point, index });
  });
  return runs;
}
