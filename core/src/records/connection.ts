import { z } from 'zod';
import { providerSchema, sourceMetricSchema } from '../sources/providers';
import { envelopeSchema, idSchema, instantSchema, textSchema } from './fields';

/** Why a wearable grant is dead. Only these ask for Reconnect. */
const endedReasonSchema = z.enum([
  'accessRevoked',
  'refreshRefused',
  'deregistered',
  'tooManyTokens',
]);

/** Why a connection that still stands gives less than it could. */
const noticeSchema = z.enum([
  'throttled',
  'unreachable',
  'misconfigured',
  'partlyShared',
  'nothingShared',
  'historyNotShared',
  'membershipLapsed',
  'consentsMissing',
  'stravaHidden',
]);
export type Notice = z.infer<typeof noticeSchema>;

const reasonSchema = z.enum([...endedReasonSchema.options, ...noticeSchema.options]);
export type ConnectionReason = z.infer<typeof reasonSchema>;

export function endsAccess(reason: ConnectionReason): boolean {
  return endedReasonSchema.safeParse(reason).success;
}

/**
 * A wearable service has one, with the provider as its id. The health store and the watch have one
 * per device, with the id `provider:deviceId`.
 */
export const sourceConnectionSchema = z.object({
  ...envelopeSchema.shape,
  provider: providerSchema,
  deviceId: idSchema.nullable(),
  status: z.enum(['notConnected', 'connected', 'error', 'denied']),
  /** What this source gives this user, after permissions and scopes. */
  metrics: z.array(sourceMetricSchema).max(sourceMetricSchema.options.length),
  lastSyncAt: instantSchema.nullable(),
  /** From 0 to 1 while the server reads this source, else null. */
  progress: z.number().min(0).max(1).nullable(),
  /** The app words this. `errorMessage` is for whoever reads the wire or an export. */
  reason: reasonSchema.nullable(),
  /** When a dead grant was noticed. */
  accessEndedAt: instantSchema.nullable(),
  errorMessage: textSchema(300).nullable(),
});

export type SourceConnection = z.infer<typeof sourceConnectionSchema>;
