import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles, PhotoFolder } from '@/photos/photo-files';

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function folderOf(userId: string): PhotoFolder {
  // The system may empty the cache directory, and a photo can wait weeks for its upload.
  const folder = new Directory(Paths.document, 'photos', userId);
  const fileOf = (key: string): File => new File(folder, `${key}.jpg`);
  const existing = (key: string): File | null => (fileOf(key).exists ? fileOf(key) : null);

  const adopt: PhotoFolder['adopt'] = async (key, temporaryUri) => {
    folder.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(fileOf(key), { overwrite: true });
  };

  return {
    adopt,
    // Written aside and moved in, so that an interruption leaves no half photo under the key.
    async write(key, jpeg) {
      const temporary = new File(Paths.cache, `${key}.jpg`);
      temporary.write(jpeg);
      await adopt(key, temporary.uri);
    },
    read: async (key) => (await existing(key)?.bytes()) ?? null,
    uri: (key) => existing(key)?.uri ?? null,
    remove: (key) => remove(fileOf(key)),
    erase: () => remove(folder),
  };
}

export const photoFiles: PhotoFiles = { folderOf, discard: (uri) => remove(new File(uri)) };
