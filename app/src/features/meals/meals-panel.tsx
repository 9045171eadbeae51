import { totalNutrients } from '@dawnline/core/nutrition/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { ErrorState } from '@/ui/empty-state';
import { SectionLabel } from '@/ui/section-label';
import { ScreenSkeleton } from '@/ui/skeleton';
import { Columns } from '@/ui/split-view';
import { useLayout } from '@/ui/use-layout';
import { DayStrip } from '../log/day-strip';
import { UnsentNotice } from '../log/unsent-notice';
import type { LogDay } from '../log/use-log-day';
import { DayMeals } from './day-meals';
import { DayTotals } from './day-totals';
import { RecentMeals } from './recent-meals';

const RECENT_BESIDE_LIST = 4;

export function MealsPanel({ day }: { day: LogDay }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const week = useRecords('meals', day.week);
  const meals = week.data?.filter(({ date }) => date === day.date);
  if (week.isError) return <ErrorState onRetry={() => void week.refetch()} />;

  return (
    <Columns
      start={
        <>
          <DayStrip day={day} records={week.data} />
          <DayTotals totals={totalNutrients(meals ?? [])} />
          {isWide && day.hasMealHistory && (
            <>
              <SectionLabel>{t('log.recent.title')}</SectionLabel>
              <RecentMeals date={day.date} limit={RECENT_BESIDE_LIST} />
            </>
          )}
        </>
      }
      end={
        <>
          {meals ? <DayMeals day={day} meals={meals} /> : <ScreenSkeleton hero={false} rows={3} />}
          <UnsentNotice />
        </>
      }
    />
  );
}
