import { mean, sampleStandardDeviation } from 'simple-statistics';
import { z } from 'zod';

export const BASELINE_DAYS = 30;
export const MIN_BASELINE_VALUES = 7;

/** The data's resolution (1 ms, 1 bpm). A smaller SD would turn rounding into a signal. */
const MIN_SD = 1;

export const baselineSchema = z.object({ mean: z.number(), sd: z.number(), count: z.int() });
export type Baseline = z.infer<typeof baselineSchema>;

/** Null until there are enough values. */
export function baselineOf(priorValues: number[]): Baseline | null {
  if (priorValues.length < MIN_BASELINE_VALUES) return null;
  return {
    mean: mean(priorValues),
    sd: Math.max(MIN_SD, sampleStandardDeviation(priorValues)),
    count: priorValues.length,
  };
}

/** The values of the 30 days before `day`, from a map keyed by day number. */
export function priorValues(valuesByDay: ReadonlyMap<number, number>, day: number): number[] {
  const values: number[] = [];
  for (let earlier = day - BASELINE_DAYS; earlier < day; earlier++) {
    const value = valuesByDay.get(earlier);
    if (value !== undefined) values.push(value);
  }
  return values;
}
