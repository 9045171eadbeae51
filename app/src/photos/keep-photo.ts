import { PHOTO_LIMITS } from '@dawnline/core/api/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Account } from '@/data/session/account';
import type { Services } from '@/services';
import { markPhoto } from './photo-table';

const JPEG_QUALITY = 0.8;

async function shrinkToJpeg(uri: string): Promise<string> {
  const { sidePx } = PHOTO_LIMITS;
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, since a picker's width and height may ignore the photo's rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > sidePx) {
    context.resize(width > height ? { width: sidePx } : { height: sidePx });
  }
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of [context, original, shrunk]) bitmap.release();
  return saved.uri;
}

/** Stores a picture from the camera or the library, and gives its key. Saving a meal queues it. */
export async function keepPhoto(
  { photoFiles, newId }: Services,
  { userId, store }: Account,
  temporaryUri: string,
): Promise<string> {
  const jpegUri = await shrinkToJpeg(temporaryUri).finally(() => photoFiles.discard(temporaryUri));
  const key = newId();
  await store.transaction(async (sql) => {
    await markPhoto(sql, key, 'unsent');
    await photoFiles.folderOf(userId).adopt(key, jpegUri);
  });
  return key;
}
