import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { LOG_SECTIONS, type TabScreenProps } from '@/navigation/routes';
import { TabHeader } from '@/navigation/tab-header';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { UnderlineTabs } from '@/ui/underline-tabs';
import { useLayout } from '@/ui/use-layout';
import { HabitsPanel } from '../habits/habits-panel';
import { NewHabitButton } from '../habits/new-habit-button';
import { MealActions } from '../meals/meal-actions';
import { MealsPanel } from '../meals/meals-panel';
import { useLogDay } from './use-log-day';

export function LogScreen({ route, navigation }: TabScreenProps<'Log'>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const day = useLogDay(route.params?.date, (date) => navigation.setParams({ date }));
  const isOnline = useOnline();
  const { sync } = useAccount();
  const pull = useMutation({ mutationFn: sync.run });
  const date = format.date(day.date, 'long');
  const section = route.params?.section ?? 'meals';
  const actions = section === 'meals' ? <MealActions day={day} /> : <NewHabitButton />;

  return (
    <Screen
      width="wide"
      refreshing={pull.isPending}
      onRefresh={() => pull.mutate()}
      header={
        <Stack gap={0}>
          <TabHeader
            title={t('log.title')}
            eyebrow={isOnline ? date : t('log.offlineDate', { date })}
          />
          <View style={isWide && styles.compactTabs}>
            <UnderlineTabs
              label={t('log.sections.label')}
              options={LOG_SECTIONS.map((value) => ({ value, label: t(`log.sections.${value}`) }))}
              value={section}
              onChange={(chosen) => navigation.setParams({ section: chosen })}
            />
          </View>
        </Stack>
      }
      footer={actions}
    >
      {section === 'meals' ? <MealsPanel day={day} /> : <HabitsPanel day={day} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // At full width the two tabs would read as the headings of the two columns.
  compactTabs: { maxWidth: 280 },
});
