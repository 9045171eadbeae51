import type { SleepStage } from '@dawnline/core/records/sleep';
import { averageStages, type StageMinutes } from '@dawnline/core/trends/stage-averages';
import type { Trend } from '@dawnline/core/trends/trend';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { format } from '@/i18n/format';
import { Card } from '@/ui/card';
import type { Plot } from '@/ui/charts/axes';
import { Chart } from '@/ui/charts/chart';
import { STAGE_COLORS } from '@/ui/palette';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { dateTicks, valueAxis } from './axis-ticks';
import { barWidth } from './chart-marks';
import { Legend, type LegendItem } from './legend';
import { datesOf, dotted } from './trend-words';

const BOTTOM_UP: SleepStage[] = ['deep', 'light', 'rem', 'unstaged', 'awake'];
/** More nights than this are too thin to see, so they are drawn by the week. */
const MAX_BARS = 90;

interface Bar {
  from: number;
  to: number;
  minutes: StageMinutes | null;
}

function heightUpTo({ minutes }: Bar, layers: number): number {
  return sumBy(BOTTOM_UP.slice(0, layers), (stage) => minutes?.[stage] ?? 0);
}

function layerPath(bars: Bar[], layer: number, { x, y }: Plot): string {
  return bars
    .map(
      (bar) =>
        `M${x((bar.from + bar.to) / 2)} ${y(heightUpTo(bar, layer))}V${y(heightUpTo(bar, layer + 1))}`,
    )
    .join('');
}

export function StageNights({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const summaries = trend.points.map(({ summary }) => summary);
  const nightsPerBar = summaries.length > MAX_BARS ? 7 : 1;
  const bars = chunk(summaries, nightsPerBar).map((nights, index): Bar => {
    const from = index * nightsPerBar;
    return { from, to: from + nights.length - 1, minutes: averageStages(nights) };
  });

  const bar = bars[scrubbed ?? -1];
  const minutes = bar ? bar.minutes : averageStages(summaries);
  const dates = datesOf(bar ? trend.points.slice(bar.from, bar.to + 1) : trend.points);
  const items = BOTTOM_UP.flatMap((stage): LegendItem[] => {
    if (!minutes?.[stage]) return [];
    const label = t('trends.figure', {
      name: t(`stages.${stage}`),
      value: format.duration(minutes[stage]),
    });
    return [{ label, color: STAGE_COLORS[stage], shape: 'block' }];
  });
  const stages = items.map(({ label }) => label).join(', ');

  return (
    <Card>
      <Inline spread wrap gap={4}>
        <Text variant="label" color="muted" heading={2}>
          {t(nightsPerBar > 1 ? 'trends.stages.weeklyTitle' : 'trends.stages.title')}
        </Text>
        <Text variant="caption" color="muted">
          {dates}
        </Text>
      </Inline>
      <Chart
        {...valueAxis([0, ...bars.map((each) => heightUpTo(each, BOTTOM_UP.length))], true)}
        height={170}
        endInset={0}
        summary={t('trends.stages.summary', { dates, stages })}
        xDomain={[-0.5, summaries.length - 0.5]}
        xTicks={dateTicks(summaries.map(({ date }) => date))}
        scrub={{
          stops: bars,
          index: scrubbed,
          onChange: setScrubbed,
          readOut: dotted(dates, stages),
        }}
      >
        {(plot) =>
          BOTTOM_UP.map((stage, layer) => (
            <Path
              key={stage}
              d={layerPath(bars, layer, plot)}
              stroke={STAGE_COLORS[stage]}
              strokeWidth={barWidth(plot, nightsPerBar)}
            />
          ))
        }
      </Chart>
      <Legend items={items} />
    </Card>
  );
}
