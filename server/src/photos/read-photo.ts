import { and, eq } from 'drizzle-orm';
import type { ServerServices } from '../services';
import { photos } from './tables';

export async function readPhoto(
  { database }: Pick<ServerServices, 'database'>,
  userId: string,
  key: string,
): Promise<Buffer | null> {
  const [photo] = await database
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.key, key)));
  return photo?.jpeg ?? null;
}
