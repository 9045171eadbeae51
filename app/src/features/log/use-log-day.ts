import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import max from 'lodash/max.js';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { newestRecords } from '@/data/store/record-queries';
import { weekAround } from '@/ui/pickers/week-strip';
import { useLoggingToday } from './use-logging-clock';

/** The day that Log is showing. */
export interface LogDay {
  date: LocalDate;
  today: LocalDate;
  /** Today, or a later date that has entries, as after a flight east over the date line. */
  lastDate: LocalDate;
  /** The dates on the week strip. */
  week: DateRange;
  /** Whether any day has a meal. */
  hasMealHistory: boolean;
  show: (date: LocalDate) => void;
}

function useNewestDate(collection: 'meals' | 'habitEntries'): LocalDate | undefined {
  const { data } = useStoreQuery(['newestOne', collection], [collection], (sql) =>
    newestRecords(sql, collection, { limit: 1 }),
  );
  return data?.[0]?.date;
}

/** With no date chosen, Log follows today as it changes. */
export function useLogDay(
  chosen: LocalDate | undefined,
  choose: (date: LocalDate | undefined) => void,
): LogDay {
  const today = useLoggingToday();
  const newestMeal = useNewestDate('meals');
  const newestEntry = useNewestDate('habitEntries');
  const lastDate = max([today, newestMeal, newestEntry]) ?? today;
  const date = chosen && chosen <= lastDate ? chosen : today;
  return {
    date,
    today,
    lastDate,
    week: weekAround(date, lastDate),
    hasMealHistory: newestMeal !== undefined,
    show: (next) => choose(next === today ? undefined : next),
  };
}
