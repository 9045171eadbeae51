import { DAY_MS, MINUTE_MS } from '@dawnline/core/time/days';
import { buildServer } from '@dawnline/server/http/server';
import { epochSeconds } from '@dawnline/server/wearables/provider/fields';
import { hmacHex } from '@dawnline/server/wearables/provider/signatures';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Account } from '../../dev/stand-ins/wearables/accounts';
import { KEYS, revoke } from '../../dev/stand-ins/wearables/service';
import { newWearer, type Wearer } from '../support/wearer';
import { deliver, pushFromGarmin, withSettings, world } from './shared-world';

let me: Wearer;
beforeEach(async () => void (me = await newWearer(world)));

describe('Garmin', () => {
  const connectEmpty = (wearer: Wearer) => wearer.connect(wearer.accountAt('garmin', { days: 0 }));
  const vitalsOf = async (wearer: Wearer) =>
    (await wearer.records('garmin')).vitals.map(({ value }) => value);
  const inbox = () => world.server.query('select from wearable_inbox');

  function hrvOf(userId: string, lastNightAvg: number) {
    return {
      userId,
      lastNightAvg,
      startTimeInSeconds: epochSeconds(world.clock.now) - 80_000,
      durationInSeconds: 28_000,
    };
  }

  function pingFor({ id }: Account, origin = world.standInUrl) {
    const query = `uploadStartTimeInSeconds=${epochSeconds(world.clock.now - DAY_MS)}&token=pull`;
    return {
      sleeps: [{ userId: id, callbackURL: `${origin}/garmin/wellness-api/rest/sleeps?${query}` }],
    };
  }

  // github.com/jimmykane/quantified-self/pull/445
  it('refuses a push without the secret or the client id, and logs no secret', async () => {
    const body = { hrv: [hrvOf((await connectEmpty(me)).id, 61)] };
    expect(await pushFromGarmin(body, { ...KEYS, WEBHOOK_SECRET: 'wrong' })).toBe(403);
    expect(await pushFromGarmin(body, { ...KEYS, CLIENT_ID: 'wrong' })).toBe(403);
    expect(await pushFromGarmin('{"hrv":')).toBe(400);
    expect(await vitalsOf(me)).toEqual([]);
    expect(world.server.logLines.join()).not.toContain(KEYS.WEBHOOK_SECRET);
  });

  // github.com/hdkiller/coach, docs/issues 313
  it('stores a large push before it answers, each record for its own user', async () => {
    const other = await newWearer(world);
    const [mine, theirs] = [await connectEmpty(me), await connectEmpty(other)];
    const hrv = [
      { ...hrvOf(mine.id, 61), note: '\0\ud83d'.padEnd(3_000_000) },
      hrvOf('no\0body', 1),
      hrvOf(theirs.id, 44),
      null,
    ];
    await world.withoutWorker(async () => {
      expect([
        await pushFromGarmin({ hrv }),
        await pushFromGarmin({ hrv, epochs: [{ userId: mine.id }] }),
      ]).toEqual([200, 200]);
      expect(await inbox()).toHaveLength(4);
    });
    await world.idle();
    expect([await vitalsOf(me), await vitalsOf(other), await inbox()]).toEqual([[61], [44], []]);
  });

  // github.com/watt-mind/coach/pull/268; github.com/hdkiller/coach, docs/issues 312
  it('pulls only where a ping points, and only on Garmin’s own host', async () => {
    const account = Object.assign(await connectEmpty(me), { days: 6 });
    const requestsToApi = () =>
      world.server.logLines.filter((line) => line.includes('incoming request')).length;
    const before = requestsToApi();
    await pushFromGarmin(pingFor(account, world.server.url));
    expect(requestsToApi() - before).toBe(1);
    await me.sync();
    expect(world.calls.filter(({ path }) => path.endsWith('rest/sleeps'))).toEqual([]);

    await pushFromGarmin(pingFor(account));
    expect((await me.records('garmin')).sleep).toHaveLength(2);
  });

  it('keeps a ping through an outage and a dead grant, holding up no push meanwhile', async () => {
    const account = await connectEmpty(me);
    Object.assign(account, { days: 6, fault: 'down' });
    await pushFromGarmin(pingFor(account));
    await pushFromGarmin({ hrv: [hrvOf(account.id, 61)] });
    expect(await vitalsOf(me)).toEqual([61]);

    account.fault = null;
    revoke({ account });
    await world.pass(MINUTE_MS);
    expect(await me.connection('garmin')).toMatchObject({ status: 'error' });
    await me.connect(account, ['HISTORICAL_DATA_EXPORT']);
    expect(await me.connection('garmin')).toMatchObject({
      reason: 'historyNotShared',
      progress: null,
    });
    expect((await me.records('garmin')).sleep).toHaveLength(2);
  });

  it('loses no ping to an earlier one that never works', async () => {
    const account = Object.assign(await connectEmpty(me), { days: 6 });
    await world.withoutWorker(async () => {
      await pushFromGarmin({
        sleeps: [{ userId: account.id, callbackURL: `${world.standInUrl}/gone` }],
      });
      await pushFromGarmin(pingFor(account));
    });
    await world.idle();
    await world.pass(MINUTE_MS);
    expect((await me.records('garmin')).sleep).toHaveLength(2);
  });

  it('lets a token check decide on a deregistration that follows a reconnect', async () => {
    const account = await connectEmpty(me);
    const deregistrations = [{ userId: account.id }];
    await me.disconnect('garmin', 'remove');
    await world.idle();
    await me.connect(account);
    await pushFromGarmin({ deregistrations });
    expect(await me.connection('garmin')).toMatchObject({ status: 'connected' });

    revoke({ account });
    await pushFromGarmin({ deregistrations });
    expect(await me.connection('garmin')).toMatchObject({ status: 'error', progress: null });
  });

  it('looks out for promised history for two minutes at most', async () => {
    await connectEmpty(me);
    await me.sync();
    expect((await me.connection('garmin'))!.progress).toBeGreaterThan(0);
    await world.pass(2 * MINUTE_MS);
    expect(await me.connection('garmin')).toMatchObject({ progress: null, reason: null });
  });

  // github.com/the-momentum/open-wearables/pull/528 and 529
  it('asks for 30 days at most, and waits for nothing after a 409', async () => {
    const account = await connectEmpty(me);
    const starts = world.calls.flatMap(
      ({ fields }) => Number(fields.summaryStartTimeInSeconds) || [],
    );
    expect(starts).toHaveLength(4);
    expect(Math.min(...starts) * 1000).toBeGreaterThanOrEqual(world.clock.now - 30 * DAY_MS);

    await me.disconnect('garmin', 'remove');
    await world.idle();
    await me.connect(account);
    expect(await me.connection('garmin')).toMatchObject({
      status: 'connected',
      progress: null,
      reason: null,
    });
  });

  // github.com/jimmykane/quantified-self/pull/623
  it('reads an empty permission list as nothing shared, and a deregistration as the end', async () => {
    const { id: userId } = await connectEmpty(me);
    await pushFromGarmin({ userPermissionsChange: [{ userId, permissions: [] }] });
    expect(await me.connection('garmin')).toMatchObject({
      status: 'denied',
      reason: 'nothingShared',
      metrics: [],
    });

    await pushFromGarmin({ deregistrations: [{ userId }] });
    await pushFromGarmin({ hrv: [hrvOf(userId, 61)] });
    expect(await me.connection('garmin')).toMatchObject({
      status: 'error',
      reason: 'deregistered',
      progress: null,
    });
    expect([await vitalsOf(me), await inbox()]).toEqual([[], []]);
  });
});

