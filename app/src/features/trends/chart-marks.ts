import type { Trend } from '@dawnline/core/trends/trend';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { Plot } from '@/ui/charts/axes';
import { bandOf, runsOf } from './layers';

// Each kind of mark is one path, so a year costs the renderer no more nodes than a week.

const LOAD_SHARE_OF_HEIGHT = 0.3;
const MAX_BAR_WIDTH = 18;
/** Someone who swaps between two devices would otherwise see the chart through a fence. */
const MAX_FULL_HEIGHT_CHANGES = 4;
const SHORT_MARK = 8;

export function bandPath(trend: Trend, { x, y }: Plot): string {
  const shape = area<{ index: number; band: [number, number] }>(
    ({ index }) => x(index),
    ({ band }) => y(band[0]),
    ({ band }) => y(band[1]),
  ).curve(curveMonotoneX);
  const banded = runsOf(trend).map((run) =>
    run.flatMap((point) => {
      const band = bandOf(trend, point);
      return band ? [{ index: point.index, band }] : [];
    }),
  );
  return banded.map((run) => shape(run)).join('');
}

export function thinLinePath(values: (number | null)[], { x, y }: Plot): string {
  const shape = line<number | null>(
    (_, index) => x(index),
    (value) => y(value ?? 0),
  );
  return shape.defined((value) => value !== null).curve(curveMonotoneX)(values) ?? '';
}

export function dotsPath({ points }: Trend, { x, y }: Plot): string {
  return points
    .map(({ value }, index) => (value === null ? '' : `M${x(index)} ${y(value)}h0.01`))
    .join('');
}

export function barWidth({ x }: Plot, days = 1): number {
  return Math.min(MAX_BAR_WIDTH, (x(days) - x(0)) * 0.7);
}

export function loadBarsPath({ points }: Trend, { x, top, bottom }: Plot): string {
  const loads = points.map(({ summary }) => summary.load);
  const pixelsPerLoad = ((bottom - top) * LOAD_SHARE_OF_HEIGHT) / Math.max(...loads);
  return loads
    .map((load, index) => (load > 0 ? `M${x(index)} ${bottom}v${-load * pixelsPerLoad}` : ''))
    .join('');
}

export function sourceChangesPath({ points }: Trend, { x, top, bottom }: Plot): string {
  const changes = points.flatMap(({ sourceChanged }, index) => (sourceChanged ? index : []));
  const end = changes.length > MAX_FULL_HEIGHT_CHANGES ? top + SHORT_MARK : bottom;
  return changes.map((index) => `M${x(index - 0.5)} ${top}V${end}`).join('');
}

export function diamondsPath(indexes: number[], { x, bottom }: Plot): string {
  const r = x(1) - x(0) < 2 ? 2.5 : 4.5;
  return indexes
    .map((index) => `M${x(index) - r} ${bottom - 5}l${r} ${-r} ${r} ${r} ${-r} ${r}z`)
    .join('');
}
