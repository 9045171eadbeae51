import get from 'lodash/get.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { externalIdSchema } from '../provider/fields';
import { wellFormed } from '../provider/reading';
import { isSameSecret } from '../provider/signatures';
import type { Webhook } from '../provider/wearable';
import { mapWorkouts } from './workouts';

const deliverySchema = z.object({
  event_type: z.literal('workout_summary'),
  user: z.object({ id: externalIdSchema }),
  workout_summary: z.looseObject({ workout: z.looseObject({}) }),
});

export const webhook: Webhook = {
  verifies: ({ body }, secret) => isSameSecret(get(body, 'webhook_token'), secret),
  // A delivery nests the workout inside its summary, the reverse of the list.
  split: (body) =>
    wellFormed([body], deliverySchema).map(
      ({ user, workout_summary: { workout, ...summary } }) => ({
        accountId: user.id,
        event: { ...workout, workout_summary: summary },
      }),
    ),
  map: (events, context) => mapWorkouts(sortBy(events, updatedAtOf), context),
};

function updatedAtOf(event: unknown): string {
  return z.string().catch('').parse(get(event, 'workout_summary.updated_at'));
}
