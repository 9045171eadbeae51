import { mergeWorkouts } from '@dawnline/core/load/merge-workouts';
import { originName } from '@dawnline/core/sources/origin-name';
import { DAY_MS, HOUR_MS, MINUTE_MS, lastDays } from '@dawnline/core/time/days';
import { readRecords } from '@dawnline/server/sync/read-records';
import { readSummaries } from '@dawnline/server/sync/summaries';
import uniq from 'lodash/uniq.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { THROTTLE_SECONDS } from '../../dev/stand-ins/wearables/service';
import { waitUntil } from '../support/wait-until';
import { newWearer, type Wearer } from '../support/wearer';
import { holdCall, isRefresh, withSettings, world } from './shared-world';

const { database } = world.server.services;
let me: Wearer;
beforeEach(async () => void (me = await newWearer(world)));

describe('a day that the service no longer lists', () => {
  it.each(['oura', 'withings', 'suunto', 'wahoo', 'intervals'] as const)(
    'is deleted from %s only by a complete read with no item skipped',
    async (provider) => {
      const account = await me.connect(me.accountAt(provider));
      const stored = await me.everything(provider);
      const [gone, odd] = uniq(stored.map(({ date }) => date));
      Object.assign(account, { deletedDates: [gone], malformedDates: [odd] });
      await me.sync();
      expect(await me.everything(provider)).toEqual(stored);

      account.malformedDates = [];
      await me.sync();
      expect(await me.everything(provider)).toEqual(stored.filter(({ date }) => date !== gone));
    },
  );

  it('stays when it is older than the dates read, or comes from Polar', async () => {
    const oura = await me.connect(me.accountAt('oura', { days: 16 }));
    const polar = await me.connect(me.accountAt('polar'));
    oura.deletedDates = [me.daysAgo(14)];
    polar.days = 0;
    await me.sync();
    expect((await me.records('oura')).sleep).toHaveLength(16);
    expect((await me.records('polar')).sleep).toHaveLength(6);
  });

  it('stays when the service suddenly lists nothing at all', async () => {
    const account = await me.connect(me.accountAt('oura'));
    account.days = 0;
    await me.sync();
    expect((await me.records('oura')).sleep).toHaveLength(6);
  });

  it('stays when the read breaks off, while the lists that were read in full are stored', async () => {
    const account = await me.connect(me.accountAt('oura', { lagDays: 1 }));
    const { workouts } = await me.records('oura');
    Object.assign(account, { lagDays: 0, deletedDates: [workouts[0]!.date] });
    world.hooks.intercept = ({ path }) => (path.endsWith('workout') ? 'down' : undefined);
    await me.sync();
    const after = await me.records('oura');
    expect(after.workouts).toHaveLength(workouts.length);
    expect(after.sleep.map(({ date }) => date)).toContain(me.daysAgo(0));
  });
});

it('finds nights that a ring uploads weeks late', async () => {
  const account = await me.connect(me.accountAt('oura', { days: 25, lagDays: 22 }));
  account.lagDays = 0;
  await me.sync();
  expect((await me.records('oura')).sleep).toHaveLength(25);
});

it('goes back for older dates that were refused once', async () => {
  withSettings({ WEARABLE_HISTORY_DAYS: 62 });
  const account = me.accountAt('oura', { days: 62, lagDays: 60 });
  world.hooks.intercept = ({ fields }) => {
    if (fields.end_date! < me.daysAgo(30)) account.scopes = [];
    return undefined;
  };
  await me.connect(account);
  delete world.hooks.intercept;
  account.scopes = ['daily', 'workout'];
  await world.pass(MINUTE_MS);
  expect((await me.records('oura')).sleep).toHaveLength(2);
});

// forum.intervals.icu/t/api-access-to-intervals-icu/609/480
it('does not take a 403 from intervals.icu for a dead grant, or for deleted days', async () => {
  const account = await me.connect(me.accountAt('intervals', { days: 2 }));
  account.scopes = [];
  await me.sync();
  expect(await me.connection('intervals')).toMatchObject({ status: 'denied', accessEndedAt: null });
  expect((await me.records('intervals')).sleep).toHaveLength(2);
});

describe('sync progress', () => {
  /** Connects Oura, and calls `readValue` before the request for each of four history windows. */
  async function sampleEachWindow(readValue: () => Promise<unknown>) {
    withSettings({ WEARABLE_HISTORY_DAYS: 240 });
    const values: unknown[] = [];
    world.hooks.intercept = async ({ path }) => {
      if (path.endsWith('sleep')) values.push(await readValue());
    };
    await me.connect(me.accountAt('oura'));
    return values;
  }

  it('advances with each stored history window', async () => {
    const readProgress = async () => (await me.connection('oura'))!.progress;
    expect(await sampleEachWindow(readProgress)).toEqual([0, 0.25, 0.5, 0.75]);
  });

  it('starts with the newest dates', async () => {
    const countNights = async () => (await me.records('oura')).sleep.length;
    expect(await sampleEachWindow(countNights)).toEqual([0, 6, 6, 6]);
  });

  it('is 0 in the response to a refresh request', async () => {
    await me.connect(me.accountAt('oura'));
    // Blocks the worker, which could otherwise finish the sync before the response is built.
    const heldCall = holdCall();
    const { changes } = await me.refresh();
    heldCall.release();
    await world.idle();
    expect(changes.connections).toMatchObject([{ progress: 0 }]);
  });

  it('is null after the sync completes', async () => {
    await me.connect(me.accountAt('oura'));
    await me.sync();
    expect(await me.connection('oura')).toMatchObject({ progress: null });
  });
});

