import { z } from 'zod';
import { sourceMetricSchema, wearableProviderSchema } from '../sources/providers';
import { emptySchema, type Route } from './route';

/** Where in the app the browser lands after a service's consent page. */
export const WEARABLE_RETURN_PATH = 'wearables/return';

const params = z.object({ provider: wearableProviderSchema });

const historyChoiceSchema = z.enum(['keep', 'remove']);
export type HistoryChoice = z.infer<typeof historyChoiceSchema>;

/** The `error` parameter of the return address, where success has `code`. */
export const linkFailureSchema = z.enum([
  'refused',
  'expired',
  'failed',
  'tooManyTokens',
  'consentsMissing',
  'membershipLapsed',
]);
export type LinkFailure = z.infer<typeof linkFailureSchema>;

const wearableListingSchema = z.object({
  provider: wearableProviderSchema,
  /** Whether the operator has set this service's keys. */
  isSetUp: z.boolean(),
  supplies: z.array(sourceMetricSchema),
  /** The service's id for the connected account. */
  accountId: z.string().nullable(),
});
export type WearableListing = z.infer<typeof wearableListingSchema>;

export const wearableRoutes = {
  listWearables: {
    method: 'GET',
    path: '/v1/wearables',
    summary: 'List the wearable services',
    access: 'user',
    response: z.object({ wearables: z.array(wearableListingSchema) }),
  },
  beginWearableLink: {
    method: 'POST',
    path: '/v1/wearables/:provider/link',
    summary: 'Begin connecting a wearable service',
    access: 'user',
    params,
    body: z.object({ returnUrl: z.string().max(500) }),
    /** `linkId` appears in no address, so only the app that began a link can complete it. */
    response: z.object({ linkId: z.uuid(), state: z.string(), authorizeUrl: z.string() }),
  },
  completeWearableLink: {
    method: 'POST',
    path: '/v1/wearables/:provider/link/complete',
    summary: 'Attach the grant that the user consented to',
    access: 'user',
    params,
    body: z.object({
      linkId: z.uuid(),
      /** From the return address. */
      code: z.string().max(200),
      /** The user's answer after `differentAccount`. */
      earlierHistory: historyChoiceSchema.optional(),
    }),
    response: z.object({ outcome: z.enum(['connected', 'differentAccount']) }),
  },
  disconnectWearable: {
    method: 'POST',
    path: '/v1/wearables/:provider/disconnect',
    summary: 'Revoke a wearable grant, keeping or removing its data',
    access: 'user',
    params,
    body: z.object({ history: historyChoiceSchema }),
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
