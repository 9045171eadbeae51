import { syncRoutes } from '@dawnline/core/api/sync';
import { DAY_MS, HOUR_MS } from '@dawnline/core/time/days';
import { afterAll, describe, expect, test } from 'vitest';
import type { HealthFile } from '../../../../dev/health/contents';
import { exchangingDevice } from '../../../../test/support/devices';
import {
  NOW,
  STORES,
  TODAY,
  WATCH,
  at,
  between,
  connectedPhone,
  stagesFrom,
  writerFor,
} from '../../../../test/support/health-phone';
import { startMemoryApi } from '../../../../test/support/memory-api/memory-api';

const api = startMemoryApi(() => NOW);
afterAll(api.close);

describe.each(STORES)('%s', (kind) => {
  const watch = writerFor(kind, WATCH);
  const [early, late] = stagesFrom('2026-11-09 23:00', { light: 200, deep: 160 }).map((half) =>
    watch.sleep([half]),
  ) as [HealthFile, HealthFile];
  const dawn = between(`${TODAY} 06:00`, `${TODAY} 07:00`);
  const day = [
    early,
    late,
    watch.restingHr(dawn.start, 50),
    watch.workout({ type: 'run', ...dawn }),
    watch.energy(dawn, 500),
  ];

  /** Each call signs another device in to one account, and connects its store. */
  function account() {
    const signedIn = api.signIn({});
    return async (deviceId: string, files: HealthFile[], timeZone?: string) => {
      const { store, sync } = await exchangingDevice(api, signedIn, deviceId, () => NOW);
      await sync();
      const phone = await connectedPhone(kind, files, { store, deviceId, timeZone });
      api.reset();
      await sync();
      return { ...phone, sync };
    };
  }

  const pushedCollections = () =>
    api.requests.flatMap(({ route, body }) =>
      route === syncRoutes.push ? Object.keys((body as { changes: object }).changes) : [],
    );

  test('a reinstall or a second device sends no record again, even from another zone', async () => {
    const signIn = account();
    const phone = await signIn('phone', day);
    const tablet = await signIn('tablet', day, 'America/Los_Angeles');
    expect(pushedCollections()).toEqual(['connections']);
    expect(await tablet.day()).toEqual(await phone.day());
    expect(await tablet.day()).toMatchObject({
      sleepMin: 360,
      rhr: 50,
      workoutCount: 1,
      activeEnergy: { kcal: 500 },
    });
  });

  test('travel moves nothing, also when a stored night grows afterwards', async () => {
    const phone = await connectedPhone(kind, day);
    const vitals = await phone.vitals();
    phone.clock.timeZone = 'America/Los_Angeles';
    phone.write(watch.sleep(stagesFrom(at('2026-11-09 23:00') - HOUR_MS, { rem: 60 })));
    await phone.read();
    expect(await phone.sleep()).toMatchObject([
      { date: TODAY, asleepMin: 420, startOffsetMin: 60, endOffsetMin: 60 },
    ]);
    expect(await phone.vitals()).toEqual(vitals);
  });

  test.each([
    [early, late],
    [late, early],
  ])('a tablet with half a night leaves the phone’s whole one alone', async (first, second) => {
    const signIn = account();
    const phone = await signIn('phone', day);
    const tablet = await signIn('tablet', [first]);
    expect(await tablet.sleep()).toEqual(await phone.sleep());
    tablet.write(second);
    await tablet.read();
    expect(await tablet.sleep()).toEqual(await phone.sleep());
  });

  test('the whole night replaces the half that an earlier install stored', async () => {
    const signIn = account();
    await signIn('old-install', [late]);
    const reinstalled = await signIn('new-install', day);
    expect(await reinstalled.sleep()).toMatchObject([{ asleepMin: 360 }]);
  });

  test('a deletion that the tablet sees reaches the phone', async () => {
    const signIn = account();
    const [phone, tablet] = [await signIn('phone', day), await signIn('tablet', day)];
    tablet.erase(late);
    await tablet.read();
    await tablet.sync();
    await phone.sync();
    expect(await phone.sleep()).toMatchObject([{ asleepMin: 200 }]);
  });

  test('what the tablet removed stays away, until the phone reads its history again', async () => {
    const signIn = account();
    // The second night lies across the edge of an import window.
    const files = [
      ...day,
      watch.sleep(stagesFrom(NOW - 27 * DAY_MS - HOUR_MS, { light: 90, rem: 90 })),
    ];
    const [phone, tablet] = [await signIn('phone', files), await signIn('tablet', [])];
    const before = await phone.day();
    await tablet.importer.disconnect('remove');
    await tablet.sync();
    await phone.sync();
    await phone.read();
    expect(await phone.day()).toMatchObject({ sleepMin: null, workoutCount: 0 });
    await phone.connect();
    expect(await phone.day()).toEqual(before);
    expect(await phone.sleep()).toMatchObject([{ asleepMin: 180 }, { asleepMin: 360 }]);
  });

  test('a reading that was corrected downwards replaces an earlier install’s', async () => {
    const signIn = account();
    await signIn('old-install', [watch.restingHr(dawn.start, 61)]);
    const reinstalled = await signIn('new-install', day);
    expect((await reinstalled.day()).rhr).toBe(50);
  });

  test('an empty tablet takes nothing from the phone, nor changes its status', async () => {
    const signIn = account();
    const phone = await signIn('phone', day);
    await signIn('tablet', []);
    await phone.sync();
    expect((await phone.day()).sleepMin).toBe(360);
    expect((await phone.connections())[0]).toMatchObject({
      id: 'healthStore:phone',
      status: 'connected',
    });
  });
});
