import {
  addDays,
  datesIn,
  daysBetween,
  lastDays,
  type DateRange,
  type LocalDate,
} from '@dawnline/core/time/days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Button } from '../button';
import { Card } from '../card';
import { IconButton } from '../icon-button';
import { Inline } from '../stack';
import { DateSheet } from './date-sheet';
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

export function WeekStrip({ value, today, max = today, marked, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const week = weekAround(value, max);
  const dates = format.dateRange(week, today);
  return (
    <Card style={styles.card}>
      <Inline spread gap={0}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('pickers.previousWeek')}
          onPress={() => onChange(addDays(value, -7))}
        />
        <Button
          small
          variant="plain"
          icon="calendar"
          label={dates}
          accessibleName={`${t('pickers.chooseDay')}, ${dates}`}
          onPress={() => setPicking(true)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('pickers.nextWeek')}
          disabled={week.to >= max}
          onPress={() => onChange(addDays(value, 7))}
        />
      </Inline>
      <Inline gap={0}>
        {datesIn(week).map((date) => (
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
      <DateSheet
        visible={isPicking}
        title={t('pickers.chooseDay')}
        value={value}
        today={today}
        max={max}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, paddingBottom: 8, gap: 0 } });
