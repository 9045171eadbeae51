import { sql, type BuildColumns } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  type PgColumnBuilderBase,
  type PgTable,
  type PgTableWithColumns,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../db/columns';

/** Compared byte by byte, which is faster than by the rules of the database's language. */
const asciiText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

const shared = {
  userId: owner(),
  /** This row's place in the order of its user's writes. */
  version: bigint({ mode: 'number' }).notNull(),
  /** The record's size as JSON, by which a pull cuts its pages. */
  jsonBytes: integer().notNull(),
  id: asciiText().notNull(),
  updatedAt: instant().notNull(),
  updatedBy: text().notNull(),
  deleted: boolean().notNull(),
};

type Fields = Record<string, PgColumnBuilderBase>;

type RecordTable<F extends Fields> = PgTableWithColumns<{
  name: string;
  schema: undefined;
  columns: BuildColumns<string, typeof shared & F, 'pg'>;
  dialect: 'pg';
}>;

/** A collection's table: one column for each field of its schema, from which its SQL is derived. */
export function recordTable<F extends Fields>(name: string, fields: F): RecordTable<F> {
  const columns: typeof shared = { ...shared, ...fields };
  const table: PgTable = pgTable(name, columns, ({ userId, id, version }) => [
    primaryKey({ name: `${name}_pkey`, columns: [userId, id] }),
    index(`${name}_by_version`).on(userId, version),
    ...('date' in fields ? [index(`${name}_by_date`).on(userId, sql`date`)] : []),
  ]);
  return table as RecordTable<F>;
}
