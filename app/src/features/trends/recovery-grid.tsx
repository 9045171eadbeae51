import { recoveryBand, type RecoveryBand } from '@dawnline/core/recovery/score';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { format } from '@/i18n/format';
import { Card } from '@/ui/card';
import { BAND_COLORS } from '@/ui/palette';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { TYPE } from '@/ui/tokens';
import { Legend, type LegendItem } from './legend';
import { OpenDay } from './open-day';

const BANDS: RecoveryBand[] = ['green', 'amber', 'red'];
const LABEL_WIDTH = 32;
const ROW_HEIGHT = 17;
const DAYS_ACROSS = 31;
/** A round stroke of this width gives each cell its corners. */
const ROUNDING = 4;
const CELL_GAP = 2;

function monthOf({ date }: DailySummary): string {
  return `${date.slice(0, 7)}-01`;
}

/** A row a month and a column a day. */
export function RecoveryGrid({ summaries }: { summaries: DailySummary[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<DailySummary>();
  const months = uniq(summaries.map(monthOf));
  const step = (width - LABEL_WIDTH) / DAYS_ACROSS;
  const byBand = groupBy(summaries, ({ recovery }) =>
    recovery === null ? 'none' : recoveryBand(recovery),
  );
  const placeOf = (day: DailySummary): [column: number, row: number] => [
    Number(day.date.slice(8)) - 1,
    months.indexOf(monthOf(day)),
  ];

  const cells = (days: DailySummary[] = [], color: string): ReactNode => {
    const inset = (ROUNDING + CELL_GAP) / 2;
    const across = Math.max(0, step - 2 * inset);
    const squares = days
      .map(placeOf)
      .map(
        ([column, row]) =>
          `M${LABEL_WIDTH + column * step + inset} ${row * ROW_HEIGHT + inset}h${across}v${ROW_HEIGHT - 2 * inset}h${-across}z`,
      );
    return (
      <Path
        key={color}
        d={squares.join('')}
        fill={color}
        stroke={color}
        strokeWidth={ROUNDING}
        strokeLinejoin="round"
      />
    );
  };
  const touch = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
    const place = [
      Math.floor((locationX - LABEL_WIDTH) / step),
      Math.floor(locationY / ROW_HEIGHT),
    ];
    setTouched(summaries.find((day) => placeOf(day).join() === place.join()));
  };
  const items = BANDS.map((band): LegendItem => ({
    label: t('trends.grid.band', { band: t(`bands.${band}`), count: byBand[band]?.length ?? 0 }),
    color: BAND_COLORS[band],
    shape: 'block',
  }));
  const height = months.length * ROW_HEIGHT;

  return (
    <Card>
      <Text variant="label" color="muted" heading={2}>
        {t('trends.grid.title')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('trends.grid.summary', { bands: items.map(({ label }) => label).join(', ') })}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={touch}
      >
        {step > 0 && (
          <Svg aria-hidden width={width} height={height} style={styles.drawing}>
            {months.map((month, row) => (
              <SvgText
                key={month}
                y={row * ROW_HEIGHT + 12.5}
                fill={colors.muted}
                fontFamily={TYPE.tiny.fontFamily}
                fontSize={TYPE.tiny.fontSize}
              >
                {format.date(month, 'monthShort')}
              </SvgText>
            ))}
            {cells(byBand.none, colors.inset)}
            {BANDS.map((band) => cells(byBand[band], BAND_COLORS[band]))}
            {touched && cells([touched], colors.ink)}
          </Svg>
        )}
      </View>
      <Legend items={items} />
      {touched && <OpenDay date={touched.date} opens="night" />}
    </Card>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
