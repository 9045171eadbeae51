import times from 'lodash/times.js';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, REQUIRED_SETTINGS } from '../../test/support/test-server';
import journal from '../migrations/meta/_journal.json';
import { closeServices, openServices } from './services';
import { readSettings } from './settings';

test('processes that start together apply each migration once', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const settings = readSettings({ ...REQUIRED_SETTINGS, DATABASE_URL: url, LOG_LEVEL: 'silent' });

  const started = await Promise.all(times(3, () => openServices(settings)));
  const applied = await started[0]!.database.execute('table drizzle.__drizzle_migrations');
  await Promise.all(started.map(closeServices));
  expect(applied.rows).toHaveLength(journal.entries.length);
});

test('a database that is not there stops the start, naming DATABASE_URL', async () => {
  const { url, drop } = await createTestDatabase();
  await drop();
  const settings = readSettings({ ...REQUIRED_SETTINGS, DATABASE_URL: url });
  await expect(openServices(settings)).rejects.toThrow(
    /^PostgreSQL cannot be reached at DATABASE_URL .*$/,
  );
});
