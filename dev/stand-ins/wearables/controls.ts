import { isTimeZone } from '@dawnline/core/time/zones';
import { z } from 'zod';

const faultSchema = z.enum(['throttled', 'down', 'hanging', 'refusingRefresh', 'refusingKeys']);
export type Fault = z.infer<typeof faultSchema>;

/** What the dev panel and tests can set, for one account at one service. */
export const controlsSchema = z.object({
  fault: faultSchema.nullable(),
  timeZone: z.string().refine(isTimeZone),
  /** How many days of history the account has. */
  days: z.int().min(0).max(3650),
  /** The newest days, which the wearable has not uploaded yet. */
  lagDays: z.int().min(0),
  deletedDates: z.array(z.iso.date()),
  /** These days' items are sent in a shape that no mapper accepts. */
  malformedDates: z.array(z.iso.date()),
});
export type Controls = z.infer<typeof controlsSchema>;
