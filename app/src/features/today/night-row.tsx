import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { unbroken, type ValuePart } from '@/i18n/number-formats';
import { DeltaPill } from '@/ui/delta-pill';
import type { IconName } from '@/ui/icon';
import { RowCard } from '@/ui/row';
import { Inline } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';
import { Value } from '@/ui/value';
import type { ShownReading } from './shown-reading';
import type { NightMetric } from './today-state';

interface Look {
  icon: IconName;
  parts: (value: number) => ValuePart[];
  change: (size: number) => string;
}

export const NIGHT_LOOKS: Record<NightMetric, Look> = {
  sleep: { icon: 'moon', parts: format.durationParts, change: format.duration },
  hrv: { icon: 'activity', parts: (ms) => format.quantityParts(ms, 'ms'), change: format.number },
  rhr: { icon: 'heart', parts: (bpm) => format.quantityParts(bpm, 'bpm'), change: format.number },
};

interface Props {
  metric: NightMetric;
  reading: ShownReading | null;
  namesSource: boolean;
  isProvided: boolean;
}

export function NightRow({ metric, reading, namesSource, isProvided }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { icon, parts, change } = NIGHT_LOOKS[metric];
  const title = t(`metrics.${metric}`);

  const open = (): void => {
    if (!isProvided) navigation.navigate('ConnectSources');
    else if (metric === 'sleep') navigation.navigate('Sleep');
    else navigation.navigate('Tabs', { screen: 'Trends', params: { metric } });
  };

  if (!reading) {
    const reason = isProvided ? t(`today.row.missing.${metric}`) : t('common.notAvailable');
    return <RowCard icon={icon} title={title} subtitle={reason} onPress={open} chevron />;
  }

  const { value, baseline, source } = reading;
  const delta = value - (baseline ?? value);
  const baselineLine =
    baseline === null
      ? t('today.row.noBaseline')
      : t('today.row.baseline', { value: unbroken(parts(baseline)) });
  const hasLongDelta = metric === 'sleep' && (delta === 0 || Math.abs(delta) > 60);

  return (
    <RowCard
      icon={icon}
      title={title}
      subtitle={compact([baselineLine, namesSource && source]).join('\n')}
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
  stacked: { flexDirection: 'column', alignItems: 'flex-end', rowGap: 2 },
});
