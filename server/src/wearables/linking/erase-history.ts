import { MINUTE_MS } from '@dawnline/core/time/days';
import { sql } from 'drizzle-orm';
import { readRecordsWhere } from '../../sync/read-records';
import type { RecordWriter } from '../../sync/record-writer';
import type { GrantKey } from '../engine/grants';
import { removeRecords } from '../engine/stored-records';
import { untimedSleepDraft } from '../provider/drafts';

/** A tombstone keeps its record's fields, so each is emptied first, earlier tombstones included. */
export async function eraseHistory(
  writer: RecordWriter,
  { userId, provider }: GrantKey,
): Promise<void> {
  const ofProvider = sql`source = ${provider}`;
  const sleep = await readRecordsWhere(writer.tx, userId, 'sleep', ofProvider);
  const vitals = await readRecordsWhere(writer.tx, userId, 'vitals', ofProvider);
  const workouts = await readRecordsWhere(writer.tx, userId, 'workouts', ofProvider);
  await writer.save({
    sleep: sleep.map(({ id, date }) => ({ ...untimedSleepDraft(provider, date, 1), id })),
    vitals: vitals.map((vital) => ({ ...vital, value: 0, recordedAt: null, offsetMin: null })),
    workouts: workouts.map(({ id, source, date }) => ({
      id,
      source,
      date,
      writer: '',
      externalId: '',
      type: 'other',
      start: Date.parse(date),
      end: Date.parse(date) + MINUTE_MS,
      offsetMin: 0,
      durationMin: 1,
      distanceKm: null,
      avgHr: null,
      maxHr: null,
      kcal: null,
      deviceModel: null,
    })),
  });
  await removeRecords(
    writer,
    [...sleep, ...vitals, ...workouts].map(({ id }) => id),
  );
}
