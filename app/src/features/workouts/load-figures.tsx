import { recoveryBand } from '@dawnline/core/recovery/score';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { format } from '@/i18n/format';
import { BAND_COLORS } from '@/ui/palette';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';

const KEYS = { line: 'M1 6h10', dashes: 'M1 6h2.5M8.5 6H11', bars: 'M2 10V6M6 10V2M10 10V4' };
const MIN_FIGURE_WIDTH = 74;

/** A day's three figures, which are also the key to the chart beneath. */
export function LoadFigures({
  day: { acuteLoad, chronicLoad, recovery },
}: {
  day: DailySummary;
}): ReactNode {
  const { t } = useTranslation();
  const { emberLine, ink, muted } = useColors();
  const { fontScale } = useLayout();
  const recoveryColor = recovery === null ? muted : BAND_COLORS[recoveryBand(recovery)];
  const figures = [
    { name: t('workouts.load.acute'), value: acuteLoad, key: KEYS.line, color: emberLine },
    { name: t('workouts.load.chronic'), value: chronicLoad, key: KEYS.dashes, color: ink },
    { name: t('metrics.recovery'), value: recovery, key: KEYS.bars, color: recoveryColor },
  ];
  return (
    <Inline wrap gap={6}>
      {figures.map(({ name, value, key, color }) => (
        <View
          key={key}
          accessible
          style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}
        >
          <Text variant="title" tabular color={value === null ? 'muted' : 'ink'}>
            {value === null ? '–' : format.number(value)}
          </Text>
          <Inline gap={5}>
            <Svg aria-hidden width={12} height={12}>
              <Path d={key} stroke={color} strokeWidth={2} strokeLinecap="round" />
            </Svg>
            <Text variant="caption" color="muted">
              {name}
            </Text>
          </Inline>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
