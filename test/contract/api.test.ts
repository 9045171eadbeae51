import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@dawnline/core/api/accounts';
import { syncRoutes } from '@dawnline/core/api/sync';
import { DAY_MS } from '@dawnline/core/time/days';
import { beforeAll, describe, expect, test } from 'vitest';
import { apiCaller } from '../support/api-caller';
import { exchangingDevice } from '../support/devices';
import { dailyVital, stagedSleep } from '../support/health-records';
import { LOGGED_AT, loggedEntry, loggedHabit, loggedMeal } from '../support/log-records';
import { startMemoryApi } from '../support/memory-api/memory-api';
import { startTestServer } from '../support/test-server';

describe.each([
  ['the real server', startTestServer],
  ['the in-memory API', startMemoryApi],
])('%s', (_, startApi) => {
  let server: Awaited<ReturnType<typeof startApi>>;
  beforeAll(async () => {
    server = await startApi();
    return server.close;
  });

  async function signIn(email = `${randomUUID()}@example.com`) {
    const stranger = apiCaller(server.url);
    await stranger.call(accountRoutes.requestEmailCode, { body: { email } });
    const body = { email: ` ${email.toUpperCase()} `, code: server.lastCode(email) };
    const verify = () => stranger.call(accountRoutes.verifyEmailCode, { body });
    const signedIn = await verify();
    const { call } = apiCaller(server.url, signedIn.token);
    return {
      ...signedIn,
      call,
      verify,
      push: (changes, cursor = 0) => call(syncRoutes.push, { body: { cursor, changes } }),
      pull: (cursor = 0, timeZone = 'UTC') =>
        call(syncRoutes.pull, { body: { cursor, timeZone, refresh: false } }),
    };
  }

  test('a code works once, and signing out revokes the token', async () => {
    const me = await signIn();
    await expect(me.verify()).rejects.toMatchObject({ status: 400, code: 'wrongCode' });
    expect(await me.call(accountRoutes.currentUser)).toEqual(me.user);
    await me.call(accountRoutes.signOut);
    await expect(me.pull()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
  });

  test('a pull gives the user, with the disclaimer and a zone that exists', async () => {
    const me = await signIn();
    const accepted = await me.call(accountRoutes.acceptDisclaimer);
    expect(accepted.disclaimerAcceptedAt).not.toBeNull();
    await me.pull(0, 'Asia/Tokyo');
    expect((await me.pull(0, 'Mars/Gale')).user).toEqual({ ...accepted, timeZone: 'Asia/Tokyo' });
  });

  test('a malformed request is refused', async () => {
    const me = await signIn();
    await expect(me.pull(-1)).rejects.toMatchObject({ status: 400, code: 'invalidRequest' });
  });

  test('records reach their owner once, and no one else', async () => {
    const [me, other] = [await signIn(), await signIn()];
    await me.push({ meals: [loggedMeal()] });
    const { changes, cursor, hasMore } = await me.pull();
    expect({ changes, hasMore }).toEqual({ changes: { meals: [loggedMeal()] }, hasMore: false });

    await me.push({ meals: [loggedMeal()] });
    expect((await me.pull(cursor)).changes).toEqual({});
    expect((await other.pull()).changes).toEqual({});
  });

  test('a push moves the cursor only for a device that had missed nothing', async () => {
    const me = await signIn();
    const { cursor } = await me.push({ meals: [loggedMeal()] });
    expect((await me.pull(cursor)).changes).toEqual({});
    expect((await me.push({ meals: [loggedMeal({ id: 'snack' })] }, 0)).cursor).toBe(0);
  });

  test('an older edit gets the winner back, and does not revive a tombstone', async () => {
    const me = await signIn();
    const tombstone = loggedMeal({ deleted: true, updatedAt: LOGGED_AT + 1 });
    await me.push({ meals: [tombstone] });
    expect((await me.push({ meals: [loggedMeal()] })).corrections).toEqual({ meals: [tombstone] });
  });

  test('a stamp from the future is capped', async () => {
    const me = await signIn();
    const reply = await me.push({ meals: [loggedMeal({ updatedAt: Date.now() + DAY_MS })] });
    expect(reply.corrections.meals?.[0].updatedAt).toBeLessThanOrEqual(reply.serverTime);
  });

  test('records are refused one by one', async () => {
    const me = await signIn();
    const { refused } = await me.push({
      meals: [loggedMeal({ id: 'feast', kcal: 6000 }), loggedMeal()],
      vitals: [{ ...loggedMeal(), ...dailyVital('hrv_rmssd_ms', '2026-03-10', 60) }],
    });
    expect(refused).toMatchObject([{ id: 'feast', reason: 'invalid' }, { reason: 'serverOwned' }]);
    expect((await me.pull()).changes).toEqual({ meals: [loggedMeal()] });
  });

  test('a habit made twice is merged, and the sender is told', async () => {
    const me = await signIn();
    await me.push({ habits: [loggedHabit('a', 'Alcohol')] });
    const { corrections } = await me.push({
      habits: [loggedHabit('b', 'alcohol', { createdAt: LOGGED_AT + 1 })],
      habitEntries: [loggedEntry('b', '2026-03-10')],
    });
    expect(corrections.habits).toMatchObject([{ id: 'b', deleted: true, mergedInto: 'a' }]);
    expect(corrections.habitEntries?.filter((e) => !e.deleted)).toMatchObject([{ habitId: 'a' }]);
  });

  test('a deleted account’s token says so, and its address starts afresh', async () => {
    const me = await signIn();
    await me.push({ meals: [loggedMeal()] });
    await me.call(accountRoutes.deleteAccount);
    await expect(me.pull()).rejects.toMatchObject({ status: 401, code: 'accountDeleted' });
    expect((await (await signIn(me.user.email!)).pull()).changes).toEqual({});
  });

  test('a night saved on one device gives the same summary on another', async () => {
    const me = await signIn();
    const [phone, tablet] = await Promise.all(
      ['phone', 'tablet'].map((id) => exchangingDevice(server, me, id, () => LOGGED_AT)),
    );
    const night = stagedSleep('2026-03-09T23:00', [['light', 400]], { source: 'watch' });
    await phone.store.save({ sleep: [night], meals: [loggedMeal()] });
    await phone.sync();
    await tablet.sync();

    const day = { from: '2026-03-10', to: '2026-03-10' };
    expect(await tablet.store.summaries(day)).toMatchObject([{ sleepMin: 400, kcalIn: 600 }]);
    expect(await tablet.store.summaries(day)).toEqual(await phone.store.summaries(day));
  });
});
