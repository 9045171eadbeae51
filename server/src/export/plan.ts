import type { ExportPlan } from '@dawnline/core/api/export';
import { COLLECTIONS, type Collection } from '@dawnline/core/records/collections';
import type { User } from '@dawnline/core/records/user';
import { dateInZone } from '@dawnline/core/time/zones';
import { and, count, eq, not, sql } from 'drizzle-orm';
import sumBy from 'lodash/sumBy.js';
import type { ServerServices } from '../services';
import { TABLE_OF } from '../sync/collection-table';
import { photoParts } from './parts';

/** About what the records shrink to in the zip, the summaries' share included. */
const COMPRESSED_SHARE = 0.125;

export async function planExport(
  { database, now }: ServerServices,
  user: User,
): Promise<ExportPlan> {
  const counts = new Map<Collection, number>();
  let recordBytes = 0;
  for (const collection of COLLECTIONS) {
    const table = TABLE_OF[collection];
    const [live] = await database
      .select({ records: count(), bytes: sql`sum(${table.jsonBytes})`.mapWith(Number) })
      .from(table)
      .where(and(eq(table.userId, user.id), not(table.deleted)));
    counts.set(collection, live?.records ?? 0);
    recordBytes += Math.ceil((live?.bytes ?? 0) * COMPRESSED_SHARE);
  }
  const countOf = (collection: Collection): number => counts.get(collection) ?? 0;
  const parts = await photoParts(database, user.id);
  const name = `dawnline-${dateInZone(now(), user.timeZone)}`;

  return {
    counts: {
      sleepSessions: countOf('sleep'),
      vitalSamples: countOf('vitals'),
      workouts: countOf('workouts'),
      meals: countOf('meals'),
      habitEntries: countOf('habitEntries'),
      photos: sumBy(parts, 'length'),
    },
    parts: parts.map((photos, index) => ({
      part: index + 1,
      fileName: parts.length > 1 ? `${name}-part-${index + 1}.zip` : `${name}.zip`,
      estimatedBytes: sumBy(photos, 'size') + (index === 0 ? recordBytes : 0),
    })),
  };
}
