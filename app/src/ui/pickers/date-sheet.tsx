import { datesIn, daysBetween, type LocalDate } from '@dawnline/core/time/days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIRST_WEEKDAY, format } from '@/i18n/format';
import { IconButton } from '../icon-button';
import { Sheet, type SheetProps } from '../sheet';
import { Inline } from '../stack';
import { Text } from '../text';
import { TARGET } from '../tokens';
import { monthOf, monthStart, weekOf } from './calendar-month';
import { CELL_MAX_FONT_SCALE, PickCell } from './pick-cell';

export interface DateLimits {
  today: LocalDate;
  min?: LocalDate;
  /** Today, unless given. */
  max?: LocalDate;
}

interface CalendarProps extends DateLimits {
  value: LocalDate;
  onPick: (date: LocalDate) => void;
}

const STEPS = {
  previousYear: { months: -12, icon: 'chevrons-left' },
  previousMonth: { months: -1, icon: 'chevron-left' },
  nextMonth: { months: 1, icon: 'chevron-right' },
  nextYear: { months: 12, icon: 'chevrons-right' },
} as const;

function Calendar({
  value,
  today,
  min = '2000-01-01',
  max = today,
  onPick,
}: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(monthStart(value));
  const firstWeek = weekOf(month, FIRST_WEEKDAY);

  const stepButton = (step: keyof typeof STEPS): ReactNode => {
    const [, withinLimits = month] = [min, monthStart(month, STEPS[step].months), max].sort();
    const target = monthStart(withinLimits);
    return (
      <IconButton
        variant="plain"
        icon={STEPS[step].icon}
        label={t(`pickers.${step}`)}
        disabled={target === month}
        onPress={() => setMonth(target)}
      />
    );
  };

  return (
    <View style={styles.calendar}>
      <Inline gap={0}>
        {stepButton('previousYear')}
        {stepButton('previousMonth')}
        <Text variant="strong" align="center" aria-live="polite" style={styles.fill}>
          {format.date(month, 'month')}
        </Text>
        {stepButton('nextMonth')}
        {stepButton('nextYear')}
      </Inline>
      <Inline gap={0} aria-hidden style={styles.weekdays}>
        {datesIn(firstWeek).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
            style={styles.fill}
          >
            {format.date(date, 'weekdayInitial')}
          </Text>
        ))}
      </Inline>
      <Inline wrap gap={0} style={styles.days}>
        <View style={{ width: `${(daysBetween(firstWeek.from, month) * 100) / 7}%` }} />
        {datesIn(monthOf(month)).map((date) => (
          <PickCell
            key={date}
            columns={7}
            text={format.dayOfMonth(date)}
            label={format.date(date, 'full')}
            selected={date === value}
            highlighted={date === today}
            disabled={date < min || date > max}
            onPress={() => onPick(date)}
          />
        ))}
      </Inline>
    </View>
  );
}

export function DateSheet({
  visible,
  title,
  onClose,
  onPick,
  ...calendar
}: SheetProps & CalendarProps): ReactNode {
  const pick = (date: LocalDate): void => {
    onPick(date);
    onClose();
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Calendar {...calendar} onPick={pick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutter, so that seven full targets fit a small phone.
  calendar: { marginHorizontal: -15 },
  fill: { flex: 1 },
  weekdays: { paddingVertical: 8 },
  // Always six weeks tall, so that the arrows stay under the thumb.
  days: { minHeight: 6 * TARGET, alignContent: 'flex-start' },
});
