import type { PhotoFiles } from '@/photos/photo-files';

/** `stored` holds each photo under `user/key`, and each temporary file under its address. */
export function memoryPhotoFiles(stored = new Map<string, Uint8Array>()): PhotoFiles {
  return {
    discard: (uri) => void stored.delete(uri),
    folderOf(userId) {
      const path = (key: string) => `${userId}/${key}`;
      return {
        async adopt(key, uri) {
          stored.set(path(key), stored.get(uri)!).delete(uri);
        },
        write: async (key, jpeg) => void stored.set(path(key), jpeg),
        read: async (key) => stored.get(path(key)) ?? null,
        uri: (key) => (stored.has(path(key)) ? path(key) : null),
        remove: (key) => void stored.delete(path(key)),
        erase: () => stored.forEach((_, name) => name.startsWith(path('')) && stored.delete(name)),
      };
    },
  };
}
