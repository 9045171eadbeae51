import { randomUUID } from 'node:crypto';
import { photoRoutes } from '@dawnline/core/api/photos';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { ApiError } from '@/data/api/api-error';
import { nodeServices } from '../../../dev/device/node-services';
import { signedInDevice } from '../../../test/support/devices';
import { loggedMeal } from '../../../test/support/log-records';
import { memoryPhotoFiles } from '../../../test/support/memory-photo-files';
import { plainImage } from '../../../test/support/plain-image';
import { startTestServer, type TestServer, type TestUser } from '../../../test/support/test-server';
import { photoSync, photoUri } from './photo-sync';
import { markPhoto } from './photo-table';

const jpeg = await plainImage(16, 16).jpeg().toBuffer();
let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.signIn();
});
afterAll(() => server.close());

async function newDevice() {
  const disk = new Map<string, Uint8Array>();
  const files = memoryPhotoFiles(disk);
  const device = await signedInDevice(nodeServices(server.url), user, [photoSync(files)]);
  async function take(bytes: Uint8Array = jpeg) {
    const key = randomUUID();
    await files.folderOf(device.userId).write(key, bytes);
    await device.store.transaction((sql) => markPhoto(sql, key, 'unsent'));
    return key;
  }
  async function logWithPhoto(bytes?: Uint8Array) {
    const key = await take(bytes);
    await device.store.save({ meals: [loggedMeal({ id: key, photoKey: key })] });
    return key;
  }
  return { ...device, disk, files, take, logWithPhoto };
}

const isOnServer = async (key: string) =>
  (await user.send(photoRoutes.downloadPhoto, { params: { key } })).ok;

it('counts a queued photo as unsent, uploads it on reconnecting, and shows it elsewhere', async () => {
  const [phone, tablet] = [await newDevice(), await newDevice()];
  phone.services.online.setState(false);
  const key = await phone.logWithPhoto();
  expect(await phone.countUnsent()).toBe(2);
  await expect(photoUri(tablet.files, tablet, key)).rejects.toMatchObject({ code: 'notFound' });

  phone.services.online.setState(true);
  await phone.sync.run();
  expect(await phone.countUnsent()).toBe(0);
  expect([await photoUri(tablet.files, tablet, key)]).toEqual([...tablet.disk.keys()]);
});

it('sends no photo that was abandoned or deleted, until Undo brings its meal back', async () => {
  const phone = await newDevice();
  phone.services.online.setState(false);
  const [abandoned, deleted] = [await phone.take(), await phone.logWithPhoto()];
  await phone.store.remove('meals', [deleted]);
  phone.services.online.setState(true);
  await phone.sync.run();
  expect([await isOnServer(abandoned), await isOnServer(deleted)]).toEqual([false, false]);
  expect(await phone.countUnsent()).toBe(0);

  await phone.store.save({ meals: [loggedMeal({ id: deleted, photoKey: deleted })] });
  await phone.sync.run();
  expect(await isOnServer(deleted)).toBe(true);
});

it('moves a photo that keeps failing behind the others', async () => {
  const phone = await newDevice();
  phone.services.online.setState(false);
  const stuck = Buffer.from(jpeg);
  const [, next] = [await phone.logWithPhoto(stuck), await phone.logWithPhoto()];
  const { call } = phone.api;
  vi.spyOn(phone.api, 'call').mockImplementation((route, ...input) =>
    Object.values(input[0] ?? {}).includes(stuck)
      ? Promise.reject(new ApiError('timeout', null, ''))
      : call(route, ...input),
  );
  phone.services.online.setState(true);
  await phone.sync.run();
  await phone.sync.run();
  expect([await isOnServer(next), await phone.countUnsent()]).toEqual([true, 1]);
  expect(phone.sync.status.getState().failure).toBe('timeout');
});

it('keeps 200 spare photos, and never drops a refused one that a meal shows', async () => {
  const phone = await newDevice();
  const [refused, uploaded] = [
    await phone.logWithPhoto(Buffer.from('?')),
    await phone.logWithPhoto(),
  ];
  await phone.sync.run();
  for (let count = 0; count < 200; count++) await phone.take();
  await phone.sync.run();
  expect(phone.sync.status.getState().failure).toBeNull();
  const folder = phone.files.folderOf(phone.userId);
  expect([phone.disk.size, await folder.uri(uploaded)]).toEqual([201, null]);
  expect(await folder.uri(refused)).not.toBeNull();
});

it('wipes photos at sign-out, and keeps none that arrives afterwards', async () => {
  const phone = await newDevice();
  const key = await phone.logWithPhoto();
  await phone.sync.run();
  await phone.session.wipe();
  await expect(photoUri(phone.files, phone, key)).rejects.toThrow('closed');
  expect(phone.disk.size).toBe(0);
});
