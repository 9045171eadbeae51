import { z } from 'zod';
import { providerSchema, sourceMetricSchema } from '../sources/providers';
import { envelopeSchema, idSchema, instantSchema, textSchema } from './fields';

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
  errorMessage: textSchema(300).nullable(),
});

export type SourceConnection = z.infer<typeof sourceConnectionSchema>;
