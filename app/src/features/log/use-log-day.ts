import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import max from 'lodash/max.js';
import type { Sql } from '@/data/database/database';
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
  show: (date: LocalDate) => void;
}

const LOGGED = ['meals', 'habitEntries'] as const;

async function newestDates(sql: Sql): Promise<LocalDate[]> {
  const newest = await Promise.all(LOGGED.map((name) => newestRecords(sql, name, { limit: 1 })));
  return newest.flat().map(({ date }) => date);
}

/** With no date chosen, Log follows today as it changes. */
export function useLogDay(
  chosen: LocalDate | undefined,
  choose: (date: LocalDate | undefined) => void,
): LogDay {
  const today = useLoggingToday();
  const { data: newest = [] } = useStoreQuery(['newestLogged'], LOGGED, newestDates);
  const lastDate = max([today, ...newest]) ?? today;
  const date = chosen && chosen <= lastDate ? chosen : today;
  return {
    date,
    today,
    lastDate,
    week: weekAround(date, lastDate),
    show: (next) => choose(next === today ? undefined : next),
  };
}
