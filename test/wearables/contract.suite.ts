import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dawnline/core/time/days';
import { grantsOf } from '@dawnline/server/wearables/engine/grants';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import without from 'lodash/without.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { demoDay } from '../../dev/demo/day';
import { revoke } from '../../dev/stand-ins/wearables/service';
import { WEARER_ZONE, newWearer, type Wearer } from '../support/wearer';
import { isRefresh, withSettings, world } from './shared-world';

const WITH_TIMELINES = ['oura', 'polar', 'garmin', 'withings'];
const WITH_REFRESH = without(WEARABLE_PROVIDERS, 'polar', 'intervals');
const REACH: Partial<Record<WearableProvider, number>> = { polar: 28, garmin: 30 };

let me: Wearer;
beforeEach(async () => void (me = await newWearer(world)));

/** The last `count` days are stored, each once, with the values that the service was given. */
async function expectDays(provider: WearableProvider, count: number) {
  const days = range(count - 1, -1, -1).map((back) => demoDay(me.daysAgo(back), WEARER_ZONE));
  const { sleep, vitals, workouts } = await me.records(provider);
  const done = days.flatMap(({ date, workout }) =>
    workout && workout.end <= world.clock.now ? { date, ...workout } : [],
  );
  expect(sortBy(workouts, 'date')).toMatchObject(done.map(({ avgHr, maxHr, ...shared }) => shared));
  if (provider === 'wahoo') return;

  const valuesOf = (type: string) =>
    sortBy(vitals, 'date')
      .filter((vital) => vital.type === type)
      .map(({ value }) => value);
  expect(valuesOf('hrv_rmssd_ms')).toEqual(days.map(({ rmssdMs }) => rmssdMs));
  expect(valuesOf('resting_hr_bpm')).toEqual(days.map(({ restingHrBpm }) => restingHrBpm));
  expect(sortBy(sleep, 'date')).toMatchObject(
    days.map(({ date, sleep: { asleepMin, stages } }) => ({
      date,
      asleepMin,
      stages: WITH_TIMELINES.includes(provider) ? stages : null,
    })),
  );
}

const PASSING_FAULTS = { down: 'unreachable', hanging: 'unreachable', throttled: 'throttled' };
const AT_REST = { status: 'connected', reason: null, progress: null, accessEndedAt: null };

describe.each(WEARABLE_PROVIDERS)('%s', (provider) => {
  it('connects, reads its history across pages, and rewrites nothing on the next sync', async () => {
    await me.connect(me.accountAt(provider, { days: 50 }));
    await expectDays(provider, REACH[provider] ?? 40);
    const stored = await me.everything(provider);

    world.clock.now += MINUTE_MS;
    await me.sync();
    expect(await me.connection(provider)).toMatchObject({
      ...AT_REST,
      lastSyncAt: world.clock.now,
    });
    expect(await me.everything(provider)).toEqual(stored);
  });

  it('takes an empty reply as no data', async () => {
    await me.connect(me.accountAt(provider, { days: 0 }));
    await world.pass(2 * MINUTE_MS);
    expect(await me.connection(provider)).toMatchObject(AT_REST);
    expect(await me.everything(provider)).toEqual([]);
  });

  it('skips a malformed item and keeps the rest', async () => {
    const malformedDates = [me.daysAgo(5)];
    await me.connect(me.accountAt(provider, { malformedDates }));
    expect(await me.connection(provider)).toMatchObject(AT_REST);
    await expectDays(provider, 5);
  });

  it('reads new days on schedule, past the life of its token', async () => {
    const account = await me.connect(me.accountAt(provider));
    account.days += 2;
    await world.pass(2 * DAY_MS);
    expect(await me.connection(provider)).toMatchObject(AT_REST);
    expect(world.calls.filter(isRefresh)).toHaveLength(WITH_REFRESH.includes(provider) ? 1 : 0);
    await expectDays(provider, 8);
  });

  it('asks for Reconnect once revoked, then fills the gap without duplicates', async () => {
    const account = await me.connect(me.accountAt(provider));
    revoke({ account });
    await me.sync();
    expect(await me.connection(provider)).toMatchObject({
      status: 'error',
      reason: WITH_REFRESH.includes(provider) ? 'refreshRefused' : 'accessRevoked',
      accessEndedAt: world.clock.now,
      progress: null,
    });
    await expectDays(provider, 6);

    account.days += 18;
    world.clock.now += 18 * DAY_MS;
    await me.connect(account);
    expect(await me.connection(provider)).toMatchObject(AT_REST);
    await expectDays(provider, 24);
  });

  it('stays connected through a 5xx, a time-out and a 429, and catches up by itself', async () => {
    const account = await me.connect(me.accountAt(provider, { lagDays: 1 }));
    const stored = await me.everything(provider);
    for (const [fault, reason] of Object.entries(PASSING_FAULTS)) {
      const restore = withSettings(fault === 'hanging' ? { WEARABLE_TIMEOUT_MS: 20 } : {});
      Object.assign(account, { fault, lagDays: 0 });
      await me.sync();
      restore();
      expect(await me.connection(provider), fault).toMatchObject({ ...AT_REST, reason });
    }
    const [grant] = await grantsOf(world.server.services.database, me.user.id);
    expect(grant!.state.failures).toBe(3);
    expect(await me.everything(provider)).toEqual(stored);

    account.fault = null;
    await world.pass(2 * MINUTE_MS);
    expect(await me.connection(provider)).toMatchObject(AT_REST);
    await expectDays(provider, 6);
  });

  it('revokes the grant on disconnect, and keeps or removes the data as asked', async () => {
    const account = await me.connect(me.accountAt(provider));
    const stored = await me.everything(provider);
    world.clock.now += 25 * HOUR_MS;
    await me.disconnect(provider, 'keep');
    await world.idle();
    expect(account.pairs).toEqual([]);
    expect(await me.connection(provider)).toMatchObject({ status: 'notConnected', metrics: [] });
    expect(await me.everything(provider)).toEqual(stored);

    await me.disconnect(provider, 'remove');
    expect(await me.everything(provider)).toEqual([]);
    await me.connect(account);
    await expectDays(provider, 6);
  });
});

describe.each(WITH_REFRESH)('%s refresh', (provider) => {
  it('cures an early 401, and ends the grant when refused, but not when our own keys are', async () => {
    const account = await me.connect(me.accountAt(provider));
    for (const pair of account.pairs) pair.expiresAt = 0;
    await me.sync();
    expect(await me.connection(provider)).toMatchObject(AT_REST);
    expect(world.calls.filter(isRefresh)).toHaveLength(1);

    account.fault = 'refusingKeys';
    await world.pass(DAY_MS);
    expect(await me.connection(provider)).toMatchObject({ ...AT_REST, reason: 'misconfigured' });

    account.fault = 'refusingRefresh';
    await world.pass(HOUR_MS);
    expect(await me.connection(provider)).toMatchObject({
      status: 'error',
      reason: 'refreshRefused',
    });
  });
});
