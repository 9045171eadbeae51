import { MIN_PATTERN_DAYS } from '@dawnline/core/patterns/habit-patterns';
import { originKey, type Origin } from '@dawnline/core/sources/providers';
import { originsOn } from '@dawnline/core/summaries/origins';
import type { Trend } from '@dawnline/core/trends/trend';
import uniqBy from 'lodash/uniqBy.js';
import type { ReactNode } from 'react';
import { GarminCredit } from '../origins/garmin-credit';
import type { Journal } from '../patterns/use-journal';
import { YEAR_DAYS } from './use-trend-journal';

interface Props {
  trend: Trend;
  journal: Journal;
  workoutOrigins: readonly Origin[];
}

/** One line for the chart, the year grid and the patterns. The last two draw on whole nights. */
export function TrendsCredit({
  trend: { metric, points },
  journal,
  workoutOrigins,
}: Props): ReactNode {
  const usesNights = journal.habits.length > 0 || points.length === YEAR_DAYS;
  const nights = usesNights
    ? journal.summaries.slice(-Math.max(points.length, MIN_PATTERN_DAYS))
    : [];
  const charted = points.flatMap(({ origins, summary }): Origin | Origin[] =>
    metric === 'calories' ? (summary.activeEnergy ?? []) : origins,
  );
  const origins = [
    ...charted,
    ...workoutOrigins,
    ...nights.flatMap((night) => originsOn(night, 'recovery')),
  ];
  return <GarminCredit origins={uniqBy(origins, originKey)} />;
}
