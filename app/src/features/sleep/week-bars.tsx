import range from 'lodash/range.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { format } from '@/i18n/format';
import { Chart } from '@/ui/charts/chart';
import { STAGE_COLORS } from '@/ui/palette';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { dotted } from '../origins/origin-labels';
import type { NightView } from './use-night';

const BAR_WIDTH = 20;
const TICK_MIN = 240;

/** A night with nothing but its length is shown beside the six before it. */
export function WeekBars({
  week,
  usualAsleepMin,
}: Pick<NightView, 'week' | 'usualAsleepMin'>): ReactNode {
  const { t } = useTranslation();
  const { ink } = useColors();
  const [index, onChange] = useState<number | null>(null);
  const slept = week.flatMap(({ date, sleepMin }, place) =>
    sleepMin === null
      ? []
      : { sleepMin, place, words: dotted(format.date(date, 'medium'), format.duration(sleepMin)) },
  );
  const chosen = slept[index ?? -1];
  const [left, right] = [-0.5, week.length - 0.5];
  const top = Math.max(2 * TICK_MIN, usualAsleepMin ?? 0, ...slept.map(({ sleepMin }) => sleepMin));
  return (
    <>
      <Chart
        height={150}
        summary={t('sleep.weekChart', { nights: slept.map(({ words }) => words).join(', ') })}
        xDomain={[left, right]}
        yDomain={[0, top]}
        xTicks={week.map(({ date }, value) => ({
          value,
          label: format.date(date, 'weekdayInitial'),
        }))}
        yTicks={range(0, top + 1, TICK_MIN).map((value) => ({
          value,
          label: format.quantity(value / 60, 'hours'),
        }))}
        endInset={0}
        scrub={{
          stops: slept.map(({ place }) => ({ from: place, to: place })),
          index,
          onChange,
          readOut: chosen?.words,
        }}
      >
        {({ x, y, bottom }) => (
          <>
            {slept.map((night) => (
              <Rect
                key={night.place}
                x={x(night.place) - BAR_WIDTH / 2}
                y={y(night.sleepMin)}
                width={BAR_WIDTH}
                height={bottom - y(night.sleepMin)}
                rx={6}
                fill={STAGE_COLORS.unstaged}
                opacity={night === (chosen ?? slept.at(-1)) ? 1 : 0.45}
              />
            ))}
            {usualAsleepMin !== null && (
              <Path
                d={`M${x(left)} ${y(usualAsleepMin)}H${x(right)}`}
                stroke={ink}
                strokeDasharray={[4, 4]}
              />
            )}
          </>
        )}
      </Chart>
      <Text variant="caption" color={chosen ? 'ink' : 'muted'}>
        {chosen?.words ?? t(usualAsleepMin === null ? 'sleep.weekKey' : 'sleep.weekKeyWithUsual')}
      </Text>
    </>
  );
}
