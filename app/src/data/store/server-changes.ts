import type { Changes, Collection } from '@dawnline/core/records/collections';
import type { Envelope } from '@dawnline/core/records/fields';
import { indexById, listChanges, type SyncedRecord } from '@dawnline/core/sync/changes';
import { supersedes } from '@dawnline/core/sync/last-write';
import type { Sql } from '../database/database';
import { OUTBOX_TOPIC } from './outbox';
import { putRecords, type Writer } from './record-writes';

type EditVersion = Omit<Envelope, 'deleted'>;

/** `updatedAt` and `updatedBy` of each queued edit whose id is in `incoming`. */
async function readUnsentVersions(
  sql: Sql,
  collection: Collection,
  incoming: readonly SyncedRecord[],
): Promise<EditVersion[]> {
  // The outbox is usually empty, which saves a lookup for each of a page's thousands of ids.
  const queuedRows = await sql.all('select 1 from outbox where collection = ? limit 1', collection);
  if (queuedRows.length === 0) return [];
  return sql.all(
    `select id, body ->> 'updatedAt' as updatedAt, body ->> 'updatedBy' as updatedBy
     from outbox cross join records using (collection, id)
     where collection = ? and id in (select value from json_each(?))`,
    collection,
    JSON.stringify(incoming.map(({ id }) => id)),
  );
}

async function applyCollection(
  writer: Writer,
  collection: Collection,
  incoming: readonly SyncedRecord[],
): Promise<void> {
  const unsentById = indexById(await readUnsentVersions(writer, collection, incoming));
  const taken = incoming.filter((record) => {
    const edit = unsentById.get(record.id);
    return !edit || !supersedes(edit, record);
  });
  await putRecords(writer, collection, taken);

  const overtaken = taken.filter(({ id }) => unsentById.has(id));
  if (overtaken.length === 0) return;
  await writer.run(
    'delete from outbox where collection = ? and id in (select value from json_each(?))',
    collection,
    JSON.stringify(overtaken.map(({ id }) => id)),
  );
  writer.touch(OUTBOX_TOPIC);
}

/** The server's copy replaces ours, unless ours is a later edit that has yet to be sent. */
export async function applyServerChanges(writer: Writer, changes: Changes): Promise<void> {
  for (const [collection, incoming] of listChanges(changes)) {
    await applyCollection(writer, collection, incoming);
  }
}
