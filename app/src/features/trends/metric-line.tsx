import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Plot } from '@/ui/charts/axes';
import { GlowLine } from '@/ui/charts/glow-line';
import { useColors } from '@/ui/theme';
import { dotsPath } from './chart-marks';
import { runsOf, type Layers } from './layers';

export function MetricLine({ trend, smoothed, plot }: Layers & { plot: Plot }): ReactNode {
  const { emberLine } = useColors();
  const points = runsOf(trend).flatMap((run) => [
    ...run.map(({ index, value }) => {
      const drawn = smoothed ? (smoothed[index] ?? null) : value;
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
