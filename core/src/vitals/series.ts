import { z } from 'zod';
import { originKey, originSchema } from '../sources/providers';

/** HRV measures stand in order of preference. `beatsRmssd` is RMSSD that we computed. */
export const MEASURES = ['rmssd', 'beatsRmssd', 'sdnn', 'restingHr'] as const;

/** One measure from one source and writer. Series are never pooled or converted. */
export const seriesSchema = z.object({
  ...originSchema.shape,
  measure: z.enum(MEASURES),
  /** Morning readings on a date with no sleep times. They differ from sleeping ones. */
  waking: z.boolean(),
});
export type Series = z.infer<typeof seriesSchema>;

export function seriesKey(series: Series): string {
  return `${series.measure}|${series.waking ? 'waking' : 'sleeping'}|${originKey(series)}`;
}

export interface SeriesHistory {
  series: Series;
  /** Keyed by day number. */
  values: Map<number, number>;
}
