import { MIN_PATTERN_DAYS, habitPatterns } from '@dawnline/core/patterns/habit-patterns';
import { lastDays } from '@dawnline/core/time/days';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { SectionLabel } from '@/ui/section-label';
import { Columns } from '@/ui/split-view';
import { Text } from '@/ui/text';
import { PatternCard, PatternDetail } from './pattern-card';
import { methodOf } from './pattern-words';
import type { Journal } from './use-journal';

interface Props {
  journal: Journal;
  days: number;
  chosenId: string | undefined;
  onChoose: (habitId: string) => void;
}

export function PatternList({ journal: latest, days, chosenId, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // The chart above is drawn first, and the statistics follow it.
  const journal = useDeferredValue(latest);
  const nights = useDeferredValue(Math.max(days, MIN_PATTERN_DAYS));
  const patterns = useMemo(
    () => habitPatterns({ ...journal, range: lastDays(nights, today) }),
    [journal, nights, today],
  );

  const chosen = journal.habits.find(({ id }) => id === chosenId);
  const cards = journal.habits
    .filter((habit) => habit !== chosen)
    .map((habit) => (
      <PatternCard
        key={habit.id}
        habit={habit}
        patterns={patterns}
        onPress={() => onChoose(habit.id)}
      />
    ));
  const half = chosen ? 0 : Math.ceil(cards.length / 2);
  return (
    <>
      <SectionLabel
        trailing={
          <Text variant="caption" color="muted">
            {t('trends.patterns.window', { count: nights })}
          </Text>
        }
      >
        {t('trends.patterns.title')}
      </SectionLabel>
      <Columns
        start={chosen ? <PatternDetail habit={chosen} patterns={patterns} /> : cards.slice(0, half)}
        end={cards.slice(half)}
      />
      {!chosen && (
        <Text variant="caption" color="muted">
          {methodOf(journal.habits)}
        </Text>
      )}
    </>
  );
}
