import { randomUUID } from 'node:crypto';
import { photoRoutes } from '@dawnline/core/api/photos';
import { writeRecords } from '@dawnline/server/sync/record-writer';
import { afterAll, expect, test } from 'vitest';
import { recordsIn } from '@/data/store/record-queries';
import { photoSync } from '@/photos/photo-sync';
import { markPhoto } from '@/photos/photo-table';
import { nodeServices } from '../../dev/device/node-services';
import { exchangingDevice, signedInDevice } from '../support/devices';
import { dailyVital } from '../support/health-records';
import { loggedMeal } from '../support/log-records';
import { memoryPhotoFiles } from '../support/memory-photo-files';
import { plainImage } from '../support/plain-image';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

/** Copies the meals and the version counters, and returns what puts them back. */
async function backUp() {
  await server.query(
    `create table old_meals as table meals; create table old_users as table users`,
  );
  return () =>
    server.query(`
      delete from photos; delete from meals; insert into meals table old_meals;
      update users set version = old.version from old_users as old where old.id = users.id;
      drop table old_meals, old_users`);
}

const renewHistory = () => server.query('update users set history_id = gen_random_uuid()');
const log = (device, id: string, kcal: number) =>
  device.store.save({ meals: [loggedMeal({ id, kcal })] });

async function mealsOn(device) {
  await device.sync();
  const meals = await device.store.read((sql) => recordsIn(sql, 'meals'));
  return Object.fromEntries(meals.map(({ id, kcal }) => [id, kcal]));
}

async function threeDevices() {
  const user = await server.signIn();
  return Promise.all(['a', 'b', 'c'].map((id) => exchangingDevice(server, user, id, Date.now)));
}

test('devices send again what a restore lost, and a stale one undoes nothing', async () => {
  const [phone, tablet, fresh] = await threeDevices();
  for (const id of ['edited', 'removed']) await log(phone, id, 100);
  await phone.sync();
  const restore = await backUp();
  await log(phone, 'edited', 200);
  for (const device of [phone, tablet]) await device.sync();
  await log(phone, 'edited', 300);
  await log(phone, 'added', 400);
  await phone.store.remove('meals', ['removed']);
  await phone.sync();

  await restore();
  await renewHistory();
  // These take the versions that the phone's cursor has already passed.
  for (const id of ['w', 'x', 'y', 'z']) await log(fresh, id, 1);
  for (const device of [fresh, phone, tablet]) await device.sync();

  for (const device of [phone, tablet, fresh]) {
    expect(await mealsOn(device)).toEqual({ edited: 300, added: 400, w: 1, x: 1, y: 1, z: 1 });
  }
});

test('a device whose cursor is ahead of the server notices an unannounced restore', async () => {
  const [phone, tablet] = await threeDevices();
  const restore = await backUp();
  await log(phone, 'lunch', 600);
  await phone.sync();
  await restore();
  await phone.sync();
  expect(await mealsOn(tablet)).toEqual({ lunch: 600 });
});

test('photos go again too, and records that only the server writes do not', async () => {
  const user = await server.signIn();
  const vitals = [dailyVital('hrv_rmssd_ms', '2026-03-10', 60)];
  await writeRecords(server.services, user.user.id, (writer) => writer.save({ vitals }));
  const files = memoryPhotoFiles(new Map());
  const phone = await signedInDevice(nodeServices(server.url), user, [photoSync(files)]);
  const restore = await backUp();
  const key = randomUUID();
  await files.folderOf(phone.userId).write(key, await plainImage(16, 16).jpeg().toBuffer());
  await phone.store.transaction((sql) => markPhoto(sql, key, 'unsent'));
  await phone.store.save({ meals: [loggedMeal({ photoKey: key })] });
  await phone.sync.run();

  await restore();
  await renewHistory();
  await phone.sync.run();

  expect((await user.send(photoRoutes.downloadPhoto, { params: { key } })).ok).toBe(true);
  expect(await phone.countUnsent()).toBe(0);
});
