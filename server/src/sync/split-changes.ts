import type { Changes } from '@dawnline/core/records/collections';
import { addChange, listChanges } from '@dawnline/core/sync/changes';

/** Serializing this many records takes about as long as another round trip. */
const MAX_FIRST_PART_RECORD_COUNT = 400;

/** PostgreSQL takes about four times as long to insert a record as Node takes to serialize it. */
const GROWTH_FACTOR = 4;

/**
 * Splits changes into parts of increasing size, and keeps their order. PostgreSQL then waits only
 * for the small first part to be serialized, and inserts the largest while summaries are derived.
 */
export function splitForPipelining(changes: Changes): Changes[] {
  const entries = listChanges(changes).flatMap(([collection, records]) =>
    records.map((record) => ({ collection, record })),
  );
  if (entries.length <= MAX_FIRST_PART_RECORD_COUNT) return [changes];
  const head: Changes = {};
  const tail: Changes = {};
  for (const [index, { collection, record }] of entries.entries()) {
    const part = index < entries.length / GROWTH_FACTOR ? head : tail;
    addChange(part, collection, record);
  }
  return [...splitForPipelining(head), tail];
}
