import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import type { Baseline } from '@dawnline/core/vitals/baseline';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { unbroken, type ValuePart } from '@/i18n/number-formats';
import { seriesName } from '@/i18n/series-name';
import { DeltaPill } from '@/ui/delta-pill';
import type { IconName } from '@/ui/icon';
import { RowCard } from '@/ui/row';
import { Inline } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';
import { Value } from '@/ui/value';
import { creditOf } from '../origins/origin-labels';
import type { NightMetric } from './today-state';

interface Look {
  icon: IconName;
  parts: (value: number) => ValuePart[];
  change: (size: number) => string;
}

const LOOKS: Record<NightMetric, Look> = {
  sleep: { icon: 'moon', parts: format.durationParts, change: format.duration },
  hrv: { icon: 'activity', parts: (ms) => format.quantityParts(ms, 'ms'), change: format.number },
  rhr: { icon: 'heart', parts: (bpm) => format.quantityParts(bpm, 'bpm'), change: format.number },
};

function shownReading(
  summary: DailySummary,
  metric: NightMetric,
): { value: number; baseline: Baseline | null; source: string } | null {
  if (metric === 'sleep') {
    const { sleep } = summary;
    return (
      sleep && { value: sleep.asleepMin, baseline: sleep.baseline, source: creditOf(sleep.main) }
    );
  }
  const [reading] = summary[`${metric}Readings`];
  return reading ? { ...reading, source: seriesName(reading.series) } : null;
}

interface Props {
  metric: NightMetric;
  summary: DailySummary;
  isProvided: boolean;
}

export function NightRow({ metric, summary, isProvided }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { icon, parts, change } = LOOKS[metric];
  const title = t(`metrics.${metric}`);

  const open = (): void => {
    if (!isProvided) navigation.navigate('ConnectSources');
    else if (metric === 'sleep') navigation.navigate('Sleep');
    else navigation.navigate('Tabs', { screen: 'Trends', params: { metric } });
  };

  const reading = shownReading(summary, metric);
  if (!reading) {
    const reason = isProvided ? t(`today.row.missing.${metric}`) : t('common.notAvailable');
    return <RowCard icon={icon} title={title} subtitle={reason} onPress={open} chevron />;
  }

  // Whole numbers throughout, so that the value, baseline and delta on screen add up.
  const value = Math.round(reading.value);
  const baseline = reading.baseline && Math.round(reading.baseline.mean);
  const delta = value - (baseline ?? value);
  const baselineLine =
    baseline !== null && t('today.row.baseline', { value: unbroken(parts(baseline)) });
  const hasLongDelta = metric === 'sleep' && (delta === 0 || Math.abs(delta) > 60);

  return (
    <RowCard
      icon={icon}
      title={title}
      subtitle={compact([baselineLine, reading.source]).join('\n')}
      onPress={open}
      trailing={
        <Inline gap={8} style={(isNarrow || hasLongDelta) && styles.stacked}>
          <Value parts={parts(value)} />
          {baseline !== null && (
            <DeltaPill
              change={delta}
              better={metric === 'rhr' ? 'lower' : 'higher'}
              amount={change}
            />
          )}
        </Inline>
      }
    />
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'flex-end', gap: 2 },
});
