import type { HabitFields } from '@dawnline/core/habits/habit-form';
import { nameKey } from '@dawnline/core/name-key';
import type { Habit } from '@dawnline/core/records/habit';
import differenceBy from 'lodash/differenceBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/ui/icon';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { useQuickEdit } from '../log/use-quick-edit';
import { useHabitWrites } from './use-habit-writes';

/** Starter habits, offered until the user has as many of their own. */
export function HabitSuggestions({ habits }: { habits: readonly Habit[] }): ReactNode {
  const { t } = useTranslation();
  const { create } = useHabitWrites();
  const edit = useQuickEdit();
  const starters: HabitFields[] = [
    { name: t('habits.starters.caffeine'), kind: 'quantity', unit: t('habits.starters.cups') },
    { name: t('habits.starters.alcohol'), kind: 'boolean', unit: null },
    { name: t('habits.starters.lateScreens'), kind: 'boolean', unit: null },
  ];
  if (habits.length >= starters.length) return null;

  return (
    <>
      <SectionLabel>{t('habits.suggestions')}</SectionLabel>
      <RowGroup>
        {differenceBy(starters, habits, ({ name }) => nameKey(name)).map((starter) => (
          <Row
            key={starter.name}
            title={starter.name}
            subtitle={
              starter.unit
                ? t('habits.countedIn', { unit: starter.unit })
                : t('habits.editor.boolean')
            }
            label={t('habits.start', { name: starter.name })}
            trailing={<IconTile name="plus" tone="ember" size={32} />}
            onPress={() => edit(create(starter))}
          />
        ))}
      </RowGroup>
    </>
  );
}
