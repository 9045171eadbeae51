import { z } from 'zod';
import { instantFromSeconds, type ZonedTime } from '../provider/fields';

/** The fields with which every summary states its time. */
export const periodSchema = z.object({
  startTimeInSeconds: instantFromSeconds,
  startTimeOffsetInSeconds: z.number().nullish(),
  durationInSeconds: z.number().nonnegative(),
});
type Start = Omit<z.infer<typeof periodSchema>, 'durationInSeconds'>;

export function secondsInto(period: Start, seconds: number): ZonedTime {
  const offsetSeconds = period.startTimeOffsetInSeconds;
  return {
    at: period.startTimeInSeconds + Math.round(seconds * 1000),
    offsetMin: offsetSeconds == null ? null : offsetSeconds / 60,
  };
}
