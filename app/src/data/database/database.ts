import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import type { SqliteConnection, SqlValue } from './sqlite';

export interface Sql {
  run: (source: string, ...params: SqlValue[]) => Promise<unknown>;
  all: <Row>(source: string, ...params: SqlValue[]) => Promise<Row[]>;
  /** Runs several statements. */
  script: (source: string) => Promise<void>;
}

/** Work takes turns on the one connection, so nothing sees or joins another's transaction. */
export interface Database {
  read: <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;
  transaction: <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;
  close: () => Promise<void>;
}

export function databaseOn(connection: SqliteConnection): Database {
  const inTurn = pLimit(1);
  let isOpen = true;
  const sql: Sql = {
    run: (source, ...params) => connection.runAsync(source, params),
    all: (source, ...params) => connection.getAllAsync(source, params),
    script: (source) => connection.execAsync(source),
  };

  const read: Database['read'] = (work) =>
    isOpen ? inTurn(work, sql) : Promise.reject(new Error('This account’s database is closed'));

  return {
    read,
    transaction: (work) =>
      read(async () => {
        await sql.script('begin immediate');
        try {
          const result = await work(sql);
          await sql.script('commit');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already. withTransactionAsync would then throw
          // the failed rollback in place of the cause.
          await sql.script('rollback').catch(noop);
          throw error;
        }
      }),
    close() {
      isOpen = false;
      return inTurn(() => connection.closeAsync());
    },
  };
}
