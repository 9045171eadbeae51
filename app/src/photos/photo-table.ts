import type { Sql } from '@/data/database/database';

/** `stored` is on the server too. */
export type PhotoState = 'unsent' | 'refused' | 'stored';

const LIVE_MEAL = `collection = 'meals' and deleted = 0`;

export const PHOTO_TABLES = `
  -- The photo files on this device, in the order they were last marked.
  create table photos (position integer primary key, key text not null unique, state text not null);
  create index meals_by_photo on records (body ->> 'photoKey') where ${LIVE_MEAL};
`;

/** A photo that was abandoned, replaced or deleted before its upload never leaves the device. */
const ONLY_COPY = `state <> 'stored' and exists (
  select 1 from records indexed by meals_by_photo where ${LIVE_MEAL} and body ->> 'photoKey' = +key)`;

async function keysWhere(sql: Sql, rest: string): Promise<string[]> {
  const rows = await sql.all<{ key: string }>(`select key from photos where ${rest}`);
  return rows.map(({ key }) => key);
}

export async function markPhoto(sql: Sql, key: string, state: PhotoState): Promise<void> {
  await sql.run('insert or replace into photos (key, state) values (?, ?)', key, state);
}

export async function markPhotosUnsent(sql: Sql): Promise<void> {
  await sql.run("update photos set state = 'unsent' where state = 'stored'");
}

export async function forgetPhoto(sql: Sql, key: string): Promise<void> {
  await sql.run('delete from photos where key = ?', key);
}

export function photosToUpload(sql: Sql): Promise<string[]> {
  return keysWhere(sql, `state = 'unsent' and ${ONLY_COPY} order by position`);
}

export async function countUnsentPhotos(sql: Sql): Promise<number> {
  return (await keysWhere(sql, ONLY_COPY)).length;
}

/** Those that the device can do without, less the newest `keep`. */
export function sparePhotos(sql: Sql, keep: number): Promise<string[]> {
  return keysWhere(sql, `not (${ONLY_COPY}) order by position desc limit -1 offset ${keep}`);
}
