import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { HabitEditor } from './habit-editor';

export function NewHabitButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="plus" label={t('habits.add')} onPress={() => setOpen(true)} />
      {isOpen && <HabitEditor habit={null} onClose={() => setOpen(false)} />}
    </>
  );
}
