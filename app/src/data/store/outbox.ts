import type { Refusal } from '@dawnline/core/api/sync';
import type { Collection } from '@dawnline/core/records/collections';
import type { Sql } from '../database/database';
import type { Writer } from './record-writes';

/** Touched whenever the outbox changes. */
export const OUTBOX_TOPIC = 'outbox';

/** Touched when there is something new to send, which starts a sync. */
export const EDITS_TOPIC = 'edits';

export interface OutboxEntry {
  position: number;
  collection: Collection;
  /** The record as JSON. */
  body: string;
}

interface BatchLimits {
  records: number;
  bytes: number;
}

/** Edits that exist only on this device, refused ones included. */
export async function countUnsentEdits(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ count: number }>('select count(*) as count from outbox');
  return row?.count ?? 0;
}

export async function hasEditsToSend(sql: Sql): Promise<boolean> {
  return (await sql.all('select 1 from outbox where refusal is null limit 1')).length > 0;
}

/** The oldest edits that are ready to go and fit the limits. The first goes whatever its size. */
export function nextBatch(
  sql: Sql,
  limits: BatchLimits,
  afterPosition = 0,
): Promise<OutboxEntry[]> {
  return sql.all(
    `with oldest as (
       select position, records.rowid as target, octet_length(body) + 1 as bytes
       from outbox cross join records using (collection, id)
       where position > ? and edited_at is null and refusal is null order by position limit ?
     ), measured as (select *, sum(bytes) over (order by position) as total from oldest)
     select position, collection, body from measured cross join records on records.rowid = target
     where total <= max(?, bytes) order by position`,
    afterPosition,
    limits.records,
    limits.bytes,
  );
}

/** Goes by position, so a record that was edited again during the push stays queued. */
export async function settleBatch(
  writer: Writer,
  batch: readonly OutboxEntry[],
  refused: readonly Refusal[],
): Promise<void> {
  const positions = JSON.stringify(batch.map(({ position }) => position));
  if (refused.length > 0) {
    await writer.run(
      `update outbox set refusal = refused.value ->> 'reason' from json_each(?) as refused
       where collection = refused.value ->> 'collection' and outbox.id = refused.value ->> 'id'
         and +position in (select value from json_each(?))`,
      JSON.stringify(refused),
      positions,
    );
  }
  await writer.run(
    'delete from outbox where refusal is null and position in (select value from json_each(?))',
    positions,
  );
  writer.touch(OUTBOX_TOPIC);
}
