import type { Origin } from '@dawnline/core/sources/providers';
import type { LocalDate } from '@dawnline/core/time/days';
import type { Trend } from '@dawnline/core/trends/trend';
import { useState, type ReactNode } from 'react';
import { useSettings } from '@/data/hooks/use-session';
import { HeroCard } from '@/ui/hero-card';
import { companionsOf, smoothedValues, type Overlays } from './layers';
import { OpenDay } from './open-day';
import { TrendChart } from './trend-chart';
import { TrendHeadline } from './trend-headline';
import { TrendLegend } from './trend-legend';

interface Props {
  trend: Trend;
  overlays: Overlays;
  workoutOrigins: readonly Origin[];
}

export function TrendCard({ trend, overlays, workoutOrigins }: Props): ReactNode {
  const settings = useSettings();
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const [lastScrubbedDate, setLastScrubbedDate] = useState<LocalDate>();

  const { metric, points } = trend;
  const companions = companionsOf(trend, settings);
  const layers = { trend, overlays, companions, smoothed: smoothedValues(trend) };
  const measured = points.filter(({ value }) => value !== null).map(({ summary }) => summary.date);
  const toOpen = measured.find((date) => date === lastScrubbedDate) ?? measured.at(-1);
  const scrub = (index: number | null): void => {
    const day = points[index ?? -1];
    setScrubbed(index);
    if (day?.value != null) setLastScrubbedDate(day.summary.date);
  };

  return (
    <HeroCard>
      <TrendHeadline trend={trend} day={points[scrubbed ?? -1]} workoutOrigins={workoutOrigins} />
      <TrendChart layers={layers} scrubbed={scrubbed} onScrub={scrub} />
      <TrendLegend layers={layers} scrubbed={scrubbed} />
      {toOpen && <OpenDay date={toOpen} opens={metric === 'calories' ? 'meals' : 'night'} />}
    </HeroCard>
  );
}
