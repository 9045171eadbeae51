import { z } from 'zod';
import { rankBy } from '../ranking';
import { makerOf } from '../sources/makers';
import { sourceRank, type Provider } from '../sources/providers';
import { MIN_BASELINE_VALUES, baselineOf, baselineSchema, priorValues } from './baseline';
import { MEASURES, seriesSchema, type Series, type SeriesHistory } from './series';

/** A series' value on one date, beside that same series' baseline. */
export const dayReadingSchema = z.object({
  series: seriesSchema,
  value: z.number(),
  baseline: baselineSchema.nullable(),
  /** Values in the 30 days before. */
  priorCount: z.int(),
});
export type DayReading = z.infer<typeof dayReadingSchema>;

function isPreferred(series: Series, preferred: Provider | null): boolean {
  if (preferred === 'healthStore' && series.source === 'watch') return true;
  return preferred !== null && (series.source === preferred || makerOf(series) === preferred);
}

/** Every series with a value on that day, the one to show first. */
export function readingsOn(
  day: number,
  histories: readonly SeriesHistory[],
  preferred: Provider | null,
): DayReading[] {
  return histories
    .flatMap(({ series, values }): DayReading[] => {
      const value = values.get(day);
      if (value === undefined) return [];
      const prior = priorValues(values, day);
      return [{ series, value, baseline: baselineOf(prior), priorCount: prior.length }];
    })
    .sort(
      rankBy<DayReading>(
        ({ priorCount }) => (priorCount >= MIN_BASELINE_VALUES ? 0 : 1),
        ({ series }) => (isPreferred(series, preferred) ? 0 : 1),
        ({ series }) => (series.waking ? 1 : 0),
        ({ series }) => MEASURES.indexOf(series.measure),
        ({ priorCount }) => -priorCount,
        ({ series }) => sourceRank(series),
        ({ series }) => series.writer,
      ),
    );
}

/** The n of "Building baseline (n/7)": the shown series' nights, else the fullest series'. */
export function baselineNightsOn(
  day: number,
  histories: readonly SeriesHistory[],
  shown: DayReading | undefined,
): number {
  const nights = shown
    ? shown.priorCount + 1
    : Math.max(0, ...histories.map(({ values }) => priorValues(values, day).length));
  return Math.min(MIN_BASELINE_VALUES, nights);
}
