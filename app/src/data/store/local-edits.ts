import { recordSchemas, type Collection } from '@dawnline/core/records/collections';
import { compiled } from '@dawnline/core/records/compiled';
import type { Draft } from '@dawnline/core/records/fields';
import { indexById, type SyncedRecord } from '@dawnline/core/sync/changes';
import type { Instant } from '@dawnline/core/time/zones';
import isEqual from 'lodash/isEqual.js';
import { lastClockReading, onServerClock, timeOfEdit, type ClockReading } from './clock';
import { EDITS_TOPIC, OUTBOX_TOPIC } from './outbox';
import { storedRecords } from './record-queries';
import { putRecords, type Writer } from './record-writes';

export interface Editor {
  deviceId: string;
  now: () => Instant;
}

type Edit = Draft<SyncedRecord>;

function changes(record: SyncedRecord, stored: SyncedRecord | undefined): boolean {
  const { updatedAt, updatedBy } = record;
  return !stored || !isEqual(record, { ...stored, updatedAt, updatedBy });
}

/** Stamps, stores and queues edits. One that changes nothing is dropped, so it overrides no one. */
export async function editRecords(
  writer: Writer,
  { deviceId, now }: Editor,
  collection: Collection,
  edits: readonly Edit[],
  { deleted }: { deleted: boolean },
): Promise<void> {
  if (edits.length === 0) return;
  const latest = indexById(edits);
  const stored = indexById(await storedRecords(writer, collection, [...latest.keys()]));
  const follows = (id: string): Instant => stored.get(id)?.updatedAt ?? 0;
  const editedAt = now();
  const stamp = onServerClock(editedAt, await lastClockReading.read(writer));

  const records = [...latest.values()]
    .map((edit) =>
      compiled(recordSchemas[collection]).parse({
        ...edit,
        deleted,
        updatedAt: Math.max(stamp, follows(edit.id) + 1),
        updatedBy: deviceId,
      }),
    )
    .filter((record) => changes(record, stored.get(record.id)));
  if (records.length === 0) return;

  await putRecords(writer, collection, records);
  // The stamp of an unchecked edit may be far off, so the next edit follows what that one followed.
  await writer.run(
    `insert or replace into outbox (collection, id, edited_at, follows, first_stamp)
     select ?, value ->> 0, ?, coalesce(earlier.follows, value ->> 1), value ->> 2
     from json_each(?) left join outbox as earlier
     on earlier.collection = ? and earlier.id = value ->> 0 and earlier.edited_at is not null`,
    collection,
    editedAt,
    JSON.stringify(records.map(({ id, updatedAt }) => [id, follows(id), updatedAt])),
    collection,
  );
  writer.touch(OUTBOX_TOPIC);
  writer.touch(EDITS_TOPIC);
}

/**
 * Gives every edit since the last reading its final stamp. That happens once and before the edit is
 * sent, so a repeated push never carries a later stamp than the first.
 */
export async function checkEditTimes(writer: Writer, reading: ClockReading): Promise<void> {
  const before = await lastClockReading.read(writer);
  await lastClockReading.write(writer, reading);
  const saves = await writer.all<{ editedAt: Instant; first: number; last: number }>(
    `select edited_at as editedAt, min(position) as first, max(position) as last
     from outbox where edited_at is not null group by edited_at`,
  );
  if (saves.length === 0) return;
  const timed = saves.map((save) => ({
    ...save,
    time: timeOfEdit(save.editedAt, before, reading),
  }));
  await writer.run(
    `with saves (first, last, edited_at, time) as materialized (
       select value ->> 'first', value ->> 'last', value ->> 'editedAt', value ->> 'time'
       from json_each(?)
     ), edits as materialized (
       select records.rowid as target, max(time, follows + 1) as stamp
       from saves cross join outbox
       on position between first and last and +outbox.edited_at = saves.edited_at
       cross join records using (collection, id)
       where first_stamp <> stamp
     )
     update records set body = json_set(body, '$.updatedAt', stamp)
     from edits where records.rowid = target`,
    JSON.stringify(timed),
  );
  await writer.run('update outbox set edited_at = null where edited_at is not null');
}
