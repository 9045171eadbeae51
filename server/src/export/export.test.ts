import { exportRoutes } from '@dawnline/core/api/export';
import { photoRoutes } from '@dawnline/core/api/photos';
import { COLLECTIONS } from '@dawnline/core/records/collections';
import JSZip from 'jszip';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { ApiCaller } from '../../../test/support/api-caller';
import { fullAccount, type FullAccount } from '../../../test/support/full-account';
import { loggedMeal } from '../../../test/support/log-records';
import { pullAll, push } from '../../../test/support/sync-calls';
import { startWearableWorld, type WearableWorld } from '../../../test/support/wearable-world';
import { grantPremium } from '../premium/entitlements';

const RENAMED: Record<string, string> = {
  connections: 'sourceConnections',
  sleep: 'sleepSessions',
  vitals: 'vitalSamples',
  messages: 'chatMessages',
};

async function download(caller: ApiCaller, part = '1') {
  const bytes = await caller.call(exportRoutes.downloadExport, { params: { part } });
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const text = await zip.file('dawnline.json')!.async('string');
  return { zip, text, json: JSON.parse(text) };
}

let world: WearableWorld;
let me: FullAccount;
let other: FullAccount;
let mine: Awaited<ReturnType<typeof download>>;
beforeAll(async () => {
  world = await startWearableWorld();
  [me, other] = [await fullAccount(world), await fullAccount(world)];
  const [workout] = (await pullAll(me)).changes.workouts!;
  await push(me, {
    workouts: [
      {
        ...workout,
        id: 'watch-copy',
        source: 'watch',
        updatedBy: 'phone',
        durationMin: 40,
        avgHr: 150,
      },
    ],
  });
  mine = await download(me);
});
afterAll(() => world.close());

test.each(COLLECTIONS.filter((name) => name !== 'settings'))(
  'holds every field of all %s',
  async (name) => {
    const stored = (await pullAll(me)).changes[name]!;
    const asInstants = JSON.parse(mine.text, (_field, value) =>
      /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value) ? Date.parse(value) : value,
    );
    expect(stored.length).toBeGreaterThan(0);
    expect(sortBy(asInstants[RENAMED[name] ?? name], 'id')).toMatchObject(
      sortBy(stored, 'id').map(({ updatedBy, deleted, ...fields }) => ({
        ...fields,
        userId: me.user.id,
      })),
    );
  },
);

test('names its format, and holds the user with their settings', () => {
  expect(mine.json).toMatchObject({
    format: 'dawnline-export',
    version: 1,
    exportedAt: new Date(world.clock.now).toISOString(),
    user: { email: me.user.email, premium: true, units: 'imperial', briefingTime: '07:00' },
    passkeys: [{ madeOn: 'iphone' }],
  });
});

test('writes every time in ISO 8601', () => {
  expect(mine.json.meals[0].eatenAt).toBe('2026-03-10T12:30:00.000Z');
  expect(mine.text.match(/"\w+":\d{13}\b/g)).toBeNull();
});

test('gives each workout its load, and marks the copy that does not count', () => {
  const { workouts, dailySummaries } = mine.json;
  expect(workouts).toContainEqual(expect.objectContaining({ id: 'watch-copy', load: 30 }));
  const counted = workouts.filter(({ duplicateOf }) => duplicateOf === null);
  expect(counted).toHaveLength(workouts.length - 1);
  expect(sumBy(counted, 'load')).toBeCloseTo(sumBy(dailySummaries, 'load'));
});

test('holds the daily summaries up to the user’s today', () => {
  const { dailySummaries } = mine.json;
  expect(dailySummaries[0]).toMatchObject({ date: '2026-03-10', kcalIn: 600, hrv: null });
  expect(dailySummaries.at(-1)).toMatchObject({
    date: me.daysAgo(0),
    recovery: expect.any(Number),
  });
});

test('holds each photo as it is stored', async () => {
  const stored = await me.call(photoRoutes.downloadPhoto, { params: { key: me.photoKey } });
  expect(await mine.zip.file(`photos/${me.photoKey}.jpg`)!.async('uint8array')).toEqual(stored);
  expect(mine.zip.file(/^photos/)).toHaveLength(1);
});

test('holds no secret and nothing of another user', async () => {
  const secrets = await world.server.query<{ secret: string }>(`
    select token_hash as secret from sessions
    union select sealed_tokens from wearable_grants
    union select credential_id from passkeys union select public_key from passkeys`);
  for (const secret of [me.token, other.user.id, ...secrets.map((row) => row.secret)]) {
    expect(mine.text).not.toContain(secret);
  }
  expect(mine.text).not.toMatch(/token|secret/i);
});

test('pages through a long list, leaves out what was deleted, and matches its plan', async () => {
  const meals = range(2100).map((index) => loggedMeal({ id: `meal-${index}` }));
  const removed = loggedMeal({
    photoKey: other.photoKey,
    deleted: true,
    updatedAt: world.clock.now,
  });
  await push(other, { meals: [...meals, removed] });

  const { json, zip } = await download(other);
  expect(json.meals.map(({ id }) => id).sort()).toEqual(meals.map(({ id }) => id).sort());
  expect(zip.file(/^photos/)).toEqual([]);
  expect(await other.call(exportRoutes.planExport)).toMatchObject({
    counts: { meals: 2100, photos: 0, sleepSessions: json.sleepSessions.length },
    parts: [{ part: 1, fileName: `dawnline-${other.daysAgo(0)}.zip` }],
  });
});

test('needs Premium, works for an empty account, and has no second part', async () => {
  const newcomer = await world.server.signIn();
  await expect(download(newcomer)).rejects.toMatchObject({ status: 403, code: 'premiumRequired' });
  await grantPremium(world.server.services.database, newcomer.user.id, null);
  expect((await download(newcomer)).json).toMatchObject({ meals: [], dailySummaries: [] });
  await expect(download(newcomer, '2')).rejects.toMatchObject({ status: 404 });
});
