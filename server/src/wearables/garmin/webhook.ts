import { z } from 'zod';
import { externalIdSchema, scopeListSchema } from '../provider/fields';
import { combine, mapEach, wellFormed } from '../provider/reading';
import { isSameSecret } from '../provider/signatures';
import type { Webhook } from '../provider/wearable';
import { mapActivities } from './activities';
import { mapSleeps } from './sleeps';
import { mapDailies, mapHrv } from './vitals';

const eventSchema = z.object({
  type: z.enum([
    'sleeps',
    'hrv',
    'dailies',
    'activities',
    'manuallyUpdatedActivities',
    'userPermissionsChange',
    'deregistrations',
  ]),
  record: z.unknown(),
});
type EventType = z.infer<typeof eventSchema>['type'];

const listSchema = z.array(z.unknown());
const deliverySchema = z.record(z.string(), listSchema.catch([])).catch({});
const addressedSchema = z.looseObject({ userId: externalIdSchema });
const pingSchema = eventSchema.extend({ record: z.object({ callbackURL: z.string() }) });
const permissionsSchema = z.object({ permissions: scopeListSchema });

/** The pull token has run out, or the permission is gone. Asking again would not help. */
const NO_LONGER_OFFERED = [400, 403, 410, 412];

export const webhook: Webhook = {
  // Backfill bodies carry sample maps for many days.
  maxBytes: 100_000_000,
  // Garmin signs nothing, so the secret is in the address that only Garmin knows.
  secretSchema: z
    .string()
    .regex(/^[\w-]{32,100}$/, 'Expected 32 to 100 letters, digits or hyphens'),
  admits: ({ headers, pathSecret }, secret, config) =>
    isSameSecret(pathSecret, secret) && headers['garmin-client-id'] === config.CLIENT_ID,

  split(body) {
    const delivery = deliverySchema.parse(body);
    return eventSchema.shape.type.options.flatMap((type) =>
      wellFormed(delivery[type] ?? [], addressedSchema).map(
        ({ userId, userAccessToken, ...record }) => ({
          accountId: userId,
          event: { type, record },
        }),
      ),
    );
  },

  async follow({ config, call }, event) {
    const { data: ping } = pingSchema.safeParse(event);
    if (!ping) return [event];
    const url = URL.parse(ping.record.callbackURL);
    // The call carries the user's token, so it goes to Garmin's own host or nowhere.
    if (url?.origin !== new URL(config.API_URL).origin) return [];
    const { status, body } = await call({ url: url.href, accept: NO_LONGER_OFFERED });
    const records = status === 200 ? listSchema.parse(body) : [];
    return records.map((record) => ({ type: ping.type, record }));
  },

  map(events, context) {
    const known = wellFormed(events, eventSchema);
    const of = (...types: EventType[]): unknown[] =>
      known.filter(({ type }) => types.includes(type)).map(({ record }) => record);
    return combine([
      mapSleeps(of('sleeps'), context),
      mapHrv(of('hrv'), context),
      mapDailies(of('dailies'), context),
      mapActivities(of('activities', 'manuallyUpdatedActivities'), context),
      mapEach(of('userPermissionsChange'), permissionsSchema, ({ permissions }) => ({
        access: permissions,
      })),
      of('deregistrations').length > 0 ? { access: 'ended' } : {},
    ]);
  },
};
