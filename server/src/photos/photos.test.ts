import { randomUUID } from 'node:crypto';
import { photoRoutes } from '@dawnline/core/api/photos';
import { syncRoutes } from '@dawnline/core/api/sync';
import type { Meal } from '@dawnline/core/records/meal';
import { DAY_MS } from '@dawnline/core/time/days';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { LOGGED_AT, loggedMeal } from '../../../test/support/log-records';
import { plainImage } from '../../../test/support/plain-image';
import { startTestServer, type TestServer, type TestUser } from '../../../test/support/test-server';
import { removeUnusedPhotos } from './remove-unused';

const key = randomUUID();
const small = await plainImage(64, 48).jpeg().toBuffer();
let now = LOGGED_AT;
let server: TestServer;
let user: TestUser;

const upload = (body: Uint8Array, as = user) =>
  as.call(photoRoutes.uploadPhoto, { params: { key }, body });
const stored = async () =>
  sharp(await user.call(photoRoutes.downloadPhoto, { params: { key } })).metadata();
const statusFor = async (caller: TestUser | TestServer) =>
  (await caller.send(photoRoutes.downloadPhoto, { params: { key } })).status;

function claiming(width: number, height: number): Buffer {
  const jpeg = Buffer.from(small);
  const frameHeader = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(height, frameHeader + 5);
  jpeg.writeUInt16BE(width, frameHeader + 7);
  return jpeg;
}

beforeAll(async () => {
  server = await startTestServer({ services: { now: () => now } });
});
beforeEach(async () => {
  user = await server.signIn();
});
afterAll(() => server.close());

it('stores a photo upright, within 1600 px and without its location', async () => {
  const located = await plainImage(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(located).metadata()).toHaveProperty('exif');
  await upload(located);
  expect(await stored()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(await stored()).not.toHaveProperty('exif');
});

it.each([
  ['an SVG', Buffer.from('<svg width="8" height="8"/>'), 'invalidPhoto'],
  ['a JPEG’s first bytes on text', Buffer.from('\xff\xd8\xff lunch', 'latin1'), 'invalidPhoto'],
  ['a JPEG cut short', small.subarray(0, -10), 'invalidPhoto'],
  ['too many pixels', claiming(9000, 9000), 'tooLarge'],
  ['too long a side', claiming(60_000, 2), 'tooLarge'],
  ['more than 10 MB', Buffer.concat([small], 10_000_001), 'tooLarge'],
])('refuses %s', async (_, body, code) => {
  await expect(upload(body)).rejects.toMatchObject({ code });
  expect(await statusFor(user)).toBe(404);
});

it('serves a photo only to its owner, and lets no second upload replace it', async () => {
  const other = await server.signIn();
  await upload(small);
  expect([await statusFor(other), await statusFor(server)]).toEqual([404, 401]);
  const different = await plainImage(8, 8).jpeg().toBuffer();
  await upload(different, other);
  await upload(different);
  expect(await stored()).toMatchObject({ width: 64 });
});

it('erases photos with the account', async () => {
  await upload(small);
  await server.query('delete from users where id = $1', [user.user.id]);
  expect(await server.query('select from photos where user_id = $1', [user.user.id])).toEqual([]);
});

describe('the clean-up', () => {
  async function save(fields: Partial<Meal>) {
    const meals = [loggedMeal({ photoKey: key, updatedAt: ++now, ...fields })];
    await user.call(syncRoutes.push, { body: { cursor: 0, changes: { meals } } });
  }
  async function statusAfter(days: number) {
    await removeUnusedPhotos(server.services);
    now += days * DAY_MS;
    await removeUnusedPhotos(server.services);
    return statusFor(user);
  }
  beforeEach(async () => {
    await save({});
    await upload(small);
  });

  it.each([{ deleted: true }, { photoKey: null }])('waits seven days after %j', async (edit) => {
    expect(await statusAfter(10)).toBe(200);
    await save(edit);
    expect([await statusAfter(6), await statusAfter(1)]).toEqual([200, 404]);
  });

  it('starts the week again after Undo', async () => {
    await save({ deleted: true });
    await statusAfter(6);
    await save({ deleted: false });
    expect(await statusAfter(8)).toBe(200);
    await save({ deleted: true });
    expect(await statusAfter(6)).toBe(200);
  });

  it('keeps a photo that a copy of the meal still shows', async () => {
    await save({ id: 'copy' });
    await save({ deleted: true });
    expect(await statusAfter(8)).toBe(200);
  });
});
