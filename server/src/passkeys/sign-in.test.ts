import { passkeyRoutes } from '@dawnline/core/api/passkeys';
import type { Assertion } from '@dawnline/core/api/webauthn';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  signUpWithPasskey,
  softwarePasskey,
  type Circumstances,
  type SoftwarePasskey,
} from '../../../test/support/software-passkey';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { CHALLENGE_LIFE_MS, removeExpiredChallenges } from './challenges';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
const REFUSED = { status: 400, code: 'passkeyRefused' };

let now = Date.parse('2026-03-10T08:00Z');
let server: TestServer;
beforeAll(async () => {
  const env = {
    APPLE_APP_IDS: 'ABCDE12345.app.dawnline',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  };
  server = await startTestServer({ env, services: { now: () => now } });
});
afterAll(() => server.close());

const challenge = () => server.call(passkeyRoutes.beginPasskeySignIn);
const present = (credential: Assertion) =>
  server.call(passkeyRoutes.finishPasskeySignIn, { body: { credential } });
const signIn = async (passkey: SoftwarePasskey, how?: Circumstances) =>
  present(passkey.get(await challenge(), how));

test.each([
  ['iOS', {}],
  ['Android', { origin: ANDROID_ORIGIN }],
])('a passkey makes an account on %s and signs in to it again', async (_platform, how) => {
  const me = await signUpWithPasskey(server, how);
  expect(me.user).toMatchObject({ email: null, premium: false, disclaimerAcceptedAt: null });

  const again = await signIn(me.passkey, how);
  expect(again.user).toEqual(me.user);
  expect(again.token).not.toBe(me.token);
  expect(await me.call(passkeyRoutes.listPasskeys)).toEqual({
    passkeys: [{ id: expect.any(String), madeOn: 'iphone', createdAt: now, lastUsedAt: now }],
  });
});

describe('a sign-in is refused', () => {
  test('when it is replayed, even at the same moment', async () => {
    const assertion = (await signUpWithPasskey(server)).passkey.get(await challenge());
    const tries = await Promise.allSettled([present(assertion), present(assertion)]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await expect(present(assertion)).rejects.toMatchObject(REFUSED);
  });

  test.each<[string, Circumstances]>([
    ['on another site', { origin: 'https://other.test' }],
    ['for another domain', { domain: 'other.test' }],
    ['by another Android app', { origin: 'android:apk-key-hash:AAAA' }],
    ['without a face, finger or screen lock', { verified: false }],
  ])('when it was signed %s', async (_name, how) => {
    const { passkey } = await signUpWithPasskey(server);
    await expect(signIn(passkey, how)).rejects.toMatchObject(REFUSED);
    await expect(signUpWithPasskey(server, how)).rejects.toMatchObject(REFUSED);
  });

  test.each(['signature', 'userHandle'] as const)('with another user’s %s', async (field) => {
    const options = await challenge();
    const mine = (await signUpWithPasskey(server)).passkey.get(options);
    mine.response[field] = (await signUpWithPasskey(server)).passkey.get(options).response[field];
    await expect(present(mine)).rejects.toMatchObject(REFUSED);
  });

  test.each(['clientDataJSON', 'authenticatorData', 'signature'] as const)(
    'when its %s is unreadable',
    async (field) => {
      const assertion = (await signUpWithPasskey(server)).passkey.get(await challenge());
      assertion.response[field] = 'AAAA';
      await expect(present(assertion)).rejects.toMatchObject(REFUSED);
    },
  );

  test('when its challenge has expired or was meant for a sign-up', async () => {
    const { passkey } = await signUpWithPasskey(server);
    const stale = await challenge();
    now += CHALLENGE_LIFE_MS;
    await expect(present(passkey.get(stale))).rejects.toMatchObject(REFUSED);
    const forSignUp = await server.call(passkeyRoutes.beginPasskeySignUp);
    await expect(present(passkey.get(forSignUp))).rejects.toMatchObject(REFUSED);
  });

  test('when the counter goes back, as a cloned key’s does', async () => {
    const { passkey } = await signUpWithPasskey(server);
    await signIn(passkey, { counter: 5 });
    await expect(signIn(passkey, { counter: 4 })).rejects.toMatchObject(REFUSED);
  });

  test('when no account has the passkey', async () => {
    await expect(signIn(softwarePasskey())).rejects.toMatchObject({ code: 'unknownPasskey' });
  });
});

test('a sign-up with a passkey that is taken leaves no account behind', async () => {
  const { passkey } = await signUpWithPasskey(server);
  const before = await server.query('select from users');
  await expect(signUpWithPasskey(server, {}, passkey)).rejects.toMatchObject({
    code: 'passkeyTaken',
  });
  expect(await server.query('select from users')).toHaveLength(before.length);
});

test('the clean-up removes only expired challenges', async () => {
  await challenge();
  now += CHALLENGE_LIFE_MS;
  await challenge();
  await removeExpiredChallenges(server.services);
  expect(await server.query('select from passkey_challenges')).toHaveLength(1);
});

test('the association files name the apps in the settings', async () => {
  const apple = await fetch(`${server.url}/.well-known/apple-app-site-association`);
  expect(apple.headers.get('content-type')).toContain('application/json');
  expect(await apple.json()).toEqual({ webcredentials: { apps: ['ABCDE12345.app.dawnline'] } });

  const android = await fetch(`${server.url}/.well-known/assetlinks.json`);
  expect(await android.json()).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'app.dawnline',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
