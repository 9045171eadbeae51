import { photoRoutes } from '@dawnline/core/api/photos';
import { failureCode } from '@/data/api/api-error';
import type { Account, AccountFeature } from '@/data/session/account';
import { hasEditsToSend } from '@/data/store/outbox';
import type { PhotoFiles } from './photo-files';
import {
  countUnsentPhotos,
  forgetPhoto,
  markPhoto,
  markPhotosUnsent,
  photosToUpload,
  sparePhotos,
} from './photo-table';

const CACHED_PHOTOS = 200;
const FINAL_REFUSALS = ['invalidPhoto', 'tooLarge'];

async function uploadPhoto(files: PhotoFiles, account: Account, key: string): Promise<void> {
  const { userId, api, store } = account;
  const body = await files.folderOf(userId).read(key);
  if (!body) return store.transaction((sql) => forgetPhoto(sql, key));
  try {
    await api.call(photoRoutes.uploadPhoto, { params: { key }, body });
    await store.transaction((sql) => markPhoto(sql, key, 'stored'));
  } catch (error) {
    // Marking it again sends it to the back of the queue, so one photo never holds up the rest.
    const isFinal = FINAL_REFUSALS.includes(failureCode(error));
    await store.transaction((sql) => markPhoto(sql, key, isFinal ? 'refused' : 'unsent'));
    if (!isFinal) throw error;
  }
}

/** The photo's address on this device, fetching it first if another device took it. */
export async function photoUri(
  files: PhotoFiles,
  { userId, api, store }: Account,
  key: string,
): Promise<string | null> {
  const folder = files.folderOf(userId);
  const uri = await folder.uri(key);
  if (uri) return uri;
  const jpeg = await api.call(photoRoutes.downloadPhoto, { params: { key } });
  // This fails once the account has closed, so a late reply leaves no file after a sign-out.
  await store.transaction(async (sql) => {
    await markPhoto(sql, key, 'stored');
    await folder.write(key, jpeg);
  });
  return folder.uri(key);
}

export function photoSync(files: PhotoFiles): AccountFeature {
  return {
    async afterExchange(account) {
      const { userId, store } = account;
      for (const key of await store.read(photosToUpload)) {
        await uploadPhoto(files, account, key);
        // A new edit goes ahead of a backlog of photos, and the sync it starts resumes them.
        if (await store.read(hasEditsToSend)) break;
      }
      for (const key of await store.read((sql) => sparePhotos(sql, CACHED_PHOTOS))) {
        await files.folderOf(userId).remove(key);
        await store.transaction((sql) => forgetPhoto(sql, key));
      }
    },
    onServerRestored: markPhotosUnsent,
    countUnsent: countUnsentPhotos,
    erase: async (userId) => files.folderOf(userId).erase(),
  };
}
