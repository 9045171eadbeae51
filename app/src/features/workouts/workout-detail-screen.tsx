import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { readWorkout } from './training';
import { WorkoutDetail } from './workout-detail';

export function WorkoutDetailScreen({ route }: ScreenProps<'WorkoutDetail'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useStoreQuery(['workout', id], ['workouts', 'settings'], (sql) =>
    readWorkout(sql, id),
  );
  const gone = (
    <EmptyState
      icon="activity"
      tone="neutral"
      title={t('workouts.gone')}
      message={t('workouts.goneHelp')}
    />
  );
  return (
    <Screen header={<BackHeader title={t('workouts.detailTitle')} />}>
      <Loaded query={query}>
        {(workout) => (workout ? <WorkoutDetail workout={workout} /> : gone)}
      </Loaded>
    </Screen>
  );
}
