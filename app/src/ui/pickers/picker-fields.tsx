import type { LocalDate } from '@dawnline/core/time/days';
import type { ClockTime } from '@dawnline/core/time/zones';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Card } from '../card';
import { FIELD_HEIGHT, Field, type FieldProps } from '../field';
import { Icon, type IconName } from '../icon';
import type { SheetProps } from '../sheet';
import { Text } from '../text';
import { RADIUS } from '../tokens';
import { DateSheet, type DateLimits } from './date-sheet';
import { TimeSheet } from './time-sheet';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  text: string;
  renderSheet: (sheet: SheetProps) => ReactNode;
}

function PickerField({ icon, text, renderSheet, ...field }: PickerFieldProps): ReactNode {
  const [visible, setVisible] = useState(false);
  const open = (): void => {
    Keyboard.dismiss();
    setVisible(true);
  };
  return (
    <Field {...field}>
      <Card label={`${field.label}, ${text}`} onPress={open} style={styles.well}>
        <Icon name={icon} size={16} color="muted" />
        <Text style={styles.text}>{text}</Text>
      </Card>
      {renderSheet({ visible, title: field.label, onClose: () => setVisible(false) })}
    </Field>
  );
}

interface DateFieldProps extends FieldProps, DateLimits {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  onChange,
  today,
  min,
  max,
  ...field
}: DateFieldProps): ReactNode {
  return (
    <PickerField
      {...field}
      icon="calendar"
      text={format.day(value, today)}
      renderSheet={(sheet) => (
        <DateSheet {...sheet} value={value} today={today} min={min} max={max} onPick={onChange} />
      )}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  max?: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function TimeField({ value, onChange, max, ...field }: TimeFieldProps): ReactNode {
  return (
    <PickerField
      {...field}
      icon="clock"
      text={format.clock(value)}
      renderSheet={(sheet) => <TimeSheet {...sheet} value={value} max={max} onPick={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  well: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  text: { flexShrink: 1 },
});
