import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/data/hooks/use-session';
import { SwitchRow } from '@/ui/switch-row';
import { useSaveSettings } from './use-save-settings';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const save = useSaveSettings();
  return (
    <SwitchRow
      title={t('settings.day.reminder')}
      subtitle={t('settings.day.reminderText')}
      value={useSettings().briefingReminder}
      onChange={(briefingReminder) => save({ briefingReminder })}
    />
  );
}
