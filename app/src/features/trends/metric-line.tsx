import type { Trend } from '@dawnline/core/trends/trend';
import mean from 'lodash/mean.js';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Plot } from '@/ui/charts/axes';
import { GlowLine } from '@/ui/charts/glow-line';
import { useColors } from '@/ui/theme';
import { dotsPath } from './chart-marks';
import { runsOf, type Placed } from './layers';

/** A line through more days than this is a scribble, so they become dots around their average. */
const MAX_JOINED_DAYS = 90;
const SMOOTHING_DAYS_EACH_SIDE = 7;

export function isSmoothed({ points }: Trend): boolean {
  return points.length > MAX_JOINED_DAYS;
}

function averageAround(run: Placed[], place: number): number | null {
  const near = run.slice(
    Math.max(0, place - SMOOTHING_DAYS_EACH_SIDE),
    place + SMOOTHING_DAYS_EACH_SIDE + 1,
  );
  const values = near.flatMap(({ value }) => value ?? []);
  return values.length * 2 > near.length ? mean(values) : null;
}

export function MetricLine({ trend, plot }: { trend: Trend; plot: Plot }): ReactNode {
  const { emberLine } = useColors();
  const smoothed = isSmoothed(trend);
  const points = runsOf(trend).flatMap((run) => [
    ...run.map(({ index, value }, place) => {
      const drawn = smoothed ? averageAround(run, place) : value;
      return { x: plot.x(index), y: drawn === null ? null : plot.y(drawn) };
    }),
    { x: 0, y: null },
  ]);
  return (
    <>
      {smoothed && (
        <Path
          d={dotsPath(trend, plot)}
          stroke={emberLine}
          strokeWidth={2.4}
          strokeLinecap="round"
          opacity={0.45}
        />
      )}
      <GlowLine
        key={`${trend.metric} ${points.length}`}
        color={emberLine}
        points={points}
        areaTo={plot.bottom}
      />
    </>
  );
}
