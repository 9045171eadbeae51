import type { LocalDate } from '@dawnline/core/time/days';
import type { ReactNode } from 'react';
import { WeekStrip } from '@/ui/pickers/week-strip';
import type { LogDay } from './use-log-day';

interface Props {
  day: LogDay;
  /** Their days get a dot. */
  records?: readonly { date: LocalDate }[];
}

export function DayStrip({ day, records = [] }: Props): ReactNode {
  const marked = new Set(records.map(({ date }) => date));
  return (
    <WeekStrip
      value={day.date}
      today={day.today}
      max={day.lastDate}
      marked={marked}
      onChange={day.show}
    />
  );
}
