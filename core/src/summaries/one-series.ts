import { rankBy } from '../ranking';
import type { LocalDate } from '../time/days';
import type { DayReading } from '../vitals/day-reading';
import { seriesKey, type Series } from '../vitals/series';
import type { DailySummary } from './daily-summary';

export type VitalMetric = 'hrv' | 'rhr';

/** The series shown on most of these dates, for averages, changes and patterns over them. */
export function leadingSeries(
  summaries: readonly DailySummary[],
  metric: VitalMetric,
): Series | null {
  const tallies = new Map<string, { series: Series; days: number; lastDate: LocalDate }>();
  for (const summary of summaries) {
    const series = summary[`${metric}Readings`][0]?.series;
    if (!series) continue;
    const tally = tallies.get(seriesKey(series)) ?? { series, days: 0, lastDate: summary.date };
    tally.days += 1;
    if (summary.date > tally.lastDate) tally.lastDate = summary.date;
    tallies.set(seriesKey(series), tally);
  }
  const leadingLast = [...tallies.values()].sort(
    rankBy(
      ({ days }) => days,
      ({ lastDate }) => lastDate,
    ),
  );
  return leadingLast.at(-1)?.series ?? null;
}

/** That series' reading on the summary's date, also where another series was the one shown. */
export function readingOf(summary: DailySummary, series: Series): DayReading | null {
  const readings = series.measure === 'restingHr' ? summary.rhrReadings : summary.hrvReadings;
  return readings.find((reading) => seriesKey(reading.series) === seriesKey(series)) ?? null;
}
