// Records move in thousands, and Drizzle's builders spend more on each value than PostgreSQL does.
// So these statements are derived from the tables, and a batch travels as one parameter.
import type { Changes, Collection } from '@dawnline/core/records/collections';
import { listChanges, type SyncedRecord } from '@dawnline/core/sync/changes';
import { getTableColumns, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import mapValues from 'lodash/mapValues.js';
import { users } from '../accounts/tables';
import { TABLE_OF } from './collection-table';

type Phrase = (field: string, column: string, type: string) => string;

const COLUMN_LISTS = mapValues(TABLE_OF, (table: Table) => {
  const { userId, version, jsonBytes, ...fields }: Record<string, Column> = getTableColumns(table);
  const list = (phrase: Phrase): SQL =>
    sql.raw(
      Object.entries(fields)
        .map(([field, column]) =>
          phrase(`"${field}"`, `"${toSnakeCase(field)}"`, column.getSQLType()),
        )
        .join(', '),
    );
  return {
    names: list((_field, column) => column),
    typed: list((field, _column, type) => `${field} ${type}`),
    replaced: list((_field, column) => `${column} = excluded.${column}`),
    renamed: list((field, column) => `${column} as ${field}`),
    // The driver reads a bigint as a string, and a float8 as a number.
    selected: list(
      (field, column, type) => `${column}${type === 'bigint' ? '::float8' : ''} as ${field}`,
    ),
  };
});

export function selectRecords(userId: string, collection: Collection, where: SQL): SQL {
  return sql`
    select ${COLUMN_LISTS[collection].selected} from ${TABLE_OF[collection]}
    where user_id = ${userId} and (${where})`;
}

/** The same records as one JSON array in the text column `json`. No match gives no row. */
export function selectRecordsJson(userId: string, collection: Collection, where: SQL): SQL {
  return sql`
    select ${collection}::text as collection,
      '[' || string_agg(row_to_json(record)::text, ',') || ']' as json
    from (
      select ${COLUMN_LISTS[collection].renamed} from ${TABLE_OF[collection]}
      where user_id = ${userId} and (${where})
    ) as record
    having count(*) > 0`;
}

function upsertRecords(
  userId: string,
  collection: Collection,
  records: readonly SyncedRecord[],
  lastVersion: number,
  areAllNew: boolean,
): SQL {
  const { names, typed, replaced } = COLUMN_LISTS[collection];
  const texts = records.map((record) => JSON.stringify(record));
  const sizes = texts.map((text) => Buffer.byteLength(text));
  const insert = sql`
    insert into ${TABLE_OF[collection]} (user_id, version, json_bytes, ${names})
    select ${userId}, * from rows from (
      generate_series(${lastVersion + 1}::bigint, ${lastVersion + records.length}),
      unnest(${`{${sizes.join()}}`}::integer[]),
      json_to_recordset(${`[${texts.join()}]`}) as (${typed})
    )`;
  // Allowing for a conflict costs PostgreSQL a second look at the key for every row.
  if (areAllNew) return insert;
  return sql`${insert}
    on conflict (user_id, id) do update
    set version = excluded.version, json_bytes = excluded.json_bytes, ${replaced}`;
}

/** One statement that numbers the records after `lastVersion`. No id may occur twice. */
export function upsertChanges(
  userId: string,
  changes: Changes,
  replaced: Changes,
  lastVersion: number,
): { statement: SQL; version: number } {
  let version = lastVersion;
  const upserts = listChanges(changes).map(([collection, records]) => {
    const upsert = upsertRecords(
      userId,
      collection,
      records,
      version,
      !replaced[collection]?.length,
    );
    version += records.length;
    return sql`${sql.identifier(`new_${collection}`)} as (${upsert})`;
  });
  const statement = sql`
    with ${sql.join(upserts, sql`, `)}
    update ${users} set version = ${version} where id = ${userId}`;
  return { statement, version };
}
