import type { Collection, RecordOf } from '@dawnline/core/records/collections';
import type { Envelope } from '@dawnline/core/records/fields';
import type { LocalDate } from '@dawnline/core/time/days';
import { and, eq, lte, not } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import type { Executor } from '../db/database';
import { TABLE_OF } from '../sync/collection-table';
import { readRecords, readRecordsById } from '../sync/read-records';
import { dailySummaries } from '../sync/tables/summary-tables';
import type { Pages } from './document';
import { withLoads } from './workouts';

const PAGE_RECORDS = 1000;

/** Settings are part of `user`. A new collection fails to compile until it is named here. */
const LIST_NAMES: Record<Exclude<Collection, 'settings' | 'workouts'>, string> = {
  connections: 'sourceConnections',
  sleep: 'sleepSessions',
  vitals: 'vitalSamples',
  meals: 'meals',
  habits: 'habits',
  habitEntries: 'habitEntries',
  briefings: 'briefings',
  messages: 'chatMessages',
};

function exported(userId: string, { id, updatedBy, deleted, ...fields }: Envelope): object {
  return { id, userId, ...fields };
}

/** Each page is its own query, so a slow download holds no connection. */
async function* recordPages(executor: Executor, userId: string, collection: Collection): Pages {
  const table = TABLE_OF[collection];
  const live = await executor
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.userId, userId), not(table.deleted)))
    .orderBy('date' in table ? table.date : table.version, table.version);
  for (const page of chunk(live, PAGE_RECORDS)) {
    const ids = page.map(({ id }) => id);
    const records: RecordOf<Collection>[] = await readRecordsById(
      executor,
      userId,
      collection,
      ids,
    );
    const byId = new Map(records.map((record) => [record.id, exported(userId, record)]));
    yield ids.flatMap((id) => byId.get(id) ?? []);
  }
}

async function* workoutPages(executor: Executor, userId: string, maxHr: number): Pages {
  const workouts = sortBy(await readRecords(executor, userId, 'workouts'), 'start', 'id');
  yield withLoads(workouts, maxHr).map((workout) => exported(userId, workout));
}

/** Load carries stored summaries up to a month past today, and those days have not happened. */
async function* summaryPages(executor: Executor, userId: string, today: LocalDate): Pages {
  const rows = await executor
    .select()
    .from(dailySummaries)
    .where(and(eq(dailySummaries.userId, userId), lte(dailySummaries.date, today)))
    .orderBy(dailySummaries.date);
  yield rows.map(({ summary }) => ({ userId, ...summary }));
}

export function listsOf(
  executor: Executor,
  userId: string,
  { maxHr, today }: { maxHr: number; today: LocalDate },
): Record<string, Pages> {
  const stored = Object.entries(LIST_NAMES).map(
    ([collection, name]) =>
      [name, recordPages(executor, userId, collection as Collection)] as const,
  );
  return {
    dailySummaries: summaryPages(executor, userId, today),
    workouts: workoutPages(executor, userId, maxHr),
    ...Object.fromEntries(stored),
  };
}
