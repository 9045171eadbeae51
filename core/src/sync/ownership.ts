import type { Collection } from '../records/collections';
import { isWearableProvider } from '../sources/providers';
import type { SyncedRecord } from './changes';

/** The `updatedBy` of what the server writes. */
export const SERVER_WRITER = 'server';

/** Briefings, the chat and whatever comes from a wearable service are written by the server alone. */
export function isServerOwned(collection: Collection, record: SyncedRecord): boolean {
  if (collection === 'briefings' || collection === 'messages') return true;
  if ('provider' in record) return [record.provider, record.id].some(isWearableProvider);
  return 'source' in record && isWearableProvider(record.source);
}
