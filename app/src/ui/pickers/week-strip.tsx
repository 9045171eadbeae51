import {
  addDays,
  datesIn,
  daysBetween,
  lastDays,
  type DateRange,
  type LocalDate,
} from '@dawnline/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { format } from '@/i18n/format';
import { Card } from '../card';
import { Inline } from '../stack';
import { GUTTER, TARGET } from '../tokens';
import { DateStepper } from './date-stepper';
import { PickCell } from './pick-cell';

/** The strip turns in pages of seven days, the last of which ends today. */
export function weekAround(date: LocalDate, today: LocalDate): DateRange {
  return lastDays(7, addDays(today, -7 * Math.floor(daysBetween(date, today) / 7)));
}

interface Props {
  value: LocalDate;
  today: LocalDate;
  /** The last day on offer, where that is after today. */
  max?: LocalDate;
  /** Days that get a dot. */
  marked?: ReadonlySet<LocalDate>;
  onChange: (date: LocalDate) => void;
}

export function WeekPager({
  value,
  today,
  min,
  max = today,
  onChange,
}: Omit<Props, 'marked'> & { min?: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const week = weekAround(value, max);
  const weekBefore = addDays(value, -7);
  const earlier = min && weekBefore < min ? min : weekBefore;
  return (
    <DateStepper
      value={value}
      today={today}
      min={min}
      max={max}
      text={format.dateRange(week, today)}
      calendarTitle={t('pickers.chooseDay')}
      previous={{ label: t('pickers.previousWeek'), to: earlier < week.from ? earlier : null }}
      next={{ label: t('pickers.nextWeek'), to: week.to < max ? addDays(value, 7) : null }}
      onChange={onChange}
    />
  );
}

export function WeekStrip({ value, today, max = today, marked, onChange }: Props): ReactNode {
  const isCramped = useWindowDimensions().width < 7 * TARGET + 2 * GUTTER;
  return (
    <Card style={[styles.card, isCramped && styles.edgeToEdge]}>
      <WeekPager value={value} today={today} max={max} onChange={onChange} />
      <Inline gap={0}>
        {datesIn(weekAround(value, max)).map((date) => (
          <PickCell
            key={date}
            columns={7}
            caption={format.date(date, 'weekdayInitial')}
            text={format.dayOfMonth(date)}
            label={format.date(date, 'long')}
            selected={date === value}
            highlighted={date === today}
            marked={marked?.has(date)}
            disabled={date > max}
            onPress={() => onChange(date)}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: 8, gap: 0 },
  // Seven full targets need the gutters too on the smallest phones.
  edgeToEdge: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: 4,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
