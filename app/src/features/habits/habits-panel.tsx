import { isActive } from '@dawnline/core/habits/names';
import type { Habit } from '@dawnline/core/records/habit';
import { lastDays } from '@dawnline/core/time/days';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { format } from '@/i18n/format';
import { EmptyState, ErrorState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { SectionLabel } from '@/ui/section-label';
import { ScreenSkeleton } from '@/ui/skeleton';
import { Columns } from '@/ui/split-view';
import { useLayout } from '@/ui/use-layout';
import { DayStrip } from '../log/day-strip';
import { UnsentNotice } from '../log/unsent-notice';
import type { LogDay } from '../log/use-log-day';
import { ArchivedHabits } from './archived-habits';
import { HabitEditor } from './habit-editor';
import { HabitHistory } from './habit-history';
import { HabitRow } from './habit-row';
import { HabitSuggestions } from './habit-suggestions';

const HISTORY_DAYS = 28;

export function HabitsPanel({ day }: { day: LogDay }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [edited, setEdited] = useState<Habit | null>(null);
  const range = lastDays(HISTORY_DAYS, day.week.to);
  const habits = useRecords('habits');
  const entries = useRecords('habitEntries', range);
  const failed = [habits, entries].find(({ isError }) => isError);
  if (failed) return <ErrorState onRetry={() => void failed.refetch()} />;
  if (!habits.data) return <ScreenSkeleton rows={3} />;

  const [active, archived] = partition(sortBy(habits.data, 'createdAt'), isActive);
  const dayEntries = entries.data?.filter(({ date }) => date === day.date);
  const history = active.length > 0 && (
    <HabitHistory habits={active} entries={entries.data ?? []} range={range} today={day.today} />
  );

  return (
    <Columns
      start={
        <>
          <DayStrip day={day} records={entries.data} />
          {isWide && history}
          {active.length === 0 && (
            <HeroCard>
              <EmptyState
                icon="moon"
                title={t('habits.emptyTitle')}
                message={t('habits.emptyMessage')}
              />
            </HeroCard>
          )}
        </>
      }
      end={
        <>
          {active.length > 0 && <SectionLabel>{format.day(day.date, day.today)}</SectionLabel>}
          {dayEntries ? (
            active.map((habit) => (
              <HabitRow
                key={habit.id}
                habit={habit}
                day={day}
                entry={dayEntries.find(({ habitId }) => habitId === habit.id)}
                onEdit={() => setEdited(habit)}
              />
            ))
          ) : (
            <ScreenSkeleton hero={false} rows={active.length} />
          )}
          <UnsentNotice />
          {!isWide && history}
          <HabitSuggestions habits={habits.data} />
          <ArchivedHabits archived={archived} active={active} onNameTaken={setEdited} />
          {edited && <HabitEditor habit={edited} onClose={() => setEdited(null)} />}
        </>
      }
    />
  );
}
