import type { RecordType } from 'react-native-health-connect';
import { readAll, type HealthConnect, type RecordOfType } from './library';
import { idOf, spanOf, type NativeRecord } from './map';

interface RecordChanges<Type extends RecordType> {
  records: RecordOfType<Type>[];
  deletedIds: string[];
  cursor: string;
}

/** Every page of changes since the token, or null if it has expired. */
export async function changesSince<Type extends RecordType>(
  library: HealthConnect,
  type: Type,
  token: string,
): Promise<RecordChanges<Type> | null> {
  const written = new Map<string, NativeRecord>();
  const deleted = new Set<string>();
  let cursor = token;
  for (let hasMore = true; hasMore;) {
    const page = await library.getChanges({ changesToken: cursor });
    if (page.changesTokenExpired) return null;
    for (const { record } of page.upsertionChanges) written.set(idOf(record), record);
    for (const { recordId } of page.deletionChanges) deleted.add(recordId);
    ({ hasMore, nextChangesToken: cursor } = page);
  }

  // The library loses the order of changes, so only the store knows whether such a record stands.
  for (const [id, record] of written) {
    if (!deleted.has(id)) continue;
    const { start } = spanOf(record);
    const standing = await readAll(library, type, { start, end: start + 1 });
    (standing.some((other) => idOf(other) === id) ? deleted : written).delete(id);
  }
  return {
    records: [...written.values()] as RecordOfType<Type>[],
    deletedIds: [...deleted],
    cursor,
  };
}
