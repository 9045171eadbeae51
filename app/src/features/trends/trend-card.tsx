import type { Trend } from '@dawnline/core/trends/trend';
import compact from 'lodash/compact.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { DeltaPill } from '@/ui/delta-pill';
import { HeroCard } from '@/ui/hero-card';
import { CHART_COLORS } from '@/ui/palette';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Value } from '@/ui/value';
import { companionsOf, type Overlays } from './layers';
import { Legend, type LegendItem } from './legend';
import { isSmoothed } from './metric-line';
import { OpenDay } from './open-day';
import { TrendChart } from './trend-chart';
import { TREND_FORMATS, trendName } from './trend-formats';
import { averageCaption, baselineWords, dayCaption } from './trend-words';

export function TrendCard({ trend, overlays }: { trend: Trend; overlays: Overlays }): ReactNode {
  const { t } = useTranslation();
  const companions = companionsOf(trend, useSettings());
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const [lastScrubbedDate, setLastScrubbedDate] = useState<string>();

  const { metric, points, average, previousAverage } = trend;
  const { parts, text, better } = TREND_FORMATS[metric];
  const day = points[scrubbed ?? -1];
  const latest = points.findLast(({ value }) => value !== null);
  const toOpen = points.find(({ summary }) => summary.date === lastScrubbedDate) ?? latest;
  const shown = day ? day.value : average;
  const key = (name: keyof typeof CHART_COLORS, shape: LegendItem['shape']): LegendItem => ({
    label: name === 'habit' ? (overlays.habit?.name ?? '') : t(`trends.legend.${name}`),
    color: CHART_COLORS[name],
    shape,
  });
  const scrub = (index: number | null): void => {
    setScrubbed(index);
    if (index !== null) setLastScrubbedDate(points[index]?.summary.date);
  };

  return (
    <HeroCard
      label={
        day
          ? t('trends.onDate', {
              metric: trendName(metric),
              date: format.date(day.summary.date, 'medium'),
            })
          : t('trends.average', { metric: trendName(metric), count: points.length })
      }
    >
      <Inline wrap>
        <Value
          size="hero"
          parts={shown === null ? [{ value: '–', unit: t('trends.noValue') }] : parts(shown)}
        />
        {!day && average !== null && previousAverage !== null && (
          <DeltaPill
            change={Math.round(average) - Math.round(previousAverage)}
            better={better}
            amount={text}
          />
        )}
      </Inline>
      <TrendChart
        trend={trend}
        overlays={overlays}
        companions={companions}
        scrubbed={scrubbed}
        onScrub={scrub}
      />
      <Legend
        items={compact([
          points.some(({ baseline }) => baseline) && {
            ...key('baseline', 'block'),
            label: baselineWords(trend, day ?? latest) ?? t('trends.legend.baseline'),
          },
          isSmoothed(trend) && key('smoothed', 'line'),
          ...companions.map(({ name }) => key(name, 'line')),
          overlays.load && key('dailyLoad', 'block'),
          overlays.habit && key('habit', 'diamond'),
          points.some(({ sourceChanged }) => sourceChanged) && key('sourceChanged', 'upright'),
        ])}
      />
      <Text variant="caption" color="muted">
        {(day && dayCaption(day, points.indexOf(day), overlays, companions)) ||
          averageCaption(trend)}
      </Text>
      {toOpen && (
        <OpenDay date={toOpen.summary.date} opens={metric === 'calories' ? 'meals' : 'night'} />
      )}
    </HeroCard>
  );
}
