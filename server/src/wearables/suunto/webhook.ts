import type { Sleep } from '@dawnline/core/sleep/detail';
import { z } from 'zod';
import { externalIdSchema } from '../provider/fields';
import type { MapContext } from '../provider/map-context';
import { combine, wellFormed, type Reading } from '../provider/reading';
import { hmacHex, isSameSecret } from '../provider/signatures';
import type { Webhook } from '../provider/wearable';
import { mapSleep } from './sleep';
import { mapWorkouts } from './workouts';

const workoutEventSchema = z.object({ type: z.literal('WORKOUT_CREATED'), workout: z.unknown() });
const sleepEventSchema = z.object({
  type: z.literal('SUUNTO_247_SLEEP_CREATED'),
  samples: z.array(z.unknown()),
});
const deliverySchema = z
  .object({ username: externalIdSchema })
  .and(z.union([workoutEventSchema, sleepEventSchema]));

/**
 * A delivery holds one version of one sleep, and a retry can bring it late. So it shortens no
 * stored night, and gives no vitals for a date that has a longer sleep. Reads settle true edits.
 */
function mapDeliveredSleep(samples: unknown[], context: MapContext): Reading {
  const reading = mapSleep(samples, context);
  const isOutdone = (sleep: Sleep, by: 'id' | 'date'): boolean =>
    context.stored.sleep.some((held) => held[by] === sleep[by] && held.asleepMin > sleep.asleepMin);
  const mainDates = reading.sleep
    .filter((sleep) => !isOutdone(sleep, 'id') && !isOutdone(sleep, 'date'))
    .map(({ date }) => date);
  return {
    ...reading,
    sleep: reading.sleep.filter((sleep) => !isOutdone(sleep, 'id')),
    vitals: reading.vitals.filter(({ date }) => mainDates.includes(date)),
  };
}

export const webhook: Webhook = {
  verifies: ({ headers, raw }, secret) =>
    isSameSecret(String(headers['x-hmac-sha256-signature']).toLowerCase(), hmacHex(secret, raw)),
  split: (body) =>
    wellFormed([body], deliverySchema).map(({ username, ...event }) => ({
      accountId: username,
      event,
    })),
  map(events, context) {
    const workouts = wellFormed(events, workoutEventSchema).map(({ workout }) => workout);
    const nights = wellFormed(events, sleepEventSchema).flatMap(({ samples }) => samples);
    return combine([mapWorkouts(workouts, context), mapDeliveredSleep(nights, context)]);
  },
};
