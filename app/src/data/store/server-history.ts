import { COLLECTIONS } from '@dawnline/core/records/collections';
import type { SyncedRecord } from '@dawnline/core/sync/changes';
import { isServerOwned } from '@dawnline/core/sync/ownership';
import { z } from 'zod';
import { rewindCursor } from './cursor';
import { localValue } from './local-values';
import { EDITS_TOPIC, OUTBOX_TOPIC } from './outbox';
import type { Writer } from './record-writes';

/** The server's history that the cursor points into. */
export const knownHistoryId = localValue('historyId', z.string());

/**
 * For a server that has lost writes which it acknowledged. Records keep their stamps, so none
 * overrides a later edit, and reading everything again unqueues those that the server still has.
 */
export async function requeueEverything(writer: Writer): Promise<void> {
  for (const collection of COLLECTIONS) {
    const rows = await writer.all<{ body: string }>(
      'select body from records where collection = ?',
      collection,
    );
    const ids = rows
      .map(({ body }) => JSON.parse(body) as SyncedRecord)
      .filter((record) => !isServerOwned(collection, record))
      .map(({ id }) => id);
    await writer.run(
      'insert or ignore into outbox (collection, id, follows) select ?, value, 0 from json_each(?)',
      collection,
      JSON.stringify(ids),
    );
  }
  await rewindCursor(writer);
  writer.touch(OUTBOX_TOPIC);
  writer.touch(EDITS_TOPIC);
}
