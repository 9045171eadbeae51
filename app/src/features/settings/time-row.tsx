import type { ClockTime } from '@dawnline/core/time/zones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { TimeSheet } from '@/ui/pickers/time-sheet';
import { Row } from '@/ui/row';
import { Value } from '@/ui/value';
import { useSaveSettings } from './use-save-settings';

interface Props {
  setting: 'briefingTime' | 'dayStartsAt';
  max?: ClockTime;
}

export function TimeRow({ setting, max }: Props): ReactNode {
  const { t } = useTranslation();
  const time = useSettings()[setting];
  const save = useSaveSettings();
  const [isPicking, setPicking] = useState(false);
  const title = t(`settings.day.${setting}.title`);
  return (
    <>
      <Row
        chevron
        title={title}
        subtitle={t(`settings.day.${setting}.text`)}
        trailing={<Value size="heading" parts={[{ value: format.clock(time) }]} />}
        onPress={() => setPicking(true)}
      />
      <TimeSheet
        visible={isPicking}
        title={title}
        value={time}
        max={max}
        onPick={(picked) => save({ [setting]: picked })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
