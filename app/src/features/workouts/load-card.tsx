import { CHRONIC_DAYS, type LoadStatus } from '@dawnline/core/load/training-load';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useToday } from '@/data/hooks/use-device';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { format } from '@/i18n/format';
import { HeroCard } from '@/ui/hero-card';
import { Loaded } from '@/ui/loaded';
import type { Tone } from '@/ui/palette';
import { Pill } from '@/ui/pill';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';
import { GarminCredit } from '../origins/garmin-credit';
import { LoadChart } from './load-chart';
import { LoadFigures } from './load-figures';
import { readTraining, type Training } from './training';

const STATUS_TONES: Record<LoadStatus, Tone> = {
  building: 'neutral',
  resting: 'neutral',
  easing: 'neutral',
  steady: 'better',
  rising: 'caution',
  spiking: 'worse',
};

function TrainingCard({ range, days, latest, status, workouts }: Training): ReactNode {
  const { t } = useTranslation();
  const [index, onChange] = useState<number | null>(null);
  const scrubbed = days[index ?? -1];
  const inWords = ({ date, acuteLoad, chronicLoad, recovery }: DailySummary): string =>
    t('workouts.load.day', {
      date: format.day(date, latest.date),
      acute: format.number(acuteLoad),
      chronic: format.number(chronicLoad),
      recovery: recovery ?? t('workouts.load.noScore'),
    });
  const pill = scrubbed
    ? { label: format.day(scrubbed.date, latest.date) }
    : ({
        label: t(`workouts.load.status.${status}`),
        tone: STATUS_TONES[status],
        mark: 'dot',
      } as const);

  return (
    <HeroCard label={t('metrics.load')} trailing={<Pill {...pill} />}>
      <LoadFigures day={scrubbed ?? latest} />
      <LoadChart
        range={range}
        days={days}
        shown={scrubbed ?? latest}
        summary={t('workouts.load.chart', { days: CHRONIC_DAYS, latest: inWords(latest) })}
        scrub={{ index, onChange, readOut: scrubbed && inWords(scrubbed) }}
      />
      <Text variant="caption" color="muted">
        {t(`workouts.load.meaning.${status}`)}
      </Text>
      <GarminCredit
        origins={[...workouts, ...days.flatMap(({ hrvReadings }) => hrvReadings[0]?.series ?? [])]}
      />
    </HeroCard>
  );
}

export function LoadCard(): ReactNode {
  const today = useToday();
  const { now } = useServices();
  const training = useStoreQuery(['training', today], [...SUMMARY_COLLECTIONS, 'settings'], (sql) =>
    readTraining(sql, today, now()),
  );
  return (
    <Loaded query={training} skeleton={<Skeleton height={326} radius={RADIUS.hero} />}>
      {(data) => <TrainingCard {...data} />}
    </Loaded>
  );
}
