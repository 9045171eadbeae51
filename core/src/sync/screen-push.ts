import { z } from 'zod';
import { describeIssue } from '../api/issues';
import type { Refusal } from '../api/sync';
import { COLLECTIONS, recordSchemas, type Changes, type Collection } from '../records/collections';
import { compiled } from '../records/compiled';
import { addChange, type SyncedRecord } from './changes';
import { supersedes } from './last-write';

export interface ScreenedPush {
  /** Valid records, one for each id. */
  candidates: Changes;
  /** The candidates whose text had to be cleaned, so that they differ from what the device holds. */
  cleaned: Set<SyncedRecord>;
  refused: Refusal[];
}

const claimedIdSchema = z.object({ id: z.string() }).catch({ id: '' });

function wasCleaned(sent: Record<string, unknown>, record: Record<string, unknown>): boolean {
  for (const field in record) {
    if (typeof record[field] === 'string' && record[field] !== sent[field]) return true;
  }
  return false;
}

/** The half of a push that needs no stored data. `settlePush` is the other. */
export function screenPush(changes: Partial<Record<Collection, unknown[]>>): ScreenedPush {
  const screened: ScreenedPush = { candidates: {}, cleaned: new Set(), refused: [] };
  for (const collection of COLLECTIONS) {
    const latest = new Map<string, SyncedRecord>();
    for (const sent of changes[collection] ?? []) {
      const parsed = compiled(recordSchemas[collection]).safeParse(sent);
      if (!parsed.success) {
        const { id } = claimedIdSchema.parse(sent);
        const message = describeIssue(parsed.error);
        screened.refused.push({ collection, id, reason: 'invalid', message });
        continue;
      }
      const record = parsed.data;
      const rival = latest.get(record.id);
      if (!rival || supersedes(record, rival)) latest.set(record.id, record);
      if (wasCleaned(sent as SyncedRecord, record)) screened.cleaned.add(record);
    }
    for (const record of latest.values()) addChange(screened.candidates, collection, record);
  }
  return screened;
}
