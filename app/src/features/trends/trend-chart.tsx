import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { Chart } from '@/ui/charts/chart';
import { GlowDot } from '@/ui/charts/glow-line';
import { CHART_COLORS } from '@/ui/palette';
import { useColors } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';
import { dateTicks, valueAxis } from './axis-ticks';
import {
  bandPath,
  barWidth,
  diamondsPath,
  loadBarsPath,
  sourceChangesPath,
  thinLinePath,
} from './chart-marks';
import { bandOf, type Layers } from './layers';
import { MetricLine } from './metric-line';
import { chartSummary, readOut } from './trend-words';

interface Props {
  layers: Layers;
  scrubbed: number | null;
  onScrub: (index: number | null) => void;
}

/** Left clear under the lowest value, for the habit's markers. */
const MARKER_ROOM = 0.1;

export function TrendChart({ layers, scrubbed, onScrub }: Props): ReactNode {
  const colors = useColors();
  const { isWide, isShort } = useLayout();
  const { trend, overlays, companions } = layers;
  const { points } = trend;
  const dates = points.map(({ summary }) => summary.date);
  const drawn = [
    ...points.flatMap((point) => [point.value, ...(bandOf(trend, point) ?? [])]),
    ...companions.flatMap(({ values }) => values),
  ].filter((value) => value !== null);
  const axis = valueAxis(drawn, trend.metric === 'sleep');
  const [low, high] = axis.yDomain;
  const marked = dates.flatMap((date, index) => (overlays.habit?.dates.has(date) ? [index] : []));
  const dotted = scrubbed ?? points.findLastIndex(({ value }) => value !== null);
  const dot = points[dotted];

  return (
    <Chart
      {...axis}
      height={isWide && !isShort ? 260 : 190}
      summary={chartSummary(trend, overlays)}
      xDomain={[0, points.length - 1]}
      yDomain={[low - (high - low) * MARKER_ROOM, high]}
      xTicks={dateTicks(dates)}
      scrub={{
        stops: points.map((_, index) => ({ from: index, to: index })),
        index: scrubbed,
        onChange: onScrub,
        readOut: dot && readOut(trend, dot, overlays),
      }}
    >
      {(plot) => (
        <G fill="none">
          <Path d={bandPath(trend, plot)} fill={colors.ink} opacity={0.1} />
          {overlays.load && (
            <Path
              d={loadBarsPath(trend, plot)}
              stroke={CHART_COLORS.dailyLoad}
              strokeWidth={barWidth(plot)}
              opacity={0.55}
            />
          )}
          <Path
            d={sourceChangesPath(trend, plot)}
            stroke={CHART_COLORS.sourceChanged}
            strokeDasharray={[2, 4]}
          />
          {companions.map(({ name, color, values }) => (
            <Path
              key={name}
              d={thinLinePath(values, plot)}
              stroke={color}
              strokeWidth={1.4}
              strokeLinecap="round"
              strokeDasharray={name === 'target' ? [4, 5] : undefined}
            />
          ))}
          <MetricLine {...layers} plot={plot} />
          <Path testID="habit-markers" d={diamondsPath(marked, plot)} fill={CHART_COLORS.habit} />
          {dot?.value != null && (
            <GlowDot x={plot.x(dotted)} y={plot.y(dot.value)} color={colors.emberLine} />
          )}
        </G>
      )}
    </Chart>
  );
}
