import type { Meal } from '@dawnline/core/records/meal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { SectionLabel } from '@/ui/section-label';
import type { LogDay } from '../log/use-log-day';
import { CopyDaySheet } from './copy-day-sheet';
import { MealRow } from './meal-row';

interface Props {
  day: LogDay;
  meals: readonly Meal[];
}

export function DayMeals({ day, meals }: Props): ReactNode {
  const { t } = useTranslation();
  const [isCopying, setCopying] = useState(false);
  const copyButton = (
    <View style={styles.tucked}>
      <Button
        small
        variant="plain"
        icon="copy"
        label={t('log.copy.title')}
        onPress={() => setCopying(true)}
      />
    </View>
  );

  return (
    <>
      <SectionLabel trailing={day.hasMealHistory && copyButton}>
        {t('log.meals.heading')}
      </SectionLabel>
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      {meals.length === 0 && (
        <Card style={styles.empty}>
          <EmptyState
            icon="mci:silverware-fork-knife"
            title={t(day.date === day.today ? 'log.meals.emptyToday' : 'log.meals.emptyPast')}
            message={t('log.meals.emptyMessage')}
          />
        </Card>
      )}
      {isCopying && (
        <CopyDaySheet day={day} hasMeals={meals.length > 0} onClose={() => setCopying(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The button keeps its full target without making the label's line taller.
  tucked: { marginVertical: -12, marginRight: -12 },
  empty: { paddingVertical: 0 },
});
