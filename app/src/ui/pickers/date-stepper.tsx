import type { LocalDate } from '@dawnline/core/time/days';
import { useState, type ReactNode } from 'react';
import { Button } from '../button';
import { IconButton } from '../icon-button';
import { Inline } from '../stack';
import { DateSheet, type DateLimits } from './date-sheet';

/** `to` is null where there is no further to go. */
interface Step {
  label: string;
  to: LocalDate | null;
}

interface Props extends DateLimits {
  value: LocalDate;
  text: string;
  calendarTitle: string;
  previous: Step;
  next: Step;
  arrows?: 'plain' | 'inset';
  onChange: (date: LocalDate) => void;
}

/** Arrows either side of a date that opens the calendar. */
export function DateStepper(props: Props): ReactNode {
  const { text, calendarTitle, previous, next, arrows = 'plain', onChange, ...calendar } = props;
  const [isPicking, setPicking] = useState(false);
  const arrow = (icon: 'chevron-left' | 'chevron-right', { label, to }: Step): ReactNode => (
    <IconButton
      variant={arrows}
      icon={icon}
      label={label}
      disabled={to === null}
      onPress={() => to && onChange(to)}
    />
  );
  return (
    <Inline spread gap={0}>
      {arrow('chevron-left', previous)}
      <Button
        small
        variant="plain"
        icon="calendar"
        label={text}
        accessibleName={`${calendarTitle}, ${text}`}
        onPress={() => setPicking(true)}
      />
      {arrow('chevron-right', next)}
      <DateSheet
        {...calendar}
        visible={isPicking}
        title={calendarTitle}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </Inline>
  );
}
