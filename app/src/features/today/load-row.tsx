import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { RowCard } from '@/ui/row';
import { Inline } from '@/ui/stack';
import { Value } from '@/ui/value';
import type { Morning } from './use-morning';

export function LoadRow({ training, workouts }: Pick<Morning, 'training' | 'workouts'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const row = {
    title: t('metrics.load'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Workouts' }),
  };
  if (workouts !== 'recorded') {
    const reason = t(workouts === 'noneYet' ? 'workouts.none' : 'common.notAvailable');
    return <RowCard {...row} icon="zap" subtitle={reason} chevron />;
  }
  return (
    <RowCard
      {...row}
      subtitle={t(`workouts.load.status.${training.status}`)}
      trailing={
        <Inline wrap>
          <Value parts={format.quantityParts(training.latest.acuteLoad, 'acute')} />
          <Value parts={format.quantityParts(training.latest.chronicLoad, 'chronic')} />
        </Inline>
      }
    />
  );
}
