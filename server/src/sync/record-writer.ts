import {
  COLLECTIONS,
  recordSchemas,
  type Changes,
  type Collection,
  type Drafts,
} from '@dawnline/core/records/collections';
import type { Envelope } from '@dawnline/core/records/fields';
import type { User } from '@dawnline/core/records/user';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { addChange, indexById, listChanges, type SyncedRecord } from '@dawnline/core/sync/changes';
import { SERVER_WRITER } from '@dawnline/core/sync/ownership';
import type { Instant } from '@dawnline/core/time/zones';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { lockUser } from '../accounts/users';
import { inTransaction, type Executor } from '../db/database';
import { executePipelined } from '../db/pipeline';
import type { ServerServices } from '../services';
import { rangesOutdatedBy } from './outdated-dates';
import { matchIds, readCollections, readRecordsById, type RecordFilters } from './read-records';
import { upsertChanges } from './record-sql';
import { splitForPipelining } from './split-changes';
import { upsertSummaries } from './summaries';
import { readSummaryInputs } from './summary-inputs';

/** Writes one user's records inside a transaction that holds their lock. */
class RecordWriter {
  constructor(
    readonly tx: Executor,
    readonly user: User,
    /** The highest version given out so far. */
    public version: number,
    readonly now: Instant,
  ) {}

  /** Stamps and stores the drafts that differ from what is stored. An invalid one throws. */
  async save(drafts: Drafts): Promise<void> {
    const stored = await this.readStoredRecords(drafts);
    const changes: Changes = {};
    const replaced: Changes = {};
    for (const collection of COLLECTIONS) {
      const storedById = indexById<SyncedRecord>(stored[collection]);
      for (const [id, draft] of indexById<{ id: string }>(drafts[collection])) {
        const held = storedById.get(id);
        const stamp = this.stampAfter(held);
        const record = recordSchemas[collection].parse({ ...draft, ...stamp, deleted: false });
        if (isEqual(record, { ...held, ...stamp })) continue;
        addChange(changes, collection, record);
        if (held) addChange(replaced, collection, held);
      }
    }
    await this.put(changes, replaced);
  }

  /** Leaves tombstones. Ids that name no live record are passed over. */
  async remove(collection: Collection, ids: readonly string[]): Promise<void> {
    const stored = await readRecordsById(this.tx, this.user.id, collection, ids);
    const live = stored.filter(({ deleted }) => !deleted);
    const tombstones = live.map((held) => ({ ...held, ...this.stampAfter(held), deleted: true }));
    await this.put({ [collection]: tombstones }, { [collection]: live });
  }

  /** The stored rows, tombstones too, that have the ids of these records. */
  readStoredRecords(records: Drafts): Promise<Changes> {
    const filters: RecordFilters = {};
    for (const collection of COLLECTIONS) {
      const ids = records[collection]?.map(({ id }) => id);
      if (ids?.length) filters[collection] = matchIds(ids);
    }
    return readCollections(this.tx, this.user.id, filters);
  }

  /**
   * Stores stamped records as they are, and renews the summaries of their old and new dates.
   * `replaced` must hold every stored row that has one of their ids.
   */
  async put(changes: Changes, replaced: Changes): Promise<void> {
    const collections = listChanges(changes).map(([collection]) => collection);
    if (collections.length === 0) return;
    const { tx, user, now } = this;
    const ranges = await rangesOutdatedBy(tx, user.id, [changes, pick(replaced, collections)]);
    const inputs = await readSummaryInputs(tx, user.id, changes, ranges);
    const builders = splitForPipelining(changes).map((part) => () => {
      const { statement, version } = upsertChanges(user.id, part, replaced, this.version);
      this.version = version;
      return statement;
    });
    if (inputs.length > 0) {
      builders.push(() => {
        const summaries = inputs.flatMap(({ records, ...request }) =>
          deriveSummaries(records, { ...request, now }),
        );
        return upsertSummaries(user.id, summaries);
      });
    }
    await executePipelined(tx, builders);
  }

  private stampAfter(held: Envelope | undefined): Pick<Envelope, 'updatedAt' | 'updatedBy'> {
    return { updatedAt: Math.max(this.now, (held?.updatedAt ?? 0) + 1), updatedBy: SERVER_WRITER };
  }
}

export type { RecordWriter };

/**
 * The only way to write a user's records. The lock on their row makes versions commit in order and
 * keeps summaries true, and the wait for it holds no pooled connection. Call no provider or model
 * in `work`, and query only through `writer.tx`. For a deleted user it throws, and writes nothing.
 */
export function writeRecords<T>(
  { database, inUserTurn, now }: ServerServices,
  userId: string,
  work: (writer: RecordWriter) => Promise<T>,
): Promise<T> {
  return inUserTurn(userId, () =>
    inTransaction(database, async (tx) => {
      const { version, historyId, ...user } = await lockUser(tx, userId);
      return work(new RecordWriter(tx, user, version, now()));
    }),
  );
}
