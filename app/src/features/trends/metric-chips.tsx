import { TREND_METRICS, type TrendMetric } from '@dawnline/core/trends/trend';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/ui/chip';

interface Props {
  metric: TrendMetric;
  onChange: (metric: TrendMetric) => void;
}

export function MetricChips({ metric, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow reveal={TREND_METRICS.indexOf(metric) < TREND_METRICS.length / 2 ? 'start' : 'end'}>
      {TREND_METRICS.map((each) => (
        <Chip
          key={each}
          label={t(`trends.chips.${each}`)}
          selected={each === metric}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipRow>
  );
}
