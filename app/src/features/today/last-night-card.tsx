import type { LocalDate } from '@dawnline/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/ui/hero-card';
import { Text } from '@/ui/text';
import { creditOf } from '../origins/origin-labels';
import { Hypnogram } from '../sleep/hypnogram';
import { useNight } from '../sleep/use-night';
import { useTimeline } from '../sleep/use-timeline';

export function LastNightCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const main = useNight(date).data?.night?.main;
  const timeline = useTimeline(main);
  if (!main || !timeline) return null;
  return (
    <HeroCard
      label={t('today.sleepStages')}
      trailing={
        <Text variant="caption" color={timeline.chosen ? 'ink' : 'muted'}>
          {timeline.chosen?.brief ?? creditOf(main)}
        </Text>
      }
    >
      <Hypnogram timeline={timeline} />
    </HeroCard>
  );
}
