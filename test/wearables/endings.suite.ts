import { accountRoutes } from '@dawnline/core/api/accounts';
import { DAY_MS } from '@dawnline/core/time/days';
import { beforeEach, describe, expect, it } from 'vitest';
import { newWearer, type Wearer } from '../support/wearer';
import { databaseText, pushFromGarmin, holdCall, isRefresh, world } from './shared-world';

const runRetries = () => world.server.runJobs({ early: true });
let me: Wearer;
beforeEach(async () => void (me = await newWearer(world)));

describe('a disconnect', () => {
  it('is not undone by a read that was under way', async () => {
    const held = holdCall(({ path }) => path.endsWith('daily_activity'));
    await me.link(me.accountAt('oura'));
    await held.reached;
    await me.disconnect('oura', 'keep');
    held.release();
    await world.idle();
    expect(await me.connection('oura')).toMatchObject({ status: 'notConnected', progress: null });
    expect(await me.everything('oura')).toEqual([]);
  });

  it('revokes the pair that a refresh under way brings back', async () => {
    const account = await me.connect(me.accountAt('oura'));
    const held = holdCall(isRefresh);
    await world.sweepAfter(DAY_MS);
    await held.reached;
    await me.disconnect('oura', 'remove');
    held.release();
    await world.idle();
    expect(account.pairs).toEqual([]);
    expect(await me.everything('oura')).toEqual([]);
  });

  // github.com/jimmykane/quantified-self/issues/224
  it('works while the service is down, and revokes when it is back', async () => {
    const account = await me.connect(me.accountAt('suunto'));
    account.fault = 'down';
    await me.disconnect('suunto', 'keep');
    await world.idle();
    expect(await me.connection('suunto')).toMatchObject({ status: 'notConnected' });
    expect(account.pairs).toHaveLength(1);
    account.fault = null;
    await runRetries();
    expect(account.pairs).toEqual([]);
  });

  it('does not revoke, late, an account that has been connected again', async () => {
    const account = await me.connect(me.accountAt('withings'));
    account.fault = 'down';
    await me.disconnect('withings', 'keep');
    await world.idle();
    account.fault = null;
    await me.connect(account);
    await runRetries();
    await me.sync();
    expect(await me.connection('withings')).toMatchObject({ status: 'connected', reason: null });
  });

  it('that removes the data leaves no measurement in the tombstones', async () => {
    const account = await me.connect(me.accountAt('suunto'));
    account.deletedDates = [me.daysAgo(2)];
    await me.sync();
    await me.disconnect('suunto', 'remove');
    const { sleep, vitals, workouts } = (await me.pull(false)).changes;
    expect(sleep).toMatchObject(Array(6).fill({ deleted: true, start: null, deepMin: null }));
    expect(vitals).toMatchObject(Array(12).fill({ deleted: true, value: 0 }));
    expect(new Set(workouts!.map(({ avgHr }) => avgHr))).toEqual(new Set([null]));
  });

  // The trails.cool project's Wahoo specification
  it('leaves none of Wahoo’s ten tokens taken, however often it was connected', async () => {
    const account = await me.connect(me.accountAt('wahoo', { days: 0 }));
    await me.connect(account);
    expect(account.pairs).toHaveLength(2);
    await me.disconnect('wahoo', 'keep');
    await world.idle();
    expect(account.pairs).toEqual([]);
  });
});

// github.com/hdkiller/coach, docs/issues 307
it('deletes an account at once, leaves nothing of it, and revokes each grant when it can', async () => {
  const garmin = await me.connect(me.accountAt('garmin'));
  const polar = await me.connect(me.accountAt('polar'));
  const unattached = me.accountAt('wahoo');
  await me.consent(unattached);
  garmin.fault = 'down';
  const callbackURL = `${world.standInUrl}/garmin/wellness-api/rest/hrv?token=t`;
  await pushFromGarmin({ hrv: [{ userId: garmin.id, callbackURL }] });
  expect(await world.server.query('select from wearable_inbox')).toHaveLength(1);
  const held = holdCall(({ path }) => path === '/v3/users/activities');
  await me.refresh();
  await held.reached;

  await me.call(accountRoutes.deleteAccount);
  held.release();
  await world.idle();
  const left = await databaseText();
  expect(
    [me.user.id, garmin.id, polar.id, callbackURL].filter((trace) => left.includes(trace)),
  ).toEqual([]);
  expect([polar.pairs, unattached.pairs]).toEqual([[], []]);

  garmin.fault = null;
  await runRetries();
  expect(garmin.pairs).toEqual([]);
});