// github.com/the-momentum/open-wearables/issues/1606
it('takes a signed Suunto workout as the same one that the list gave', async () => {
  const account = await me.connect(me.accountAt('suunto'));
  const listed = (await me.records('suunto')).workouts;
  const { externalId, start } = listed[0]!;
  const workout = { workoutId: 0, workoutKey: externalId, startTime: start, totalTime: 600 };
  const body = JSON.stringify({ type: 'WORKOUT_CREATED', username: account.id, workout }, null, 1);
  const signedWith = (secret: string) =>
    deliver('suunto/webhook', body, { 'x-hmac-sha256-signature': hmacHex(secret, body) });

  expect([await signedWith('wrong'), await signedWith(KEYS.WEBHOOK_SECRET)]).toEqual([403, 200]);
  const { workouts } = await me.records('suunto');
  expect(workouts).toHaveLength(listed.length);
  expect(workouts).toContainEqual(expect.objectContaining({ externalId, durationMin: 10 }));
});

// github.com/hdkiller/coach, docs/issues 101; github.com/LassiHeikkila/openkoutsi
it('takes Wahoo’s nested workout only with its token, and none when no token is set', async () => {
  const account = await me.connect(me.accountAt('wahoo', { days: 0 }));
  const workout = {
    id: 77,
    starts: new Date(world.clock.now - DAY_MS).toISOString(),
    workout_type_id: 0,
  };
  const body = {
    event_type: 'workout_summary',
    user: { id: Number(account.id) },
    workout_summary: { id: 9, duration_active_accum: '1800.0', workout },
  };
  expect(await deliver('wahoo/webhook', body)).toBe(403);
  await deliver('wahoo/webhook', { ...body, webhook_token: KEYS.WEBHOOK_SECRET });
  expect((await me.records('wahoo')).workouts).toMatchObject([
    { externalId: '77', type: 'ride', durationMin: 30 },
  ]);

  withSettings({ WAHOO_WEBHOOK_SECRET: undefined });
  const unguarded = await buildServer(world.server.services);
  const { statusCode } = await unguarded.inject({
    method: 'POST',
    url: '/v1/wearables/wahoo/webhook',
    body,
  });
  expect(statusCode).toBe(404);
});

it('applies an intervals.icu deletion and deauthorization, and no projection', async () => {
  const account = await me.connect(me.accountAt('intervals'));
  const stored = await me.everything('intervals');
  const [deleted] = (await me.records('intervals')).workouts;
  const events = [
    { type: 'FITNESS_UPDATED', records: [{ id: me.daysAgo(0), ctl: 31 }] },
    { type: 'ACTIVITY_DELETED', activity: { id: deleted!.externalId } },
    { type: 'APP_SCOPE_CHANGED', deauthorized: true },
  ].map((event) => ({ athlete_id: `i${account.id}`, ...event }));

  expect(await deliver('intervals/webhook', { secret: 'wrong', events })).toBe(403);
  await deliver('intervals/webhook', { secret: KEYS.WEBHOOK_SECRET, events });
  expect(await me.everything('intervals')).toEqual(stored.filter(({ id }) => id !== deleted!.id));
  expect(await me.connection('intervals')).toMatchObject({
    status: 'error',
    reason: 'deregistered',
  });
});
