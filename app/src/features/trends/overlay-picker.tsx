import type { Habit } from '@dawnline/core/records/habit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';

interface Props {
  habits: Habit[];
  habitId: string | undefined;
  onHabit: (habitId: string | undefined) => void;
  /** Null for a user with no workouts. */
  showsLoad: boolean | null;
  onLoad: (showsLoad: boolean) => void;
}

export function OverlayPicker({ habits, habitId, onHabit, showsLoad, onLoad }: Props): ReactNode {
  const { t } = useTranslation();
  if (habits.length === 0 && showsLoad === null) return null;
  return (
    <>
      <SectionLabel>{t('trends.overlay')}</SectionLabel>
      <ChipRow wrap>
        {habits.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === habitId}
            icon={id === habitId ? 'mci:rhombus' : undefined}
            onPress={() => onHabit(id === habitId ? undefined : id)}
          />
        ))}
        {showsLoad !== null && (
          <Chip
            label={t('trends.legend.dailyLoad')}
            icon="bar-chart-2"
            selected={showsLoad}
            onPress={() => onLoad(!showsLoad)}
          />
        )}
      </ChipRow>
    </>
  );
}
