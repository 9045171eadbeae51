import { DAY_MS } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import type { Sql } from '@/data/database/database';
import type { SqlValue } from '@/data/database/sqlite';
import type { Sample } from '../samples';
import type { Stream } from '../source';
import { packSamples, unpackSamples } from './packed-samples';

const IN_LIST = 'in (select value from json_each(?))';
const ROWS_AT_ONCE = 300;

function dayOf(instant: number): number {
  return Math.floor(instant / DAY_MS);
}

async function samplesOfDays(
  sql: Sql,
  stream: Stream,
  days: string,
  ...params: SqlValue[]
): Promise<Sample[]> {
  const rows = await sql.all<{ samples: string }>(
    `select samples from health_days where stream = ? and day ${days}`,
    stream,
    ...params,
  );
  return rows.flatMap(({ samples }) => unpackSamples(samples));
}

export async function samplesStartingIn(sql: Sql, stream: Stream, span: Span): Promise<Sample[]> {
  const near = await samplesOfDays(
    sql,
    stream,
    'between ? and ?',
    dayOf(span.start),
    dayOf(span.end),
  );
  return near.filter(({ start }) => start >= span.start && start < span.end);
}

export async function samplesById(sql: Sql, stream: Stream, ids: string[]): Promise<Sample[]> {
  const theirDays = `in (select day from json_each(?) cross join health_ids
                         on health_ids.stream = ? and health_ids.id = value)`;
  const near = await samplesOfDays(sql, stream, theirDays, JSON.stringify(ids), stream);
  if (near.length === 0) return [];
  const wanted = new Set(ids);
  return near.filter(({ id }) => wanted.has(id));
}

export async function replaceSamples(
  sql: Sql,
  stream: Stream,
  outgoing: Sample[],
  incoming: Sample[],
): Promise<void> {
  const run = (statement: string, json: unknown): Promise<unknown> =>
    sql.run(statement, stream, JSON.stringify(json));
  const gone = new Set(outgoing.map(({ id }) => id));
  const days = [...new Set([...outgoing, ...incoming].map(({ start }) => dayOf(start)))];
  const held = await samplesOfDays(sql, stream, IN_LIST, JSON.stringify(days));
  const byDay = groupBy([...held.filter(({ id }) => !gone.has(id)), ...incoming], ({ start }) =>
    dayOf(start),
  );

  const emptied = days.filter((day) => !byDay[day]);
  if (emptied.length > 0)
    await run(`delete from health_days where stream = ? and day ${IN_LIST}`, emptied);
  // Bound as text, which spares SQLite from parsing every sample.
  for (const rows of chunk(Object.entries(byDay), ROWS_AT_ONCE)) {
    await sql.run(
      `insert or replace into health_days values ${rows.map(() => '(?, ?, ?)').join()}`,
      ...rows.flatMap(([day, samples]) => [stream, day, packSamples(samples)]),
    );
  }
  if (gone.size > 0)
    await run(`delete from health_ids where stream = ? and id ${IN_LIST}`, [...gone]);
  await run(
    `insert or ignore into health_ids
     select ?, ids.value, days.key from json_each(?) as days, json_each(days.value) as ids`,
    mapValues(byDay, (samples) => samples.map(({ id }) => id)),
  );
}

/** By id, so that an item read twice counts once. */
export async function noteSkipped(sql: Sql, skippedIds: string[]): Promise<void> {
  if (skippedIds.length === 0) return;
  await sql.run(
    'insert or ignore into health_skipped select value from json_each(?)',
    JSON.stringify(skippedIds),
  );
}

export async function countSkipped(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ count: number }>('select count(*) as count from health_skipped');
  return row?.count ?? 0;
}

export function forgetSamples(sql: Sql): Promise<void> {
  return sql.script('delete from health_days; delete from health_ids; delete from health_skipped');
}
