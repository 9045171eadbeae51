import type { SourceConnection } from '@dawnline/core/records/connection';
import type { Draft } from '@dawnline/core/records/fields';
import { DEVICE_PROVIDERS, sourceMetricSchema } from '@dawnline/core/sources/providers';
import type { Instant } from '@dawnline/core/time/zones';

const DEVICE_ID = 'generated-phone';

/** The health store and watch connections of the phone that recorded the generated history. */
export function createDemoConnections(now: Instant): Draft<SourceConnection>[] {
  return DEVICE_PROVIDERS.map((provider) => ({
    id: `${provider}:${DEVICE_ID}`,
    provider,
    deviceId: DEVICE_ID,
    status: 'connected',
    metrics: sourceMetricSchema.options,
    lastSyncAt: now,
    progress: null,
    reason: null,
    accessEndedAt: null,
    errorMessage: null,
  }));
}
