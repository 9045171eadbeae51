import type { Trend } from '@dawnline/core/trends/trend';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordedMetrics } from '@/data/hooks/use-records';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';

const RECORDED_AS = {
  hrv: 'hrv',
  rhr: 'rhr',
  sleep: 'sleep',
  recovery: 'hrv',
  load: 'workouts',
} as const;

interface Props {
  trend: Trend;
}

function Reason({ trend: { metric, points } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: recorded } = useRecordedMetrics();
  const nights = points.at(-1)?.summary.baselineNights ?? 0;
  if (metric === 'calories') {
    const action = {
      label: t('trends.empty.addMeal'),
      onPress: () => navigation.navigate('MealEditor'),
    };
    return (
      <EmptyState
        icon="mci:silverware-fork-knife"
        title={t('trends.empty.meals')}
        message={t('trends.empty.mealsMessage')}
        action={action}
      />
    );
  }
  if (recorded && !recorded.includes(RECORDED_AS[metric])) {
    const action = {
      label: t('trends.empty.connect'),
      onPress: () => navigation.navigate('ConnectSources'),
    };
    return (
      <EmptyState
        icon="link"
        title={t('common.notAvailable')}
        message={t('trends.empty.notAvailableMessage')}
        action={action}
      />
    );
  }
  return metric === 'recovery' && nights > 0 ? (
    <EmptyState
      icon="sunrise"
      title={t('trends.empty.building', { nights })}
      message={t('trends.empty.buildingMessage')}
    />
  ) : (
    <EmptyState
      icon="calendar"
      title={t('trends.empty.range')}
      message={t('trends.empty.rangeMessage')}
    />
  );
}

export function EmptyTrend(props: Props): ReactNode {
  return (
    <HeroCard>
      <Reason {...props} />
    </HeroCard>
  );
}
