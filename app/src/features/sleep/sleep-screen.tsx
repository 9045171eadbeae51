import type { LocalDate } from '@dawnline/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { Columns } from '@/ui/split-view';
import { useLayout } from '@/ui/use-layout';
import { NightDetail } from './night-detail';
import { NightList } from './night-list';
import { useNight, type NightView } from './use-night';

export function SleepScreen({ navigation, route }: ScreenProps<'Sleep'>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const today = useToday();
  const date = route.params?.date ?? today;
  const night = useNight(date);

  const content = (view: NightView): ReactNode => {
    if (view.first === null) {
      const action = {
        label: t('today.empty.action'),
        onPress: () => navigation.navigate('ConnectSources'),
      };
      return (
        <EmptyState
          icon="moon"
          title={t('sleep.none')}
          message={t('sleep.neverHelp')}
          action={action}
        />
      );
    }
    const choice = {
      date,
      first: view.first,
      onChange: (day: LocalDate) => navigation.setParams({ date: day }),
    };
    return (
      <Columns
        start={isWide && <NightList {...choice} />}
        end={<NightDetail {...choice} view={view} />}
        endShare={1.6}
      />
    );
  };

  return (
    <Screen width="wide" header={<BackHeader title={t('sleep.title')} />}>
      <Loaded query={night}>{content}</Loaded>
    </Screen>
  );
}
