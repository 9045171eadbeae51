import { clearestOf } from '@dawnline/core/patterns/clearest';
import {
  MIN_PATTERN_DAYS,
  habitPatterns,
  patternInputRange,
} from '@dawnline/core/patterns/habit-patterns';
import { lastDays } from '@dawnline/core/time/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { SectionLabel } from '@/ui/section-label';
import { PatternCard } from './pattern-card';
import { useJournal } from './use-journal';

/** The clearest pattern of the last 30 nights, once any habit has enough of them. */
export function TopPattern(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const range = lastDays(MIN_PATTERN_DAYS, useToday());
  const { data: journal } = useJournal(patternInputRange(range));
  const patterns = journal ? habitPatterns({ ...journal, range }) : [];
  const clearest = clearestOf(patterns);
  const habit = journal?.habits.find(({ id }) => id === clearest?.habitId);
  if (!habit || !clearest?.effect) return null;
  const params = { habitId: habit.id, days: MIN_PATTERN_DAYS };
  return (
    <>
      <SectionLabel>{t('trends.patterns.title')}</SectionLabel>
      <PatternCard
        habit={habit}
        patterns={patterns}
        onPress={() => navigation.navigate('Tabs', { screen: 'Trends', params })}
      />
    </>
  );
}
