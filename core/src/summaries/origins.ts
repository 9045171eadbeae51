import type { Origin } from '../sources/providers';
import type { Series } from '../vitals/series';
import type { DailySummary } from './daily-summary';

const RECOVERY_INPUTS = ['hrv', 'rhr', 'sleep'] as const;

/** Who made the records behind a night's figure. The one that matters most comes first. */
export function originsOn(
  summary: DailySummary,
  metric: (typeof RECOVERY_INPUTS)[number] | 'recovery',
): (Origin | Series)[] {
  if (metric === 'recovery') return RECOVERY_INPUTS.flatMap((input) => originsOn(summary, input));
  if (metric === 'sleep') return summary.sleep?.origins ?? [];
  return summary[`${metric}Readings`].slice(0, 1).map(({ series }) => series);
}
