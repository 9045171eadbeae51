import isEqual from 'lodash/isEqual.js';
import type { Refusal } from '../api/sync';
import type { Changes } from '../records/collections';
import type { Instant } from '../time/zones';
import { addChange, indexById, listChanges, type SyncedRecord } from './changes';
import { supersedes } from './last-write';
import { isServerOwned } from './ownership';
import type { ScreenedPush } from './screen-push';

export interface SettledPush {
  /** To be stored as they are. */
  writes: Changes;
  /** Whatever ends up stored that differs from what the device sent. */
  corrections: Changes;
  refused: Refusal[];
}

/** No edit was made after it arrived. It may still follow a stored one of the same millisecond. */
function withCappedStamp(
  record: SyncedRecord,
  stored: SyncedRecord | undefined,
  now: Instant,
): SyncedRecord {
  const cap = stored ? Math.max(now, stored.updatedAt + 1) : now;
  return record.updatedAt > cap ? { ...record, updatedAt: cap } : record;
}

/** Decides each record of a push. `stored` holds the rows, tombstones too, with the same ids. */
export function settlePush(
  { candidates, cleaned, refused }: ScreenedPush,
  stored: Changes,
  now: Instant,
): SettledPush {
  const settled: SettledPush = { writes: {}, corrections: {}, refused: [...refused] };
  for (const [collection, records] of listChanges(candidates)) {
    const storedById = indexById<SyncedRecord>(stored[collection]);
    for (const sent of records) {
      const held = storedById.get(sent.id);
      if (isServerOwned(collection, sent) || (held && isServerOwned(collection, held))) {
        const message = 'Only the server writes this record';
        settled.refused.push({ collection, id: sent.id, reason: 'serverOwned', message });
        if (held) addChange(settled.corrections, collection, held);
        continue;
      }
      const record = withCappedStamp(sent, held, now);
      const wasCapped = record !== sent;
      const repeatsCapped = wasCapped && isEqual({ ...sent, updatedAt: held?.updatedAt }, held);
      if (!held || (supersedes(record, held) && !repeatsCapped)) {
        addChange(settled.writes, collection, record);
        if (wasCapped || cleaned.has(sent)) addChange(settled.corrections, collection, record);
      } else if (cleaned.has(sent) || !isEqual(sent, held)) {
        addChange(settled.corrections, collection, held);
      }
    }
  }
  return settled;
}
