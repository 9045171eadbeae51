import { DAY_MS, HOUR_MS } from '@dawnline/core/time/days';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { nodeServices } from '../../../../dev/device/node-services';
import { signedInDevice } from '../../../../test/support/devices';
import { loggedMeal } from '../../../../test/support/log-records';
import { startMemoryApi } from '../../../../test/support/memory-api/memory-api';
import { waitUntil } from '../../../../test/support/wait-until';
import type { AccountFeature } from '../session/account';
import { recordById, recordsIn } from '../store/record-queries';

const api = startMemoryApi();
afterEach(api.reset);
afterAll(api.close);

async function setUp(...features: AccountFeature[]) {
  const server = api.signIn();
  const device = await signedInDevice(nodeServices(api.url), server, features);
  api.reset();
  return { ...device, server, mealsOnServer: () => server.records.stored().meals?.length ?? 0 };
}

test('a sync with nothing new is one request', async () => {
  const { sync } = await setUp();
  await sync.refresh();
  expect(api.requests).toMatchObject([{ body: { refresh: true } }]);
});

test('the status gives the server’s time, whatever the device’s clock says', async () => {
  const services = { ...nodeServices(api.url), now: () => Date.now() + DAY_MS };
  const { sync } = await signedInDevice(services, api.signIn());
  expect(Math.abs(sync.status.getState().serverTime - Date.now())).toBeLessThan(HOUR_MS);
});

test('a save is sent without being asked', async () => {
  const { store, mealsOnServer } = await setUp();
  await store.save({ meals: [loggedMeal()] });
  await expect(waitUntil(() => mealsOnServer() === 1)).resolves.toBeUndefined();
});

test('offline nothing is sent, and reconnecting sends it', async () => {
  const { store, sync, services, mealsOnServer } = await setUp();
  services.online.setState(false);
  await store.save({ meals: [loggedMeal()] });
  await sync.run();
  expect(api.requests).toEqual([]);

  services.online.setState(true);
  await waitUntil(() => mealsOnServer() === 1);
});

test('returning to the foreground refreshes', async () => {
  const { services } = await setUp();
  services.foreground.setState(false);
  services.foreground.setState(true);
  await waitUntil(() => api.requests.length > 0);
  expect(api.requests).toMatchObject([{ body: { refresh: true } }]);
});

test('the device keeps asking while the server reads a wearable service', async () => {
  const { server, store, sync } = await setUp();
  const absent = { deviceId: null, lastSyncAt: null, errorMessage: null, reason: null };
  const oura = { id: 'oura', provider: 'oura', status: 'connected', metrics: [], ...absent };
  const report = (progress: number | null) =>
    server.records.save({ connections: [{ ...oura, accessEndedAt: null, progress }] });
  const progress = async () =>
    (await store.read((sql) => recordById(sql, 'connections', 'oura')))?.progress;

  report(0.5);
  await sync.run();
  expect(await progress()).toBe(0.5);
  report(null);
  await waitUntil(async () => (await progress()) === null);
});

test('a feature’s failing step is reported, and holds up neither records nor other steps', async () => {
  const beforeRefresh = vi.fn(async () => undefined);
  const other = { afterExchange: vi.fn() };
  const { server, store, sync } = await setUp({ beforeRefresh }, other);
  vi.clearAllMocks();
  beforeRefresh.mockRejectedValueOnce(new Error('The health store is locked'));
  server.records.save({ meals: [loggedMeal()] });
  await sync.refresh();

  expect(sync.status.getState().failure).toBe('unexpected');
  expect(await store.read((sql) => recordsIn(sql, 'meals'))).toHaveLength(1);
  expect(other.afterExchange).toHaveBeenCalledOnce();
});

test('a pull that does not fit the disk is named, and comes again once there is room', async () => {
  const { server, store, sync } = await setUp();
  const meals = [...'abcdefgh'].map((id) => loggedMeal({ id, notes: '€'.repeat(1000) }));
  server.records.save({ meals });
  await store.read((sql) => sql.all('pragma max_page_count = 1'));
  await sync.run();
  expect(sync.status.getState().failure).toBe('storageFull');

  await store.read((sql) => sql.all('pragma max_page_count = 10000'));
  await sync.run();
  expect(await store.read((sql) => recordsIn(sql, 'meals'))).toHaveLength(8);
});
