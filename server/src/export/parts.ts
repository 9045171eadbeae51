import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { photos as photoTable } from '../photos/tables';
import { meals } from '../sync/tables/log-tables';

/** JSZip writes no ZIP64, so a file must stay under 4 GB and 65,535 entries. */
const PART_LIMITS = { bytes: 2_000_000_000, photos: 20_000 };

interface StoredPhoto {
  key: string;
  size: number;
}

/** The photos of each zip file, in order. There is always a first, since it holds the records. */
export function splitIntoParts(photos: readonly StoredPhoto[]): StoredPhoto[][] {
  let part: StoredPhoto[] = [];
  let bytes = 0;
  const parts = [part];
  for (const photo of photos) {
    if (bytes + photo.size > PART_LIMITS.bytes || part.length === PART_LIMITS.photos) {
      parts.push((part = []));
      bytes = 0;
    }
    part.push(photo);
    bytes += photo.size;
  }
  return parts;
}

export async function photoParts(executor: Executor, userId: string): Promise<StoredPhoto[][]> {
  const ofLiveMeals = executor
    .select({ key: meals.photoKey })
    .from(meals)
    .where(and(eq(meals.userId, userId), not(meals.deleted)));
  return splitIntoParts(
    await executor
      .select({ key: photoTable.key, size: sql<number>`octet_length(${photoTable.jpeg})` })
      .from(photoTable)
      .where(and(eq(photoTable.userId, userId), inArray(photoTable.key, ofLiveMeals)))
      .orderBy(photoTable.key),
  );
}
