import { accountRoutes } from '@dawnline/core/api/accounts';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loggedMeal } from '../../../test/support/log-records';
import { push } from '../../../test/support/sync-calls';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { inTransaction } from '../db/database';
import { buildServer } from './server';

const PROXY = '192.0.2.1';
let server: TestServer;
let api;

beforeAll(async () => {
  server = await startTestServer({
    env: {
      CORS_ORIGINS: 'https://app.dawnline.test/, https://beta.dawnline.test',
      TRUSTED_PROXIES: '192.0.2.0/24',
      SIGN_INS_PER_IP_PER_HOUR: '1',
    },
  });
  api = await buildServer(server.services);
});
afterAll(() => server.close());

async function askFrom(remoteAddress: string, forwardedFor: string) {
  const response = await api.inject({
    method: 'POST',
    url: accountRoutes.requestEmailCode.path,
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
    body: { email: `${crypto.randomUUID()}@example.com` },
  });
  return response.statusCode;
}

test('callers behind a trusted proxy are limited one by one', async () => {
  expect(await askFrom(PROXY, '198.51.100.1')).toBe(200);
  expect(await askFrom(PROXY, '198.51.100.2')).toBe(200);
  expect(await askFrom(PROXY, '198.51.100.3, ::ffff:198.51.100.2')).toBe(429);
});

test('nobody else can choose the address they are limited by', async () => {
  expect(await askFrom('203.0.113.9', '198.51.100.4')).toBe(200);
  expect(await askFrom('203.0.113.9', '198.51.100.5')).toBe(429);
});

test('the addresses of one IPv6 subscriber share a limit', async () => {
  expect(await askFrom(PROXY, '2001:db8:0:1::1')).toBe(200);
  expect(await askFrom(PROXY, '2001:db8:0:1::2')).toBe(429);
  expect(await askFrom(PROXY, '2001:db8:0:2::1')).toBe(200);
});

test.each([
  ['https://app.dawnline.test', 'https://app.dawnline.test'],
  ['https://elsewhere.test', undefined],
])('a page at %s is allowed as %s', async (origin, allowed) => {
  const { headers } = await api.inject({ url: '/health', headers: { origin } });
  expect(headers['access-control-allow-origin']).toBe(allowed);
});

test.each([
  ['/nowhere', 'application/json', '{}', 404, 'notFound'],
  ['/%zz', 'application/json', '{}', 400, 'invalidRequest'],
  ['/v1/sign-in/email', 'application/json', '{"email":', 400, 'invalidRequest'],
  ['/v1/sign-in/email', 'application/json', '{"__proto__":{}}', 400, 'invalidRequest'],
  ['/v1/sign-in/email', 'image/jpeg', 'x', 415, 'invalidRequest'],
])('%s given %s %s is refused in the usual shape', async (url, type, body, status, code) => {
  const response = await api.inject({
    method: 'POST',
    url,
    body,
    headers: { 'content-type': type },
  });
  expect([response.statusCode, response.json()]).toEqual([
    status,
    { code, message: expect.any(String) },
  ]);
});

test('a failed query is logged with its cause, and nothing of the user’s', async () => {
  const me = await server.signIn('private.person@example.com');
  await server.query('alter table meals add constraint light_meals check (kcal < 100)');
  await api.inject({ url: '/v1/account?code=oauth-secret' });
  await api.inject({ url: '/nowhere/oauth-secret' });
  const failure = await push(me, { meals: [loggedMeal({ name: 'Secret pie' })] }).catch(
    (error) => error,
  );

  expect(failure).toMatchObject({ status: 500, message: 'Something went wrong on the server.' });
  const log = server.logLines.join('');
  expect(log).toContain('"constraint":"light_meals"');
  expect(log).toContain('"route":"/v1/sync/push"');
  for (const secret of [me.token, 'private.person', 'Secret pie', 'oauth-secret']) {
    expect(log).not.toContain(secret);
  }
});

test('a connection that dies as its transaction begins does not stay in the pool', async () => {
  const { database } = server.services;
  database.$client.once('acquire', (client) => client.connection.stream.destroy());
  await expect(inTransaction(database, (tx) => tx.execute(sql`select 1`))).rejects.toThrow();
  expect(database.$client.totalCount).toBe(database.$client.idleCount);
  expect((await api.inject({ url: '/health' })).json()).toEqual({ status: 'ok' });
});

test('closing answers a request that is under way, and does not wait for its keep-alive', async () => {
  const closing = await buildServer(server.services);
  let closed;
  closing.get('/slow', async () => {
    closed = closing.close();
    await waitUntil(() => !closing.server.listening);
    return 'answered';
  });
  const url = await closing.listen({ host: '127.0.0.1', port: 0 });
  expect(await (await fetch(`${url}/slow`)).text()).toBe('answered');
  await closed;
});
