import type { Collection, Drafts } from '@dawnline/core/records/collections';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import type { DateRange } from '@dawnline/core/time/days';
import { databaseOn, type Database } from '../database/database';
import { migrate } from '../database/migrations';
import type { SqliteConnection } from '../database/sqlite';
import { editRecords, type Editor } from './local-edits';
import { storedRecords } from './record-queries';
import type { Writer } from './record-writes';
import { summariesIn } from './summary-cache';

// Records run to kilobytes, and a large write that spills from the cache is written twice.
const PRAGMAS = 'pragma page_size = 16384; pragma cache_spill = off; pragma journal_mode = wal';

interface Edits {
  /** Creates, replaces or restores records, and queues them for the server. */
  save: (drafts: Drafts) => Promise<void>;
  remove: (collection: Collection, ids: readonly string[]) => Promise<void>;
}

export interface Transaction extends Writer, Edits {}

type Listener = (topics: ReadonlySet<string>) => void;

/** One account's data on this device. */
export interface Store extends Edits, Pick<Database, 'read' | 'close'> {
  /** All or nothing. Inside, use only the transaction: the store would wait for it forever. */
  transaction: <T>(work: (transaction: Transaction) => Promise<T>) => Promise<T>;
  /** One summary for every date of the range, oldest first. */
  summaries: (range: DateRange) => Promise<DailySummary[]>;
  /** Hears what each committed transaction touched. */
  subscribe: (listener: Listener) => () => void;
}

function transactionOn(writer: Writer, editor: Editor): Transaction {
  return {
    ...writer,
    save: (drafts) => editRecords(writer, editor, drafts, { deleted: false }),
    async remove(collection, ids) {
      if (ids.length === 0) return;
      const records = await storedRecords(writer, collection, ids);
      await editRecords(writer, editor, { [collection]: records }, { deleted: true });
    },
  };
}

export async function openStore(connection: SqliteConnection, editor: Editor): Promise<Store> {
  const database = databaseOn(connection);
  const listeners = new Set<Listener>();
  try {
    await connection.execAsync(PRAGMAS);
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }

  const transaction: Store['transaction'] = async (work) => {
    const topics = new Set<string>();
    const result = await database.transaction((sql) =>
      work(transactionOn({ ...sql, touch: (topic) => topics.add(topic) }, editor)),
    );
    if (topics.size > 0) for (const listener of listeners) listener(topics);
    return result;
  };

  return {
    read: database.read,
    transaction,
    save: (drafts) => transaction(({ save }) => save(drafts)),
    remove: (collection, ids) => transaction(({ remove }) => remove(collection, ids)),
    summaries: (range) => database.read((sql) => summariesIn(sql, range, editor.now())),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      listeners.clear();
      return database.close();
    },
  };
}
