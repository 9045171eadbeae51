import { LATEST_DAY_START, settingsSchema } from '@dawnline/core/records/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/data/hooks/use-session';
import { Card } from '@/ui/card';
import { RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { Segmented } from '@/ui/segmented';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { NumberRow } from './number-row';
import { ReminderRow } from './reminder-row';
import { TimeRow } from './time-row';
import { useSaveSettings } from './use-save-settings';

function Choice({ setting }: { setting: 'units' | 'appearance' }): ReactNode {
  const { t } = useTranslation();
  const save = useSaveSettings();
  const label = t(`settings.display.${setting}`);
  return (
    <Stack gap={6}>
      <Text variant="strong">{label}</Text>
      <Segmented
        label={label}
        options={settingsSchema.shape[setting].options.map((value) => ({
          value,
          label: t(`settings.display.${value}`),
        }))}
        value={useSettings()[setting]}
        onChange={(value) => save({ [setting]: value })}
      />
    </Stack>
  );
}

export function DayPreferences(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('settings.day.heading')}</SectionLabel>
      <RowGroup>
        <TimeRow setting="briefingTime" />
        <ReminderRow />
        <TimeRow setting="dayStartsAt" max={LATEST_DAY_START} />
      </RowGroup>
      <SectionLabel>{t('settings.targets')}</SectionLabel>
      <RowGroup>
        <NumberRow setting="calorieTarget" />
        <NumberRow setting="proteinTargetG" />
        <NumberRow setting="carbsTargetG" />
        <NumberRow setting="fatTargetG" />
      </RowGroup>
    </>
  );
}

export function GeneralPreferences(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('settings.training')}</SectionLabel>
      <RowGroup>
        <NumberRow setting="maxHr" />
      </RowGroup>
      <SectionLabel>{t('settings.display.heading')}</SectionLabel>
      <Card>
        <Choice setting="units" />
        <Choice setting="appearance" />
      </Card>
    </>
  );
}
