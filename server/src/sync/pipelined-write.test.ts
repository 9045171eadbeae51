import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { addDays } from '@dawnline/core/time/days';
import range from 'lodash/range.js';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { dailyVital } from '../../../test/support/health-records';
import { LOGGED_AT, loggedMeal } from '../../../test/support/log-records';
import { pullAll } from '../../../test/support/sync-calls';
import { startTestServer, type TestServer, type TestUser } from '../../../test/support/test-server';
import { isDuplicate } from '../db/failures';
import { executePipelined } from '../db/pipeline';
import { upsertChanges } from './record-sql';
import { writeRecords } from './record-writer';
import { readSummaries } from './summaries';

const DATE_RANGE = { from: '2025-01-01', to: '2025-12-31' };
const getDate = (index: number) => addDays(DATE_RANGE.from, index % 365);

// 2,000 records are split into parts of 125, 375 and 1,500.
const vitals = range(300).map((index) =>
  dailyVital('hrv_rmssd_ms', getDate(index), 40 + (index % 9)),
);
const meals = range(1700).map((index) => loggedMeal({ id: `meal-${index}`, date: getDate(index) }));

let server: TestServer;
let account: TestUser;

beforeAll(async () => {
  server = await startTestServer({ services: { now: () => LOGGED_AT } });
});
beforeEach(async () => {
  account = await server.signIn();
});
afterAll(() => server.close());

const runWrite = (callback) => writeRecords(server.services, account.user.id, callback);

test('a split write gives new and replaced records consecutive versions in order', async () => {
  await runWrite((writer) => writer.save({ meals: [{ ...meals[1000], kcal: 1 }] }));

  await runWrite((writer) => writer.save({ vitals, meals }));

  const rows = await server.query(
    `select id, version::integer from vital_samples where user_id = $1
     union all select id, version::integer from meals where user_id = $1 order by version`,
    [account.user.id],
  );
  expect(rows).toEqual([...vitals, ...meals].map(({ id }, index) => ({ id, version: index + 2 })));
});

test('the summaries of a split write include the records of every part', async () => {
  await runWrite((writer) => writer.save({ vitals, meals }));

  const request = { range: DATE_RANGE, settings: DEFAULT_SETTINGS, now: LOGGED_AT };
  expect(
    await readSummaries(server.services.database, account.user.id, DATE_RANGE, LOGGED_AT),
  ).toEqual(deriveSummaries({ vitals, meals }, request));
});

test.each([1, 300, 1699])('a duplicate id at index %i rolls back every part', async (index) => {
  const changes = { meals: meals.with(index, meals[0]) };

  await expect(runWrite((writer) => writer.put(changes, {}))).rejects.toSatisfy(isDuplicate);

  expect(await pullAll(account)).toEqual({ changes: {}, cursor: 0, pages: 1 });
});

test('a builder that throws rolls back the statement that was executing', async () => {
  const builders = [
    () => upsertChanges(account.user.id, { meals }, {}, 0).statement,
    () => {
      throw new Error('Builder failed');
    },
  ];

  await expect(runWrite(({ tx }) => executePipelined(tx, builders))).rejects.toThrow(
    'Builder failed',
  );

  expect(await pullAll(account)).toEqual({ changes: {}, cursor: 0, pages: 1 });
});
