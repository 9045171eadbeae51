import type { SleepStage } from '@dawnline/core/records/sleep';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import type { Plot } from '@/ui/charts/axes';
import { Chart } from '@/ui/charts/chart';
import { STAGE_COLORS } from '@/ui/palette';
import { useColors } from '@/ui/theme';
import type { Timeline } from './use-timeline';

const LANE_HEIGHT = 32;
const BLOCK_HEIGHT = 20;
const MIN_BLOCK_WIDTH = 1.5;
const AXIS_HEIGHT = 34;
const LETTER_WIDTH = 6;

function Stages({
  timeline: { spans, lanes, scrub },
  plot: { x, y },
}: {
  timeline: Timeline;
  plot: Plot;
}): ReactNode {
  const { ink } = useColors();
  const laneY = (stage: SleepStage): number => y(lanes.findIndex((lane) => lane.stage === stage));
  const steps = spans.map(({ stage, start }, index) => {
    const previous = spans[index - 1];
    return previous?.end === start ? `M${x(start)} ${laneY(previous.stage)}V${laneY(stage)}` : '';
  });
  const blocks = spans.map(({ stage, start, end }) => {
    const width = Math.max(x(end) - x(start), MIN_BLOCK_WIDTH);
    return (
      <Rect
        key={start}
        x={x(start)}
        y={laneY(stage) - BLOCK_HEIGHT / 2}
        width={width}
        height={BLOCK_HEIGHT}
        rx={Math.min(4, width / 2)}
        fill={STAGE_COLORS[stage]}
      />
    );
  });
  const chosen = blocks[scrub.index ?? -1];
  return (
    <>
      <Path d={steps.join('')} stroke={ink} opacity={0.18} />
      <G opacity={chosen ? 0.4 : 1}>{blocks}</G>
      {chosen}
    </>
  );
}

export function Hypnogram({ timeline }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const { start, end, hours, lanes, times, scrub } = timeline;
  const longestName = Math.max(...lanes.map(({ name }) => name.length));
  return (
    <Chart
      height={lanes.length * LANE_HEIGHT + AXIS_HEIGHT}
      summary={t('sleep.chart', { hours })}
      xDomain={[start, end]}
      yDomain={[lanes.length - 0.5, -0.5]}
      xTicks={times}
      yTicks={lanes.map(({ name }, value) => ({ value, label: name }))}
      yLabelWidth={(longestName + 2.5) * LETTER_WIDTH}
      endInset={2}
      scrub={scrub}
    >
      {(plot) => <Stages timeline={timeline} plot={plot} />}
    </Chart>
  );
}
