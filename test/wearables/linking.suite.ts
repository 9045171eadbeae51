import { wearableRoutes } from '@dawnline/core/api/wearables';
import { DAY_MS, MINUTE_MS } from '@dawnline/core/time/days';
import { readSettings } from '@dawnline/server/settings';
import { wearablesFeature } from '@dawnline/server/wearables/feature';
import { setUpOf } from '@dawnline/server/wearables/settings';
import { beforeEach, describe, expect, it } from 'vitest';
import { revoke } from '../../dev/stand-ins/wearables/service';
import { REQUIRED_SETTINGS } from '../support/test-server';
import { RETURN_URL, consentAt, newWearer, redirectOf, type Wearer } from '../support/wearer';
import { databaseText, withSettings, world } from './shared-world';

const { beginWearableLink, completeWearableLink, listWearables } = wearableRoutes;
const EXPIRED = { code: 'wearableLinkExpired' };

let me: Wearer;
beforeEach(async () => void (me = await newWearer(world)));

async function resultAt(callback: string | URL) {
  return Object.fromEntries((await redirectOf(callback)).searchParams);
}

describe('a link', () => {
  it('attaches nothing when its consent page is passed to someone else', async () => {
    const other = await newWearer(world);
    const theirs = other.accountAt('oura');
    const { linkId, authorizeUrl, state } = await me.begin('oura');
    const { code } = await resultAt(await consentAt(authorizeUrl, theirs));
    const params = { provider: 'oura' } as const;

    await expect(
      me.call(completeWearableLink, { params, body: { linkId, code: state } }),
    ).rejects.toMatchObject(EXPIRED);
    await expect(
      other.call(completeWearableLink, { params, body: { linkId, code: code! } }),
    ).rejects.toMatchObject(EXPIRED);
    expect([await me.connection('oura'), await other.connection('oura')]).toEqual([
      undefined,
      undefined,
    ]);

    expect(theirs.pairs).toHaveLength(1);
    world.clock.now += 15 * MINUTE_MS;
    await wearablesFeature.cleanUp!(world.server.services);
    await world.idle();
    expect(theirs.pairs).toEqual([]);
  });

  it('has a state and a code that each work once', async () => {
    const { linkId, authorizeUrl, state } = await me.begin('polar');
    const callback = await consentAt(authorizeUrl, me.accountAt('polar'));
    expect((await fetch(callback, { method: 'HEAD' })).status).toBe(200);
    const results = await Promise.all([resultAt(callback), resultAt(callback)]);
    expect(results).toContainEqual({ error: 'expired', state });
    expect(world.calls.filter(({ fields }) => fields.code)).toHaveLength(1);

    const code = results.find((result) => result.code)!.code!;
    const input = { params: { provider: 'polar' as const }, body: { linkId, code } };
    await me.call(completeWearableLink, input);
    await expect(me.call(completeWearableLink, input)).rejects.toMatchObject(EXPIRED);
  });

  it('expires before the consent and after it', async () => {
    const { authorizeUrl } = await me.begin('oura');
    const consented = await me.consent(me.accountAt('oura'));
    world.clock.now += 15 * MINUTE_MS;
    expect(await resultAt(await consentAt(authorizeUrl, me.accountAt('oura')))).toMatchObject({
      error: 'expired',
    });
    await expect(me.call(completeWearableLink, consented)).rejects.toMatchObject(EXPIRED);
  });

  it('reports a refusal, with or without its state, and a service that is down', async () => {
    const { authorizeUrl, state } = await me.begin('intervals');
    const refusal = await redirectOf(authorizeUrl, { decision: 'deny' });
    expect((await redirectOf(refusal)).href).toBe(`${RETURN_URL}?error=refused&state=${state}`);
    refusal.searchParams.delete('state');
    expect(await resultAt(refusal)).toEqual({ error: 'refused' });

    const down = me.accountAt('intervals', { fault: 'down' });
    const callback = await consentAt((await me.begin('intervals')).authorizeUrl, down);
    expect(await resultAt(callback)).toMatchObject({ error: 'failed' });
  });

  // github.com/jaroslawhartman/withings-sync/issues/102
  it('outlasts a code that lives for 30 seconds', async () => {
    const consented = await me.consent(me.accountAt('withings'));
    world.clock.now += 5 * MINUTE_MS;
    expect(await me.call(completeWearableLink, consented)).toEqual({ outcome: 'connected' });
  });

  // github.com/the-momentum/open-wearables/issues/254
  it('asks Suunto for no scope', async () => {
    expect(new URL((await me.begin('suunto')).authorizeUrl).searchParams.has('scope')).toBe(false);
  });

  it('returns only to an address that the operator has listed', async () => {
    const input = {
      params: { provider: 'oura' as const },
      body: { returnUrl: `${RETURN_URL}/elsewhere` },
    };
    await expect(me.call(beginWearableLink, input)).rejects.toMatchObject({ status: 400 });
  });

  it('leaves no token readable in the database, the log or a pull', async () => {
    const accounts = [await me.connect(me.accountAt('oura')), me.accountAt('wahoo')];
    await me.consent(accounts[1]!);
    const seen = [
      await databaseText(),
      ...world.server.logLines,
      JSON.stringify(await me.pull(false)),
    ].join();
    const tokens = accounts.flatMap(({ pairs }) =>
      pairs.flatMap(({ access, refresh }) => [access, refresh!]),
    );
    expect(tokens).toHaveLength(4);
    expect(tokens.filter((token) => seen.includes(token))).toEqual([]);
  });
});

