import type { Trend, TrendPoint } from '@dawnline/core/trends/trend';
import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import last from 'lodash/last.js';
import mean from 'lodash/mean.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { CHART_COLORS } from '@/ui/palette';
import { bandOf, type Layers } from './layers';
import { Legend, type LegendItem } from './legend';
import { TREND_FORMATS } from './trend-formats';

interface Props {
  layers: Layers;
  scrubbed: number | null;
}

/** Goes with the average above it, so it keeps to that series after a change of source. */
function latestBaselineDay({ points, series }: Trend): TrendPoint | undefined {
  return points.findLast(
    ({ baseline, origins }) => baseline && (!series || isEqual(origins[0], series)),
  );
}

/** Each layer's value on the scrubbed day, or else over the whole range. */
export function TrendLegend({ layers, scrubbed }: Props): ReactNode {
  const { t } = useTranslation();
  const { trend, overlays, companions, smoothed } = layers;
  const { metric, points, previousAverage } = trend;
  const { habit } = overlays;
  const { text } = TREND_FORMATS[metric];
  const day = points[scrubbed ?? -1];
  const baselineDay = day ?? latestBaselineDay(trend);
  const band = baselineDay && bandOf(trend, baselineDay);
  const bare = metric === 'sleep' ? format.duration : format.number;
  const change = points.findLast(({ sourceChanged }) => sourceChanged);
  const loads = points.map(({ summary }) => summary.load);

  const read = (
    values: (number | null)[],
    overRange: (known: number[]) => number | undefined,
    inWords = text,
  ): string | null => {
    const value = day
      ? values[points.indexOf(day)]
      : overRange(values.filter((each) => each !== null));
    return value == null ? null : inWords(value);
  };
  const item = (
    name: keyof typeof CHART_COLORS,
    shape: NonNullable<LegendItem['swatch']>['shape'],
    value: string | null,
  ): LegendItem => ({
    label: name === 'habit' ? (habit?.name ?? '') : t(`trends.legend.${name}`),
    value,
    swatch: { color: CHART_COLORS[name], shape },
  });
  const logged = day && habit?.dates.has(day.summary.date) ? t('trends.logged') : null;

  return (
    <Legend
      valueWidth={metric === 'sleep' ? 118 : 95}
      items={compact([
        points.some(({ baseline }) => baseline) &&
          item('baseline', 'block', band ? `${bare(band[0])}–${bare(band[1])}` : null),
        previousAverage !== null && { label: t('trends.before'), value: text(previousAverage) },
        smoothed && item('smoothed', 'line', read(smoothed, last)),
        ...companions.map(({ name, values }) => item(name, 'line', read(values, mean))),
        change && item('sourceChanged', 'upright', format.date(change.summary.date)),
        overlays.load && item('dailyLoad', 'block', read(loads, mean, format.number)),
        habit &&
          item('habit', 'diamond', day ? logged : t('trends.days', { count: habit.dates.size })),
      ])}
    />
  );
}
