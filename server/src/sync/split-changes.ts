import type { Changes } from '@dawnline/core/records/collections';
import { addChange, listChanges } from '@dawnline/core/sync/changes';

const FIRST_PART_RECORD_COUNT = 200;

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
  const parts: Changes[] = [];
  for (let size = FIRST_PART_RECORD_COUNT; entries.length > 0; size *= GROWTH_FACTOR) {
    const part: Changes = {};
    for (const { collection, record } of entries.splice(0, size))
      addChange(part, collection, record);
    parts.push(part);
  }
  return parts;
}
