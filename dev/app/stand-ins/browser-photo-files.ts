import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoFiles, PhotoFolder } from '@/photos/photo-files';

const store = createStore('dawnline-photos', 'files');

function folderOf(userId: string): PhotoFolder {
  const pathOf = (key: string): string => `${userId}/${key}`;
  const read = async (key: string): Promise<Uint8Array<ArrayBuffer> | null> =>
    (await get<Uint8Array<ArrayBuffer>>(pathOf(key), store)) ?? null;
  const write: PhotoFolder['write'] = (key, jpeg) => set(pathOf(key), jpeg, store);

  return {
    read,
    write,
    adopt: async (key, temporaryUri) => write(key, await (await fetch(temporaryUri)).bytes()),
    async uri(key) {
      const jpeg = await read(key);
      return jpeg && URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
    },
    remove: (key) => del(pathOf(key), store),
    async erase() {
      const own = (await keys<string>(store)).filter((path) => path.startsWith(pathOf('')));
      await delMany(own, store);
    },
  };
}

/** Keeps photos in IndexedDB, so that they survive a reload as files would. */
export const browserPhotoFiles: PhotoFiles = {
  folderOf,
  discard: (temporaryUri) => URL.revokeObjectURL(temporaryUri),
};
