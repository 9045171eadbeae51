import { readFile } from 'node:fs/promises';
import { COLLECTIONS, recordSchemas } from '@dawnline/core/records/collections';
import { dailySummarySchema } from '@dawnline/core/summaries/daily-summary';
import { lastDays } from '@dawnline/core/time/days';
import { expect, test } from 'vitest';
import { countUnsentEdits } from '@/data/store/outbox';
import { readSettings, recordsIn } from '@/data/store/record-queries';
import { openStore } from '@/data/store/store';
import { healthState } from '@/health/import/state';
import { photosToUpload } from '@/photos/photo-table';
import { connectSqlite } from '../../dev/device/node-sqlite';
import { NOW, TODAY } from '../support/health-phone';

const editor = { deviceId: 'phone', now: () => NOW };

async function openFirstRelease() {
  const connection = connectSqlite();
  await connection.execAsync(await readFile(new URL('device-1.0.sql', import.meta.url), 'utf8'));
  return openStore(connection, editor);
}

test('a device database of the first release opens whole, with its unsent work', async () => {
  const store = await openFirstRelease();
  const counts = {};
  for (const collection of COLLECTIONS) {
    const records = await store.read((sql) => recordsIn(sql, collection));
    expect(records.map((record) => recordSchemas[collection].parse(record))).toEqual(records);
    counts[collection] = records.length;
  }
  expect(counts).toMatchObject({ sleep: 1, vitals: 9, meals: 1, habits: 3, connections: 2 });
  expect(await store.read(readSettings)).toMatchObject({ units: 'imperial' });
  expect(await store.read(countUnsentEdits)).toBe(1);
  expect(await store.read(photosToUpload)).toHaveLength(1);
  expect(await store.read(healthState.read)).not.toBeNull();
  const [summary] = await store.summaries(lastDays(1, TODAY));
  expect(dailySummarySchema.parse(summary)).toMatchObject({ sleepMin: 430, kcalIn: 600 });
});

test('it ends with the tables of a new install, so no released migration was edited', async () => {
  const schemaOf = (store) =>
    store.read((sql) => sql.all('select sql from sqlite_schema order by name'));
  expect(await schemaOf(await openFirstRelease())).toEqual(
    await schemaOf(await openStore(connectSqlite(), editor)),
  );
});
