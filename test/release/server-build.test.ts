import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { accountRoutes } from '@dawnline/core/api/accounts';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { setExpiryRoute } from '../../dev/billing/route';
import { testLoginRoute } from '../../dev/logins/route';
import manifest from '../../package.json';
import { apiCaller } from '../support/api-caller';
import { loggedMeal } from '../support/log-records';
import { openManualDevice } from '../support/manual-device';
import { ROOT, startServerProcess, type ServerProcess } from '../support/server-process';
import { startInbox } from '../support/smtp-inbox';
import { createTestDatabase, REQUIRED_SETTINGS } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const run = promisify(execFile);
const START_ARGS = manifest.scripts.start.split(' ').slice(1);

/** What docs/server.md says to deploy. */
const DEPLOYED = [
  'package.json',
  'package-lock.json',
  'core/package.json',
  'server/package.json',
  'server/dist',
  'server/migrations',
];

let folder: string;
let database: Awaited<ReturnType<typeof createTestDatabase>>;
let inbox: Awaited<ReturnType<typeof startInbox>>;
let server: ServerProcess;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'dawnline-release-'));
  await run('npm', ['run', 'build'], { cwd: ROOT });
  for (const path of DEPLOYED) await cp(join(ROOT, path), join(folder, path), { recursive: true });
  await run('npm', ['ci', '--omit=dev', '--workspace=server', '--prefer-offline'], { cwd: folder });

  [database, inbox] = await Promise.all([createTestDatabase(), startInbox()]);
  const settings = { ...REQUIRED_SETTINGS, ...inbox.env, DATABASE_URL: database.url, PORT: '0' };
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
  await writeFile(join(folder, '.env'), lines);
  server = await startServerProcess(START_ARGS, {}, folder);
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await Promise.all([database.drop(), inbox.close(), rm(folder, { recursive: true })]);
});

test('a user signs in by a mailed code, and a meal reaches their second device', async () => {
  const { call } = apiCaller(server.url);
  const email = 'first.user@example.com';
  await call(accountRoutes.requestEmailCode, { body: { email } });
  const { to, code } = await inbox.newest();
  const signedIn = await call(accountRoutes.verifyEmailCode, { body: { email: to, code: code! } });

  const phone = await openManualDevice(server.url, signedIn);
  const tablet = await openManualDevice(server.url, signedIn);
  const meal = loggedMeal();
  await phone.store.save({ meals: [meal] });
  expect([await phone.syncOnce(), await tablet.syncOnce()]).toEqual([null, null]);
  expect(await tablet.store.summaries({ from: meal.date, to: meal.date })).toMatchObject([
    { kcalIn: meal.kcal },
  ]);
  for (const secret of [email, signedIn.token, meal.name]) {
    expect(server.lines.join()).not.toContain(secret);
  }
});

test('the worker runs beside the API', async () => {
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`insert into rate_limits (key, used, resets_at) values ('lapsed', 1, 0);
    select graphile_worker.add_job('cleanUp')`);
  await waitUntil(async () => (await client.query('table graphile_worker.jobs')).rowCount === 0);
  expect((await client.query(`select from rate_limits where key = 'lapsed'`)).rows).toEqual([]);
});

test('the build is made of core and server alone, and serves no dev route', async () => {
  const dist = join(folder, 'server/dist');
  const maps = (await readdir(dist)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(join(dist, name), 'utf8')));
  const sources: string[] = texts.flatMap((text) => JSON.parse(text).sources);
  expect(sources).toContain('../src/sync/push.ts');
  expect(sources.filter((path) => !/^\.\.\/(\.\.\/core\/)?src\/(?!.*\.test\.)/.test(path))).toEqual(
    [],
  );
  for (const route of [testLoginRoute, setExpiryRoute]) {
    expect((await apiCaller(server.url).send(route)).status).toBe(404);
  }
  const installed = await readdir(join(folder, 'node_modules'));
  expect(
    installed.filter((name) => ['tsx', 'vitest', 'expo', 'smtp-server'].includes(name)),
  ).toEqual([]);
});

test('a missing setting stops the start with one line that names it', async () => {
  const started = run(process.execPath, START_ARGS, { cwd: folder, env: { SMTP_URL: ' ' } });
  await expect(started).rejects.toMatchObject({ code: 1, stderr: 'SMTP_URL is not set.\n' });
});

test('SIGTERM ends it cleanly', async () => {
  expect(await server.stop('SIGTERM')).toBe(0);
});
