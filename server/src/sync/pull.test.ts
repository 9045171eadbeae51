import { SYNC_LIMITS } from '@dawnline/core/api/sync';
import { listChanges } from '@dawnline/core/sync/changes';
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { demoHistory } from '../../../dev/demo/history';
import { LOGGED_AT, loggedMeal } from '../../../test/support/log-records';
import { pull, pullAll, push, stamped } from '../../../test/support/sync-calls';
import { startTestServer, type TestServer, type TestUser } from '../../../test/support/test-server';
import { signInFeature } from '../accounts/sign-in-feature';
import type { Feature } from '../feature';
import { syncFeature } from './feature';
import { writeRecords } from './record-writer';

const failing: Feature = { onRefresh: () => Promise.reject(new Error('Out of order')) };
const noting: Feature = {
  onRefresh: (services, { id, timeZone }) =>
    writeRecords(services, id, (writer) =>
      writer.save({ meals: [loggedMeal({ notes: timeZone })] }),
    ),
};

let server: TestServer;
let me: TestUser;

beforeAll(async () => {
  server = await startTestServer({
    services: { features: [signInFeature, syncFeature, failing, noting] },
  });
});
beforeEach(async () => {
  me = await server.signIn();
});
afterAll(() => server.close());

const saveMeals = (count: number, fields = {}) =>
  writeRecords(server.services, me.user.id, (writer) =>
    writer.save({ meals: range(count).map((n) => loggedMeal({ ...fields, id: `m${n}` })) }),
  );

test('every field comes back as it was pushed, and to its owner alone', async () => {
  const sent = mapValues(demoHistory(20, 'Pacific/Chatham', LOGGED_AT), (drafts) =>
    sortBy(drafts, 'id').map((draft) => stamped(draft)),
  );
  expect(await push(me, sent)).toMatchObject({ refused: [] });

  const pulled = listChanges((await pull(me)).changes).map(([name, list]) => [
    name,
    sortBy(list, 'id'),
  ]);
  expect(Object.fromEntries(pulled)).toEqual(sent);
  expect((await pull(await server.signIn())).changes).toEqual({});
});

test('a write larger than a page is delivered whole', async () => {
  const count = SYNC_LIMITS.pullRecords + 1;
  await saveMeals(count);
  const { changes, pages } = await pullAll(me);
  expect(pages).toBe(2);
  expect(new Set(changes.meals!.map(({ id }) => id)).size).toBe(count);
});

test('a page is cut by bytes too', async () => {
  await saveMeals(800, { notes: '語'.repeat(1000) });
  const first = await pull(me);
  const bytes = Buffer.byteLength(
    first.changes.meals!.map((meal) => JSON.stringify(meal)).join(''),
  );
  expect(bytes).toBeLessThanOrEqual(SYNC_LIMITS.pullBytes);
  expect(first.hasMore).toBe(true);
  expect((await pull(me, first.cursor)).changes.meals).toHaveLength(
    800 - first.changes.meals!.length,
  );
});

test('a cursor that the server never gave out starts again', async () => {
  await saveMeals(2);
  expect(await pull(me, 99)).toMatchObject({ cursor: 2, changes: { meals: { length: 2 } } });
});

test('the user’s zone follows the device, unless it names none', async () => {
  await pull(me, 0, { timeZone: 'Asia/Kolkata' });
  expect((await pull(me, 0, { timeZone: 'Mars/Olympus' })).user.timeZone).toBe('Asia/Kolkata');
});

test('a refresh delivers what it wrote, whatever another feature throws', async () => {
  expect((await pull(me)).changes).toEqual({});
  const { changes } = await pull(me, 0, { refresh: true, timeZone: 'Europe/Oslo' });
  expect(changes.meals).toMatchObject([{ notes: 'Europe/Oslo' }]);
});
