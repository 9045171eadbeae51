import { DEFAULT_SETTINGS, settingDrafts } from '@dawnline/core/records/settings';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { addDays } from '@dawnline/core/time/days';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dailyVital, timedSleep, workoutCopy } from '../../../test/support/health-records';
import { LOGGED_AT, loggedMeal } from '../../../test/support/log-records';
import { pull } from '../../../test/support/sync-calls';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { writeRecords } from './record-writer';
import { readSummaries } from './summaries';

const range = { from: '2025-12-20', to: '2026-04-15' };
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ services: { now: () => LOGGED_AT } });
});
afterAll(() => server.close());

async function newUser() {
  const me = await server.signIn();
  return {
    me,
    write: (work) => writeRecords(server.services, me.user.id, work),
    summaries: () => readSummaries(server.services.database, me.user.id, range, LOGGED_AT),
  };
}

test('saving what is already stored gives devices nothing to pull', async () => {
  const { me, write } = await newUser();
  await write((writer) => writer.save({ meals: [loggedMeal()] }));
  const { cursor } = await pull(me);
  await write((writer) => writer.save({ meals: [loggedMeal()] }));
  expect((await pull(me, cursor)).changes).toEqual({});
});

test('each write is stamped later than the last, and a save revives a tombstone', async () => {
  const { me, write } = await newUser();
  await write(async (writer) => {
    await writer.save({ meals: [loggedMeal()] });
    await writer.remove('meals', ['meal', 'unknown']);
    await writer.save({ meals: [loggedMeal()] });
  });
  expect((await pull(me)).changes.meals).toEqual([
    loggedMeal({ updatedAt: LOGGED_AT + 2, updatedBy: 'server' }),
  ]);
});

test('work that fails leaves nothing, and the next turn still comes', async () => {
  const { me, write } = await newUser();
  const failed = write(async (writer) => {
    await writer.save({ meals: [loggedMeal({ id: 'lost' })] });
    throw new Error('Changed my mind');
  });
  const next = write((writer) => writer.save({ meals: [loggedMeal({ id: 'kept' })] }));
  await expect(failed).rejects.toThrow('Changed my mind');
  await next;
  expect((await pull(me)).changes.meals).toMatchObject([{ id: 'kept' }]);
});

const DRAFTS = {
  sleep: (date, n, source) => timedSleep(`${date}T23:00`, 350 + n, { source }),
  vitals: (date, n, source) =>
    dailyVital(n % 3 ? 'hrv_rmssd_ms' : 'resting_hr_bpm', date, n, { source }),
  workouts: (date, n, source) => workoutCopy(`${date}T17:00`, n, { source, avgHr: 140 }),
  meals: (date, n) => loggedMeal({ date, kcal: n }),
};
const sources = fc.constantFrom('oura', 'watch');
const edits = fc.record({
  collection: fc.constantFrom(...Object.keys(DRAFTS), 'vitals'),
  id: fc.constantFrom('a', 'b', 'c'),
  day: fc.oneof(fc.nat(1), fc.nat(60)),
  n: fc.integer({ min: 30, max: 90 }),
  source: sources,
  removes: fc.nat(4).map((n) => n === 0),
  setting: fc.oneof(
    fc.constant({}),
    fc.constant({}),
    fc.record({ maxHr: fc.integer({ min: 150, max: 210 }) }),
    fc.record({ preferredSource: sources }),
  ),
});

test('kept summaries equal fresh ones after any moves, deletions and settings', () =>
  fc.assert(
    fc.asyncProperty(fc.array(edits, { minLength: 10, maxLength: 14 }), async (steps) => {
      const { write, summaries } = await newUser();
      const live = mapValues(DRAFTS, () => new Map());
      const settings = { ...DEFAULT_SETTINGS };
      for (const { collection, id, day, n, source, removes, setting } of steps) {
        const draft = { ...DRAFTS[collection](addDays('2026-01-01', day), n, source), id };
        if (removes) live[collection].delete(id);
        else live[collection].set(id, draft);
        Object.assign(settings, setting);
        await write(async (writer) => {
          await writer.save({ [collection]: [draft], settings: settingDrafts(setting) });
          if (removes) await writer.remove(collection, [id]);
        });
        const records = mapValues(live, (byId) => [...byId.values()]);
        expect(await summaries()).toEqual(
          deriveSummaries(records, { range, settings, now: LOGGED_AT }),
        );
      }
    }),
    { numRuns: 6 },
  ));
