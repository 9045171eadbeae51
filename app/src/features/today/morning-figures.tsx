import type { ModelRequest } from '@dawnline/core/records/assistant';
import uniq from 'lodash/uniq.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/ui/section-label';
import { Columns } from '@/ui/split-view';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { ModelRequestsSheet } from '../assistant/model-requests-sheet';
import { BriefingCard } from '../briefing/briefing-card';
import { GarminCredit } from '../origins/garmin-credit';
import { TopPattern } from '../patterns/top-pattern';
import { LastNightCard } from './last-night-card';
import { LatestWorkout } from './latest-workout';
import { LoadRow } from './load-row';
import { NightRow } from './night-row';
import { RecoveryCard } from './recovery-card';
import { shownReading } from './shown-reading';
import { NIGHT_METRICS } from './today-state';
import type { Morning } from './use-morning';

export function MorningFigures({ summary, provided, training, workouts }: Morning): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const latestWorkout = training.workouts.at(-1);
  const readings = NIGHT_METRICS.flatMap((metric) => shownReading(summary, metric) ?? []);
  const sources = uniq(readings.map(({ source }) => source));
  const onlySource = sources.length === 1 && (
    <Text variant="caption" color="muted">
      {sources[0]}
    </Text>
  );

  // The card remounts when a rotation moves it between columns, so its sheet's state is held here.
  const [openRequests, setOpenRequests] = useState<ModelRequest[] | null>(null);
  const briefingCard = <BriefingCard onOpenRequests={setOpenRequests} />;

  return (
    <>
      <Columns
        start={
          <>
            <RecoveryCard summary={summary} provided={provided} />
            {!isWide && briefingCard}
            <SectionLabel trailing={onlySource}>{t('today.lastNight')}</SectionLabel>
            {NIGHT_METRICS.map((metric) => (
              <NightRow
                key={metric}
                metric={metric}
                reading={shownReading(summary, metric)}
                namesSource={!onlySource}
                isProvided={provided.includes(metric)}
              />
            ))}
            <LoadRow training={training} workouts={workouts} />
            <GarminCredit
              origins={[...readings.map(({ origin }) => origin), ...training.workouts]}
            />
            {isWide && latestWorkout && <LatestWorkout workout={latestWorkout} />}
          </>
        }
        end={
          isWide && (
            <>
              {briefingCard}
              <LastNightCard date={summary.date} />
              <TopPattern />
            </>
          )
        }
      />
      {openRequests && (
        <ModelRequestsSheet requests={openRequests} onClose={() => setOpenRequests(null)} />
      )}
    </>
  );
}
