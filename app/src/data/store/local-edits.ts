import { recordSchemas, type Collection } from '@dawnline/core/records/collections';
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
      recordSchemas[collection].parse({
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
    `insert or replace into outbox (collection, id, edited_at, follows)
     select ?, value ->> 0, ?, coalesce(earlier.follows, value ->> 1)
     from json_each(?) left join outbox as earlier
     on earlier.collection = ? and earlier.id = value ->> 0 and earlier.edited_at is not null`,
    collection,
    editedAt,
    JSON.stringify(records.map(({ id }) => [id, follows(id)])),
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
  const unchecked = await writer.all<{ position: number; editedAt: Instant; follows: Instant }>(
    'select position, edited_at as editedAt, follows from outbox where edited_at is not null',
  );
  if (unchecked.length === 0) return;
  const stamps = unchecked.map(({ position, editedAt, follows }) => [
    position,
    Math.max(timeOfEdit(editedAt, before, reading), follows + 1),
  ]);
  await writer.run(
    `with edits as materialized (
       select records.rowid as target, value ->> 1 as stamp
       from json_each(?) cross join outbox on position = value ->> 0
       cross join records on records.collection = outbox.collection and records.id = outbox.id
       where body ->> 'updatedAt' <> value ->> 1
     )
     update records set body = json_set(body, '$.updatedAt', stamp)
     from edits where records.rowid = target`,
    JSON.stringify(stamps),
  );
  await writer.run('update outbox set edited_at = null where edited_at is not null');
}
