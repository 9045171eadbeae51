import { DAY_MS } from '@dawnline/core/time/days';
import { and, eq, exists, isNotNull, isNull, lte, not, notExists } from 'drizzle-orm';
import type { ServerServices } from '../services';
import { meals } from '../sync/tables/log-tables';
import { photos } from './tables';

/** Long enough for Undo, and for a device that was offline to send a meal that uses the photo. */
const KEEP_UNUSED_MS = 7 * DAY_MS;

/** Copies of a meal share its photo, so it goes a week after the last of them. */
export async function removeUnusedPhotos({ database, now }: ServerServices): Promise<void> {
  const itsMeals = database
    .select({ id: meals.id })
    .from(meals)
    .where(
      and(eq(meals.userId, photos.userId), eq(meals.photoKey, photos.key), not(meals.deleted)),
    );

  await database
    .update(photos)
    .set({ unusedSince: null })
    .where(and(isNotNull(photos.unusedSince), exists(itsMeals)));
  await database
    .update(photos)
    .set({ unusedSince: now() })
    .where(and(isNull(photos.unusedSince), notExists(itsMeals)));
  await database
    .delete(photos)
    .where(and(lte(photos.unusedSince, now() - KEEP_UNUSED_MS), notExists(itsMeals)));
}
