import type { Span } from '@dawnline/core/time/spans';
import type { Sql } from '@/data/database/database';
import type { SqlValue } from '@/data/database/sqlite';
import type { Batch, Sample } from '../samples';
import type { Stream } from '../source';

const IN_LIST = 'id in (select value from json_each(?))';

async function select(
  sql: Sql,
  stream: Stream,
  where: string,
  ...params: SqlValue[]
): Promise<Sample[]> {
  const rows = await sql.all<{ body: string }>(
    `select body from health_samples where stream = ? and ${where}`,
    stream,
    ...params,
  );
  return rows.map(({ body }) => JSON.parse(body) as Sample);
}

export function samplesStartingIn(sql: Sql, stream: Stream, span: Span): Promise<Sample[]> {
  return select(sql, stream, 'start >= ? and start < ?', span.start, span.end);
}

export function samplesById(sql: Sql, stream: Stream, ids: string[]): Promise<Sample[]> {
  return select(sql, stream, IN_LIST, JSON.stringify(ids));
}

export async function replaceSamples(
  sql: Sql,
  stream: Stream,
  outgoing: Sample[],
  incoming: Sample[],
): Promise<void> {
  const outgoingIds = JSON.stringify(outgoing.map(({ id }) => id));
  await sql.run(`delete from health_samples where stream = ? and ${IN_LIST}`, stream, outgoingIds);
  await sql.run(
    "insert or replace into health_samples select ?, value ->> 'id', value ->> 'start', value from json_each(?)",
    stream,
    JSON.stringify(incoming),
  );
}

/** By id, so that an item read twice counts once. */
export async function noteSkipped(sql: Sql, { skippedIds }: Batch): Promise<void> {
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
  return sql.script('delete from health_samples; delete from health_skipped');
}
