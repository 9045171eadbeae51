import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { format } from '@/i18n/format';
import { Chart } from '@/ui/charts/chart';
import { STAGE_COLORS } from '@/ui/palette';
import type { NightView } from './use-night';

const BAR_WIDTH = 20;
const TICK_MINUTES = [0, 240, 480];

/** A night with nothing but its length is shown beside the six before it. */
export function WeekBars({ week }: Pick<NightView, 'week'>): ReactNode {
  const { t } = useTranslation();
  const slept = week.flatMap(({ date, sleepMin }, place) =>
    sleepMin === null ? [] : { date, sleepMin, place },
  );
  const nights = slept.map(
    ({ date, sleepMin }) => `${format.date(date, 'weekday')} ${format.duration(sleepMin)}`,
  );
  return (
    <Chart
      height={150}
      summary={t('sleep.weekChart', { nights: nights.join(', ') })}
      xDomain={[-0.5, week.length - 0.5]}
      yDomain={[0, Math.max(...TICK_MINUTES, ...slept.map(({ sleepMin }) => sleepMin))]}
      xTicks={week.map(({ date }, value) => ({
        value,
        label: format.date(date, 'weekdayInitial'),
      }))}
      yTicks={TICK_MINUTES.map((value) => ({ value, label: format.quantity(value / 60, 'hours') }))}
      endInset={0}
    >
      {({ x, y, bottom }) =>
        slept.map(({ sleepMin, place }) => (
          <Rect
            key={place}
            x={x(place) - BAR_WIDTH / 2}
            y={y(sleepMin)}
            width={BAR_WIDTH}
            height={bottom - y(sleepMin)}
            rx={6}
            fill={STAGE_COLORS.unstaged}
            opacity={place === week.length - 1 ? 1 : 0.35}
          />
        ))
      }
    </Chart>
  );
}
