import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { COLLECTIONS, recordSchemas, type Changes } from '../records/collections';
import { userSchema } from '../records/user';
import type { Route } from './route';

export const SYNC_LIMITS = {
  pushRecords: 5000,
  pushBytes: 4_000_000,
  pullRecords: 5000,
  pullBytes: 2_000_000,
} as const;

const collectionSchema = z.enum(COLLECTIONS);

const changesSchema = z.object(
  mapValues(recordSchemas, (schema) => z.array(schema).optional()),
) as z.ZodType<Changes, Changes>;

const refusalSchema = z.object({
  collection: collectionSchema,
  id: z.string(),
  reason: z.enum(['invalid', 'serverOwned']),
  message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const syncRoutes = {
  push: {
    method: 'POST',
    path: '/v1/sync/push',
    summary: 'Store changed records, last write winning',
    access: 'user',
    maxBodyBytes: SYNC_LIMITS.pushBytes,
    body: z.object({
      /** The device's pull cursor. */
      cursor: z.int().nonnegative(),
      /** Checked one by one, so that a bad record never blocks the rest. */
      changes: z
        .partialRecord(collectionSchema, z.array(z.unknown()))
        .refine(
          (changes) => sumBy(Object.values(changes), 'length') <= SYNC_LIMITS.pushRecords,
          `A push holds at most ${SYNC_LIMITS.pushRecords} records`,
        ),
    }),
    response: z.object({
      serverTime: z.int(),
      refused: z.array(refusalSchema),
      /** The stored row for each record that lost, or that the server changed. Take it as it is. */
      corrections: changesSchema,
      /** Past this push if the device had missed nothing, so it need not pull its own records. */
      cursor: z.int(),
    }),
  },
  pull: {
    method: 'POST',
    path: '/v1/sync/pull',
    summary: 'Read the records changed since a cursor',
    access: 'user',
    body: z.object({
      cursor: z.int().nonnegative(),
      /** The device's IANA zone. One that the server does not know is ignored. */
      timeZone: z.string().max(64),
      /** Also read the user's wearable services, and make the briefing if it is due. */
      refresh: z.boolean(),
    }),
    response: z.object({
      serverTime: z.int(),
      user: userSchema,
      changes: changesSchema,
      cursor: z.int(),
      hasMore: z.boolean(),
      /** Changes when a backup is restored. Earlier cursors are void, and pushes may be lost. */
      historyId: z.string(),
    }),
  },
} as const satisfies Record<string, Route>;
