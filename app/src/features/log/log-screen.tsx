import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  const section = route.params?.section ?? 'meals';
  const actions = section === 'meals' ? <MealActions date={day.date} /> : <NewHabitButton />;

  return (
    <Screen
      width="wide"
      header={
        <Stack gap={0}>
          <TabHeader title={t('log.title')} eyebrow={format.date(day.date, 'long')} />
          <UnderlineTabs
            label={t('log.sections.label')}
            options={LOG_SECTIONS.map((value) => ({ value, label: t(`log.sections.${value}`) }))}
            value={section}
            onChange={(chosen) => navigation.setParams({ section: chosen })}
          />
        </Stack>
      }
      footer={<View style={isWide && styles.underList}>{actions}</View>}
    >
      {section === 'meals' ? <MealsPanel day={day} /> : <HabitsPanel day={day} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ underList: { marginLeft: '50%', paddingLeft: 9 } });
