import { COLLECTIONS, type Changes, type Collection, type RecordOf } from '../records/collections';

export type SyncedRecord = RecordOf<Collection>;

/** The collections that hold something, each with its records. */
export function listChanges(changes: Changes): [Collection, SyncedRecord[]][] {
  return COLLECTIONS.flatMap((collection): [Collection, SyncedRecord[]][] => {
    const records = changes[collection];
    return records?.length ? [[collection, records]] : [];
  });
}

export function addChange<C extends Collection>(
  changes: Changes,
  collection: C,
  record: RecordOf<C>,
): void {
  const lists: Partial<Record<Collection, SyncedRecord[]>> = changes;
  const list: SyncedRecord[] = (lists[collection] ??= []);
  list.push(record);
}

export function indexById<T extends { id: string }>(records: readonly T[] = []): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
