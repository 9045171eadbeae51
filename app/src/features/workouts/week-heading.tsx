import { addDays, isInRange } from '@dawnline/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { dotted } from '../origins/origin-labels';
import type { WeekItem } from './workout-weeks';

export function WeekHeading({ range, totals }: WeekItem): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const name = (): string => {
    if (isInRange(today, range)) return t('workouts.thisWeek');
    return isInRange(addDays(today, -7), range)
      ? t('workouts.lastWeek')
      : format.dateRange(range, today);
  };
  return (
    <SectionLabel
      trailing={
        <Text variant="caption" color="muted">
          {dotted(
            t('workouts.count', { count: totals.count }),
            format.quantity(totals.load, 'load'),
          )}
        </Text>
      }
    >
      {name()}
    </SectionLabel>
  );
}
