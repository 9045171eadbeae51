import get from 'lodash/get.js';
import { z } from 'zod';
import { recordId } from '../provider/drafts';
import { externalIdSchema } from '../provider/fields';
import { mapEach, wellFormed } from '../provider/reading';
import { isSameSecret } from '../provider/signatures';
import type { Webhook } from '../provider/wearable';
import { mapActivities, mapWellness } from './mappers';
import { athleteIdSchema, readScopesIn } from './access';

const eventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['ACTIVITY_UPLOADED', 'ACTIVITY_ANALYZED', 'ACTIVITY_UPDATED']),
    activity: z.unknown(),
  }),
  z.object({ type: z.literal('ACTIVITY_DELETED'), activity: z.object({ id: externalIdSchema }) }),
  z.object({ type: z.literal('WELLNESS_UPDATED'), records: z.array(z.unknown()) }),
  z.object({
    type: z.literal('APP_SCOPE_CHANGED'),
    scope: z.string().nullish(),
    deauthorized: z.boolean().nullish(),
  }),
]);

const addressedEventSchema = z.object({ athlete_id: athleteIdSchema }).and(eventSchema);
const deliverySchema = z.object({ events: z.array(z.unknown()) }).catch({ events: [] });

export const webhook: Webhook = {
  verifies: ({ body }, secret) => isSameSecret(get(body, 'secret'), secret),
  split: (body) =>
    wellFormed(deliverySchema.parse(body).events, addressedEventSchema).map(
      ({ athlete_id, ...event }) => ({ accountId: athlete_id, event }),
    ),
  map: (events, context) =>
    mapEach(events, eventSchema, (event) => {
      switch (event.type) {
        case 'ACTIVITY_DELETED':
          return { removed: [recordId('intervals', 'workout', event.activity.id)] };
        case 'WELLNESS_UPDATED':
          return mapWellness(event.records);
        case 'APP_SCOPE_CHANGED':
          return { access: event.deauthorized ? 'ended' : readScopesIn(event) };
        default:
          return mapActivities([event.activity], context);
      }
    }),
};
