import { isMarked } from '@dawnline/core/patterns/exposure';
import { FREE_TREND_DAYS, isPremiumRange } from '@dawnline/core/premium/gates';
import { isInRange, lastDays } from '@dawnline/core/time/days';
import { trendOf } from '@dawnline/core/trends/trend';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { errorMessage } from '@/i18n/error-message';
import type { TabScreenProps } from '@/navigation/routes';
import { TabHeader } from '@/navigation/tab-header';
import { ErrorState } from '@/ui/empty-state';
import { RowCard } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { ScreenSkeleton } from '@/ui/skeleton';
import { PatternList } from '../patterns/pattern-list';
import { usePremium } from '../premium/use-premium';
import { EmptyTrend } from './empty-trend';
import { MetricChips } from './metric-chips';
import { OverlayPicker } from './overlay-picker';
import { RecoveryGrid } from './recovery-grid';
import { StageNights } from './stage-nights';
import { TrendCard } from './trend-card';
import { TrendsCredit } from './trends-credit';
import { useLoadStart, useWorkoutOrigins } from './use-load-history';
import { YEAR_DAYS, useTrendJournal } from './use-trend-journal';

const RANGES = [7, FREE_TREND_DAYS, 90, YEAR_DAYS];

export function TrendsScreen({ route, navigation }: TabScreenProps<'Trends'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { hasPremium, unlock } = usePremium();
  const { metric = 'hrv', days: asked = FREE_TREND_DAYS, habitId } = route.params ?? {};
  const allowed = hasPremium ? asked : Math.min(asked, FREE_TREND_DAYS);
  const days = RANGES.find((length) => length >= allowed) ?? YEAR_DAYS;
  const [showsLoad, setShowsLoad] = useState(false);
  const range = lastDays(days, today);
  const loadStart = useLoadStart();
  const { data: journal, error, refetch } = useTrendJournal(days);
  const workoutOrigins = useWorkoutOrigins(range, showsLoad || metric === 'load');

  const trend = journal && trendOf(metric, { summaries: journal.summaries, range, loadStart });
  const habit = journal?.habits.find(({ id }) => id === habitId);
  const marked = journal?.entries.filter(
    (entry) => entry.habitId === habitId && isMarked(entry) && isInRange(entry.date, range),
  );
  const overlays = {
    habit: habit ? { name: habit.name, dates: new Set(marked?.map(({ date }) => date)) } : null,
    load: showsLoad,
  };
  const chooseHabit = (id: string | undefined): void => navigation.setParams({ habitId: id });
  const chooseRange = (length: number): void => {
    const show = (): void => navigation.setParams({ days: length });
    if (isPremiumRange(length)) unlock('longTrends', show);
    else show();
  };

  return (
    <Screen
      width="wide"
      header={<TabHeader title={t('tabs.Trends')} eyebrow={t('trends.eyebrow')} />}
    >
      <MetricChips
        metric={metric}
        onChange={(chosen) => navigation.setParams({ metric: chosen })}
      />
      {trend &&
        (trend.average === null ? (
          <EmptyTrend trend={trend} />
        ) : (
          <TrendCard trend={trend} overlays={overlays} workoutOrigins={workoutOrigins} />
        ))}
      {!trend &&
        (error ? (
          <ErrorState message={errorMessage(error)} onRetry={() => void refetch()} />
        ) : (
          <ScreenSkeleton hero rows={0} />
        ))}
      <Segmented
        label={t('trends.range')}
        value={days}
        onChange={chooseRange}
        options={RANGES.map((value) => ({
          value,
          label: value === YEAR_DAYS ? t('trends.year') : t('trends.days', { count: value }),
          locked: !hasPremium && isPremiumRange(value),
        }))}
      />
      {trend && (
        <>
          {trend.average !== null && (
            <OverlayPicker
              habits={journal.habits}
              habitId={habitId}
              onHabit={chooseHabit}
              showsLoad={loadStart ? showsLoad : null}
              onLoad={setShowsLoad}
            />
          )}
          {metric === 'sleep' && trend.average !== null && <StageNights trend={trend} />}
          {days === YEAR_DAYS && (
            <RecoveryGrid summaries={trend.points.map(({ summary }) => summary)} />
          )}
          {journal.habits.length > 0 ? (
            <PatternList journal={journal} days={days} chosenId={habitId} onChoose={chooseHabit} />
          ) : (
            <RowCard
              icon="check-circle"
              title={t('trends.noHabits')}
              subtitle={t('trends.noHabitsMessage')}
              chevron
              onPress={() => navigation.navigate('Log', { section: 'habits' })}
            />
          )}
          <TrendsCredit trend={trend} journal={journal} workoutOrigins={workoutOrigins} />
        </>
      )}
    </Screen>
  );
}