describe('a service without keys', () => {
  it('is listed as not set up, and an earlier connection is explained and not ended', async () => {
    await me.connect(me.accountAt('suunto'));
    withSettings({ SUUNTO_SUBSCRIPTION_KEY: undefined });
    const { wearables } = await me.call(listWearables);
    expect(wearables.filter(({ isSetUp }) => !isSetUp)).toMatchObject([{ provider: 'suunto' }]);
    await expect(me.begin('suunto')).rejects.toMatchObject({ code: 'wearableNotSetUp' });
    await me.sync();
    expect(await me.connection('suunto')).toMatchObject({
      status: 'connected',
      reason: 'misconfigured',
      progress: null,
    });
  });

  // github.com/louispires/Oura-Home-Assistant-Integration/issues/68
  it('needs only its keys, and Oura then uses the newer token server', () => {
    const keys = {
      OURA_CLIENT_ID: 'a',
      OURA_CLIENT_SECRET: 'b',
      GARMIN_CLIENT_ID: 'a',
      GARMIN_CLIENT_SECRET: 'b',
    };
    const settings = readSettings({ ...REQUIRED_SETTINGS, ...keys });
    expect(new URL(setUpOf(settings, 'oura')!.config.TOKEN_URL).host).toBe('moi.ouraring.com');
    expect(setUpOf(settings, 'garmin')).toBeNull();
    expect(() => readSettings({ ...REQUIRED_SETTINGS, GARMIN_WEBHOOK_SECRET: 'short' })).toThrow(
      /32 to 100/,
    );
    expect(() => readSettings({ ...REQUIRED_SETTINGS, WAHOO_QUOTA: '200' })).toThrow(
      /calls\/seconds/,
    );
  });
});

describe('an unticked scope', () => {
  it.each([
    ['oura', 'workout'],
    ['intervals', 'ACTIVITY:READ'],
    ['garmin', 'ACTIVITY_EXPORT'],
  ] as const)(
    'at %s is explained, and its history is read once it is granted',
    async (provider, scope) => {
      const account = await me.connect(me.accountAt(provider, { days: 20 }), [scope]);
      const connection = await me.connection(provider);
      expect(connection).toMatchObject({
        status: 'connected',
        reason: 'partlyShared',
        progress: null,
      });
      expect(connection!.metrics).not.toContain('workouts');
      expect((await me.records(provider)).sleep).toHaveLength(20);

      await me.connect(account);
      expect(await me.connection(provider)).toMatchObject({ reason: null });
      const { workouts } = await me.records(provider);
      expect(workouts.filter(({ date }) => date < me.daysAgo(14))).not.toEqual([]);
    },
  );

  it('that Oura reports as a 401 causes neither a refresh nor Reconnect', async () => {
    const account = await me.connect(me.accountAt('oura'));
    const pairs = [...account.pairs];
    account.scopes = ['daily'];
    await me.sync();
    expect(await me.connection('oura')).toMatchObject({
      status: 'connected',
      reason: 'partlyShared',
    });
    expect(account.pairs).toEqual(pairs);
    expect((await me.records('oura')).workouts).not.toEqual([]);
  });
});

describe('another account of the same service', () => {
  async function switchAccount(earlierHistory: 'keep' | 'remove') {
    const first = await me.connect(me.accountAt('oura', { days: 6, lagDays: 2 }));
    const { params, body } = await me.consent(me.accountAt('oura', { days: 3 }));
    expect(await me.call(completeWearableLink, { params, body })).toEqual({
      outcome: 'differentAccount',
    });
    expect((await me.call(listWearables)).wearables[0]!.accountId).toBe(first.id);

    await me.call(completeWearableLink, { params, body: { ...body, earlierHistory } });
    await world.idle();
    await me.sync();
    expect(first.pairs).toEqual([]);
    return (await me.records('oura')).sleep;
  }

  it('follows on from the earlier history, and never deletes it', async () => {
    expect(await switchAccount('keep')).toHaveLength(6);
  });

  it('or replaces it', async () => {
    expect(await switchAccount('remove')).toHaveLength(3);
  });
});

it('takes back a refusal that Suunto made in error', async () => {
  const account = await me.connect(me.accountAt('suunto'));
  account.fault = 'refusingRefresh';
  await world.pass(DAY_MS);
  expect(await me.connection('suunto')).toMatchObject({ status: 'error' });
  account.fault = 'down';
  await world.pass(DAY_MS);
  expect(await me.connection('suunto')).toMatchObject({
    status: 'error',
    reason: 'refreshRefused',
  });
  account.fault = null;
  await world.pass(DAY_MS);
  expect(await me.connection('suunto')).toMatchObject({ status: 'connected', reason: null });
});

// github.com/louispires/Oura-Home-Assistant-Integration/issues/61
it('asks for Reconnect of a revoked service, calls it no more, and still syncs the others', async () => {
  const revoked = await me.connect(me.accountAt('oura'));
  const working = await me.connect(me.accountAt('polar', { lagDays: 1 }));
  revoke({ account: revoked });
  working.lagDays = 0;
  await me.sync();
  expect(await me.connection('oura')).toMatchObject({
    status: 'error',
    errorMessage: expect.stringContaining('Reconnect'),
  });
  expect((await me.records('polar')).sleep).toHaveLength(6);

  world.calls.length = 0;
  await me.sync();
  await world.pass(DAY_MS);
  expect(world.calls.filter(({ account }) => account === revoked)).toEqual([]);
});