it('counts a night or a ride that arrives by three routes once', async () => {
  const figures = async () =>
    (await readSummaries(database, me.user.id, lastDays(6, me.daysAgo(0)), world.clock.now)).map(
      ({ sleepMin, hrv, acuteLoad }) => ({ sleepMin, hrv, acuteLoad }),
    );
  await me.connect(me.accountAt('garmin'));
  const alone = await figures();
  await me.connect(me.accountAt('intervals'));
  await me.connect(me.accountAt('suunto'));
  expect(alone.at(-1)).toMatchObject({ sleepMin: expect.any(Number), hrv: expect.any(Number) });
  expect(await figures()).toEqual(alone);

  const [workout] = mergeWorkouts(await readRecords(database, me.user.id, 'workouts'), 190);
  expect(workout!.copies.map(originName)).toEqual(['Garmin', 'Suunto', 'Garmin']);
});

it('reads a Withings timeline once for each night', async () => {
  await me.connect(me.accountAt('withings', { days: 23, lagDays: 12 }));
  await me.sync();
  expect(world.calls.filter(({ fields }) => fields.action === 'get')).toHaveLength(11);
});

// github.com/jaroslawhartman/withings-sync/issues/237
it('keeps the tokens when Withings throttles a refresh inside HTTP 200', async () => {
  await me.connect(me.accountAt('withings'));
  world.hooks.intercept = (call) => (isRefresh(call) ? 'throttled' : undefined);
  await world.pass(DAY_MS);
  expect(await me.connection('withings')).toMatchObject({
    status: 'connected',
    reason: 'throttled',
  });
  delete world.hooks.intercept;
  await world.pass(MINUTE_MS);
  expect(await me.connection('withings')).toMatchObject({ status: 'connected', reason: null });
});

it('piles up no unused Wahoo tokens while its API is down', async () => {
  const account = await me.connect(me.accountAt('wahoo'));
  world.hooks.intercept = (call) => (isRefresh(call) ? undefined : 'down');
  await world.pass(DAY_MS);
  await world.pass(DAY_MS);
  expect(account.pairs).toHaveLength(1);
});

describe('limits', () => {
  async function callsDuring(work: () => Promise<unknown>): Promise<number> {
    const before = world.calls.length;
    await work();
    return world.calls.length - before;
  }

  it('makes every user wait out a 429 that is about the whole app', async () => {
    const other = await newWearer(world);
    await other.connect(other.accountAt('wahoo'));
    const account = await me.connect(me.accountAt('wahoo'));
    account.fault = 'throttled';
    await me.sync();
    account.fault = null;

    world.clock.now += (THROTTLE_SECONDS - 1) * 1000;
    expect(await callsDuring(() => Promise.all([me.sync(), other.sync(), world.pass(0)]))).toBe(0);
    expect(await callsDuring(() => world.pass(1000))).toBe(2);
  });

  it('spreads a backfill over the quota, and stops the progress for a long wait', async () => {
    const quota = [
      { max: 5, windowMs: DAY_MS },
      { max: 2, windowMs: MINUTE_MS },
    ];
    withSettings({ INTERVALS_QUOTA: quota, WEARABLE_HISTORY_DAYS: 270 });
    await me.connect(me.accountAt('intervals'));
    expect(await me.connection('intervals')).toMatchObject({ progress: 1 / 3, reason: null });
    expect(await callsDuring(() => world.pass(MINUTE_MS))).toBe(2);
    expect(await callsDuring(() => world.pass(MINUTE_MS))).toBe(1);
    expect(await me.connection('intervals')).toMatchObject({ progress: null, reason: 'throttled' });
    expect(await callsDuring(() => world.pass(HOUR_MS))).toBe(0);

    await world.pass(DAY_MS);
    await world.pass(MINUTE_MS);
    expect(await me.connection('intervals')).toMatchObject({ progress: null, reason: null });
  });

  it('reads no more often than the service allows, however often the user pulls', async () => {
    withSettings({ POLAR_MIN_INTERVAL_SECONDS: 600 });
    await me.connect(me.accountAt('polar'));
    expect(await callsDuring(me.sync)).toBe(0);
    expect(await me.connection('polar')).toMatchObject({ progress: null });
    world.clock.now += 10 * MINUTE_MS;
    expect(await callsDuring(me.sync)).toBe(4);
  });

  it('lets a slow service hold up neither the worker nor its user’s other writes', async () => {
    const wearers = [me, await newWearer(world), await newWearer(world), await newWearer(world)];
    const { released, release } = holdCall();
    world.hooks.intercept = ({ path }) => (path === '/v1/workouts' ? released : undefined);
    for (const wearer of wearers) await wearer.link(wearer.accountAt('wahoo'));

    await me.link(me.accountAt('oura'));
    await waitUntil(async () => (await me.connection('oura'))!.progress === null);
    expect((await me.records('oura')).sleep).toHaveLength(6);
    expect(await me.connection('wahoo')).toMatchObject({ progress: 0 });
    release();
  });
});
