import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { contract } from '@dawnline/core/api/contract';
import { dailySummarySchema } from '@dawnline/core/summaries/daily-summary';
import { readSummaries } from '@dawnline/server/sync/summaries';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import mapValues from 'lodash/mapValues.js';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../server/migrations/meta/_journal.json';
import { LOGGED_AT } from '../support/log-records';
import { ROOT } from '../support/server-process';
import { pull } from '../support/sync-calls';
import { createTestDatabase, startTestServer } from '../support/test-server';

async function restoreFirstRelease(url: string): Promise<void> {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'dawnline-migrations-'));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(join(ROOT, 'server/migrations'), migrationsFolder, { recursive: true });
  const firstOnly = { ...journal, entries: journal.entries.slice(0, 1) };
  await writeFile(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify(firstOnly));

  const database = drizzle(url);
  await migrate(database, { migrationsFolder });
  await database.$client.query(await readFile(join(import.meta.dirname, 'server-1.0.sql'), 'utf8'));
  await database.$client.end();
}

test('an account stored by the first release is served whole', async () => {
  const database = await createTestDatabase();
  await restoreFirstRelease(database.url);
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  const me = await server.signIn('first.user@example.com');

  const { changes, user } = await pull(me);
  expect(user.premium).toBe(true);
  expect(mapValues(changes, 'length')).toEqual({
    settings: 1,
    connections: 1,
    sleep: 2,
    vitals: 6,
    meals: 1,
    habits: 3,
    habitEntries: 1,
    briefings: 1,
    messages: 2,
  });
  const { photoKey, date } = changes.meals![0]!;
  expect((await me.send(contract.downloadPhoto, { params: { key: photoKey } })).status).toBe(200);
  const day = { from: date, to: date };
  const [summary] = await readSummaries(server.services.database, user.id, day, LOGGED_AT);
  expect(dailySummarySchema.parse(summary)).toMatchObject({ kcalIn: 600, baselineNights: 2 });
});
