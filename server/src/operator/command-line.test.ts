import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportRoutes } from '@dawnline/core/api/export';
import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loggedMeal } from '../../../test/support/log-records';
import { pull, push } from '../../../test/support/sync-calls';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { StartError } from '../start-error';
import { readCommandLine } from './command-line';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ services: { now: () => Date.parse('2026-03-11T08:00Z') } });
  await server.signIn('known@example.com');
});
afterAll(() => server.close());

const run = async (...args: string[]) => readCommandLine(args)(server.services);

test('grants Premium by address and ends it by ID', async () => {
  const me = await server.signIn('member@example.com');
  expect(await run('grant-premium', 'Member@Example.com')).toBe(
    'member@example.com has Premium with no end date.',
  );
  expect((await me.send(exportRoutes.planExport)).status).toBe(200);
  expect(await run('end-premium', me.user.id)).toBe('member@example.com is on the free plan.');
  expect((await me.send(exportRoutes.planExport)).status).toBe(403);
});

test('a grant lasts through its last day in the user’s zone', async () => {
  const me = await server.signIn();
  await pull(me, 0, { timeZone: 'Asia/Tokyo' });
  expect(await run('grant-premium', me.user.id, '2026-03-11')).toContain('until 2026-03-11T15:00');
});

test('exports a free account to a file that only the operator can read', async ({
  onTestFinished,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'dawnline-export-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const me = await server.signIn();
  await push(me, { meals: [loggedMeal()] });

  const path = await run('export', me.user.id, join(folder, 'requests'));
  const zip = await JSZip.loadAsync(await readFile(path));
  const { meals } = JSON.parse(await zip.file('dawnline.json')!.async('string'));
  expect(meals).toMatchObject([{ name: 'Salmon bowl', userId: me.user.id }]);
  expect((await stat(path)).mode & 0o777).toBe(0o600);
  await expect(run('export', me.user.id, path)).rejects.toThrow('could not be written');
});

test.each([
  [[], 'Usage:'],
  [['grant-premium'], 'Usage:'],
  [['promote', 'known@example.com'], 'Usage:'],
  [['end-premium', 'known@example.com', '2026-04-01'], 'Usage:'],
  [['end-premium', 'nobody@example.com'], 'No account has'],
  [['grant-premium', 'known@example.com', '2026-02-30'], 'LAST_DAY must be'],
  [['grant-premium', 'known@example.com', '2026-03-10'], 'LAST_DAY must be'],
  [['grant-premium', 'known@example.com', 'tomorrow'], 'LAST_DAY must be'],
])('%j is refused with a plain message', async (args, message) => {
  const error = await run(...args).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(StartError);
  expect(error.message).toContain(message);
});
