import type { HealthDrafts } from '@dawnline/core/records/collections';
import type { DateRange } from '@dawnline/core/time/days';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { readRecordsWhere } from '../../sync/read-records';
import type { RecordWriter } from '../../sync/record-writer';
import { mapContext, type MapContext } from '../provider/map-context';
import { withMargin } from '../provider/ranges';
import type { Reading } from '../provider/reading';
import type { GrantKey } from './grants';
import type { Lease } from './lease';
import { keepOnly } from './reconcile';
import type { SyncState } from './sync-state';

const HEALTH_COLLECTIONS = ['sleep', 'vitals', 'workouts'] as const;

export async function storedFrom(
  executor: Executor,
  { userId, provider }: GrantKey,
  range?: DateRange,
): Promise<HealthDrafts> {
  const where = sql`not deleted and source = ${provider}`;
  if (range) where.append(sql` and date between ${range.from} and ${range.to}`);
  return {
    sleep: await readRecordsWhere(executor, userId, 'sleep', where),
    vitals: await readRecordsWhere(executor, userId, 'vitals', where),
    workouts: await readRecordsWhere(executor, userId, 'workouts', where),
  };
}

function ofThisAccount(drafts: HealthDrafts, { firstDate }: SyncState): HealthDrafts {
  return keepOnly(drafts, ({ date }) => date >= (firstDate ?? ''));
}

export async function contextFor(
  executor: Executor,
  { grant, situation }: Lease,
  range: DateRange,
): Promise<MapContext> {
  const stored = await storedFrom(executor, grant, withMargin(range));
  return mapContext(situation.timeZone, ofThisAccount(stored, grant.state));
}

export async function storeReading(
  writer: RecordWriter,
  reading: Reading,
  state: SyncState,
): Promise<void> {
  await writer.save(ofThisAccount(reading, state));
  await removeRecords(writer, reading.removed);
}

/** A wearable record's id names its kind, so no two collections share one. */
export async function removeRecords(writer: RecordWriter, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const collection of HEALTH_COLLECTIONS) await writer.remove(collection, ids);
}
