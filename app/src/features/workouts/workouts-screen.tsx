import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '@/navigation/routes';
import { TabHeader } from '@/navigation/tab-header';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { useWorkoutWeeks } from './use-workout-weeks';
import { WorkoutBrowser } from './workout-browser';

export function WorkoutsScreen({ navigation }: TabScreenProps<'Workouts'>): ReactNode {
  const { t } = useTranslation();
  const query = useWorkoutWeeks();
  const connect = {
    label: t('today.empty.action'),
    onPress: () => navigation.navigate('ConnectSources'),
  };
  return (
    <Screen
      width="wide"
      scroll={!query.data?.length}
      header={<TabHeader title={t('tabs.Workouts')} eyebrow={t('workouts.eyebrow')} />}
    >
      <Loaded query={query}>
        {(items) =>
          items.length > 0 ? (
            <WorkoutBrowser
              items={items}
              hasOlder={query.hasNextPage}
              onNeedOlder={() => void query.fetchNextPage()}
            />
          ) : (
            <HeroCard>
              <EmptyState
                icon="activity"
                title={t('workouts.none')}
                message={t('workouts.noneHelp')}
                action={connect}
              />
            </HeroCard>
          )
        }
      </Loaded>
    </Screen>
  );
}
