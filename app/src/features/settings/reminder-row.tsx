import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useSettings } from '@/data/hooks/use-session';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { SwitchRow } from '@/ui/switch-row';
import { useSaveSettings } from './use-save-settings';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { reminders, openSettings } = useServices();
  const { briefingReminder } = useSettings();
  const save = useSaveSettings();
  // The setting may have been turned on elsewhere, and each device needs its own permission.
  const permission = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.requestPermission(),
    enabled: briefingReminder,
  });
  const turnOn = (): void =>
    void permission.refetch().then(({ data }) => data && save({ briefingReminder: true }));
  return (
    <>
      <SwitchRow
        title={t('settings.day.reminder')}
        subtitle={t('settings.day.reminderText')}
        value={briefingReminder}
        onChange={(isOn) => (isOn ? turnOn() : save({ briefingReminder: false }))}
      />
      {(permission.data === false || permission.isError) && (
        <Row
          title={t('briefing.reminder.refused')}
          action={
            <Button
              small
              variant="secondary"
              label={t('briefing.reminder.openSettings')}
              onPress={() => void openSettings()}
            />
          }
        />
      )}
    </>
  );
}
