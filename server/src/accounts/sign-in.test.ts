import { accountRoutes } from '@dawnline/core/api/accounts';
import { DAY_MS, MINUTE_MS } from '@dawnline/core/time/days';
import times from 'lodash/times.js';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { apiCaller } from '../../../test/support/api-caller';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { cleanUpJob } from '../jobs/clean-up';
import { enqueue } from '../jobs/queue';

const { requestEmailCode, verifyEmailCode, currentUser, signOut, acceptDisclaimer } = accountRoutes;
const WRONG_CODE = { status: 400, code: 'wrongCode' };

let now = Date.parse('2026-03-10');
let server: TestServer;
let email: string;

beforeAll(async () => {
  server = await startTestServer({ services: { now: () => now } });
});
beforeEach(() => {
  email = `${crypto.randomUUID()}@example.com`;
});
afterAll(() => server.close());

async function requestCode() {
  await server.call(requestEmailCode, { body: { email } });
  return server.lastCode(email);
}
const verify = (code: string) => server.call(verifyEmailCode, { body: { email, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('case and spaces matter in neither the address nor the code', async () => {
  const { user } = await server.signIn(email);
  await server.call(requestEmailCode, { body: { email: ` ${email.toUpperCase()}\n` } });
  const code = server.lastCode(email).replace(/^.../, '$& ');
  const again = await server.call(verifyEmailCode, {
    body: { email: email.replace('@', ' @'), code },
  });
  expect(await apiCaller(server.url, again.token).call(currentUser)).toEqual(user);
});

test('a code works once, even when sent many times at once', async () => {
  const code = await requestCode();
  const results = await Promise.allSettled(times(6, () => verify(code)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code works for its own address, for ten minutes', async () => {
  const code = await requestCode();
  const elsewhere = { email: 'else@example.com', code };
  await expect(server.call(verifyEmailCode, { body: elsewhere })).rejects.toMatchObject(WRONG_CODE);
  now += 10 * MINUTE_MS;
  await expect(verify(code)).rejects.toMatchObject(WRONG_CODE);
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong guesses at once, the right code is %s', async (guesses, status) => {
  const code = await requestCode();
  await Promise.allSettled(times(guesses, () => verify(otherThan(code))));
  expect(await Promise.allSettled([verify(code)])).toMatchObject([{ status }]);
});

test('an address gets five codes in a quarter of an hour, and twenty in a day', async () => {
  for (let quarter = 0; quarter < 4; quarter++) {
    await Promise.all(times(5, requestCode));
    const refusal = await server.send(requestEmailCode, { body: { email } });
    expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([429, '900']);
    now += 15 * MINUTE_MS;
  }
  await expect(requestCode()).rejects.toMatchObject({ code: 'rateLimited' });
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(20);
});

test('replies are the same with and without an account', async () => {
  async function replies() {
    const asked = await server.send(requestEmailCode, { body: { email } });
    const code = otherThan(server.lastCode(email));
    const guessed = await server.send(verifyEmailCode, { body: { email, code } });
    return [asked.status, await asked.text(), guessed.status, await guessed.text()];
  }
  const without = await replies();
  await server.signIn(email);
  expect(await replies()).toEqual(without);
});

test('codes, tokens and the addresses that asked are stored only as hashes', async () => {
  const { token } = await server.signIn();
  const code = await requestCode();
  const tables = ['sessions', 'email_codes', 'rate_limits'];
  const stored = JSON.stringify(
    await Promise.all(tables.map((name) => server.query(`table ${name}`))),
  );
  for (const secret of [token, `"${code}"`, email]) expect(stored).not.toContain(secret);
});

test('signing out ends that sign-in and no other', async () => {
  const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
  await phone.call(signOut);
  await expect(phone.call(currentUser)).rejects.toMatchObject({
    status: 401,
    code: 'unauthorized',
  });
  expect(await tablet.call(currentUser)).toEqual(tablet.user);
});

test('the disclaimer keeps the time at which it was first accepted', async () => {
  const me = await server.signIn();
  const first = now;
  await me.call(acceptDisclaimer);
  now += MINUTE_MS;
  expect(await me.call(acceptDisclaimer)).toMatchObject({ disclaimerAcceptedAt: first });
});

test('a token lapses after 180 days without use, and the clean-up removes what has lapsed', async () => {
  const [used, idle] = [await server.signIn(), await server.signIn()];
  now += 179 * DAY_MS;
  await used.call(currentUser);
  now += DAY_MS;
  await expect(idle.call(currentUser)).rejects.toMatchObject({ status: 401 });

  await enqueue(server.services.database, cleanUpJob, {});
  await server.runJobs();
  expect(await server.query('select user_id from sessions')).toEqual([{ user_id: used.user.id }]);
  expect(await server.query('select from email_codes union all select from rate_limits')).toEqual(
    [],
  );
});
