import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { inputRange, SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import { addDays } from '@dawnline/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectSqlite } from '../../../../dev/device/node-sqlite';
import { dailyVital, timedSleep, workoutCopy } from '../../../../test/support/health-records';
import { LOGGED_AT, loggedMeal } from '../../../../test/support/log-records';
import { stamped } from '../../../../test/support/sync-calls';
import { recordsIn } from './record-queries';
import { forgetRecord } from './record-writes';
import { applyServerChanges } from './server-changes';
import { openStore, type Store } from './store';

const CACHED_RANGE = { from: '2026-03-09', to: '2026-03-10' };
const INPUT_RANGE = inputRange(CACHED_RANGE);

const DRAFT_BUILDERS = {
  // Sessions end on either side of midnight, so two sources can give one night different dates.
  sleep: (date, amount, fields) => timedSleep(`${date}T18:00`, 300 + amount, fields),
  vitals: (date, amount, fields) => dailyVital('hrv_rmssd_ms', date, amount, fields),
  workouts: (date, amount, fields) => workoutCopy(`${date}T23:30`, amount, fields),
  meals: (date, amount, { id }) => loggedMeal({ id, date, kcal: amount }),
};

const OPERATIONS = {
  save: (tx, collection, draft) => tx.save({ [collection]: [draft] }),
  remove: (tx, collection, draft) => tx.remove(collection, [draft.id]),
  pull: (tx, collection, draft) => applyServerChanges(tx, { [collection]: [stamped(draft)] }),
  pullTombstone: (tx, collection, draft) =>
    applyServerChanges(tx, { [collection]: [stamped(draft, { deleted: true })] }),
  discard: (tx, collection, draft) => forgetRecord(tx, collection, stamped(draft)),
};

const dateNearBoundary = fc
  .tuple(fc.constantFrom(INPUT_RANGE.from, CACHED_RANGE.to), fc.integer({ min: -3, max: 4 }))
  .map(([boundary, offsetDays]) => addDays(boundary, offsetDays));

const write = fc.record({
  operation: fc.oneof(fc.constantFrom('save', 'pull'), fc.constantFrom(...Object.keys(OPERATIONS))),
  id: fc.constantFrom('a', 'b', 'c'),
  source: fc.constantFrom('oura', 'watch'),
  date: fc.oneof(dateNearBoundary, fc.constantFrom(CACHED_RANGE.to, '2024-03-10')),
  amount: fc.integer({ min: 30, max: 90 }),
});

function deriveFromAllRecords(store: Store) {
  return store.read(async (sql) => {
    const records = {};
    for (const name of SUMMARY_COLLECTIONS) records[name] = await recordsIn(sql, name);
    const request = { range: CACHED_RANGE, settings: DEFAULT_SETTINGS, now: LOGGED_AT };
    return deriveSummaries(records, request);
  });
}

test.each(SUMMARY_COLLECTIONS)(
  'no write of %s inside or outside the cached input range leaves a stale summary',
  (collection) =>
    fc.assert(
      fc.asyncProperty(fc.array(write, { minLength: 20 }), async (writes) => {
        const store = await openStore(connectSqlite(), { deviceId: 'phone', now: () => LOGGED_AT });
        await store.summaries(CACHED_RANGE);
        for (const { operation, date, amount, ...fields } of writes) {
          const draft = DRAFT_BUILDERS[collection](date, amount, fields);
          await store.transaction((tx) => OPERATIONS[operation](tx, collection, draft));
          expect(await store.summaries(CACHED_RANGE)).toEqual(await deriveFromAllRecords(store));
        }
        await store.close();
      }),
      { numRuns: 20 },
    ),
);
