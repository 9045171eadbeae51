import type { Habit, HabitEntry } from '@dawnline/core/records/habit';
import { datesIn, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { format } from '@/i18n/format';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const DAY_HEIGHT = 18;
const LEAST_FILL = 3;

interface Logged {
  entries: readonly HabitEntry[];
  range: DateRange;
}

function HabitWeeks({ habit, entries, range }: Logged & { habit: Habit }): ReactNode {
  const { t } = useTranslation();
  const { inset, emberLine } = useColors();
  const navigation = useNavigation();
  const amounts = new Map(entries.map(({ date, amount, done }) => [date, amount ?? Number(done)]));
  const most = Math.max(...amounts.values());
  const days = t('habits.history.days', { count: [...amounts.values()].filter(Boolean).length });
  const fillOf = (amount = 0): number =>
    amount && Math.max(LEAST_FILL, (DAY_HEIGHT * amount) / most);

  return (
    <Touchable
      aria-label={t('habits.history.open', { name: habit.name, days })}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Trends', params: { habitId: habit.id } })
      }
      style={styles.habit}
    >
      <Inline gap={4}>
        <Text variant="smallStrong" numberOfLines={1} style={styles.fill}>
          {habit.name}
        </Text>
        <Text variant="caption" color="muted">
          {days}
        </Text>
        <Icon name="chevron-right" size={14} color="muted" />
      </Inline>
      <Inline gap={8}>
        {chunk(datesIn(range), 7).map((week) => (
          <Inline key={week[0]} gap={3} style={styles.fill}>
            {week.map((date) => (
              <View key={date} style={[styles.day, { backgroundColor: inset }]}>
                <View style={{ height: fillOf(amounts.get(date)), backgroundColor: emberLine }} />
              </View>
            ))}
          </Inline>
        ))}
      </Inline>
    </Touchable>
  );
}

interface Props extends Logged {
  habits: readonly Habit[];
  today: LocalDate;
}

export function HabitHistory({ habits, entries, range, today }: Props): ReactNode {
  const { t } = useTranslation();
  const byHabit = groupBy(entries, 'habitId');
  return (
    <HeroCard
      label={t('habits.history.title')}
      trailing={
        <Text variant="caption" color="muted">
          {format.dateRange(range, today)}
        </Text>
      }
    >
      {habits.map((habit) => (
        <HabitWeeks key={habit.id} habit={habit} entries={byHabit[habit.id] ?? []} range={range} />
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  habit: { minHeight: TARGET, gap: 6 },
  fill: { flex: 1 },
  day: {
    flex: 1,
    height: DAY_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 3,
    overflow: 'hidden',
  },
});
