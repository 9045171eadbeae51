import { z } from 'zod';
import { externalIdSchema } from '../provider/fields';
import { combine, wellFormed } from '../provider/reading';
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
    return combine([mapWorkouts(workouts, context), mapSleep(nights, context)]);
  },
};
