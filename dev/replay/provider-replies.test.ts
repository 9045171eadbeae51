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
  { provider: 'garmin', resource: 'webhook', body: { hrv: [hrv] } },
  { provider: 'garmin', resource: 'hrv', body: { hrv: [hrv] } },
  { provider: 'garmin', resource: 'hrv', body: [hrv] },
])('reads $provider $resource', (reply) => {
  expect(valuesIn(readProviderReplies([reply], 'UTC'))).toEqual({ '2026-03-10 hrv_rmssd_ms': 48 });
});

it('lets a later reply shorten a night or delete it', () => {
  const times = { bedtime_start: '2026-03-10T00:00:00Z', bedtime_end: '2026-03-10T08:00:00Z' };
  const night = (id: string, fields = {}) => ({
    id,
    ...times,
    total_sleep_duration: 27_000,
    ...fields,
  });
  const replies = [
    [night('a'), night('b')],
    [night('a', { total_sleep_duration: 18_000 }), night('b', { type: 'deleted' })],
  ].map((data): ProviderReply => ({ provider: 'oura', resource: 'sleep', body: { data } }));
  expect(readProviderReplies(replies, 'UTC').sleep).toMatchObject([{ asleepMin: 300 }]);
});
