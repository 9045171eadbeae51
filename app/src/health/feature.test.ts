import { afterAll, expect, test, vi } from 'vitest';
import { nodeServices } from '../../../dev/device/node-services';
import { healthKitWriter } from '../../../dev/health/healthkit/writer';
import { willingPhone } from '../../../dev/health/phone';
import { healthStandIn } from '../../../dev/health/stand-in';
import { signedInDevice } from '../../../test/support/devices';
import { NOW, WATCH, stagesFrom } from '../../../test/support/health-phone';
import { startMemoryApi } from '../../../test/support/memory-api/memory-api';
import { connectHealthStore, healthFeature } from './feature';

const now = () => NOW;
const api = startMemoryApi(now);
afterAll(api.close);

test('a night that HealthKit announces reaches the server unasked, until signing out', async () => {
  const night = (date: string) =>
    healthKitWriter(WATCH).sleep(stagesFrom(`${date} 00:00`, { light: 400 }));
  const { source, contents } = healthStandIn('healthKit', willingPhone(now));
  const observe = vi.spyOn(source, 'observe');
  const services = { ...nodeServices(api.url), now, health: source };
  const server = api.signIn({});
  const { session } = await signedInDevice(services, server, [healthFeature(services)]);

  contents.change(night('2026-11-09'));
  await connectHealthStore(session.state.getState().account!, services);
  await expect.poll(() => server.records.stored().sleep, { timeout: 20_000 }).toHaveLength(1);
  contents.change(night('2026-11-10'));
  await expect.poll(() => server.records.stored().sleep, { timeout: 20_000 }).toHaveLength(2);

  await session.wipe();
  expect(observe.mock.calls.map(([streams]) => streams)).toEqual([['sleep'], []]);
});
