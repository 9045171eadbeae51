import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles, PhotoFolder } from '@/photos/photo-files';

const store = createStore('dawnline-photos', 'files');
const objectUrlsByPath = new Map<string, string>();

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
}

/** Returns the same URL for every call with `path`, as a phone does. A new URL reloads the image. */
async function getObjectUrl(path: string): Promise<string | null> {
  const jpeg = await readFile(path);
  if (!jpeg) return null;
  const url =
    objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
  objectUrlsByPath.set(path, url);
  return url;
}

async function deleteFile(path: string): Promise<void> {
  await del(path, store);
  const url = objectUrlsByPath.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrlsByPath.delete(path);
}

function openUserDirectory(userId: string): PhotoFolder {
  const pathPrefix = `${userId}/`;
  const writeFile: PhotoFolder['write'] = (key, jpeg) => set(pathPrefix + key, jpeg, store);

  return {
    read: (key) => readFile(pathPrefix + key),
    write: writeFile,
    adopt: async (key, temporaryUri) => writeFile(key, await (await fetch(temporaryUri)).bytes()),
    uri: (key) => getObjectUrl(pathPrefix + key),
    remove: (key) => deleteFile(pathPrefix + key),
    async erase() {
      const userPaths = (await keys<string>(store)).filter((path) => path.startsWith(pathPrefix));
      await Promise.all(userPaths.map(deleteFile));
    },
  };
}

/** Keeps photos in IndexedDB, so that they survive a reload as files would. */
export const browserPhotoFiles: PhotoFiles = {
  folderOf: openUserDirectory,
  discard: (temporaryUri) => URL.revokeObjectURL(temporaryUri),
};
