import type { Origin } from '@dawnline/core/sources/providers';
import type { Trend, TrendPoint } from '@dawnline/core/trends/trend';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { format } from '@/i18n/format';
import { DeltaPill } from '@/ui/delta-pill';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Value } from '@/ui/value';
import { dotted } from '../origins/origin-labels';
import { TREND_FORMATS, trendName } from './trend-formats';
import { sourceNames } from './trend-words';

interface FigureProps {
  trend: Trend;
  when: string;
  value: number | null;
  caption: string;
  children?: ReactNode;
}

function Figure({ trend: { metric }, when, value, caption, children }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const missing = [{ value: t('trends.missing') }];
  return (
    <Stack gap={2}>
      <Text variant="label" color="muted" heading={2} style={styles.label}>
        {dotted(trendName(metric), when)}
      </Text>
      <Inline wrap>
        <Value size="hero" parts={value === null ? missing : TREND_FORMATS[metric].parts(value)} />
        {children}
      </Inline>
      <Text variant="caption" color="muted">
        {value === null ? t('trends.noValue') : caption}
      </Text>
    </Stack>
  );
}

interface Props {
  trend: Trend;
  /** The day being scrubbed. */
  day: TrendPoint | undefined;
  workoutOrigins: readonly Origin[];
}

/** A scrubbed day is laid over the average, which keeps its room so that the chart stays put. */
export function TrendHeadline({ trend, day, workoutOrigins }: Props): ReactNode {
  const { t } = useTranslation();
  const { metric, points, series, average, previousAverage, daysAveraged } = trend;
  const { text, better } = TREND_FORMATS[metric];
  const credit = (origins: readonly Origin[]): string =>
    metric === 'calories'
      ? t('trends.fromMeals')
      : sourceNames(metric === 'load' ? workoutOrigins : origins);

  return (
    <View>
      <View aria-hidden={day !== undefined} style={day && styles.covered}>
        <Figure
          trend={trend}
          when={t('trends.average', { count: points.length })}
          value={average}
          caption={dotted(
            credit(series ? [series] : points.flatMap(({ origins }) => origins)),
            t('trends.coverage', { count: daysAveraged, total: points.length }),
          )}
        >
          {average !== null && previousAverage !== null && (
            <DeltaPill
              change={Math.round(average) - Math.round(previousAverage)}
              better={better}
              amount={text}
            />
          )}
        </Figure>
      </View>
      {day && (
        <View style={StyleSheet.absoluteFill}>
          <Figure
            trend={trend}
            when={format.date(day.summary.date, 'medium')}
            value={day.value}
            caption={credit(day.origins)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { marginVertical: 4 }, covered: { opacity: 0 } });
