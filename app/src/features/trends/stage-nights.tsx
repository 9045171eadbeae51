import type { SleepStage } from '@dawnline/core/records/sleep';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { averageStages, type StageMinutes } from '@dawnline/core/trends/stage-averages';
import type { Trend } from '@dawnline/core/trends/trend';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { format } from '@/i18n/format';
import { Card } from '@/ui/card';
import type { Plot } from '@/ui/charts/axes';
import { Chart } from '@/ui/charts/chart';
import { STAGE_COLORS } from '@/ui/palette';
import { dotted } from '../origins/origin-labels';
import { dateTicks, valueAxis } from './axis-ticks';
import { CardTitle } from './card-title';
import { barWidth } from './chart-marks';
import { Legend, type LegendItem } from './legend';
import { datesOf, legendWords } from './trend-words';

const BOTTOM_UP: SleepStage[] = ['deep', 'light', 'rem', 'unstaged', 'awake'];
/** More nights than this are too thin to see, so they are drawn by the week. */
const MAX_BARS = 90;

interface Bar {
  from: number;
  to: number;
  minutes: StageMinutes | null;
}

/** The oldest bar takes the nights left over, where a bar of their own would not fit. */
function barsOf(summaries: DailySummary[], nightsPerBar: number): Bar[] {
  const spare = summaries.length % nightsPerBar;
  return times(Math.floor(summaries.length / nightsPerBar), (index) => {
    const to = spare + (index + 1) * nightsPerBar - 1;
    const from = index === 0 ? 0 : to - nightsPerBar + 1;
    return { from, to, minutes: averageStages(summaries.slice(from, to + 1)) };
  });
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
  const bars = barsOf(summaries, nightsPerBar);
  const overall = averageStages(summaries);

  const bar = bars[scrubbed ?? -1];
  const dates = datesOf(bar ? trend.points.slice(bar.from, bar.to + 1) : trend.points);
  const drawnStages = BOTTOM_UP.filter((stage) => bars.some(({ minutes }) => minutes?.[stage]));
  const itemsOf = (minutes: StageMinutes | null): LegendItem[] =>
    drawnStages.map((stage) => ({
      label: t(`stages.${stage}`),
      value: minutes?.[stage] == null ? null : format.duration(minutes[stage]),
      swatch: { color: STAGE_COLORS[stage], shape: 'block' },
    }));
  const items = itemsOf(bar ? bar.minutes : overall);

  return (
    <Card>
      <CardTitle
        title={t(nightsPerBar > 1 ? 'trends.stages.weeklyTitle' : 'trends.stages.title')}
        readOut={dates}
      />
      <Chart
        {...valueAxis([0, ...bars.map((each) => heightUpTo(each, BOTTOM_UP.length))], true)}
        height={170}
        endInset={0}
        summary={t('trends.stages.summary', {
          dates: datesOf(trend.points),
          stages: legendWords(itemsOf(overall)),
        })}
        xDomain={[-0.5, summaries.length - 0.5]}
        xTicks={dateTicks(summaries.map(({ date }) => date))}
        scrub={{
          stops: bars,
          index: scrubbed,
          onChange: setScrubbed,
          readOut: dotted(dates, legendWords(items)),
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
      <Legend items={items} valueWidth={drawnStages.includes('unstaged') ? 72 : 56} />
    </Card>
  );
}
