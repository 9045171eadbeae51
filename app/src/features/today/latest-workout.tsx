import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/ui/section-label';
import { WorkoutRow } from '../workouts/workout-row';

export function LatestWorkout({ workout }: { workout: MergedWorkout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('today.latestWorkout')}</SectionLabel>
      <WorkoutRow
        workout={workout}
        onPress={() => navigation.navigate('WorkoutDetail', { id: workout.id })}
      />
    </>
  );
}
