import { accountRoutes } from '@dawnline/core/api/accounts';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { nodeServices } from '../../../../dev/device/node-services';
import { sqliteInMemory } from '../../../../dev/device/node-sqlite';
import { apiCaller } from '../../../../test/support/api-caller';
import { launch, signedInDevice } from '../../../../test/support/devices';
import { loggedMeal } from '../../../../test/support/log-records';
import { startMemoryApi } from '../../../../test/support/memory-api/memory-api';
import { waitUntil } from '../../../../test/support/wait-until';
import { recordsIn } from '../store/record-queries';

const api = startMemoryApi();
afterEach(api.reset);
afterAll(api.close);

/** A signed-in device that is offline, with one meal unsent. */
async function setUp() {
  const services = { ...nodeServices(api.url), sqlite: sqliteInMemory() };
  const stop = vi.fn();
  const feature = { start: () => stop, erase: vi.fn(async () => undefined) };
  const server = api.signIn();
  const device = await signedInDevice(services, server, [feature]);
  services.online.setState(false);
  await device.store.save({ meals: [loggedMeal()] });
  const elsewhere = apiCaller(api.url, server.token);

  async function reconnectAndBeRefused() {
    services.online.setState(true);
    await waitUntil(() => device.session.state.getState().status === 'signedOut');
    await device.session.restore();
  }
  return { ...device, services, server, elsewhere, feature, stop, reconnectAndBeRefused };
}

test('a launch with no stored sign-in is signed out', async () => {
  const session = await launch(nodeServices(api.url));
  expect(session.state.getState()).toMatchObject({ status: 'signedOut', endedBy: null });
});

test('a launch offline restores the user, the device’s id and unsent edits', async () => {
  const { services, server, deviceId } = await setUp();
  const { user, account } = (await launch(services)).state.getState();
  expect(user).toEqual(server.user);
  expect(account?.deviceId).toBe(deviceId);
  expect(await account?.countUnsent()).toBe(1);
});

test('a database that will not open leads to Welcome with the cause, and loses nothing', async () => {
  const { services } = await setUp();
  const full = new Error('database or disk is full');
  vi.spyOn(services.sqlite, 'openDatabaseAsync').mockRejectedValueOnce(full);
  const session = await launch(services);
  expect(session.state.getState()).toMatchObject({ status: 'signedOut', endedBy: 'storageFull' });

  services.foreground.setState(false);
  services.foreground.setState(true);
  await waitUntil(() => session.state.getState().status === 'signedIn');
  expect(await session.state.getState().account?.countUnsent()).toBe(1);
});

describe('a refused token', () => {
  async function refused() {
    const device = await setUp();
    await device.elsewhere.call(accountRoutes.signOut);
    await device.reconnectAndBeRefused();
    return device;
  }

  test('is forgotten, and stops the account’s features', async () => {
    const { session, services, stop, feature } = await refused();
    expect(session.state.getState().endedBy).toBe('unauthorized');
    expect(stop).toHaveBeenCalledOnce();
    expect(feature.erase).not.toHaveBeenCalled();
    expect((await launch(services)).state.getState().status).toBe('signedOut');
  });

  test('leaves unsent edits for that account alone', async () => {
    const { services, server } = await refused();
    const stranger = api.signIn();
    const other = await signedInDevice(services, stranger);
    expect(await other.store.read((sql) => recordsIn(sql, 'meals'))).toEqual([]);
    expect(stranger.records.stored()).toEqual({});
    await other.session.signOut();

    await signedInDevice(services, api.signIn({ email: server.user.email }));
    expect(server.records.stored().meals).toHaveLength(1);
  });

  test('has its data erased when the address returns as a new account', async () => {
    const { services, server } = await refused();
    const { email } = server.user;
    await apiCaller(api.url, api.signIn({ email }).token).call(accountRoutes.deleteAccount);
    const reborn = api.signIn({ email });
    await signedInDevice(services, reborn);

    expect(services.sqlite.names()).toEqual([`${reborn.user.id}.db`]);
    expect(reborn.records.stored()).toEqual({});
  });
});

test('a device that was offline during a deletion erases the account when it hears', async () => {
  const { services, userId, elsewhere, feature, reconnectAndBeRefused } = await setUp();
  await elsewhere.call(accountRoutes.deleteAccount);
  await reconnectAndBeRefused();
  expect(services.sqlite.names()).toEqual([]);
  expect(feature.erase).toHaveBeenCalledWith(userId);
});

describe('signing out', () => {
  test('wipes the device and revokes the token', async () => {
    const { session, services, elsewhere } = await setUp();
    await session.signOut();
    expect(services.sqlite.names()).toEqual([]);
    await waitUntil(async () => (await elsewhere.send(accountRoutes.currentUser)).status === 401);
  });

  test('that is cut short is finished at the next launch', async () => {
    const { session, services, feature } = await setUp();
    feature.erase.mockRejectedValueOnce(new Error('Interrupted'));
    await session.signOut();
    expect(services.sqlite.names()).toHaveLength(1);

    expect((await launch(services)).state.getState().status).toBe('signedOut');
    expect(services.sqlite.names()).toEqual([]);
  });
});

test('the user follows the server, but a slow pull does not undo a purchase', async () => {
  const server = api.signIn();
  const { session, sync, services } = await signedInDevice(nodeServices(api.url), server);
  api.network.carry = (_, handle) =>
    handle().finally(() => session.updateUser({ ...server.user, premium: true }));
  await sync.run();
  expect(session.state.getState().user?.premium).toBe(true);

  api.reset();
  await sync.run();
  expect(session.state.getState().user?.premium).toBe(false);
  services.online.setState(false);
  expect((await launch(services)).state.getState().user?.premium).toBe(false);
});
