import { expect, it } from 'vitest';
import { valuesIn } from '../../test/support/map-context';
import { readProviderReplies, type ProviderReply } from './provider-replies';

const recharge = { date: '2026-03-10', heart_rate_variability_avg: 48 };
const wellness = { id: '2026-03-10', hrv: 48 };
const hrv = {
  calendarDate: '2026-03-10',
  startTimeInSeconds: 1_773_093_600,
  durationInSeconds: 28_000,
  lastNightAvg: 48,
};
const wellnessEvent = { athlete_id: 'i1', type: 'WELLNESS_UPDATED', records: [wellness] };

it.each<ProviderReply>([
  { provider: 'polar', resource: '/v3/users/nightly-recharge', body: { recharges: [recharge] } },
  { provider: 'polar', resource: 'recharges', body: recharge },
  { provider: 'intervals', resource: 'wellness', body: [wellness] },
  { provider: 'intervals', resource: 'webhook', body: { events: [wellnessEvent] } },
  { provider: 'garmin', resource: 'webhook', body: { hrv: [{ userId: 'u', ...hrv }] } },
  { provider: 'garmin', resource: 'hrv', body: [hrv] },
])('reads $provider $resource', (reply) => {
  expect(valuesIn(readProviderReplies([reply], 'UTC'))).toEqual({ '2026-03-10 hrv_rmssd_ms': 48 });
});
