import type { SyncedRecord } from '@dawnline/core/sync/changes';
import type { Sql } from '../database/database';
import { rewindCursor } from './cursor';
import { EDITS_TOPIC, OUTBOX_TOPIC, type OutboxEntry } from './outbox';
import { forgetRecord, type Writer } from './record-writes';

export interface RefusedEdit extends Omit<OutboxEntry, 'body'> {
  record: SyncedRecord;
}

/** Edits that the server would not take. They stay on this device until the user decides. */
export async function refusedEdits(sql: Sql): Promise<RefusedEdit[]> {
  const entries = await sql.all<OutboxEntry>(
    `select position, collection, body from outbox cross join records using (collection, id)
     where refusal is not null order by position`,
  );
  return entries.map(({ body, ...entry }) => ({
    ...entry,
    record: JSON.parse(body) as SyncedRecord,
  }));
}

export async function retryRefusedEdits(writer: Writer): Promise<void> {
  await writer.run('update outbox set refusal = null where refusal is not null');
  writer.touch(OUTBOX_TOPIC);
  writer.touch(EDITS_TOPIC);
}

/** The next sync brings back the server's version of each record that has one. */
export async function discardRefusedEdits(writer: Writer): Promise<void> {
  for (const { collection, record } of await refusedEdits(writer)) {
    await forgetRecord(writer, collection, record);
  }
  await writer.run('delete from outbox where refusal is not null');
  await rewindCursor(writer);
  writer.touch(OUTBOX_TOPIC);
  writer.touch(EDITS_TOPIC);
}
