import { expect, test, vi } from 'vitest';
import { connectSqlite } from '../../../../dev/device/node-sqlite';
import { LOGGED_AT, loggedMeal } from '../../../../test/support/log-records';
import { historyStart, recordedMetrics, sourceCounts } from './history-queries';
import { checkEditTimes } from './local-edits';
import { nextBatch, settleBatch } from './outbox';
import { newestRecords, recordById } from './record-queries';
import { discardRefusedEdits } from './refused-edits';
import { applyServerChanges } from './server-changes';
import { openStore } from './store';

test('no statement reads through all the records or summaries', async () => {
  const connection = connectSqlite();
  const store = await openStore(connection, { deviceId: 'phone', now: () => LOGGED_AT });
  const spies = [vi.spyOn(connection, 'runAsync'), vi.spyOn(connection, 'getAllAsync')];

  await store.save({ meals: [loggedMeal()] });
  await store.summaries({ from: '2026-03-10', to: '2026-03-10' });
  await store.transaction(async (tx) => {
    await checkEditTimes(tx, { server: LOGGED_AT + 5, device: LOGGED_AT });
    const batch = await nextBatch(tx, { records: 10, bytes: 10_000 });
    await settleBatch(tx, batch, [
      { collection: 'meals', id: 'meal', reason: 'invalid', message: '' },
    ]);
    await applyServerChanges(tx, { meals: [loggedMeal()] });
    await discardRefusedEdits(tx);
    await recordById(tx, 'meals', 'meal');
    await newestRecords(tx, 'meals', { limit: 10 });
    await historyStart(tx, ['meals']);
    await recordedMetrics(tx);
    await sourceCounts(tx, 'watch');
  });

  for (const [source, params] of spies.flatMap((spy) => spy.mock.calls)) {
    const plan = await connection.getAllAsync(`explain query plan ${source}`, params);
    expect(JSON.stringify(plan), source).not.toMatch(/SCAN (records|summaries|columns)/);
  }
});
