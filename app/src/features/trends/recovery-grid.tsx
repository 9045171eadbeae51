import { recoveryBand, type RecoveryBand } from '@dawnline/core/recovery/score';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import countBy from 'lodash/countBy.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '@/ui/card';
import { Scrubber } from '@/ui/charts/scrubber';
import { BAND_COLORS } from '@/ui/palette';
import { useColors } from '@/ui/theme';
import { dotted } from '../origins/origin-labels';
import { CardTitle } from './card-title';
import { GridDrawing } from './grid-drawing';
import { ROW_HEIGHT, gridLayout } from './grid-layout';
import { Legend, type LegendItem } from './legend';
import { OpenDay } from './open-day';
import { dayWords, legendWords } from './trend-words';

const BANDS: RecoveryBand[] = ['green', 'amber', 'red'];

export function RecoveryGrid({ summaries }: { summaries: DailySummary[] }): ReactNode {
  const { t } = useTranslation();
  const { ink } = useColors();
  const [width, setWidth] = useState(0);
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const [chosen, setChosen] = useState<number | null>(null);

  const bands = summaries.map(({ recovery }) =>
    recovery === null ? null : recoveryBand(recovery),
  );
  const dates = summaries.map(({ date }) => date);
  const layout = gridLayout(dates, width);
  const height = layout.months.length * ROW_HEIGHT;
  const counts = countBy(bands);
  const items = BANDS.map((band): LegendItem => ({
    label: t(`bands.${band}`),
    value: t('trends.days', { count: counts[band] ?? 0 }),
    swatch: { color: BAND_COLORS[band], shape: 'block' },
  }));

  const cell = scrubbed ?? chosen ?? bands.findLastIndex(Boolean);
  const [day, band] = [summaries[cell], bands[cell]];
  if (!day) return null;
  const readOut = dotted(dayWords('recovery', day.date, day.recovery), band && t(`bands.${band}`));

  return (
    <Card>
      <CardTitle title={t('trends.grid.title')} readOut={readOut} />
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg aria-hidden width={width} height={height}>
            <GridDrawing layout={layout} bands={bands} />
            <Path
              d={layout.outline(cell, 1)}
              fill="none"
              stroke={ink}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        )}
        <Scrubber
          summary={t('trends.grid.summary', { bands: legendWords(items) })}
          count={summaries.length}
          index={cell}
          readOut={readOut}
          stopAt={layout.cellAt}
          keyMoves={{ ArrowUp: layout.cellBelow(cell, -1), ArrowDown: layout.cellBelow(cell, 1) }}
          onChange={setScrubbed}
          onChoose={setChosen}
        />
      </View>
      <Legend items={items} valueWidth={116} />
      <OpenDay date={day.date} opens="night" />
    </Card>
  );
}
