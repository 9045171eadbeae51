import { SYNC_LIMITS } from '@dawnline/core/api/sync';
import { COLLECTIONS, type Collection } from '@dawnline/core/records/collections';
import { sql } from 'drizzle-orm';
import { inTransaction, type Database, type Executor } from '../db/database';
import { TABLE_OF } from './collection-table';
import { readCollectionsJson, type RecordFilters } from './read-records';

type Share = { collection: Collection; lastVersion: number };

/** The collections that the next page draws on, and how far. It always holds one record. */
async function planPage(tx: Executor, userId: string, cursor: number): Promise<Share[]> {
  const { pullRecords, pullBytes } = SYNC_LIMITS;
  const waiting = COLLECTIONS.map(
    (collection) => sql`(
      select ${collection}::text as collection, version, json_bytes from ${TABLE_OF[collection]}
      where user_id = ${userId} and version > ${cursor} order by version limit ${pullRecords})`,
  );
  const { rows } = await tx.execute<Share>(sql`
    with next as (${sql.join(waiting, sql` union all `)} order by version limit ${pullRecords}),
    sized as (select *, sum(json_bytes) over (order by version) as total from next)
    select collection, max(version)::float8 as "lastVersion" from sized
    where total <= ${pullBytes} or total = json_bytes
    group by collection`);
  return rows;
}

/** The oldest changes past a cursor. One snapshot serves all tables, so that none is skipped. */
export function readPage(
  database: Database,
  userId: string,
  cursor: number,
): Promise<{ changesJson: string; cursor: number }> {
  return inTransaction(
    database,
    async (tx) => {
      const shares = await planPage(tx, userId, cursor);
      const filters: RecordFilters = {};
      for (const { collection, lastVersion } of shares) {
        filters[collection] = sql`version > ${cursor} and version <= ${lastVersion}`;
      }
      return {
        changesJson: await readCollectionsJson(tx, userId, filters),
        cursor: Math.max(cursor, ...shares.map((share) => share.lastVersion)),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
