import { expect, test } from 'vitest';
import { connectSqlite } from '../../../../dev/device/node-sqlite';
import {
  LOGGED_AT,
  loggedEntry,
  loggedHabit,
  loggedMeal,
} from '../../../../test/support/log-records';
import { checkEditTimes } from './local-edits';
import { nextBatch } from './outbox';
import { openStore } from './store';

test('one save queues its undated records first, then the rest by date', async () => {
  const store = await openStore(connectSqlite(), { deviceId: 'phone', now: () => LOGGED_AT });
  await store.save({
    meals: [
      loggedMeal({ id: 'newer-meal', date: '2026-03-10' }),
      loggedMeal({ id: 'older-meal', date: '2026-03-08' }),
    ],
    habits: [loggedHabit('tea', 'Tea')],
    habitEntries: [loggedEntry('tea', '2026-03-09')],
  });
  await store.transaction((tx) => checkEditTimes(tx, { server: LOGGED_AT, device: LOGGED_AT }));

  const batch = await store.read((sql) => nextBatch(sql, { records: 10, bytes: 10_000 }));

  const ids = batch.map(({ body }) => JSON.parse(body).id);
  expect(ids).toEqual(['tea', 'older-meal', 'tea:2026-03-09', 'newer-meal']);
});
