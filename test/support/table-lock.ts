import pg from 'pg';
import { waitUntil } from './wait-until';

const OTHERS = `from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;

/** Stops whatever writes (or also reads) a table at that very point, to force an order of events. */
export async function lockTable(databaseUrl: string, table: string, { reads = false } = {}) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(`begin; lock table ${table} in ${reads ? 'access exclusive' : 'share'} mode`);

  async function overOthers(statement: string): Promise<number> {
    await client.query('select pg_stat_clear_snapshot()');
    return (await client.query(statement)).rows.length;
  }

  return {
    untilWaiting: (count: number) =>
      waitUntil(
        async () => (await overOthers(`select ${OTHERS} and wait_event_type = 'Lock'`)) >= count,
      ),
    cutOtherConnections: () => overOthers(`select pg_terminate_backend(pid, 10000) ${OTHERS}`),
    release: () => client.end(),
  };
}
