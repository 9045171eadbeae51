import { sourceMetricSchema, type SourceMetric } from '@dawnline/core/sources/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { Icon, type IconName } from '@/ui/icon';
import { Row, RowGroup } from '@/ui/row';
import type { SourceHistory } from './use-source-history';

const ICONS: Record<SourceMetric, IconName> = {
  sleep: 'moon',
  sleepStages: 'bar-chart-2',
  hrv: 'activity',
  rhr: 'heart',
  workouts: 'mci:run',
  energy: 'zap',
};

interface Props {
  given: readonly SourceMetric[];
  history: SourceHistory;
  whyNotGiven: (metric: SourceMetric) => string;
}

export function SourceMetrics({ given, history, whyNotGiven }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  function latestOf(metric: SourceMetric): string {
    if (metric === 'sleepStages') return t('sources.detail.stages');
    const date = history[metric]?.lastDate;
    return date
      ? t('sources.detail.latest', { day: format.day(date, today) })
      : t('sources.detail.nothingYet');
  }

  return (
    <RowGroup>
      {sourceMetricSchema.options.map((metric) => {
        const isGiven = given.includes(metric);
        return (
          <Row
            key={metric}
            icon={ICONS[metric]}
            title={t(`sources.detail.metrics.${metric}`)}
            subtitle={isGiven ? latestOf(metric) : whyNotGiven(metric)}
            action={
              <Icon name={isGiven ? 'check' : 'minus'} color={isGiven ? 'better' : 'muted'} />
            }
          />
        );
      })}
    </RowGroup>
  );
}
