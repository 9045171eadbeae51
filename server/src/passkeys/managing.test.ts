import { accountRoutes } from '@dawnline/core/api/accounts';
import { addEmailRoutes } from '@dawnline/core/api/add-email';
import { MAX_PASSKEYS, passkeyRoutes } from '@dawnline/core/api/passkeys';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { ApiCaller } from '../../../test/support/api-caller';
import {
  addSoftwarePasskey,
  signUpWithPasskey,
  softwarePasskey,
} from '../../../test/support/software-passkey';
import { lockTable } from '../../../test/support/table-lock';
import { startTestServer, type TestServer } from '../../../test/support/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const listOf = async (me: ApiCaller) => (await me.call(passkeyRoutes.listPasskeys)).passkeys;
const remove = (me: ApiCaller, id: string) =>
  me.call(passkeyRoutes.removePasskey, { params: { id } });

async function addEmail(me: ApiCaller, email: string, typed = email) {
  await server.call(accountRoutes.requestEmailCode, { body: { email } });
  return me.call(addEmailRoutes.addEmail, { body: { email: typed, code: server.lastCode(email) } });
}

describe('passkeys', () => {
  test('one added to an email account signs in until it is removed', async () => {
    const me = await server.signIn();
    const { passkey, passkeys } = await addSoftwarePasskey(me);
    const signIn = async () => {
      const credential = passkey.get(await server.call(passkeyRoutes.beginPasskeySignIn));
      return server.call(passkeyRoutes.finishPasskeySignIn, { body: { credential } });
    };
    expect((await signIn()).user.id).toBe(me.user.id);
    expect((await me.call(passkeyRoutes.beginAddingPasskey)).excludeCredentials).toHaveLength(1);

    expect(await remove(me, passkeys[0]!.id)).toEqual({ passkeys: [] });
    await expect(signIn()).rejects.toMatchObject({ code: 'unknownPasskey' });
  });

  test('two removals at once leave the last way in', async () => {
    const me = await signUpWithPasskey(server);
    const { passkeys } = await addSoftwarePasskey(me);
    const lock = await lockTable(server.services.settings.DATABASE_URL, 'passkeys');
    const removals = Promise.allSettled(passkeys.map(({ id }) => remove(me, id)));
    await lock.untilWaiting(2);
    await lock.release();

    expect((await removals).filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'lastSignInMethod' } },
    ]);
    expect(await listOf(me)).toHaveLength(1);
  });

  test('nobody can remove another’s passkey or answer another’s challenge', async () => {
    const [me, other] = [await server.signIn(), await server.signIn()];
    const { passkeys } = await addSoftwarePasskey(me);
    await remove(other, passkeys[0]!.id);
    const body = softwarePasskey().create(await me.call(passkeyRoutes.beginAddingPasskey));
    await expect(other.call(passkeyRoutes.finishAddingPasskey, { body })).rejects.toMatchObject({
      code: 'passkeyRefused',
    });
    expect(await listOf(me)).toEqual(passkeys);
  });

  test('an account holds a limited number', async () => {
    const me = await server.signIn();
    for (let count = 0; count < MAX_PASSKEYS; count++) await addSoftwarePasskey(me);
    await expect(addSoftwarePasskey(me)).rejects.toMatchObject({ code: 'tooManyPasskeys' });
  });
});

describe('adding an email', () => {
  test('gives a second way in, which frees the passkey', async () => {
    const me = await signUpWithPasskey(server);
    const email = 'added@example.com';
    expect(await addEmail(me, email, ' Added@Example.com ')).toEqual({ ...me.user, email });
    expect((await server.signIn(email)).user.id).toBe(me.user.id);
    expect(await remove(me, (await listOf(me))[0]!.id)).toEqual({ passkeys: [] });
  });

  test('needs that address’s own code, and only then says that it is taken', async () => {
    const email = (await server.signIn()).user.email!;
    const me = await signUpWithPasskey(server);
    await expect(addEmail(me, 'mine@example.com', email)).rejects.toMatchObject({
      code: 'wrongCode',
    });
    await expect(addEmail(me, email)).rejects.toMatchObject({ code: 'emailTaken' });
    expect(await me.call(accountRoutes.currentUser)).toEqual(me.user);
  });

  test('never replaces an address', async () => {
    await expect(addEmail(await server.signIn(), 'second@example.com')).rejects.toMatchObject({
      code: 'emailAlreadySet',
    });
  });
});
