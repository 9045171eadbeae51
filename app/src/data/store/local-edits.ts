import {
  COLLECTIONS,
  recordSchemas,
  type Collection,
  type Drafts,
} from '@dawnline/core/records/collections';
import { compiled } from '@dawnline/core/records/compiled';
import type { Draft, Envelope } from '@dawnline/core/records/fields';
import { indexById, type SyncedRecord } from '@dawnline/core/sync/changes';
import type { Instant } from '@dawnline/core/time/zones';
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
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

interface OutboxRow {
  collection: Collection;
  record: SyncedRecord;
  /** The `updatedAt` of the version that was edited, or 0 for a new record. */
  follows: Instant;
}

/** Applies `envelope` to `edits`, and stores those that differ from the stored record. */
async function storeEdits(
  writer: Writer,
  collection: Collection,
  edits: readonly Edit[],
  envelope: Omit<Envelope, 'id'>,
): Promise<OutboxRow[]> {
  const latest = indexById(edits);
  const stored = indexById(await storedRecords(writer, collection, [...latest.keys()]));
  const getStoredUpdatedAt = (id: string): Instant => stored.get(id)?.updatedAt ?? 0;
  const records = [...latest.values()]
    .map((edit) =>
      compiled(recordSchemas[collection]).parse({
        ...edit,
        deleted: envelope.deleted,
        updatedAt: Math.max(envelope.updatedAt, getStoredUpdatedAt(edit.id) + 1),
        updatedBy: envelope.updatedBy,
      }),
    )
    .filter((record) => changes(record, stored.get(record.id)));
  await putRecords(writer, collection, records);
  return records.map((record) => ({ collection, record, follows: getStoredUpdatedAt(record.id) }));
}

async function queueEdits(writer: Writer, rows: OutboxRow[], editedAt: Instant): Promise<void> {
  if (rows.length === 0) return;
  // In date order, consecutive push batches share few dates, so the server derives each summary once.
  const entries = sortBy(rows, ({ record }) => ('date' in record ? record.date : '')).map(
    ({ collection, record, follows }) => [collection, record.id, follows, record.updatedAt],
  );
  // The stamp of an unchecked edit may be far off, so the next edit follows what that one followed.
  await writer.run(
    `insert or replace into outbox (collection, id, edited_at, follows, first_stamp)
     select value ->> 0, value ->> 1, ?, coalesce(earlier.follows, value ->> 2), value ->> 3
     from json_each(?) left join outbox as earlier
     on earlier.collection = value ->> 0 and earlier.id = value ->> 1
       and earlier.edited_at is not null`,
    editedAt,
    JSON.stringify(entries),
  );
  writer.touch(OUTBOX_TOPIC);
  writer.touch(EDITS_TOPIC);
}

/** Stores `drafts` and queues them. A no-op edit is dropped, so it cannot overwrite a remote one. */
export async function editRecords(
  writer: Writer,
  { deviceId, now }: Editor,
  drafts: Drafts,
  { deleted }: { deleted: boolean },
): Promise<void> {
  const collections = COLLECTIONS.filter((collection) => drafts[collection]?.length);
  if (collections.length === 0) return;
  const editedAt = now();
  const updatedAt = onServerClock(editedAt, await lastClockReading.read(writer));
  const envelope = { updatedAt, updatedBy: deviceId, deleted };
  let rows: OutboxRow[] = [];
  for (const collection of collections) {
    rows = rows.concat(await storeEdits(writer, collection, drafts[collection] ?? [], envelope));
  }
  await queueEdits(writer, rows, editedAt);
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
