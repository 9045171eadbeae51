import { recoveryBand } from '@dawnline/core/recovery/score';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { dateOfDayNumber, dayNumber } from '@dawnline/core/time/days';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { format } from '@/i18n/format';
import type { Plot } from '@/ui/charts/axes';
import { Chart } from '@/ui/charts/chart';
import { GlowDot, GlowLine } from '@/ui/charts/glow-line';
import type { Scrub } from '@/ui/charts/scrubber';
import { BAND_COLORS } from '@/ui/palette';
import { useColors } from '@/ui/theme';
import type { Training } from './training';

/** Recovery's bars stand below zero load, in a band this tall against the load's own. */
const RECOVERY_BAND = 0.36;
const BAR_WIDTH = 5;
const MIN_TOP_LOAD = 10;

interface MarksProps {
  days: readonly DailySummary[];
  shown: DailySummary;
  plot: Plot;
}

function Marks({ days, shown, plot: { x, y, bottom } }: MarksProps): ReactNode {
  const { emberLine, ink } = useColors();
  const xOf = ({ date }: DailySummary): number => x(dayNumber(date));
  const chronic = line(xOf, ({ chronicLoad }) => y(chronicLoad)).curve(curveMonotoneX);
  const barHeight = scaleLinear([0, 100], [BAR_WIDTH, bottom - y(0) - 6]);
  return (
    <>
      <GlowLine
        color={emberLine}
        areaTo={y(0)}
        points={days.map((day) => ({ x: xOf(day), y: y(day.acuteLoad) }))}
      />
      <Path
        d={chronic(days) ?? ''}
        fill="none"
        stroke={ink}
        strokeWidth={1.5}
        strokeDasharray={[4, 4]}
      />
      <GlowDot x={xOf(shown)} y={y(shown.acuteLoad)} color={emberLine} />
      {days.map(
        (day) =>
          day.recovery !== null && (
            <Rect
              key={day.date}
              x={xOf(day) - BAR_WIDTH / 2}
              y={bottom - barHeight(day.recovery)}
              width={BAR_WIDTH}
              height={barHeight(day.recovery)}
              rx={BAR_WIDTH / 2}
              fill={BAND_COLORS[recoveryBand(day.recovery)]}
            />
          ),
      )}
    </>
  );
}

interface Props extends Pick<Training, 'days' | 'range'> {
  shown: DailySummary;
  summary: string;
  scrub: Omit<Scrub, 'stops'>;
}

export function LoadChart({ days, range, shown, summary, scrub }: Props): ReactNode {
  const [first, last] = [dayNumber(range.from), dayNumber(range.to)];
  const top = Math.max(
    MIN_TOP_LOAD,
    ...days.flatMap(({ acuteLoad, chronicLoad }) => [acuteLoad, chronicLoad]),
  );
  return (
    <Chart
      height={168}
      summary={summary}
      xDomain={[first, last]}
      yDomain={[-top * RECOVERY_BAND, top]}
      xTicks={[first, Math.round((first + last) / 2), last].map((value) => ({
        value,
        label: format.date(dateOfDayNumber(value)),
      }))}
      yTicks={scaleLinear()
        .domain([0, top])
        .ticks(3)
        .map((value) => ({ value, label: format.number(value) }))}
      yLabelWidth={36}
      scrub={{
        ...scrub,
        stops: days.map(({ date }) => ({ from: dayNumber(date), to: dayNumber(date) })),
      }}
    >
      {(plot) => <Marks days={days} shown={shown} plot={plot} />}
    </Chart>
  );
}
