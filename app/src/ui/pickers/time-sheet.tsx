import { clockTimeOfMinute, minuteOfClockTime, type ClockTime } from '@dawnline/core/time/zones';
import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { Button } from '../button';
import { IconButton } from '../icon-button';
import { SectionLabel } from '../section-label';
import { Segmented } from '../segmented';
import { Sheet, type SheetProps } from '../sheet';
import { Inline } from '../stack';
import { Text } from '../text';
import { PickCell } from './pick-cell';

interface Props extends SheetProps {
  value: ClockTime;
  max?: ClockTime;
  onPick: (time: ClockTime) => void;
}

const NOON = 12;

function OpenTimeSheet({ value, max = '23:59', onPick, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(minuteOfClockTime(value));
  const latest = minuteOfClockTime(max);
  const hour = Math.floor(chosen / 60);
  const minute = chosen % 60;
  const halfStart = hour < NOON ? 0 : NOON;
  const hours = format.has12HourClock ? range(halfStart, halfStart + NOON) : range(24);

  const choose = (newHour: number, newMinute: number): void =>
    setChosen(clamp(newHour * 60 + newMinute, 0, latest));
  const finish = (): void => {
    onPick(clockTimeOfMinute(chosen));
    sheet.onClose();
  };

  return (
    <Sheet {...sheet} footer={<Button label={t('common.done')} onPress={finish} />}>
      <Inline spread>
        <IconButton
          icon="minus"
          label={t('pickers.minuteEarlier')}
          disabled={chosen === 0}
          onPress={() => choose(hour, minute - 1)}
        />
        <Text variant="title" tabular aria-live="polite">
          {format.clock(clockTimeOfMinute(chosen))}
        </Text>
        <IconButton
          icon="plus"
          label={t('pickers.minuteLater')}
          disabled={chosen === latest}
          onPress={() => choose(hour, minute + 1)}
        />
      </Inline>
      {format.has12HourClock && latest >= NOON * 60 && (
        <Segmented
          label={t('pickers.halfOfDay')}
          options={[
            { value: 0, label: t('pickers.am') },
            { value: NOON, label: t('pickers.pm') },
          ]}
          value={halfStart}
          onChange={(start) => choose(start + (hour % NOON), minute)}
        />
      )}
      <SectionLabel>{t('pickers.hour')}</SectionLabel>
      <Inline wrap gap={0}>
        {hours
          .filter((option) => option * 60 <= latest)
          .map((option) => {
            const text = format.has12HourClock
              ? format.number(option % NOON || NOON)
              : format.twoDigits(option);
            return (
              <PickCell
                key={option}
                columns={6}
                text={text}
                label={t('pickers.hourOption', { hour: text })}
                selected={option === hour}
                onPress={() => choose(option, minute)}
              />
            );
          })}
      </Inline>
      <SectionLabel>{t('pickers.minute')}</SectionLabel>
      <Inline wrap gap={0}>
        {range(0, 60, 5).map((option) => (
          <PickCell
            key={option}
            columns={6}
            text={format.twoDigits(option)}
            label={t('pickers.minuteOption', { minute: format.twoDigits(option) })}
            selected={option === minute}
            onPress={() => choose(hour, option)}
          />
        ))}
      </Inline>
    </Sheet>
  );
}

/** Starts from `value` each time that it opens. */
export function TimeSheet(props: Props): ReactNode {
  return props.visible && <OpenTimeSheet {...props} />;
}
